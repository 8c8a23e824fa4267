import { useTimeZoneSync } from '@pinecap/mobile/entities/account';
import { InvitationPrompt } from '@pinecap/mobile/features/add-friend';
import { AlertsSync } from '@pinecap/mobile/features/receive-alerts';
import { ContentUnderAds, FullScreenAdHost } from '@pinecap/mobile/features/show-ads';
import { PurchaseSync } from '@pinecap/mobile/features/subscribe';
import type { RootRoutes } from '@pinecap/mobile/shared/navigation';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { NavigationRoot } from './NavigationRoot';
import { accountScreens } from './screens/account.screens';
import { alertsScreens } from './screens/alerts.screens';
import { friendsScreens } from './screens/friends.screens';
import { identifyScreens } from './screens/identify.screens';
import { searchScreens } from './screens/search.screens';
import { speciesScreens } from './screens/species.screens';
import { spotsScreens } from './screens/spots.screens';
import { subscriptionScreens } from './screens/subscription.screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const screens: Record<keyof RootRoutes, ComponentType> = {
  Tabs: TabNavigator,
  ...accountScreens,
  ...alertsScreens,
  ...friendsScreens,
  ...identifyScreens,
  ...searchScreens,
  ...speciesScreens,
  ...spotsScreens,
  ...subscriptionScreens,
};

export function RootNavigator() {
  useTimeZoneSync();
  return (
    <NavigationRoot>
      <ContentUnderAds>
        <Stack.Navigator initialRouteName="Tabs" screenOptions={{ headerShown: false }}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </ContentUnderAds>
      <AlertsSync />
      <PurchaseSync />
      <InvitationPrompt />
      <FullScreenAdHost />
    </NavigationRoot>
  );
}
