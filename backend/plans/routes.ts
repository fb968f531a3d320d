import {ApiError} from '@aotoji/books/api/errors';
import {
  type Plan,
  planEndpoint,
  purchaseEndpoint,
  restoreEndpoint,
  type StorePurchase,
} from '@aotoji/books/api/plan';
import {createRateLimit} from '../auth/rateLimits';
import type {BackendContext} from '../context';
import {defineRoute, type Route} from '../http/route';
import {getCurrentPlan} from './currentPlan';
import {syncSubscription} from './subscriptions';

/** Keeps one user from using up the stores' own API quotas. */
const PURCHASE_LIMIT = {name: 'purchase', maxCount: 30, windowSeconds: 60 * 60};

/** Rejects unless at least one purchase grants a tier. */
async function applyPurchases(
  context: BackendContext,
  userId: string,
  purchases: readonly StorePurchase[],
  noEntitlementError: ApiError,
): Promise<Plan> {
  await createRateLimit(context, PURCHASE_LIMIT).consume(userId);
  const {source} = await getCurrentPlan(context, userId);
  if (source === 'web')
    throw new ApiError('plan_managed_on_web', 'Store purchases are disabled while source is "web"');
  const results = await Promise.allSettled(
    purchases.map(purchase => syncSubscription(context, userId, purchase)),
  );
  if (results.some(result => result.status === 'fulfilled' && result.value))
    return getCurrentPlan(context, userId);
  throw results.find(result => result.status === 'rejected')?.reason ?? noEntitlementError;
}

export function createPlanRoutes(context: BackendContext): Route[] {
  return [
    defineRoute(planEndpoint, ({userId}) => getCurrentPlan(context, userId)),
    defineRoute(purchaseEndpoint, ({input, userId}) => {
      const error = new ApiError('purchase_refused', 'purchaseToken has no active subscription');
      return applyPurchases(context, userId, [input], error);
    }),
    defineRoute(restoreEndpoint, ({input, userId}) => {
      const error = new ApiError('nothing_to_restore', 'purchases holds no active subscription');
      return applyPurchases(context, userId, input.purchases, error);
    }),
  ];
}
