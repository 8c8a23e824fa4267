import type { Edibility } from '@pinecap/contracts/species';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, radii, sizes, spacing } from '@pinecap/mobile/shared/theme';
import { Text, Touchable } from '@pinecap/mobile/shared/ui';
import { ScrollView, View } from 'react-native';

const OPTIONS = [undefined, 'deadly', 'toxic', 'edible', 'inedible', 'unknown'] as const;

interface EdibilityFilterProps {
  /** Undefined selects every species. */
  value: Edibility | undefined;
  onChange: (value: Edibility | undefined) => void;
}

export function EdibilityFilter({ value, onChange }: EdibilityFilterProps) {
  const styles = useStyles();
  const { t } = useTranslation('species');
  return (
    <View role="radiogroup" aria-label={t('guide.filter')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.options}
      >
        {OPTIONS.map((option) => {
          const isSelected = option === value;
          return (
            <Touchable
              key={option ?? 'all'}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Text
                variant="bodySmallStrong"
                color={isSelected ? 'onActionPrimary' : 'textPrimary'}
              >
                {t(`guide.filters.${option ?? 'all'}`)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  options: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
  option: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 20,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selectedOption: { backgroundColor: colors.actionPrimary },
}));
