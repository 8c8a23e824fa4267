import { useIsOnline } from '@pinecap/mobile/shared/api';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import type { MapTileLayer } from '@pinecap/mobile/shared/platform';
import { Button, DiscardGuard, Notice, Screen, showToast } from '@pinecap/mobile/shared/ui';
import { type ReactNode, useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import type { FindFormValues } from '../model/find-form';
import { useFindForm } from '../model/use-find-form';
import { FieldError } from './FieldError';
import { LocationField } from './LocationField';
import { PhotoField, type PhotoPickerComponent } from './PhotoField';
import { SpeciesField } from './SpeciesField';
import { VisibilityField } from './VisibilityField';

export interface FindFormProps {
  initialValues: FindFormValues;
  isEditing?: boolean;
  PhotoPicker: PhotoPickerComponent;
  tileLayers: MapTileLayer[];
  notice?: ReactNode;
  /** Receives each change. Without it, leaving the screen asks before it discards the input. */
  onDraftChange?: (draft: FindFormValues | null) => void;
}

export function FindForm({
  initialValues,
  isEditing,
  PhotoPicker,
  tileLayers,
  notice,
  onDraftChange,
}: FindFormProps) {
  const { t } = useTranslation(['finds', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { form, saving, submitForm, addPhoto, removePhoto } = useFindForm(
    initialValues,
    onDraftChange,
  );
  const { isDirty, errors } = form.formState;
  const successMessage = t(isEditing ? 'form.saved' : 'form.posted');

  useEffect(() => {
    if (!saving.isSuccess) return;
    showToast(successMessage);
    navigation.goBack();
  }, [saving.isSuccess, successMessage, navigation]);

  const footer = (
    <>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={t('common:needsInternet')}
          message={onDraftChange && t('form.offlineDraft')}
        />
      )}
      {isOnline && saving.isError && (
        <Notice tone="danger" message={getErrorMessage(saving.error)} />
      )}
      {Object.keys(errors).length > 0 && <FieldError message={t('form.incomplete')} />}
      <Button
        label={t(isEditing ? 'common:actions.save' : 'form.postTitle')}
        isDisabled={!isOnline}
        isLoading={saving.isPending || saving.isSuccess}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen title={t(isEditing ? 'form.editTitle' : 'form.postTitle')} footer={footer}>
      {notice}
      <FormProvider {...form}>
        <PhotoField PhotoPicker={PhotoPicker} onAdd={addPhoto} onRemove={removePhoto} />
        <SpeciesField />
        <LocationField tileLayers={tileLayers} />
        <VisibilityField isDisabled={saving.isPending} />
      </FormProvider>
      {!onDraftChange && <DiscardGuard hasUnsavedInput={isDirty && !saving.isSuccess} />}
    </Screen>
  );
}
