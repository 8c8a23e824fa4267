import {
  createPageSchema,
  emptyResponseSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@pinecap/contracts/common';
import { saveSpotSchema, spotSchema } from '@pinecap/contracts/spots';
import type { Api } from '../../http/api.ts';
import type { SpotsService } from './spots.service.ts';

export function registerSpotsRoutes(api: Api, spots: SpotsService): void {
  api.get(
    '/spots',
    {
      schema: {
        summary: 'List the caller’s spots, newest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(spotSchema) },
      },
      // The query selects exactly the fields of `spotSchema`, so its rows are not validated again.
      serializerCompiler: () => (page) => JSON.stringify(page),
    },
    (request) => spots.listSpots(request.accountId, request.query),
  );

  api.put(
    '/spots/:id',
    {
      schema: {
        summary: 'Create or update a spot',
        description: 'Answers 410 spot_deleted for an id that the caller has deleted.',
        params: idParamsSchema,
        body: saveSpotSchema,
        response: { 200: spotSchema },
      },
    },
    (request) => spots.saveSpot(request.accountId, request.params.id, request.body),
  );

  api.delete(
    '/spots/:id',
    {
      schema: {
        summary: 'Delete a spot',
        description: 'The caller cannot use the id again, also after a 404.',
        params: idParamsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await spots.deleteSpot(request.accountId, request.params.id);
      return reply.status(204).send();
    },
  );
}
