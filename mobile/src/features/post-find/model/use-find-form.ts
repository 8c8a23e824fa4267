import { zodResolver } from '@hookform/resolvers/zod';
import { type PhotoSource, type StoredPhoto, useServices } from '@pinecap/mobile/shared/platform';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import {
  CAMERA_LOCATION,
  findFormSchema,
  type FindFormValues,
  type FormPhoto,
  hasInput,
} from './find-form';
import { useSaveFind } from './use-save-find';

/** With `onDraftChange`, the input and its photo outlive the form. Without it, both are dropped. */
export function useFindForm(
  initialValues: FindFormValues,
  onDraftChange?: (draft: FindFormValues | null) => void,
) {
  const { photos } = useServices();
  const form = useForm({ resolver: zodResolver(findFormSchema), defaultValues: initialValues });
  const { getValues, setValue, subscribe, formState } = form;
  const changeOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  function deleteLocalPhoto(photo: FormPhoto | null) {
    if (photo && 'fileName' in photo) void photos.deletePhoto(photo);
  }

  const saving = useSaveFind(({ photo }) => {
    onDraftChange?.(null);
    deleteLocalPhoto(photo);
  });

  const reportDraft = useEffectEvent((values: FindFormValues) => {
    if (!saving.isSuccess) onDraftChange?.(hasInput(values) ? { ...values } : null);
  });
  const releasePhoto = useEffectEvent(() => {
    if (!onDraftChange) deleteLocalPhoto(getValues('photo'));
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => reportDraft(values) }),
    [subscribe],
  );
  useEffect(() => () => releasePhoto(), []);

  return {
    form,
    saving,
    submitForm: form.handleSubmit((values) => saving.mutate(values)),
    addPhoto(photo: StoredPhoto, source: PhotoSource) {
      setValue('photo', photo, changeOptions);
      // With a library photo the user may be at home, so they choose the location themselves.
      if (source === 'camera' && !getValues('location'))
        setValue('location', CAMERA_LOCATION, changeOptions);
    },
    removePhoto() {
      deleteLocalPhoto(getValues('photo'));
      setValue('photo', null, changeOptions);
      if (getValues('location')?.source === 'camera') setValue('location', null, changeOptions);
    },
  };
}
