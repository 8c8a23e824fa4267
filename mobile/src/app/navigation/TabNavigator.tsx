import { useHasNewFriends } from '@pinecap/mobile/entities/friend';
import { IdentifyScreen } from '@pinecap/mobile/screens/identify';
import { MapScreen } from '@pinecap/mobile/screens/map';
import { ProfileScreen } from '@pinecap/mobile/screens/profile';
import { SpotsScreen } from '@pinecap/mobile/screens/spots';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import type { TabRoutes } from '@pinecap/mobile/shared/navigation';
import { type Preference, usePreference } from '@pinecap/mobile/shared/storage';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const lastTabPreference: Preference<keyof TabRoutes> = {
  scope: 'account',
  key: 'lastTab',
  defaultValue: 'Map',
};

export function TabNavigator() {
  const { t } = useTranslation();
  const [lastTab, setLastTab] = usePreference(lastTabPreference);
  const [initialTab] = useState(lastTab);
  const hasNewFriends = useHasNewFriends();
  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({ focus: () => void setLastTab(route.name) })}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Identify" component={IdentifyScreen} />
      <Tab.Screen name="Spots" component={SpotsScreen} />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ tabBarBadge: hasNewFriends ? t('new') : undefined }}
      />
    </Tab.Navigator>
  );
}
