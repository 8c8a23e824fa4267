import type { Billing } from '@pinecap/mobile/shared/platform';

export class FakeBilling implements Billing {}
