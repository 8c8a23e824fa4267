import { FindPhoto } from '@pinecap/mobile/entities/find';
import { StoredPhotoImage } from '@pinecap/mobile/entities/photo';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import type { PhotoSource, StoredPhoto } from '@pinecap/mobile/shared/platform';
import { radii, spacing } from '@pinecap/mobile/shared/theme';
import { Card, IconButton, MilkCap, Text } from '@pinecap/mobile/shared/ui';
import type { ComponentType } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { FindFormValues } from '../model/find-form';
import { FieldError } from './FieldError';

type PhotoListener = (photo: StoredPhoto, source: PhotoSource) => void;

/** The Camera and Library buttons belong to another feature, so the screen passes them in. */
export type PhotoPickerComponent = ComponentType<{ tip: string; onPhoto: PhotoListener }>;

interface PhotoFieldProps {
  PhotoPicker: PhotoPickerComponent;
  onAdd: PhotoListener;
  onRemove: () => void;
}

export function PhotoField({ PhotoPicker, onAdd, onRemove }: PhotoFieldProps) {
  const { t } = useTranslation('finds');
  const { field, fieldState } = useController<FindFormValues, 'photo'>({ name: 'photo' });
  const photo = field.value;

  if (!photo) {
    return (
      <Card tone="accent">
        <View style={styles.prompt}>
          <MilkCap width={72} />
          <Text variant="label" align="center">
            {t('form.photoPrompt')}
          </Text>
          {fieldState.error && <FieldError message={t('form.photoRequired')} />}
        </View>
        <PhotoPicker tip={t('form.photoPrompt')} onPhoto={onAdd} />
      </Card>
    );
  }
  const imageProps = { accessibilityLabel: t('page.photo'), style: styles.photo };
  return (
    <View>
      {'fileName' in photo ? (
        <StoredPhotoImage photo={photo} {...imageProps} />
      ) : (
        <FindPhoto path={photo.photoUrl} {...imageProps} />
      )}
      <IconButton
        variant="floating"
        icon="trash-can-outline"
        label={t('form.removePhoto')}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
  photo: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.card },
  removeButton: { position: 'absolute', top: spacing.md, right: spacing.md },
});
