import type { Account } from '@pinecap/contracts/accounts';
import {
  findPlan,
  type PurchaseRequest,
  STORES,
  type Subscription,
  type SubscriptionStatus,
} from '@pinecap/contracts/subscriptions';
import type { CoreDependencies } from '../../core-dependencies.ts';
import { ApiError } from '../../lib/api-error.ts';
import type { RateLimitRule } from '../../lib/rate-limiter.ts';
import { AccountsService } from '../accounts/index.ts';
import type { PurchaseVerifier, StoreClient } from './purchase-verifier.ts';
import { getNextCheckTime, RETRY_INTERVAL_MS } from './recheck-schedule.ts';
import * as repository from './subscriptions.repository.ts';

const RECHECK_BATCH_SIZE = 8;

/** Per account. */
const VERIFICATION_LIMIT: RateLimitRule = {
  name: 'purchase verification',
  maxCount: 30,
  windowSeconds: 3600,
};

type VerifiedPurchase = Omit<repository.Purchase, 'accountId'>;

export class SubscriptionsService {
  constructor(
    private readonly dependencies: CoreDependencies,
    private readonly verifier: PurchaseVerifier,
  ) {}

  async getStatus(accountId: string): Promise<SubscriptionStatus> {
    const [subscription = null] = await this.listSubscriptions(accountId);
    return { stores: STORES.filter((store) => this.verifier.getStoreClient(store)), subscription };
  }

  async listSubscriptions(accountId: string): Promise<Subscription[]> {
    const rows = await repository.listSubscriptions(this.dependencies.database, accountId);
    return rows.map((row) => ({ ...row, expiresAt: row.expiresAt?.toISOString() ?? null }));
  }

  /** Verifies the purchase with its store and binds it to `accountId`. */
  async submitPurchase(accountId: string, request: PurchaseRequest): Promise<Account> {
    const { database, rateLimiter } = this.dependencies;
    await rateLimiter.consume(VERIFICATION_LIMIT, accountId);
    const verified = await this.verifyReceipt(request);
    await database.transaction().execute(async (transaction) => {
      const stored = await repository.lockPurchase(transaction, verified);
      const isHeldByOther = stored && stored.accountId !== accountId && stored.state !== 'ended';
      if (isHeldByOther && !request.allowsTransfer) {
        throw new ApiError('conflict', 'receipt belongs to another account; set allowsTransfer');
      }
      await repository.savePurchase(transaction, { ...verified, accountId }, stored?.accountId);
    });
    return new AccountsService(this.dependencies).getAccount(accountId);
  }

  /** Applies renewals, expiry and refunds. A purchase whose check fails keeps its state. */
  async recheckDuePurchases(signal: AbortSignal): Promise<void> {
    const { database, logger, getTime } = this.dependencies;
    const logFailure = (error: unknown) => logger.warn({ err: error }, 'purchase recheck failed');
    while (!signal.aborted) {
      const now = getTime();
      const retryAt = new Date(now.getTime() + RETRY_INTERVAL_MS);
      const keys = await repository.claimDueChecks(database, now, retryAt, RECHECK_BATCH_SIZE);
      if (keys.length === 0) return;
      await Promise.all(keys.map((key) => this.recheckPurchase(key).catch(logFailure)));
    }
  }

  private async recheckPurchase(key: repository.PurchaseKey): Promise<void> {
    const client = this.verifier.getStoreClient(key.store);
    if (!client) return;
    const verified = await this.fetchPurchase(client, key);
    await this.dependencies.database.transaction().execute(async (transaction) => {
      const stored = await repository.lockPurchase(transaction, key);
      if (!stored || (verified && verified.checkedAt < stored.checkedAt)) return;
      const changes = verified ?? { state: 'ended' as const, nextCheckAt: null };
      await repository.savePurchase(transaction, { ...stored, ...changes });
    });
  }

  private async verifyReceipt({ store, receipt }: PurchaseRequest): Promise<VerifiedPurchase> {
    const client = this.verifier.getStoreClient(store);
    if (!client) throw new ApiError('invalid_purchase', `store: ${store} is not configured`);
    const purchaseId = await client.readPurchaseId(receipt);
    const verified = purchaseId && (await this.fetchPurchase(client, { store, purchaseId }));
    if (!verified) throw new ApiError('invalid_purchase', 'receipt: not a purchase of Pinecap Pro');
    return verified;
  }

  /** Returns null when the store does not know the purchase, or when it is of another product. */
  private async fetchPurchase(
    client: StoreClient,
    key: repository.PurchaseKey,
  ): Promise<VerifiedPurchase | null> {
    const checkedAt = this.dependencies.getTime();
    const subscription = await client.fetchSubscription(key.purchaseId).catch((cause: unknown) => {
      throw new ApiError('service_unavailable', `the request to ${key.store} failed`, { cause });
    });
    if (!subscription) return null;
    const { productId, ...state } = subscription;
    const plan = findPlan(productId);
    const nextCheckAt = getNextCheckTime(subscription, checkedAt);
    return plan ? { ...key, ...state, plan, checkedAt, nextCheckAt } : null;
  }
}
