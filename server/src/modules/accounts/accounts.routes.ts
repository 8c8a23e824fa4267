import {
  accountSchema,
  createAccountSchema,
  credentialsSchema,
  updateAccountSchema,
} from '@pinecap/contracts/accounts';
import { emptyResponseSchema } from '@pinecap/contracts/common';
import type { Api } from '../../http/api.ts';
import type { AccountsService } from './accounts.service.ts';

export function registerAccountsRoutes(api: Api, accounts: AccountsService): void {
  api.post(
    '/accounts',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Create an account',
        body: createAccountSchema,
        response: { 201: credentialsSchema },
      },
    },
    async (request, reply) =>
      reply.status(201).send(await accounts.createAccount(request.body, request.ip)),
  );

  api.get(
    '/accounts/me',
    { schema: { summary: 'Get the account', response: { 200: accountSchema } } },
    (request) => accounts.getAccount(request.accountId),
  );

  api.patch(
    '/accounts/me',
    {
      schema: {
        summary: 'Update the account',
        body: updateAccountSchema,
        response: { 200: accountSchema },
      },
    },
    (request) => accounts.updateAccount(request.accountId, request.body),
  );

  api.delete(
    '/accounts/me',
    {
      schema: {
        summary: 'Delete the account and all its data',
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await accounts.deleteAccount(request.accountId);
      return reply.status(204).send();
    },
  );
}
