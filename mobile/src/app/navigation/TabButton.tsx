import { useTranslation } from '@pinecap/mobile/shared/i18n';
import type { TabRoutes } from '@pinecap/mobile/shared/navigation';
import { createUseStyles, radii, spacing } from '@pinecap/mobile/shared/theme';
import { Icon, Text, Touchable } from '@pinecap/mobile/shared/ui';
import { View } from 'react-native';

export const RAISED_BUTTON_OVERHANG = 22;

const ICON_BY_TAB = {
  Map: 'map',
  Identify: 'camera',
  Spots: 'map-marker',
  Profile: 'account',
} as const;

interface TabButtonProps {
  tabName: keyof TabRoutes;
  badge?: string | number;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ tabName, badge, isSelected, onPress }: TabButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t(`tabs.${tabName}`);
  const icon = ICON_BY_TAB[tabName];
  return (
    <Touchable
      role="tab"
      aria-label={badge ? `${label}, ${badge}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      {isSelected ? (
        <View style={styles.raisedButton}>
          <Icon name={icon} size={26} color="onAccent" />
        </View>
      ) : (
        <Icon name={`${icon}-outline`} size={24} color="tabInactive" />
      )}
      <Text
        variant="tag"
        color={isSelected ? 'textPrimary' : 'tabInactive'}
        maxFontSizeMultiplier={1.25}
      >
        {label}
      </Text>
      {badge !== undefined && (
        <Text variant="tag" color="onActionPrimary" maxFontSizeMultiplier={1} style={styles.badge}>
          {badge}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  tab: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingBottom: spacing.sm,
  },
  raisedButton: {
    position: 'absolute',
    top: -RAISED_BUTTON_OVERHANG,
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: colors.tabBar,
    backgroundColor: colors.accent,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: 0,
    overflow: 'hidden',
    paddingHorizontal: 6,
    borderRadius: spacing.sm,
    backgroundColor: colors.actionPrimary,
  },
}));
