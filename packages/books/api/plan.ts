import {z} from 'zod';
import {dateSchema} from '../records/fields';
import type {Endpoint} from './endpoint';

export const PLAN_ERROR_STATUSES = {
  quota_exceeded: 402,
  plan_managed_on_web: 409,
  purchase_refused: 422,
  purchase_owned_by_other_user: 409,
  nothing_to_restore: 422,
  store_unavailable: 503,
};

export const planTierSchema = z.enum(['free', 'standard', 'premium', 'vip']);
export type PlanTier = z.infer<typeof planTierSchema>;

/** Automatic entries per calendar month, Japan time. */
export const QUOTA_LIMITS: Record<PlanTier, number> = {
  free: 3,
  standard: 30,
  premium: 200,
  vip: 1000,
};

/** The subscription's product id, which is the same in both stores. */
export function getProductId(tier: PlanTier): string {
  return `jp.aotoji.app.${tier}`;
}

export const planSchema = z.object({
  tier: planTierSchema,
  source: z.enum(['none', 'store', 'web']),
  limit: z.int(),
  used: z.int(),
  resetsOn: dateSchema,
  /** The end of a store subscription's paid period, in Japan. */
  paidUntil: dateSchema.nullable(),
});
export type Plan = z.infer<typeof planSchema>;

export const planEndpoint = {
  method: 'get',
  path: '/plan',
  request: z.void(),
  response: planSchema,
} satisfies Endpoint;

const storePurchaseSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple's transaction id or Google's purchase token. It becomes a URL path segment. */
  purchaseToken: z.string().regex(/^\w[\w.-]{0,1023}$/),
});
export type StorePurchase = z.infer<typeof storePurchaseSchema>;
export type StoreName = StorePurchase['store'];

export const purchaseEndpoint = {
  method: 'post',
  path: '/plan/purchase',
  request: storePurchaseSchema,
  response: planSchema,
} satisfies Endpoint;

export const restoreEndpoint = {
  method: 'post',
  path: '/plan/restore',
  request: z.object({purchases: z.array(storePurchaseSchema).max(20)}),
  response: planSchema,
} satisfies Endpoint;
