export { SUBSCRIPTION_QUERY_KEY, useSubscriptionQuery } from './api/subscription.queries';
export { useIsPro } from './model/use-is-pro';
