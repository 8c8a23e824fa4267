import { placePageSchema, placesQuerySchema } from '@pinecap/contracts/places';
import type { Api } from '../../http/api.ts';
import type { PlacesService } from './places.service.ts';

export function registerPlacesRoutes(api: Api, places: PlacesService): void {
  api.get(
    '/places',
    {
      schema: {
        summary: 'Search places by name, best match first',
        querystring: placesQuerySchema,
        response: { 200: placePageSchema },
      },
    },
    (request) => places.searchPlaces(request.accountId, request.query),
  );
}
