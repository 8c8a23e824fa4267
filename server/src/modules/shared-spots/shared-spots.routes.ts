import { createPageSchema, idParamsSchema, pageQuerySchema } from '@pinecap/contracts/common';
import { sharedSpotSchema, wallQuerySchema } from '@pinecap/contracts/friends';
import type { Api } from '../../http/api.ts';
import type { SharedSpotsService } from './shared-spots.service.ts';

const pageResponse = { 200: createPageSchema(sharedSpotSchema) };

export function registerSharedSpotsRoutes(api: Api, sharedSpots: SharedSpotsService): void {
  api.get(
    '/friends/spots',
    {
      schema: {
        summary: 'List the spots that all friends share, newest first',
        querystring: pageQuerySchema,
        response: pageResponse,
      },
    },
    (request) => sharedSpots.listAllFriendSpots(request.accountId, request.query),
  );

  api.get(
    '/friends/:id/spots',
    {
      schema: {
        summary: 'List the spots that one friend shares, newest first',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: pageResponse,
      },
    },
    (request) => sharedSpots.listFriendSpots(request.accountId, request.params.id, request.query),
  );

  api.get(
    '/wall/spots',
    {
      schema: {
        summary: 'List public spots: nearest first with lat and lon, otherwise newest first',
        querystring: wallQuerySchema,
        response: pageResponse,
      },
    },
    (request) => sharedSpots.listWallSpots(request.accountId, request.query),
  );

  api.get(
    '/shared-spots/:id',
    {
      schema: {
        summary: 'Get a spot that a friend shares or that is on the wall',
        params: idParamsSchema,
        response: { 200: sharedSpotSchema },
      },
    },
    (request) => sharedSpots.getSharedSpot(request.accountId, request.params.id),
  );
}
