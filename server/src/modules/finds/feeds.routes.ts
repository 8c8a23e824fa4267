import { createPageSchema, idParamsSchema, pageQuerySchema } from '@pinecap/contracts/common';
import { findSchema, nearbyQuerySchema } from '@pinecap/contracts/finds';
import type { Api } from '../../http/api.ts';
import type { FeedsService } from './feeds.service.ts';

const response = { 200: createPageSchema(findSchema) };

export function registerFeedsRoutes(api: Api, feeds: FeedsService): void {
  api.get(
    '/finds/latest',
    { schema: { summary: 'List finds, newest first', querystring: pageQuerySchema, response } },
    (request) => feeds.listLatestFinds(request.accountId, request.query),
  );

  api.get(
    '/finds/nearby',
    {
      schema: {
        summary: 'List finds within 25 km, newest first',
        querystring: nearbyQuerySchema,
        response,
      },
    },
    (request) => feeds.listNearbyFinds(request.accountId, request.query),
  );

  api.get(
    '/finds/mine',
    { schema: { summary: 'List own finds, newest first', querystring: pageQuerySchema, response } },
    (request) => feeds.listOwnFinds(request.accountId, request.query),
  );

  api.get(
    '/friends/:id/finds',
    {
      schema: {
        summary: 'List the finds of one friend, newest first',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response,
      },
    },
    (request) => feeds.listFriendFinds(request.accountId, request.params.id, request.query),
  );
}
