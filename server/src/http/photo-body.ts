import { MAX_PHOTO_BYTES, PHOTO_CONTENT_TYPES } from '@pinecap/contracts/photos';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

export const PHOTO_BODY_LIMIT = MAX_PHOTO_BYTES;

/** Spread into the schema of a route whose body is a photo, and set `bodyLimit`. */
export const photoBodySchema = {
  consumes: PHOTO_CONTENT_TYPES,
  body: z
    .custom<Buffer>((body) => Buffer.isBuffer(body), 'must be a JPEG, PNG or WebP image')
    .meta({ type: 'string', format: 'binary' }),
};

export function isPhotoRoute(request: FastifyRequest): boolean {
  return request.routeOptions.schema?.body === photoBodySchema.body;
}

/** Sends a user's photo. Access can be revoked, so the default `no-store` policy stays. */
export function sendPhoto(reply: FastifyReply, jpeg: Buffer): FastifyReply {
  return reply.type('image/jpeg').send(jpeg);
}
