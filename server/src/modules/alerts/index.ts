import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import { AlertJob } from './alert-job.service.ts';
import { registerAlertsRoutes } from './alerts.routes.ts';
import { AlertsService } from './alerts.service.ts';
import type { PushSender } from './push-sender.ts';
import type { WeatherSource } from './weather-source.ts';
import { WeatherService } from './weather.service.ts';

export { deletePushToken } from './alerts.repository.ts';

export const ALERTS_TASK = 'send-alerts';

export interface AlertsDependencies extends CoreDependencies {
  weatherSource: WeatherSource | null;
  pushSender: PushSender | null;
}

/** Does nothing in a deployment without a weather source or a push sender. */
export async function sendDueAlerts(
  dependencies: AlertsDependencies,
  signal?: AbortSignal,
): Promise<void> {
  const { weatherSource, pushSender } = dependencies;
  if (!weatherSource || !pushSender) return;
  const weather = new WeatherService(dependencies, weatherSource);
  await new AlertJob(dependencies, weather, pushSender).sendDueAlerts(signal);
}

export function createAlertsModule(dependencies: AlertsDependencies): ServerModule {
  const { weatherSource, pushSender } = dependencies;
  const weather = weatherSource && new WeatherService(dependencies, weatherSource);
  const alerts = new AlertsService(dependencies, weather, pushSender?.platforms ?? []);
  return {
    registerRoutes: (api) => registerAlertsRoutes(api, alerts),
    tasks: {
      [ALERTS_TASK]: (_payload, { abortSignal }) => sendDueAlerts(dependencies, abortSignal),
    },
    // Every UTC offset is a multiple of 5 minutes, and each tick retries an unfinished run.
    // The backfill makes a worker that starts after an outage catch up at once.
    cronItems: [
      {
        task: ALERTS_TASK,
        match: '*/5 * * * *',
        options: { maxAttempts: 1, backfillPeriod: 5 * 60_000 },
      },
    ],
    exportAccountData: (accountId) => alerts.exportAccountData(accountId),
  };
}
