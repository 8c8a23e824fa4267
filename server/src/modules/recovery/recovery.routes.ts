import { credentialsSchema } from '@pinecap/contracts/accounts';
import { recoverAccountSchema, recoveryCodeResponseSchema } from '@pinecap/contracts/recovery';
import type { Api } from '../../http/api.ts';
import type { RecoveryService } from './recovery.service.ts';

export function registerRecoveryRoutes(api: Api, recovery: RecoveryService): void {
  api.post(
    '/accounts/me/recovery-code',
    {
      schema: {
        summary: 'Create a recovery code, replacing any earlier one',
        response: { 201: recoveryCodeResponseSchema },
      },
    },
    async (request, reply) =>
      reply
        .status(201)
        .send({ recoveryCode: await recovery.createRecoveryCode(request.accountId) }),
  );

  api.post(
    '/accounts/recovery',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Exchange a recovery code for a new token, revoking the old one',
        body: recoverAccountSchema,
        response: { 200: credentialsSchema },
      },
    },
    (request) => recovery.recoverAccount(request.body.recoveryCode, request.ip),
  );
}
