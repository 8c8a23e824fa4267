import { idParamsSchema } from '@pinecap/contracts/common';
import type { Api } from '../../http/api.ts';
import { PHOTO_BODY_LIMIT, photoBodySchema } from '../../http/photo-body.ts';
import type { PhotosService } from './photos.service.ts';

export function registerPhotosRoutes(api: Api, photos: PhotosService): void {
  api.post(
    '/photos',
    {
      bodyLimit: PHOTO_BODY_LIMIT,
      schema: {
        summary: 'Upload the photo of a find',
        ...photoBodySchema,
        response: { 201: idParamsSchema },
      },
    },
    async (request, reply) =>
      reply.status(201).send({ id: await photos.savePhoto(request.accountId, request.body) }),
  );
}
