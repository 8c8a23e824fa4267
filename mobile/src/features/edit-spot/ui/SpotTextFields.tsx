import {
  MAX_SPOT_NAME_LENGTH,
  MAX_SPOT_NOTE_LENGTH,
  type SpotText,
} from '@pinecap/contracts/spots';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { TextField } from '@pinecap/mobile/shared/ui';
import { type Control, Controller } from 'react-hook-form';

const NOTE_COUNTER_MIN_LENGTH = MAX_SPOT_NOTE_LENGTH * 0.8;

export function SpotTextFields({ control }: { control: Control<SpotText> }) {
  const { t } = useTranslation('spots');
  return (
    <>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('form.name')}
            placeholder={t('form.namePlaceholder')}
            returnKeyType="done"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error && t('form.nameError', { maxLength: MAX_SPOT_NAME_LENGTH })}
          />
        )}
      />
      <Controller
        control={control}
        name="note"
        render={({ field, fieldState }) => {
          const lengths = { length: field.value.length, maxLength: MAX_SPOT_NOTE_LENGTH };
          const hasCounter = lengths.length >= NOTE_COUNTER_MIN_LENGTH;
          return (
            <TextField
              ref={field.ref}
              multiline
              label={t('form.note')}
              placeholder={t('form.notePlaceholder')}
              value={field.value}
              onChangeText={field.onChange}
              hint={hasCounter ? t('form.noteLength', lengths) : undefined}
              error={fieldState.error && t('form.noteError', lengths)}
            />
          );
        }}
      />
    </>
  );
}
