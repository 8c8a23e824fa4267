import { fastify, type FastifyBaseLogger, LogController } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { CoreDependencies } from '../core-dependencies.ts';
import { ApiError } from '../lib/api-error.ts';
import type { Api } from './api.ts';
import { createAuthenticationHook, type TokenResolver } from './authentication.ts';
import { handleError } from './error-handler.ts';
import { registerOpenApi } from './openapi.ts';

const MAX_JSON_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 180_000;

/** Creates a Fastify instance with validation, authentication and error handling, and no routes. */
export async function createApi(
  { logger, settings }: CoreDependencies,
  findAccountId: TokenResolver,
): Promise<Api> {
  const api = fastify({
    loggerInstance: logger as FastifyBaseLogger,
    // Fastify's request log contains the URL, which can hold a position or a search text.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies ?? false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'route not found');
  });
  registerBodyParsers(api);

  api.decorateRequest('accountId', '');
  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    done();
  });
  api.addHook('preParsing', createAuthenticationHook(findAccountId));
  api.addHook('onResponse', (request, reply, done) => {
    const { method, url: route } = request.routeOptions;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info({ method, route, status: reply.statusCode, durationMs }, 'request');
    done();
  });

  await registerOpenApi(api);
  return api;
}

function registerBodyParsers(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  // Some clients send a JSON content type on requests that have no body.
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
}
