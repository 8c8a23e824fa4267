import {
  createPageSchema,
  emptyResponseSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@pinecap/contracts/common';
import { publicProfileSchema } from '@pinecap/contracts/friends';
import type { Api } from '../../http/api.ts';
import type { BlocksService } from './blocks.service.ts';

export function registerBlocksRoutes(api: Api, blocks: BlocksService): void {
  api.get(
    '/blocks',
    {
      schema: {
        summary: 'List the accounts that the caller has blocked',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(publicProfileSchema) },
      },
    },
    (request) => blocks.listBlockedAccounts(request.accountId, request.query),
  );

  api.put(
    '/blocks/:id',
    {
      schema: {
        summary: 'Block an account: end the friendship and hide all content in both directions',
        params: idParamsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await blocks.blockAccount(request.accountId, request.params.id);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/blocks/:id',
    {
      schema: {
        summary: 'Unblock an account',
        params: idParamsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await blocks.unblockAccount(request.accountId, request.params.id);
      return reply.status(204).send();
    },
  );
}
