import { accountSchema } from '@pinecap/contracts/accounts';
import { purchaseRequestSchema, subscriptionStatusSchema } from '@pinecap/contracts/subscriptions';
import type { Api } from '../../http/api.ts';
import type { SubscriptionsService } from './subscriptions.service.ts';

export function registerSubscriptionsRoutes(api: Api, subscriptions: SubscriptionsService): void {
  api.get(
    '/subscription',
    {
      schema: {
        summary: 'Get the subscription of the account and the stores that can sell one',
        response: { 200: subscriptionStatusSchema },
      },
    },
    (request) => subscriptions.getStatus(request.accountId),
  );

  api.post(
    '/purchases',
    {
      schema: {
        summary: 'Verify a purchase with its store and bind it to the account',
        body: purchaseRequestSchema,
        response: { 200: accountSchema },
      },
    },
    (request) => subscriptions.submitPurchase(request.accountId, request.body),
  );
}
