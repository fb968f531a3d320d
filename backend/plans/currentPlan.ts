import {type Plan, QUOTA_LIMITS} from '@aotoji/books/api/plan';
import {addMonths} from '@aotoji/books/dates';
import type {BackendContext} from '../context';
import {queryOne} from '../database/pool';
import {countUsedQuota, getQuotaMonth} from './quota';

/** Call this before chargeQuota and outside its transaction. */
export async function getCurrentPlan(
  {pool, getNow}: BackendContext,
  userId: string,
): Promise<Plan> {
  const now = getNow();
  const {tier, source} = await queryOne<Pick<Plan, 'tier' | 'source'>>(
    pool,
    'SELECT plan_tier AS tier, plan_source AS source FROM users WHERE id = $1',
    [userId],
  );
  return {
    tier,
    source,
    limit: QUOTA_LIMITS[tier],
    used: await countUsedQuota(pool, userId, now),
    resetsOn: addMonths(`${getQuotaMonth(now)}-01`, 1),
  };
}
