import { pointSchema } from '@pinecap/contracts/common';
import type { CoreDependencies } from '@pinecap/server/core-dependencies.ts';
import type { Api } from '@pinecap/server/http/api.ts';
import { sendDueAlerts } from '@pinecap/server/modules/alerts/index.ts';
import pLimit from 'p-limit';
import { z } from 'zod';
import { FakePushSender } from '../../../../dev/fakes/server/fake-push-sender.ts';
import { FakeWeatherSource } from '../../../../dev/fakes/server/fake-weather-source.ts';

const runSchema = z.object({ time: z.string(), point: pointSchema, minCelsius: z.number() });

/** Tests share this server, so only the cell of `point` has weather and only its users get alerts. */
async function runAlertJob(dependencies: CoreDependencies, run: z.infer<typeof runSchema>) {
  const pushSender = new FakePushSender();
  const weatherSource = new FakeWeatherSource('failure');
  weatherSource.setForecast(run.point, { minCelsius: run.minCelsius });
  await dependencies.pool.query('delete from alert_runs; delete from weather_readings');
  const getTime = () => new Date(run.time);
  await sendDueAlerts({ ...dependencies, weatherSource, pushSender, getTime });
  return pushSender.messages;
}

export function registerAlertsControlRoutes(api: Api, dependencies: CoreDependencies): void {
  const runExclusively = pLimit(1);
  api.post('/test/alert-runs', { schema: { body: runSchema } }, (request) =>
    runExclusively(() => runAlertJob(dependencies, request.body)),
  );
  api.get('/test/push-tokens', (request) =>
    dependencies.database
      .selectFrom('pushTokens')
      .select('token')
      .where('accountId', '=', request.accountId)
      .execute(),
  );
}
