import type { PushPlatform } from '@pinecap/contracts/alerts';
import type { WeatherByDate } from '../../modules/alerts/weather-source.ts';

export interface AlertsTables {
  pushTokens: { accountId: string; platform: PushPlatform; token: string };
  /** Both times are scheduled times. `lastAttemptAt` includes failed pushes. */
  alertStates: { accountId: string; lastAttemptAt: Date; lastAlertAt: Date | null };
  /** The latest completed run of each time zone. */
  alertRuns: { timeZone: string; scheduledAt: Date };
  /** `weatherByDate` is null when the provider failed. */
  weatherReadings: {
    cellKey: string;
    sendDate: string;
    readAt: Date;
    weatherByDate: WeatherByDate | null;
  };
}
