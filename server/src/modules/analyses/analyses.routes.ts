import {
  analysisSchema,
  createAnalysisHeadersSchema,
  createAnalysisQuerySchema,
  quotaSchema,
} from '@pinecap/contracts/analyses';
import {
  createPageSchema,
  emptyResponseSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@pinecap/contracts/common';
import { photoQuerySchema } from '@pinecap/contracts/photos';
import type { Api } from '../../http/api.ts';
import { PHOTO_BODY_LIMIT, photoBodySchema, sendPhoto } from '../../http/photo-body.ts';
import type { AnalysesService } from './analyses.service.ts';

export function registerAnalysesRoutes(api: Api, analyses: AnalysesService): void {
  api.get(
    '/analyses/quota',
    { schema: { summary: "Get today's analysis quota", response: { 200: quotaSchema } } },
    (request) => analyses.getQuota(request.accountId),
  );

  api.post(
    '/analyses',
    {
      bodyLimit: PHOTO_BODY_LIMIT,
      schema: {
        summary: 'Start the analysis of a photo',
        ...photoBodySchema,
        headers: createAnalysisHeadersSchema,
        querystring: createAnalysisQuerySchema,
        response: { 202: idParamsSchema },
      },
    },
    async (request, reply) => {
      const id = await analyses.createAnalysis({
        accountId: request.accountId,
        upload: request.body,
        idempotencyKey: request.headers['idempotency-key'],
        previousAnalysisId: request.query.previousAnalysisId,
      });
      return reply.status(202).send({ id });
    },
  );

  api.get(
    '/analyses',
    {
      schema: {
        summary: "List the account's analyses, newest first",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(analysisSchema) },
      },
    },
    (request) => analyses.listAnalyses(request.accountId, request.query),
  );

  api.get(
    '/analyses/:id',
    {
      schema: {
        summary: 'Get an analysis',
        params: idParamsSchema,
        response: { 200: analysisSchema },
      },
    },
    (request) => analyses.getAnalysis(request.accountId, request.params.id),
  );

  api.get(
    '/analyses/:id/photo',
    {
      schema: {
        summary: 'Get the photo of an analysis as JPEG',
        params: idParamsSchema,
        querystring: photoQuerySchema,
      },
    },
    async ({ accountId, params, query }, reply) =>
      sendPhoto(reply, await analyses.readPhoto(accountId, params.id, query.size)),
  );

  api.delete(
    '/analyses/:id',
    {
      schema: {
        summary: 'Delete an analysis, without a refund',
        params: idParamsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await analyses.deleteAnalysis(request.accountId, request.params.id);
      return reply.status(204).send();
    },
  );
}
