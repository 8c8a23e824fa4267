import { zodResolver } from '@hookform/resolvers/zod';
import { createAccountSchema, MAX_NAME_LENGTH, MIN_NAME_LENGTH } from '@pinecap/contracts/accounts';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { TextField } from '@pinecap/mobile/shared/ui';
import { type Control, useController, useForm } from 'react-hook-form';

const nameFormSchema = createAccountSchema.pick({ name: true });

export function useNameForm(name: string) {
  return useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { name } });
}

interface NameFieldProps {
  control: Control<{ name: string }>;
  hint?: string;
  onSubmit: () => void;
}

export function NameField({ control, hint, onSubmit }: NameFieldProps) {
  const { t } = useTranslation('account');
  const { field, fieldState } = useController({ control, name: 'name' });
  return (
    <TextField
      label={t('name.label')}
      placeholder={t('name.placeholder')}
      hint={hint}
      error={fieldState.error && t('name.invalid', { min: MIN_NAME_LENGTH, max: MAX_NAME_LENGTH })}
      value={field.value}
      onChangeText={field.onChange}
      onSubmitEditing={() => onSubmit()}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
