import {
  type Account,
  type CreateAccountRequest,
  type Credentials,
  FRIEND_CODE_LENGTH,
  roundAlertCoordinate,
  type UpdateAccountRequest,
} from '@pinecap/contracts/accounts';
import { IANAZone } from 'luxon';
import type { CoreDependencies } from '../../core-dependencies.ts';
import { ApiError, requireFound } from '../../lib/api-error.ts';
import { getAddressKey, type RateLimitRule } from '../../lib/rate-limiter.ts';
import { generateCode, generateToken, hashSecret } from '../../lib/secrets.ts';
import { enqueueOwnerlessPhotoCleanup } from '../photos/index.ts';
import * as repository from './accounts.repository.ts';

/** Per address. Mobile carriers put many subscribers behind one. */
const ACCOUNT_CREATION_LIMIT: RateLimitRule = {
  name: 'account creation',
  maxCount: 30,
  windowSeconds: 3600,
};

/** Luxon caches a formatter for each spelling of a zone, so changes must be bounded. */
const TIME_ZONE_CHANGE_LIMIT: RateLimitRule = {
  name: 'time zone change',
  maxCount: 20,
  windowSeconds: 24 * 3600,
};

export class AccountsService {
  constructor(private readonly dependencies: CoreDependencies) {}

  async createAccount(
    { name, timeZone }: CreateAccountRequest,
    clientAddress: string,
  ): Promise<Credentials> {
    const { database, rateLimiter, getTime } = this.dependencies;
    validateTimeZone(timeZone);
    await rateLimiter.consume(ACCOUNT_CREATION_LIMIT, getAddressKey(clientAddress));
    const token = generateToken();
    let row: repository.AccountRow | undefined;
    while (!row) {
      row = await repository.insertAccount(database, {
        name,
        timeZone,
        friendCode: generateCode(FRIEND_CODE_LENGTH),
        tokenHash: hashSecret(token),
        createdAt: getTime(),
      });
    }
    return { token, account: this.mapAccount(row) };
  }

  findAccountId(token: string): Promise<string | undefined> {
    return repository.findAccountIdByTokenHash(this.dependencies.pool, hashSecret(token));
  }

  async getAccount(accountId: string): Promise<Account> {
    const row = await repository.findAccount(this.dependencies.database, accountId);
    return this.mapAccount(requireFound(row, 'account'));
  }

  async updateAccount(accountId: string, changes: UpdateAccountRequest): Promise<Account> {
    validateTimeZone(changes.timeZone);
    if (changes.timeZone)
      await this.dependencies.rateLimiter.consume(TIME_ZONE_CHANGE_LIMIT, accountId);
    const row = await this.dependencies.database.transaction().execute(async (transaction) => {
      const current = requireFound(await repository.lockAccount(transaction, accountId), 'account');
      const { name, timeZone, alertsOn, lastLat, lastLon } = { ...current, ...changes };
      const position =
        alertsOn && lastLat !== null && lastLon !== null
          ? { lastLat: roundAlertCoordinate(lastLat), lastLon: roundAlertCoordinate(lastLon) }
          : { lastLat: null, lastLon: null };
      return repository.updateAccount(transaction, accountId, {
        name,
        timeZone,
        alertsOn,
        ...position,
      });
    });
    return this.mapAccount(requireFound(row, 'account'));
  }

  deleteAccount(accountId: string): Promise<void> {
    return this.dependencies.database.transaction().execute(async (transaction) => {
      await repository.deleteAccount(transaction, accountId);
      await enqueueOwnerlessPhotoCleanup(transaction);
    });
  }

  private mapAccount(row: repository.AccountRow): Account {
    return {
      id: row.id,
      name: row.name,
      friendCode: row.friendCode,
      timeZone: row.timeZone,
      alertsOn: row.alertsOn,
      lastLat: row.lastLat,
      lastLon: row.lastLon,
      isPro: row.proUntil !== null && row.proUntil > this.dependencies.getTime(),
      proUntil: row.proUntil?.toISOString() ?? null,
      trialUsed: row.trialUsed,
      hasRecoveryCode: row.recoveryCodeHash !== null,
      createdAt: row.createdAt.toISOString(),
    };
  }
}

function validateTimeZone(timeZone: string | undefined): void {
  if (timeZone === undefined || IANAZone.isValidZone(timeZone)) return;
  throw new ApiError(
    'validation_failed',
    `timeZone: must be an IANA name, received ${JSON.stringify(timeZone)}`,
  );
}
