import { tileParamsSchema, tileQuerySchema } from '@pinecap/contracts/terrain';
import { z } from 'zod';
import type { Api } from '../../../http/api.ts';
import type { TilesService } from './tiles.service.ts';

const pngResponse = {
  description: 'A PNG, transparent where there is no data',
  content: { 'image/png': { schema: z.unknown().meta({ type: 'string', format: 'binary' }) } },
};

export function registerTilesRoutes(api: Api, tiles: TilesService): void {
  api.get(
    '/tiles/:layer/:z/:x/:y.png',
    {
      // The map's tile overlay cannot send a header.
      config: { isPublic: true },
      schema: {
        summary: 'Get a map tile',
        params: tileParamsSchema,
        querystring: tileQuerySchema,
        response: { 200: pngResponse },
      },
    },
    async (request, reply) => {
      const { png, version } = await tiles.getTile(
        { ...request.params, units: request.query.units },
        { address: request.ip, isConnected: () => !request.raw.socket.destroyed },
      );
      const isImmutable = request.query.version === version;
      return reply
        .type('image/png')
        .header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache')
        .send(png);
    },
  );
}
