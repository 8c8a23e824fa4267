import { emptyResponseSchema } from '@pinecap/contracts/common';
import { z } from 'zod';
import { ApiError } from '../lib/api-error.ts';
import type { Api } from './api.ts';

export function registerHealthRoutes(api: Api, checkReadiness: () => Promise<boolean>): void {
  api.get(
    '/health',
    {
      config: { isPublic: true },
      logLevel: 'silent',
      schema: {
        summary: 'Check that the server can serve every route',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      if (await checkReadiness()) return { status: 'ok' as const };
      throw new ApiError(
        'service_unavailable',
        'the server is starting or the database is unreachable',
      );
    },
  );

  api.get(
    '/ping',
    {
      config: { isPublic: true },
      logLevel: 'silent',
      schema: {
        summary: 'Check that the server is reachable',
        response: { 204: emptyResponseSchema },
      },
    },
    (_request, reply) => reply.status(204).send(),
  );
}
