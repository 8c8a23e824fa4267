import { alertDecisionSchema, alertStatusSchema, pushTokenSchema } from '@pinecap/contracts/alerts';
import { emptyResponseSchema, pointQuerySchema } from '@pinecap/contracts/common';
import type { Api } from '../../http/api.ts';
import type { AlertsService } from './alerts.service.ts';

export function registerAlertsRoutes(api: Api, alerts: AlertsService): void {
  api.get(
    '/alerts/status',
    {
      schema: {
        summary: 'Get the availability of alerts and the time of the last one',
        response: { 200: alertStatusSchema },
      },
    },
    (request) => alerts.getStatus(request.accountId),
  );

  api.get(
    '/alerts/conditions',
    {
      schema: {
        summary: 'Get each condition of the alert rule for a point today',
        querystring: pointQuerySchema,
        response: { 200: alertDecisionSchema },
      },
    },
    (request) => alerts.getConditions(request.accountId, request.query),
  );

  api.put(
    '/alerts/push-token',
    {
      schema: {
        summary: 'Send the alerts of this account, and of no other, to a device',
        body: pushTokenSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await alerts.savePushToken(request.accountId, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/alerts/push-token/release',
    {
      schema: {
        summary: 'Stop the alerts to a device, whichever account registered it',
        body: pushTokenSchema.pick({ token: true }),
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await alerts.releasePushToken(request.body.token);
      return reply.status(204).send();
    },
  );
}
