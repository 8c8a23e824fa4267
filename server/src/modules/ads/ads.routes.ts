import { adEventSchema, adQuerySchema, adReportSchema, nextAdSchema } from '@pinecap/contracts/ads';
import { emptyResponseSchema, idParamsSchema } from '@pinecap/contracts/common';
import type { Api } from '../../http/api.ts';
import type { AdsService } from './ads.service.ts';
import { parseByteRange } from './byte-range.ts';

export function registerAdsRoutes(api: Api, ads: AdsService): void {
  api.get(
    '/ads/next',
    {
      schema: {
        summary: 'Get a random ad for a placement, if there is one',
        querystring: adQuerySchema,
        response: { 200: nextAdSchema },
      },
    },
    (request) => ads.getNextAd(request.accountId, request.query.placement),
  );

  api.get(
    '/ads/:id/media',
    {
      config: { isPublic: true },
      schema: { summary: 'Get the WebP image or MP4 video of an ad', params: idParamsSchema },
    },
    async (request, reply) => {
      const { contentType, bytes } = await ads.getMedia(request.params.id);
      reply.type(contentType).headers({
        'accept-ranges': 'bytes',
        'cache-control': 'public, max-age=604800, immutable',
      });
      // iOS plays a video only from a server that honours byte ranges.
      const range = parseByteRange(request.headers.range, bytes.length);
      if (!range) return reply.send(bytes);
      return reply
        .status(206)
        .header('content-range', `bytes ${range.first}-${range.last}/${bytes.length}`)
        .send(bytes.subarray(range.first, range.last + 1));
    },
  );

  api.post(
    '/ads/:id/events',
    {
      schema: {
        summary: 'Count a view of an ad or a tap on it',
        params: idParamsSchema,
        body: adEventSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await ads.recordEvent(request.accountId, request.params.id, request.body.type);
      return reply.status(204).send();
    },
  );

  api.put(
    '/ads/:id/report',
    {
      schema: {
        summary: 'Report an ad and stop seeing it',
        params: idParamsSchema,
        body: adReportSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await ads.reportAd(request.accountId, request.params.id, request.body.reason);
      return reply.status(204).send();
    },
  );
}
