import {type PlanTier, QUOTA_LIMITS} from '@aotoji/books/api/plan';
import {formatJapanTime} from '@aotoji/books/dates';
import {type Queryable, queryOne, type Transaction} from '../database/pool';

export function getQuotaMonth(now: Date): string {
  return formatJapanTime(now, 'YYYY-MM');
}

export async function countUsedQuota(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<number> {
  const {count} = await queryOne<{count: number}>(
    database,
    'SELECT count(*)::int FROM quota_charges WHERE user_id = $1 AND month = $2',
    [userId, getQuotaMonth(now)],
  );
  return count;
}

/**
 * Charges one unit for each key not charged before, in order, until the month's quota runs out.
 * Returns the keys that are now paid for, earlier charges included.
 */
export async function chargeQuota(
  transaction: Transaction,
  userId: string,
  chargeKeys: readonly string[],
  now: Date,
): Promise<Set<string>> {
  // The row lock serializes one user's charges across backend processes.
  const {plan_tier: tier} = await queryOne<{plan_tier: PlanTier}>(
    transaction,
    'SELECT plan_tier FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [userId],
  );
  const {rows} = await transaction.query<{charge_key: string}>(
    'SELECT charge_key FROM quota_charges WHERE user_id = $1 AND charge_key = ANY($2)',
    [userId, chargeKeys],
  );
  const paidKeys = new Set(rows.map(row => row.charge_key));
  const remainingCount = Math.max(
    0,
    QUOTA_LIMITS[tier] - (await countUsedQuota(transaction, userId, now)),
  );
  const newKeys = [...new Set(chargeKeys)]
    .filter(key => !paidKeys.has(key))
    .slice(0, remainingCount);
  await transaction.query(
    'INSERT INTO quota_charges (user_id, month, charge_key) SELECT $1, $2, unnest($3::text[])',
    [userId, getQuotaMonth(now), newKeys],
  );
  return new Set([...paidKeys, ...newKeys]);
}
