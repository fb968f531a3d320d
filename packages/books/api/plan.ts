import {z} from 'zod';
import {dateSchema} from '../records/fields';
import type {Endpoint} from './endpoint';

export const PLAN_ERROR_STATUSES = {quota_exceeded: 402};

export const planTierSchema = z.enum(['free', 'standard', 'premium', 'vip']);
export type PlanTier = z.infer<typeof planTierSchema>;

/** Automatic entries per calendar month, Japan time. */
export const QUOTA_LIMITS: Record<PlanTier, number> = {
  free: 3,
  standard: 30,
  premium: 200,
  vip: 1000,
};

export const planSchema = z.object({
  tier: planTierSchema,
  source: z.enum(['none', 'store', 'web']),
  limit: z.int(),
  used: z.int(),
  resetsOn: dateSchema,
});
export type Plan = z.infer<typeof planSchema>;

export const planEndpoint = {
  method: 'get',
  path: '/plan',
  request: z.void(),
  response: planSchema,
} satisfies Endpoint;
