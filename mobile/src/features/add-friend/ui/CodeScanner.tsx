import { parseInvitationLink } from '@pinecap/contracts/friends';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { createUseStyles, radii } from '@pinecap/mobile/shared/theme';
import { ContentState, Notice, Text } from '@pinecap/mobile/shared/ui';
import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { getAddFriendErrorMessage, useAddFriend } from '../model/use-add-friend';

export function CodeScanner({ onAdded }: { onAdded: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation(['friends', 'common']);
  const { camera, system } = useServices();
  const permission = useCameraPermission();
  const addition = useAddFriend();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isForeignCode, setIsForeignCode] = useState(false);
  // The camera reports a code many times before the next render.
  const isPausedRef = useRef(false);

  function handleQrCode(text: string) {
    if (isPausedRef.current) return;
    const friendCode = parseInvitationLink(text);
    setIsForeignCode(!friendCode);
    if (!friendCode) return;
    isPausedRef.current = true;
    addition.mutate(friendCode, { onSuccess: onAdded });
  }

  function resumeScanning() {
    addition.reset();
    isPausedRef.current = false;
  }

  if (permission === 'denied' || permission === 'blocked') {
    return (
      <ContentState
        icon="camera-off-outline"
        title={t('scan.deniedTitle')}
        message={t('scan.deniedMessage')}
        action={{ label: t('common:actions.openSettings'), onPress: () => system.openSettings() }}
      />
    );
  }
  if (hasCameraFailed) {
    return (
      <ContentState
        icon="camera-off-outline"
        title={t('scan.failedTitle')}
        message={t('scan.failedMessage')}
        action={{ label: t('common:actions.retry'), onPress: () => setHasCameraFailed(false) }}
      />
    );
  }
  return (
    <>
      <View style={styles.viewfinder}>
        {permission === 'granted' && (
          <camera.Viewfinder onQrCode={handleQrCode} onError={() => setHasCameraFailed(true)} />
        )}
        <View style={styles.target} />
      </View>
      <Text align="center" color="textSecondary">
        {t(addition.isPending ? 'scan.adding' : 'scan.hint')}
      </Text>
      {isForeignCode && <Notice tone="warning" message={t('scan.foreignCode')} />}
      {addition.isError && (
        <Notice
          tone="danger"
          message={getAddFriendErrorMessage(addition.error)}
          action={{ label: t('scan.again'), onPress: resumeScanning }}
        />
      )}
    </>
  );
}

/** Prompts once. A blocked permission shows no prompt, so it is read again after the settings. */
function useCameraPermission() {
  const { camera } = useServices();
  return useQuery({
    queryKey: ['scannerPermission'],
    queryFn: () => camera.requestPermission(),
    networkMode: 'always',
    gcTime: 0,
    refetchOnWindowFocus: ({ state }) => state.data === 'blocked' && 'always',
  }).data;
}

const useStyles = createUseStyles((colors) => ({
  viewfinder: {
    width: '100%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.media,
  },
  target: {
    position: 'absolute',
    top: '18%',
    left: '18%',
    width: '64%',
    height: '64%',
    borderWidth: 3,
    borderColor: colors.onMedia,
    borderRadius: radii.card,
  },
}));
