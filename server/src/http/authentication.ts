import type { FastifyRequest } from 'fastify';
import { ApiError } from '../lib/api-error.ts';

export type TokenResolver = (token: string) => Promise<string | undefined>;

export function createAuthenticationHook(findAccountId: TokenResolver) {
  return async (request: FastifyRequest): Promise<void> => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const accountId = token && (await findAccountId(token));
    if (!accountId)
      throw new ApiError('unauthorized', 'Authorization must contain a valid bearer token');
    request.accountId = accountId;
  };
}
