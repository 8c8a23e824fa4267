export const PurchaseSync = () => null;
export const SubscriptionRow = () => null;
