import type { Subscription } from '@pinecap/contracts/subscriptions';

export interface SubscriptionsTables {
  purchases: Omit<Subscription, 'expiresAt'> & {
    /** Identifies the subscription in its store across renewals. */
    purchaseId: string;
    accountId: string;
    expiresAt: Date | null;
    /** When the request that returned this state was sent to the store. */
    checkedAt: Date;
    /** Null once the subscription has ended. */
    nextCheckAt: Date | null;
  };
}
