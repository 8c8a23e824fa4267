export { PurchaseSync } from './ui/PurchaseSync';
export { SubscriptionPanel } from './ui/SubscriptionPanel';
export { SubscriptionRow } from './ui/SubscriptionRow';
