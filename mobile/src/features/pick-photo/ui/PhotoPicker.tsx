import { useHasCamera } from '@pinecap/mobile/entities/photo';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { type PhotoSource, type StoredPhoto, useServices } from '@pinecap/mobile/shared/platform';
import { Button, ButtonRow, Notice } from '@pinecap/mobile/shared/ui';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import { subscribeToCapturedPhoto } from '../model/captured-photo-events';

interface PhotoPickerProps {
  /** Shown over the viewfinder. The default is "Show cap, gills and stem". */
  tip?: string;
  /** Receives the resized photo. The caller deletes it when it is no longer needed. */
  onPhoto: (photo: StoredPhoto, source: PhotoSource) => void;
}

/** The Camera and Library buttons, with the reason when either cannot deliver a photo. */
export function PhotoPicker({ tip, onPhoto }: PhotoPickerProps) {
  const { t } = useTranslation(['identify', 'common']);
  const { camera, photos, system } = useServices();
  const navigation = useAppNavigation();
  const hasCamera = useHasCamera();
  const pickerId = useId();
  const [error, setError] = useState<'cameraDenied' | 'unreadablePhoto' | null>(null);

  useEffect(
    () => subscribeToCapturedPhoto(pickerId, (photo) => onPhoto(photo, 'camera')),
    [pickerId, onPhoto],
  );

  const openCamera = useMutation({
    mutationFn: () => camera.requestPermission(),
    onMutate: () => setError(null),
    onSuccess(permission) {
      if (permission === 'granted') navigation.navigate('Camera', { pickerId, tip });
      else setError('cameraDenied');
    },
    onError: () => setError('cameraDenied'),
  });

  const openLibrary = useMutation({
    async mutationFn() {
      const sourceUri = await photos.pickFromLibrary();
      return sourceUri === null ? null : photos.storePhoto(sourceUri);
    },
    onMutate: () => setError(null),
    onSuccess(photo) {
      if (photo) onPhoto(photo, 'library');
    },
    onError: () => setError('unreadablePhoto'),
  });

  return (
    <>
      <ButtonRow>
        {hasCamera && (
          <Button
            icon="camera-outline"
            label={t('picker.camera')}
            isDisabled={openLibrary.isPending}
            onPress={openCamera.mutate}
          />
        )}
        <Button
          variant={hasCamera ? 'secondary' : 'primary'}
          icon="image-outline"
          label={t('picker.library')}
          isLoading={openLibrary.isPending}
          onPress={openLibrary.mutate}
        />
      </ButtonRow>
      {error === 'cameraDenied' && (
        <Notice
          tone="warning"
          icon="camera-off-outline"
          title={t('picker.deniedTitle')}
          message={t('picker.deniedMessage')}
          action={{ label: t('common:actions.openSettings'), onPress: () => system.openSettings() }}
        />
      )}
      {error === 'unreadablePhoto' && <Notice tone="danger" message={t('picker.unreadable')} />}
    </>
  );
}
