import { setTimeout as sleep } from 'node:timers/promises';
import type { PushToken } from '@pinecap/contracts/alerts';
import type { CoreDependencies } from '../../core-dependencies.ts';
import * as repository from './alert-job.repository.ts';
import { decideAlert, isInSeason, isIntervalOver } from './alert-rule.ts';
import { countDaysSince, getSendWindow, isWindowOpen, type SendWindow } from './alert-schedule.ts';
import { releasePushToken } from './alerts.repository.ts';
import type { PushResult, PushSender } from './push-sender.ts';
import { getCellKey, type WeatherService } from './weather.service.ts';

/** Bounds the memory of a run, and the number of pushes in flight. */
const PAGE_SIZE = 200;
const RETRY_DELAY_MS = 1000;

const ALERT_TEXT = {
  title: 'Saffron milk caps may be out tomorrow',
  body: 'An estimate from the weather in your area. Tap to see why.',
};

export class AlertJob {
  constructor(
    private readonly dependencies: CoreDependencies,
    private readonly weather: WeatherService,
    private readonly pushSender: PushSender,
  ) {}

  /**
   * Serves each time zone whose send window is open and whose run is not complete. A run that a
   * crash or `signal` interrupts is resumed by the next call.
   */
  async sendDueAlerts(signal?: AbortSignal): Promise<void> {
    const { database, pool, getTime } = this.dependencies;
    await repository.runIfLockAcquired(pool, async () => {
      for (const { timeZone, lastRunAt } of await repository.listTimeZones(database)) {
        const window = getSendWindow(getTime(), timeZone);
        const isComplete = lastRunAt?.getTime() === window.scheduledAt.getTime();
        if (isComplete || !isWindowOpen(window, getTime())) continue;
        await this.runTimeZone(timeZone, window, signal);
        await repository.saveCompletedRun(database, timeZone, window.scheduledAt);
        await this.weather.deleteOldReadings(window.date);
      }
    });
  }

  private async runTimeZone(timeZone: string, window: SendWindow, signal?: AbortSignal) {
    const { database, getTime } = this.dependencies;
    let afterAccountId: string | undefined;
    do {
      signal?.throwIfAborted();
      const page = { afterAccountId, limit: PAGE_SIZE };
      const recipients = await repository.listRecipients(database, timeZone, page);
      const accountIds = await this.selectAccountsToAlert(recipients, window);
      if (!isWindowOpen(window, getTime())) return;
      await this.deliverAlerts(accountIds, window);
      afterAccountId = recipients[PAGE_SIZE - 1]?.accountId;
    } while (afterAccountId);
  }

  private async selectAccountsToAlert(recipients: repository.Recipient[], window: SendWindow) {
    const { date, scheduledAt } = window;
    // The provider is not asked about recipients whom no weather could qualify.
    const candidates = recipients.filter(
      ({ lat, lastAlertAt }) =>
        isInSeason(date, lat) && isIntervalOver(countDaysSince(lastAlertAt, scheduledAt)),
    );
    const weatherByCellKey = await this.weather.readCells(candidates, window);
    return candidates.flatMap((candidate) => {
      const { shouldAlert } = decideAlert({
        date,
        lat: candidate.lat,
        weatherByDate: weatherByCellKey.get(getCellKey(candidate)) ?? {},
        daysSinceLastAlert: countDaysSince(candidate.lastAlertAt, scheduledAt),
      });
      return shouldAlert ? [candidate.accountId] : [];
    });
  }

  private async deliverAlerts(accountIds: string[], window: SendWindow): Promise<void> {
    if (accountIds.length === 0) return;
    const { database } = this.dependencies;
    const { platforms } = this.pushSender;
    const claims = await repository.claimAlerts(
      database,
      accountIds,
      platforms,
      window.scheduledAt,
    );
    const results = await Promise.all(
      claims.map(({ platform, token }) => this.sendWithRetry({ platform, token }, window)),
    );
    for (const [index, { accountId, token, previousAlertAt }] of claims.entries()) {
      if (results[index] === 'sent') continue;
      await repository.restoreLastAlertAt(database, accountId, previousAlertAt);
      if (results[index] === 'invalid_token') await releasePushToken(database, token);
    }
  }

  private async sendWithRetry(pushToken: PushToken, window: SendWindow) {
    const result = await this.sendAlert(pushToken, window);
    if (result !== 'failed') return result;
    await sleep(RETRY_DELAY_MS);
    return this.sendAlert(pushToken, window);
  }

  private async sendAlert(
    pushToken: PushToken,
    { cutoffAt }: SendWindow,
  ): Promise<PushResult | 'failed'> {
    const { logger, getTime } = this.dependencies;
    const remainingMs = cutoffAt.getTime() - getTime().getTime();
    const timeToLiveSeconds = Math.max(0, Math.floor(remainingMs / 1000));
    try {
      return await this.pushSender.sendPush(pushToken, { ...ALERT_TEXT, timeToLiveSeconds });
    } catch (error) {
      logger.warn({ err: error, platform: pushToken.platform }, 'push failed');
      return 'failed';
    }
  }
}
