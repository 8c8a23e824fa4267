import { useIsOnline } from '@pinecap/mobile/shared/api';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import type { MapTileLayer } from '@pinecap/mobile/shared/platform';
import { Button, DiscardGuard, Notice, Screen, showToast } from '@pinecap/mobile/shared/ui';
import { type ReactNode, useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import type { FindFormValues } from '../model/find-form';
import { useFindForm } from '../model/use-find-form';
import { FieldError } from './FieldError';
import { LocationField } from './LocationField';
import { PhotoField, type PhotoPickerComponent } from './PhotoField';
import { SpeciesField } from './SpeciesField';
import { SpeciesSuggestions } from './SpeciesSuggestions';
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
  const [isSuggesting, setIsSuggesting] = useState(false);
  const closeSuggestions = () => setIsSuggesting(false);
  const submitLabel = t(isEditing ? 'common:actions.save' : 'form.postTitle');
  const successMessage = t(isEditing ? 'form.saved' : 'form.posted');

  useEffect(() => {
    if (!saving.isSuccess) return;
    showToast(successMessage);
    navigation.goBack();
  }, [saving.isSuccess, successMessage, navigation]);

  const footer = (
    <>
      {isSuggesting && <SpeciesSuggestions onClose={closeSuggestions} />}
      {isOnline && saving.isError && (
        <Notice tone="danger" message={getErrorMessage(saving.error)} />
      )}
      {Object.keys(errors).length > 0 && <FieldError message={t('form.incomplete')} />}
      <Button
        label={isOnline ? submitLabel : t('common:needsInternet')}
        isDisabled={!isOnline}
        isLoading={saving.isPending || saving.isSuccess}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen title={t(isEditing ? 'form.editTitle' : 'form.postTitle')} footer={footer}>
        {notice}
        <PhotoField PhotoPicker={PhotoPicker} onAdd={addPhoto} onRemove={removePhoto} />
        <SpeciesField onType={() => setIsSuggesting(true)} />
        <LocationField tileLayers={tileLayers} />
        <VisibilityField isDisabled={saving.isPending} />
        {!onDraftChange && <DiscardGuard hasUnsavedInput={isDirty && !saving.isSuccess} />}
      </Screen>
    </FormProvider>
  );
}
