import {
  NameField,
  useAccount,
  useNameForm,
  useUpdateAccount,
} from '@pinecap/mobile/entities/account';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { Button, DiscardGuard, Notice, Screen, showToast } from '@pinecap/mobile/shared/ui';
import { useEffect } from 'react';

export function ChangeNameScreen() {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const { control, handleSubmit, formState } = useNameForm(useAccount().name);
  const { mutate: updateAccount, isPending, isSuccess, error } = useUpdateAccount();
  const submitForm = handleSubmit((changes) =>
    updateAccount(changes, { onSuccess: () => showToast(t('name.changed')) }),
  );

  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <Screen
      title={t('name.change')}
      footer={
        <Button label={t('common:actions.save')} isLoading={isPending} onPress={submitForm} />
      }
    >
      <NameField control={control} hint={t('name.changeHint')} onSubmit={submitForm} />
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <DiscardGuard hasUnsavedInput={formState.isDirty && !isSuccess} />
    </Screen>
  );
}
