import { useSpeciesSuggestions } from '@pinecap/mobile/entities/species';
import { createUseStyles, radii, spacing } from '@pinecap/mobile/shared/theme';
import { Text, Touchable } from '@pinecap/mobile/shared/ui';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, ScrollView } from 'react-native';
import type { FindFormValues } from '../model/find-form';

/** Catalog names for the species field. In the form's footer, the keyboard cannot cover them. */
export function SpeciesSuggestions({ onClose }: { onClose: () => void }) {
  const styles = useStyles();
  const { setValue } = useFormContext<FindFormValues>();
  const suggestions = useSpeciesSuggestions(
    useWatch<FindFormValues, 'species'>({ name: 'species' }),
  );

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', onClose);
    return () => subscription.remove();
  }, [onClose]);

  function selectName(name: string) {
    setValue('species', name, { shouldDirty: true });
    Keyboard.dismiss();
    onClose();
  }

  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.suggestions}
    >
      {suggestions.map(({ common, scientific }) => (
        <Touchable key={scientific} onPress={() => selectName(common)} style={styles.suggestion}>
          <Text variant="bodySmallStrong">{common}</Text>
          <Text variant="scientific" color="textSecondary">
            {scientific}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createUseStyles((colors) => ({
  strip: { flexGrow: 0, marginHorizontal: -spacing.page },
  suggestions: { gap: spacing.sm, paddingHorizontal: spacing.page },
  suggestion: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.row,
    backgroundColor: colors.surfaceAccent,
  },
}));
