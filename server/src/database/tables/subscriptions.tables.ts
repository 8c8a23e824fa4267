export interface SubscriptionsTables {}
