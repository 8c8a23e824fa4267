import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { createUseStyles, radii, sizes, spacing } from '@pinecap/mobile/shared/theme';
import { Icon, Text, Touchable, useIsLargeText } from '@pinecap/mobile/shared/ui';
import { View } from 'react-native';

const SHORTCUTS = [
  {
    route: 'SpeciesGuide',
    labelKey: 'speciesGuide',
    icon: 'book-open-page-variant-outline',
    color: 'accent',
  },
  { route: 'PoisoningHelp', labelKey: 'help.link', icon: 'phone-alert-outline', color: 'danger' },
] as const;

export function Shortcuts() {
  const styles = useStyles();
  const { t } = useTranslation('identify');
  const navigation = useAppNavigation();
  const isHorizontal = !useIsLargeText();
  return (
    <View style={[styles.shortcuts, isHorizontal && styles.horizontal]}>
      {SHORTCUTS.map(({ route, labelKey, icon, color }) => (
        <Touchable
          key={route}
          onPress={() => navigation.navigate(route)}
          style={[styles.shortcut, isHorizontal && styles.flexible]}
        >
          <Icon name={icon} color={color} />
          <Text variant="bodySmallStrong" style={styles.flexible}>
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  shortcuts: { gap: 10 },
  horizontal: { flexDirection: 'row' },
  flexible: { flex: 1 },
  shortcut: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.row,
  },
}));
