import type { Page } from '@pinecap/contracts/common';
import { type ErrorCode, STATUS_BY_ERROR_CODE } from '@pinecap/contracts/errors';
import type { SaveSpotRequest, Spot } from '@pinecap/contracts/spots';
import type { TestUser } from '../../support/test-server.ts';

export interface SpotsRequest {
  method: 'GET' | 'PUT' | 'DELETE';
  url: string;
  body?: SaveSpotRequest;
}

export interface SpotsResponse {
  status: number;
  data?: unknown;
}

/** Handles the spot requests of one account. */
export type Backend = (request: SpotsRequest) => Promise<SpotsResponse>;

export function createErrorResponse(code: ErrorCode): SpotsResponse {
  return { status: STATUS_BY_ERROR_CODE[code], data: { code, message: code } };
}

export async function listServerSpots(backend: Backend): Promise<Spot[]> {
  const { data } = await backend({ method: 'GET', url: '/spots?limit=100' });
  return (data as Page<Spot>).items;
}

export function createRealBackend(user: TestUser): Backend {
  return async ({ method, url, body }) => {
    const response = await user.request(method, url, body);
    return { status: response.statusCode, data: response.body && response.json() };
  };
}

/** The server's rules without a database, for tests that send many thousands of requests. */
export function createMemoryBackend(): Backend {
  const spots = new Map<string, Spot>();
  const deletedIds = new Set<string>();

  function listSpots(query: URLSearchParams): SpotsResponse {
    const cursor = query.get('cursor') ?? '';
    const ids = [...spots.keys()].filter((id) => id > cursor).sort();
    const pageIds = ids.slice(0, Number(query.get('limit')));
    const nextCursor = pageIds.length < ids.length ? pageIds.at(-1) : null;
    return { status: 200, data: { items: pageIds.map((id) => spots.get(id)), nextCursor } };
  }

  function saveSpot(id: string, request: SaveSpotRequest): SpotsResponse {
    if (deletedIds.has(id)) return createErrorResponse('spot_deleted');
    const stored = spots.get(id);
    if (!stored || (request.revision ?? Infinity) > stored.revision) {
      const now = new Date().toISOString();
      const defaults = { id, sharedFriends: false, onWall: false, revision: 0, createdAt: now };
      spots.set(id, { ...defaults, ...stored, ...request, updatedAt: now });
    }
    return { status: 200, data: spots.get(id) };
  }

  function deleteSpot(id: string): SpotsResponse {
    deletedIds.add(id);
    return spots.delete(id) ? { status: 204 } : createErrorResponse('not_found');
  }

  return async ({ method, url, body }) => {
    if (method === 'GET') return listSpots(new URLSearchParams(url.split('?')[1]));
    const id = url.replace('/spots/', '');
    return body ? saveSpot(id, body) : deleteSpot(id);
  };
}
