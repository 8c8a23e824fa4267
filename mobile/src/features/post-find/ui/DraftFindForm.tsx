import { useIsOnline } from '@pinecap/mobile/shared/api';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { type Preference, usePreference } from '@pinecap/mobile/shared/storage';
import { ConfirmSheet, Notice } from '@pinecap/mobile/shared/ui';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { createEmptyValues, type FindFormValues, hasInput, restoreDraft } from '../model/find-form';
import { FindForm, type FindFormProps } from './FindForm';

const draftPreference: Preference<FindFormValues | null> = {
  scope: 'account',
  key: 'findDraft',
  defaultValue: null,
};

/** A new find. Its draft keeps the id, so a retry after a restart creates no duplicate either. */
export function DraftFindForm(props: Pick<FindFormProps, 'PhotoPicker' | 'tileLayers'>) {
  const { t } = useTranslation(['finds', 'common']);
  const { photos } = useServices();
  const isOnline = useIsOnline();
  const [draft, setDraft] = usePreference(draftPreference);
  const [initialValues, setInitialValues] = useState(() =>
    draft ? restoreDraft(draft) : createEmptyValues(randomUUID()),
  );
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function discardDraft() {
    if (draft?.photo && 'fileName' in draft.photo) void photos.deletePhoto(draft.photo);
    void setDraft(null);
    setInitialValues(createEmptyValues(randomUUID()));
    setIsConfirmingDiscard(false);
  }

  const notice = (
    <>
      {hasInput(initialValues) && (
        <Notice
          icon="history"
          title={t('form.draftRestored')}
          action={{ label: t('form.discardDraft'), onPress: () => setIsConfirmingDiscard(true) }}
        />
      )}
      {!isOnline && <Notice icon="cloud-off-outline" message={t('form.offlineDraft')} />}
    </>
  );

  return (
    <>
      <FindForm
        key={initialValues.id}
        initialValues={initialValues}
        notice={notice}
        onDraftChange={setDraft}
        {...props}
      />
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        isDestructive
        title={t('form.discardDraftTitle')}
        message={t('form.discardDraftMessage')}
        confirmLabel={t('common:discard.confirm')}
        onConfirm={discardDraft}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
