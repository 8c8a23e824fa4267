import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices, type ViewfinderHandle } from '@pinecap/mobile/shared/platform';
import { createUseStyles, radii, sizes, spacing } from '@pinecap/mobile/shared/theme';
import { Button, ButtonRow, Notice, Text, useBackButton } from '@pinecap/mobile/shared/ui';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { emitCapturedPhoto } from '../model/captured-photo-events';
import { CameraButton, ShutterControls } from './CameraControls';
import { FramingGuide } from './FramingGuide';

interface PhotoCaptureProps {
  /** The `PhotoPicker` that receives the photo. */
  pickerId: string;
  tip?: string;
  onClose: () => void;
}

/** A full-screen viewfinder, followed by a review of the photo with Retake. */
export function PhotoCapture({ pickerId, tip, onClose }: PhotoCaptureProps) {
  const styles = useStyles();
  const { t } = useTranslation(['identify', 'common']);
  const insets = useSafeAreaInsets();
  const { camera, photos } = useServices();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  const capture = useMutation({ mutationFn: async () => viewfinderRef.current?.takePhoto() });
  const store = useMutation({ mutationFn: (uri: string) => photos.storePhoto(uri) });
  const capturedUri = capture.data;

  function retakePhoto() {
    capture.reset();
    store.reset();
  }

  function acceptPhoto(uri: string) {
    store.mutate(uri, {
      onSuccess(photo) {
        onClose();
        emitCapturedPhoto(pickerId, photo);
      },
    });
  }

  useBackButton(retakePhoto, capturedUri !== undefined);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <CameraButton icon="close" aria-label={t('common:actions.close')} onPress={onClose} />
        <Text
          role="heading"
          variant="subheading"
          color="onMedia"
          align="center"
          maxFontSizeMultiplier={1.5}
          style={styles.tip}
        >
          {capturedUri ? t('camera.review') : (tip ?? t('tip.title'))}
        </Text>
      </View>
      <View style={styles.picture}>
        {/* The viewfinder stays mounted during the review, so that Retake is immediate. */}
        <camera.Viewfinder
          ref={viewfinderRef}
          isTorchOn={isTorchOn && !capturedUri}
          onReady={() => setCameraStatus('ready')}
          onError={() => setCameraStatus('failed')}
        />
        {capturedUri ? (
          <Image
            source={capturedUri}
            accessibilityLabel={t('yourPhoto')}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <FramingGuide />
        )}
        <View style={styles.errors}>
          {cameraStatus === 'failed' && <Notice tone="danger" message={t('camera.startFailed')} />}
          {capture.isError && <Notice tone="danger" message={t('camera.captureFailed')} />}
          {store.isError && <Notice tone="danger" message={t('camera.storeFailed')} />}
        </View>
      </View>
      <View style={styles.footer}>
        {capturedUri ? (
          <ButtonRow>
            <Button
              variant="neutral"
              label={t('camera.retake')}
              isDisabled={store.isPending}
              onPress={retakePhoto}
            />
            <Button
              variant="secondary"
              label={t('camera.usePhoto')}
              isLoading={store.isPending || store.isSuccess}
              onPress={() => acceptPhoto(capturedUri)}
            />
          </ButtonRow>
        ) : (
          <ShutterControls
            isDisabled={cameraStatus !== 'ready' || capture.isPending}
            isTorchOn={isTorchOn}
            onTorchChange={setIsTorchOn}
            onShutter={() => capture.mutate()}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.media },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  tip: { flex: 1, marginRight: sizes.button },
  picture: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', borderRadius: radii.card },
  errors: { padding: spacing.page },
  footer: { minHeight: 124, justifyContent: 'center', padding: spacing.page },
}));
