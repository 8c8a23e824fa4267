import { MAX_SPECIES_LENGTH } from '@pinecap/contracts/finds';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { TextField } from '@pinecap/mobile/shared/ui';
import { useController } from 'react-hook-form';
import type { FindFormValues } from '../model/find-form';

export function SpeciesField({ onType }: { onType: () => void }) {
  const { t } = useTranslation('finds');
  const { field, fieldState } = useController<FindFormValues, 'species'>({ name: 'species' });

  function changeText(text: string) {
    field.onChange(text);
    onType();
  }

  return (
    <TextField
      label={t('form.species')}
      placeholder={t('form.speciesPlaceholder')}
      error={fieldState.error && t('form.speciesInvalid', { max: MAX_SPECIES_LENGTH })}
      value={field.value}
      onChangeText={changeText}
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
