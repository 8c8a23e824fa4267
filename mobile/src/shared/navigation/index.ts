import {
  type NavigatorScreenParams,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AccountRoutes, SignInRoutes } from './account.routes';
import type { AlertsRoutes } from './alerts.routes';
import type { FriendsRoutes } from './friends.routes';
import type { IdentifyRoutes } from './identify.routes';
import type { SearchRoutes } from './search.routes';
import type { SpeciesRoutes } from './species.routes';
import type { MapTarget, SpotsRoutes } from './spots.routes';
import type { SubscriptionRoutes } from './subscription.routes';

export type { MapTarget, SignInRoutes };

export type TabRoutes = {
  Map: { target?: MapTarget } | undefined;
  Identify: undefined;
  Spots: undefined;
  Profile: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  AlertsRoutes &
  FriendsRoutes &
  IdentifyRoutes &
  SearchRoutes &
  SpeciesRoutes &
  SpotsRoutes &
  SubscriptionRoutes;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootRoutes & SignInRoutes>>();
}

type AllRoutes = RootRoutes & TabRoutes;

export function useRouteParams<Name extends keyof AllRoutes>(): AllRoutes[Name] {
  return useRoute<RouteProp<AllRoutes, Name>>().params as AllRoutes[Name];
}
