import type { KeyObject, X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type {
  StoreClient,
  StoreSubscription,
} from '../../modules/subscriptions/purchase-verifier.ts';
import { fetchJson } from '../providers/provider-response.ts';
import { verifyAppleSignedData } from './apple-signed-data.ts';

const STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 } as const;
const STATE_BY_STATUS = {
  [STATUS.active]: 'active',
  [STATUS.gracePeriod]: 'active',
  [STATUS.billingRetry]: 'suspended',
  [STATUS.expired]: 'ended',
  [STATUS.revoked]: 'ended',
} as const;

/** InvalidTransactionId, OriginalTransactionIdNotFound and TransactionIdNotFound. */
const unknownTransactionSchema = z.object({ errorCode: z.literal([4000006, 4040005, 4040010]) });

const transactionSchema = z.object({
  bundleId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string().regex(/^\d+$/),
  productId: z.string(),
  expiresDate: z.number(),
  offerDiscountType: z.string().optional(),
});
const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: z.number().optional(),
});
const lastTransactionSchema = z.object({
  status: z.enum(STATUS),
  originalTransactionId: z.string(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

interface AppStoreOptions {
  productionUrl: string;
  /** App Review and TestFlight buy in the sandbox, also with a release build. */
  sandboxUrl: string;
  privateKey: KeyObject;
  keyId: string;
  issuerId: string;
  rootCertificate: X509Certificate;
  appId: string;
  timeoutMs: number;
}

/** Calls the App Store Server API. A purchase id is `<environment>/<originalTransactionId>`. */
export class AppStoreClient implements StoreClient {
  constructor(private readonly options: AppStoreOptions) {}

  /** Transaction ids can be guessed, so only a transaction that Apple signed proves ownership. */
  async readPurchaseId(receipt: string): Promise<string | null> {
    const transaction = await this.readSignedData(receipt, transactionSchema).catch(() => null);
    if (transaction?.bundleId !== this.options.appId) return null;
    return `${transaction.environment}/${transaction.originalTransactionId}`;
  }

  async fetchSubscription(purchaseId: string): Promise<StoreSubscription | null> {
    const { productionUrl, sandboxUrl, timeoutMs } = this.options;
    const [environment, transactionId] = purchaseId.split('/');
    const baseUrl = environment === 'Sandbox' ? sandboxUrl : productionUrl;
    const { status, body } = await fetchJson(
      `${baseUrl}/inApps/v1/subscriptions/${transactionId}`,
      timeoutMs,
      { headers: { authorization: `Bearer ${await this.signApiToken()}` } },
    );
    if (unknownTransactionSchema.safeParse(body).success) return null;
    if (status !== 200) throw new Error(`App Store Server API responded with status ${status}`);

    const lastTransaction = statusResponseSchema
      .parse(body)
      .data.flatMap((group) => group.lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === transactionId);
    return lastTransaction ? this.mapSubscription(lastTransaction) : null;
  }

  private async mapSubscription({
    status,
    signedTransactionInfo,
    signedRenewalInfo,
  }: z.infer<typeof lastTransactionSchema>): Promise<StoreSubscription> {
    const transaction = await this.readSignedData(signedTransactionInfo, transactionSchema);
    const renewal = await this.readSignedData(signedRenewalInfo, renewalSchema);
    const graceEndMs = status === STATUS.gracePeriod ? renewal.gracePeriodExpiresDate : undefined;
    return {
      productId: transaction.productId,
      state: STATE_BY_STATUS[status],
      expiresAt: new Date(graceEndMs ?? transaction.expiresDate),
      willRenew: renewal.autoRenewStatus === 1,
      isTrial: transaction.offerDiscountType === 'FREE_TRIAL',
    };
  }

  private async readSignedData<Payload>(jws: string, schema: z.ZodType<Payload>) {
    return schema.parse(await verifyAppleSignedData(jws, this.options.rootCertificate));
  }

  private signApiToken(): Promise<string> {
    return new SignJWT({ bid: this.options.appId })
      .setProtectedHeader({ alg: 'ES256', kid: this.options.keyId, typ: 'JWT' })
      .setIssuer(this.options.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(this.options.privateKey);
  }
}
