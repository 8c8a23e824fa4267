import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@pinecap/contracts/errors';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './api.ts';

/** Collects the schemas of the routes registered after this call for `api.swagger()`. */
export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pinecap API', version: '1.0.0' },
      components: { securitySchemes: { deviceToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) =>
      jsonSchemaTransform({
        ...input,
        schema: {
          ...input.schema,
          security: input.route.config?.isPublic ? [] : [{ deviceToken: [] }],
          response: { ...(input.schema?.response as object), default: errorResponseSchema },
        },
      }),
  });
}
