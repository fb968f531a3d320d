import {type PlanTier, planTierSchema} from '@aotoji/books/api/plan';
import type pg from 'pg';
import {runTransaction, type Transaction} from '../database/pool';

/**
 * Runs `change` under a lock on the user. Then, unless the plan is web-managed, sets it to the
 * highest tier among the user's unexpired subscriptions.
 */
export function changePlan(
  pool: pg.Pool,
  userId: string,
  now: Date,
  change?: (transaction: Transaction) => Promise<unknown>,
): Promise<void> {
  return runTransaction(pool, async transaction => {
    await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
    await change?.(transaction);
    const {rows} = await transaction.query<{tier: PlanTier}>(
      'SELECT tier FROM store_subscriptions WHERE user_id = $1 AND expires_at > $2',
      [userId, now],
    );
    const storeTier = planTierSchema.options.findLast(tier => rows.some(row => row.tier === tier));
    await transaction.query(
      "UPDATE users SET plan_tier = $2, plan_source = $3 WHERE id = $1 AND plan_source <> 'web'",
      [userId, storeTier ?? 'free', storeTier ? 'store' : 'none'],
    );
  });
}

/** The tier "free" ends web management, and any store subscription applies again. */
export function setWebPlan(
  pool: pg.Pool,
  userId: string,
  tier: PlanTier,
  now: Date,
): Promise<void> {
  return changePlan(pool, userId, now, transaction =>
    transaction.query('UPDATE users SET plan_tier = $2, plan_source = $3 WHERE id = $1', [
      userId,
      tier,
      tier === 'free' ? 'none' : 'web',
    ]),
  );
}
