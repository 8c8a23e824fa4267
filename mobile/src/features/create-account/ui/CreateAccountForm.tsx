import { NameField, useNameForm } from '@pinecap/mobile/entities/account';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { Button, Notice } from '@pinecap/mobile/shared/ui';
import { useCreateAccount } from '../model/use-create-account';

export function CreateAccountForm() {
  const { t } = useTranslation('account');
  const { control, handleSubmit } = useNameForm('');
  const { createAccount, isPending, error, isServerReachable } = useCreateAccount();
  const submitForm = handleSubmit(({ name }) => {
    if (isServerReachable && !isPending) createAccount(name);
  });
  return (
    <>
      <NameField control={control} hint={t('name.hint')} onSubmit={submitForm} />
      {!isServerReachable && (
        <Notice tone="warning" icon="cloud-off-outline" title={t('onboarding.offline')} />
      )}
      {isServerReachable && error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={t('onboarding.start')}
        isDisabled={!isServerReachable}
        isLoading={isPending}
        onPress={submitForm}
      />
    </>
  );
}
