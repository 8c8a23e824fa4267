import type { Billing } from '@pinecap/mobile/shared/platform';

export function createBilling(): Billing {
  return {};
}
