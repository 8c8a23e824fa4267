import { emptyResponseSchema } from '@pinecap/contracts/common';
import { createReportSchema } from '@pinecap/contracts/finds';
import type { Api } from '../../http/api.ts';
import type { ModerationService } from './moderation.service.ts';

export function registerModerationRoutes(api: Api, moderation: ModerationService): void {
  api.post(
    '/reports',
    {
      schema: {
        summary: 'Report a find or a shared spot, which hides it from the caller',
        body: createReportSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await moderation.createReport(request.accountId, request.body);
      return reply.status(204).send();
    },
  );
}
