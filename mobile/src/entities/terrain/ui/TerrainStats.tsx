import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, spacing } from '@pinecap/mobile/shared/theme';
import { Icon, Text } from '@pinecap/mobile/shared/ui';
import { View } from 'react-native';
import { describeStat, type TerrainStat } from '../model/use-relief-stats';

interface TerrainStatsProps {
  stats: TerrainStat[];
  /** One line for each value, which leaves room for text of any size. */
  isStacked?: boolean;
}

const MAX_COLUMN_FONT_SCALE = 1.3;

export function TerrainStats({ stats, isStacked }: TerrainStatsProps) {
  const styles = useStyles();
  const { t } = useTranslation('layers');
  const maxFontScale = isStacked ? undefined : MAX_COLUMN_FONT_SCALE;
  return (
    <View style={!isStacked && styles.columns}>
      {stats.map(({ label, value, description, icon }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={describeStat({ label, value, description })}
          style={isStacked ? styles.line : [styles.column, index > 0 && styles.divider]}
        >
          <View style={styles.value}>
            {icon && <Icon name={icon} size={18} />}
            <Text
              variant="label"
              color={value === undefined ? 'textSecondary' : 'textPrimary'}
              maxFontSizeMultiplier={maxFontScale}
            >
              {value ?? t('terrain.pending')}
            </Text>
          </View>
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={maxFontScale}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
  line: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: 14,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
