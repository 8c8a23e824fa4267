import { STATUS_BY_ERROR_CODE } from '@pinecap/contracts/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../lib/api-error.ts';
import { isPhotoRoute } from './photo-body.ts';

const MAX_REPORTED_ISSUES = 5;
const FOREIGN_KEY_VIOLATION = '23503';

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, options } =
    error instanceof ApiError ? error : convertError(error, request);
  const status = STATUS_BY_ERROR_CODE[code];
  if (status >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  if (options.retryAfterSeconds) reply.header('retry-after', options.retryAfterSeconds);
  reply
    .status(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ code, message });
}

function convertError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error.validation) {
    const problems = error.validation
      .slice(0, MAX_REPORTED_ISSUES)
      .map(({ instancePath, message }) => {
        const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
        return `${field}: ${message}`;
      });
    const isInvalidPhoto = isPhotoRoute(request) && error.validationContext === 'body';
    return new ApiError(
      isInvalidPhoto ? 'invalid_photo' : 'validation_failed',
      problems.join('; '),
    );
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(
      isPhotoRoute(request) ? 'photo_too_large' : 'payload_too_large',
      `body must be at most ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (error.code === FOREIGN_KEY_VIOLATION)
    return new ApiError('not_found', 'a referenced resource was deleted during the request');
  if (error.statusCode && error.statusCode < 500)
    return new ApiError('validation_failed', error.message);
  return new ApiError('internal_error', `request ${request.id} failed on the server`);
}
