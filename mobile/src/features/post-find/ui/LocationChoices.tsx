import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, radii, spacing } from '@pinecap/mobile/shared/theme';
import { Icon, Text, Touchable, useIsLargeText } from '@pinecap/mobile/shared/ui';
import { View } from 'react-native';
import type { FormLocation } from '../model/find-form';

const CHOICES = [
  { choice: 'gps', icon: 'crosshairs-gps' },
  { choice: 'map', icon: 'map-outline' },
  { choice: 'spot', icon: 'map-marker-outline' },
] as const;

export type LocationChoice = (typeof CHOICES)[number]['choice'];

interface LocationChoicesProps {
  selectedChoice: FormLocation['source'] | undefined;
  onSelect: (choice: LocationChoice) => void;
}

export function LocationChoices({ selectedChoice, onSelect }: LocationChoicesProps) {
  const styles = useStyles();
  const { t } = useTranslation('finds');
  const isStacked = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={t('form.location')}
      style={[styles.group, !isStacked && styles.inlineGroup]}
    >
      {CHOICES.map(({ choice, icon }) => (
        <Touchable
          key={choice}
          role="radio"
          aria-checked={choice === selectedChoice}
          onPress={() => onSelect(choice)}
          style={[
            styles.choice,
            isStacked ? styles.stackedChoice : styles.inlineChoice,
            choice === selectedChoice && styles.selected,
          ]}
        >
          <Icon name={icon} color="accent" />
          <Text variant="captionStrong" align="center">
            {t(`form.sources.${choice}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  group: { gap: spacing.sm },
  inlineGroup: { flexDirection: 'row' },
  choice: {
    alignItems: 'center',
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  inlineChoice: { flex: 1, gap: 2 },
  stackedChoice: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: 14 },
  selected: { borderColor: colors.accent, backgroundColor: colors.surfaceAccent },
}));
