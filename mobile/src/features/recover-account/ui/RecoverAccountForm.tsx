import { zodResolver } from '@hookform/resolvers/zod';
import { recoverAccountSchema } from '@pinecap/contracts/recovery';
import { getErrorCode } from '@pinecap/mobile/shared/api';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { Button, Notice, TextField } from '@pinecap/mobile/shared/ui';
import { useController, useForm } from 'react-hook-form';
import { useRecoverAccount } from '../api/recovery.mutations';

export function RecoverAccountForm() {
  const { t } = useTranslation('account');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(recoverAccountSchema),
    defaultValues: { recoveryCode: '' },
  });
  const { field, fieldState } = useController({ control, name: 'recoveryCode' });
  const { mutate: recoverAccount, isPending, error } = useRecoverAccount();
  const submitForm = handleSubmit(({ recoveryCode }) => {
    if (!isPending) recoverAccount(recoveryCode);
  });
  const isUnknownCode = getErrorCode(error) === 'recovery_code_not_found';
  return (
    <>
      <TextField
        label={t('recover.label')}
        placeholder={t('recover.placeholder')}
        error={fieldState.error && t('recover.invalid')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {error && (
        <Notice
          tone="danger"
          message={isUnknownCode ? t('recover.unknown') : getErrorMessage(error)}
        />
      )}
      <Button label={t('recover.submit')} isLoading={isPending} onPress={submitForm} />
    </>
  );
}
