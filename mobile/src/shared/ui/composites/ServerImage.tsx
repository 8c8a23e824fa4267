import { useServices } from '@pinecap/mobile/shared/platform';
import { useCredentials } from '@pinecap/mobile/shared/session';
import { useColors } from '@pinecap/mobile/shared/theme';
import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

interface ServerImageProps extends Omit<ImageProps, 'source'> {
  /** A path on our server. */
  path: string;
}

/** An image that is requested with the account's token. */
export function ServerImage({ path, style, ...props }: ServerImageProps) {
  const { api } = useServices();
  const { token } = useCredentials();
  const source = useMemo(
    () => ({
      uri: api.getUri({ url: path, allowAbsoluteUrls: false }),
      headers: { Authorization: `Bearer ${token}` },
    }),
    [api, path, token],
  );
  return (
    <Image
      source={source}
      recyclingKey={path}
      accessibilityLabel=""
      style={[{ backgroundColor: useColors().border }, style]}
      {...props}
    />
  );
}
