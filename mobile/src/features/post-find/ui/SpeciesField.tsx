import { MAX_SPECIES_LENGTH } from '@pinecap/contracts/finds';
import { SpeciesImage, useSpeciesSuggestions } from '@pinecap/mobile/entities/species';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { sizes, spacing } from '@pinecap/mobile/shared/theme';
import { Text, TextField, Touchable } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { FindFormValues } from '../model/find-form';

const MAX_SUGGESTION_COUNT = 3;

export function SpeciesField() {
  const { t } = useTranslation('finds');
  const { field, fieldState } = useController<FindFormValues, 'species'>({ name: 'species' });
  const [isSuggesting, setIsSuggesting] = useState(false);
  const suggestions = useSpeciesSuggestions(isSuggesting ? field.value : '');

  function changeText(text: string) {
    field.onChange(text);
    setIsSuggesting(true);
  }

  function selectName(name: string) {
    field.onChange(name);
    setIsSuggesting(false);
    Keyboard.dismiss();
  }

  return (
    <View style={styles.field}>
      <TextField
        label={t('form.species')}
        placeholder={t('form.speciesPlaceholder')}
        error={fieldState.error && t('form.speciesInvalid', { max: MAX_SPECIES_LENGTH })}
        value={field.value}
        onChangeText={changeText}
        onSubmitEditing={() => setIsSuggesting(false)}
        autoCorrect={false}
        returnKeyType="done"
      />
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(({ common, scientific }) => (
        <Touchable key={scientific} onPress={() => selectName(common)} style={styles.suggestion}>
          <SpeciesImage scientific={scientific} size={40} />
          <View style={styles.names}>
            <Text variant="bodySmallStrong">{common}</Text>
            <Text variant="scientific" color="textSecondary">
              {scientific}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginTop: spacing.xs },
  suggestion: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  names: { flex: 1 },
});
