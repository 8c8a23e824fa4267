import { z } from 'zod';
import { timestampSchema } from './common.ts';

export const STORES = ['app_store', 'google_play'] as const;
export type Store = (typeof STORES)[number];

export const PLANS = ['yearly', 'monthly'] as const;
export type Plan = (typeof PLANS)[number];

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<Plan, string> = {
  yearly: 'pinecap_pro_yearly',
  monthly: 'pinecap_pro_monthly',
};

export function findPlan(productId: string): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

export const purchaseRequestSchema = z.object({
  store: z.enum(STORES),
  receipt: z
    .string()
    .regex(/^[\w.-]{16,20000}$/)
    .describe('The signed StoreKit transaction, or the Google Play purchase token'),
  allowsTransfer: z
    .boolean()
    .default(false)
    .describe('Whether the purchase may be taken from another account'),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;

const subscriptionSchema = z.object({
  store: z.enum(STORES),
  plan: z.enum(PLANS),
  state: z
    .enum(['active', 'suspended', 'ended'])
    .describe('suspended: paused or awaiting a payment, so without Pro for now'),
  expiresAt: timestampSchema.nullable(),
  willRenew: z.boolean(),
  isTrial: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const subscriptionStatusSchema = z.object({
  stores: z.array(z.enum(STORES)).describe('The stores whose purchases this deployment verifies'),
  subscription: subscriptionSchema.nullable(),
});
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;
