import type {
  AlertDecision,
  AlertStatus,
  PushPlatform,
  PushToken,
} from '@pinecap/contracts/alerts';
import type { Point } from '@pinecap/contracts/common';
import type { CoreDependencies } from '../../core-dependencies.ts';
import { ApiError } from '../../lib/api-error.ts';
import type { RateLimitRule } from '../../lib/rate-limiter.ts';
import { AccountsService } from '../accounts/index.ts';
import { decideAlert } from './alert-rule.ts';
import { countDaysSince, getSendWindow } from './alert-schedule.ts';
import * as repository from './alerts.repository.ts';
import type { WeatherService } from './weather.service.ts';

/** Per account. Only the requests that reach the weather provider count. */
const WEATHER_LOOKUP_LIMIT: RateLimitRule = {
  name: 'weather lookup',
  maxCount: 60,
  windowSeconds: 3600,
};

export class AlertsService {
  constructor(
    private readonly dependencies: CoreDependencies,
    private readonly weather: WeatherService | null,
    private readonly pushPlatforms: readonly PushPlatform[],
  ) {}

  async getStatus(accountId: string): Promise<AlertStatus> {
    const lastAlertAt = await repository.findLastAlertAt(this.dependencies.database, accountId);
    return {
      platforms: this.weather ? [...this.pushPlatforms] : [],
      lastAlertAt: lastAlertAt?.toISOString() ?? null,
    };
  }

  /** Returns the decision of today's run for an alert area centred on `point`. */
  async getConditions(accountId: string, point: Point): Promise<AlertDecision> {
    const { database, getTime } = this.dependencies;
    const { timeZone } = await new AccountsService(this.dependencies).getAccount(accountId);
    const lastAlertAt = await repository.findLastAlertAt(database, accountId);
    const { date, scheduledAt } = getSendWindow(getTime(), timeZone);
    return decideAlert({
      date,
      lat: point.lat,
      weatherByDate: await this.readWeather(accountId, point, date),
      daysSinceLastAlert: countDaysSince(lastAlertAt, scheduledAt),
    });
  }

  savePushToken(accountId: string, pushToken: PushToken): Promise<void> {
    return repository.savePushToken(this.dependencies.database, accountId, pushToken);
  }

  releasePushToken(token: string): Promise<void> {
    return repository.releasePushToken(this.dependencies.database, token);
  }

  async exportAccountData(accountId: string) {
    const { lastAlertAt } = await this.getStatus(accountId);
    const pushToken = await repository.findPushToken(this.dependencies.database, accountId);
    return { alerts: { lastAlertAt, pushToken: pushToken ?? null } };
  }

  private async readWeather(accountId: string, point: Point, date: string) {
    if (!this.weather) throw new ApiError('no_data', 'this deployment has no weather source');
    const recentWeather = await this.weather.findRecentWeather(point, date);
    if (recentWeather) return recentWeather;
    await this.dependencies.rateLimiter.consume(WEATHER_LOOKUP_LIMIT, accountId);
    const weatherByDate = await this.weather.fetchCell(point, date);
    if (!weatherByDate) throw new ApiError('service_unavailable', 'the weather source failed');
    return weatherByDate;
  }
}
