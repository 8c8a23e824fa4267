import { emptyResponseSchema, idParamsSchema } from '@pinecap/contracts/common';
import { findPhotoParamsSchema, findSchema, saveFindSchema } from '@pinecap/contracts/finds';
import { photoQuerySchema } from '@pinecap/contracts/photos';
import type { Api } from '../../http/api.ts';
import { sendPhoto } from '../../http/photo-body.ts';
import type { FindsService } from './finds.service.ts';

export function registerFindsRoutes(api: Api, finds: FindsService): void {
  api.put(
    '/finds/:id',
    {
      schema: {
        summary: 'Post or edit a find. The client makes the id, so a retry creates no duplicate',
        params: idParamsSchema,
        body: saveFindSchema,
        response: { 200: findSchema },
      },
    },
    (request) => finds.saveFind(request.accountId, request.params.id, request.body),
  );

  api.get(
    '/finds/:id',
    { schema: { summary: 'Get a find', params: idParamsSchema, response: { 200: findSchema } } },
    (request) => finds.getFind(request.accountId, request.params.id),
  );

  api.get(
    '/finds/:id/photos/:photoId',
    {
      schema: {
        summary: 'Get the photo of a find as a JPEG',
        params: findPhotoParamsSchema,
        querystring: photoQuerySchema,
      },
    },
    async ({ accountId, params, query }, reply) =>
      sendPhoto(reply, await finds.readPhoto(accountId, params.id, params.photoId, query.size)),
  );

  api.delete(
    '/finds/:id',
    {
      schema: {
        summary: 'Delete an own find',
        params: idParamsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await finds.deleteFind(request.accountId, request.params.id);
      return reply.status(204).send();
    },
  );
}
