import { ConditionsScreen } from '@pinecap/mobile/screens/conditions';

export const alertsScreens = {
  Conditions: ConditionsScreen,
};
