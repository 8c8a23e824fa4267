import { SubscriptionScreen } from '@pinecap/mobile/screens/subscription';

export const subscriptionScreens = {
  Subscription: SubscriptionScreen,
};
