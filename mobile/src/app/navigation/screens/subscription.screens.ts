export const subscriptionScreens = {
  Subscription: () => null,
};
