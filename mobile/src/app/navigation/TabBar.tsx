import { AdBanner } from '@pinecap/mobile/features/show-ads';
import type { TabRoutes } from '@pinecap/mobile/shared/navigation';
import { createUseStyles, shadows, spacing } from '@pinecap/mobile/shared/theme';
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { RAISED_BUTTON_OVERHANG, TabButton } from './TabButton';

/** The floating tab bar with the ad banner above it. Screens read its height from `useBottomInset`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <AdBanner />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            tabName={route.name as keyof TabRoutes}
            badge={descriptors[route.key]?.options.tabBarBadge}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    marginTop: RAISED_BUTTON_OVERHANG + 2,
    borderRadius: 20,
    backgroundColor: colors.tabBar,
    boxShadow: shadows.floating,
  },
}));
