import { createPageSchema, idParamsSchema, pageQuerySchema } from '@pinecap/contracts/common';
import { photoQuerySchema } from '@pinecap/contracts/photos';
import { catalogSnapshotSchema, speciesSchema } from '@pinecap/contracts/species';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Api } from '../../http/api.ts';
import type { SpeciesService } from './species.service.ts';

export function registerSpeciesRoutes(api: Api, species: SpeciesService): void {
  api.get(
    '/species',
    {
      schema: {
        summary: 'List the species by scientific name',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(speciesSchema) },
      },
    },
    (request) => species.listSpecies(request.query),
  );

  api.get(
    '/species/catalog',
    {
      schema: {
        summary: 'Download the whole catalog for offline use',
        description: 'Answers 304 when `If-None-Match` contains the current `version`.',
        response: { 200: catalogSnapshotSchema },
      },
    },
    (request, reply) => sendSnapshot(request, reply, species),
  );

  api.get(
    '/species/photos/:id',
    {
      schema: {
        summary: 'Download a reference photo as JPEG',
        params: idParamsSchema,
        querystring: photoQuerySchema,
      },
    },
    async (request, reply) => {
      const jpeg = await species.readPhoto(request.params.id, request.query.size);
      // A replaced photo gets a new id.
      reply.header('cache-control', 'private, max-age=31536000, immutable');
      return reply.type('image/jpeg').send(jpeg);
    },
  );
}

/** Sends cached bytes, since serialising the catalog per request would block the event loop. */
async function sendSnapshot(
  { headers }: FastifyRequest,
  reply: FastifyReply,
  species: SpeciesService,
): Promise<void> {
  const { version, json, gzippedJson } = await species.getSnapshot();
  reply.headers({ etag: `"${version}"`, vary: 'accept-encoding' });
  if (headers['if-none-match']?.includes(version)) return reply.status(304).send();
  reply.type('application/json; charset=utf-8');
  if (!headers['accept-encoding']?.includes('gzip')) return reply.send(json);
  return reply.header('content-encoding', 'gzip').send(gzippedJson);
}
