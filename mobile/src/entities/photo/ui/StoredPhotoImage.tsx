import { type StoredPhoto, useServices } from '@pinecap/mobile/shared/platform';
import { useColors } from '@pinecap/mobile/shared/theme';
import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';

interface StoredPhotoImageProps extends Omit<ImageProps, 'source'> {
  photo: StoredPhoto;
}

export function StoredPhotoImage({ photo, style, ...props }: StoredPhotoImageProps) {
  const { photos } = useServices();
  const { data: uri } = useQuery({
    queryKey: ['storedPhotoUri', photo.fileName],
    queryFn: () => photos.getPhotoUri(photo),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      cachePolicy="memory"
      style={[{ backgroundColor: useColors().border }, style]}
      {...props}
    />
  );
}
