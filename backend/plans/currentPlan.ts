import {type Plan, QUOTA_LIMITS} from '@aotoji/books/api/plan';
import {addMonths, getJapanDate} from '@aotoji/books/dates';
import type {BackendContext} from '../context';
import {queryOne} from '../database/pool';
import {countUsedQuota, getQuotaMonth} from './quota';
import {refreshDueSubscriptions} from './subscriptions';

/** Call this before chargeQuota and outside its transaction: at an expiry it asks the store. */
export async function getCurrentPlan(context: BackendContext, userId: string): Promise<Plan> {
  const {pool, getNow} = context;
  await refreshDueSubscriptions(context, userId);
  const now = getNow();
  const {tier, source, expiresAt} = await queryOne<
    Pick<Plan, 'tier' | 'source'> & {expiresAt: Date | null}
  >(
    pool,
    `SELECT plan_tier AS tier, plan_source AS source,
       (SELECT max(expires_at) FROM store_subscriptions
        WHERE user_id = $1 AND tier = plan_tier AND plan_source = 'store') AS "expiresAt"
     FROM users WHERE id = $1`,
    [userId],
  );
  return {
    tier,
    source,
    limit: QUOTA_LIMITS[tier],
    used: await countUsedQuota(pool, userId, now),
    resetsOn: addMonths(`${getQuotaMonth(now)}-01`, 1),
    paidUntil: expiresAt && getJapanDate(expiresAt),
  };
}
