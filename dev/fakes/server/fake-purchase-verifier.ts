import type { PurchaseVerifier } from '@pinecap/server/modules/subscriptions/purchase-verifier.ts';

export class FakePurchaseVerifier implements PurchaseVerifier {}
