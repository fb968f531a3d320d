import {ApiError} from '@aotoji/books/api/errors';
import {
  getProductId,
  type PlanTier,
  planTierSchema,
  type StoreName,
  type StorePurchase,
} from '@aotoji/books/api/plan';
import {getUser} from '../auth/users';
import type {BackendContext} from '../context';
import type {Queryable} from '../database/pool';
import {changePlan} from './changePlan';
import type {StoreSubscription} from './stores/types';

/** A daily read finds refunds, early renewals and recovered payments. */
const READ_INTERVAL_MS = 24 * 60 * 60_000;
const RETRY_INTERVAL_MS = 5 * 60_000;
const REFRESH_BATCH_SIZE = 50;

/** Null where the state, the product or the expiry grants nothing. */
function findEntitlement(
  {productId, accessExpiresAt: expiresAt}: StoreSubscription,
  now: Date,
): {tier: PlanTier; expiresAt: Date} | null {
  const tier = planTierSchema
    .exclude(['free'])
    .options.find(option => getProductId(option) === productId);
  return tier && expiresAt && expiresAt > now ? {tier, expiresAt} : null;
}

function getNextReadTime(subscription: StoreSubscription, now: Date): Date | null {
  const {hasEnded, accessExpiresAt, acknowledge} = subscription;
  if (hasEnded) return null;
  const dailyReadAt = new Date(now.getTime() + READ_INTERVAL_MS);
  if (!accessExpiresAt) return dailyReadAt;
  // An acknowledgement may fail, and a subscription still active past its expiry is being renewed.
  if (acknowledge || accessExpiresAt <= now) return new Date(now.getTime() + RETRY_INTERVAL_MS);
  return accessExpiresAt < dailyReadAt ? accessExpiresAt : dailyReadAt;
}

async function readFromStore(
  {stores, logger}: BackendContext,
  {store, purchaseToken}: StorePurchase,
): Promise<StoreSubscription | null> {
  const client = stores[store];
  if (!client) throw new ApiError('store_unavailable', `Store "${store}" is not configured`);
  return client.readSubscription(purchaseToken).catch((error: unknown) => {
    logger.warn({err: error, store}, 'Subscription read failed');
    throw new ApiError('store_unavailable', `Store "${store}" gave no usable answer`);
  });
}

/** Removes the access from a test purchase, unless the user is in storeTesterEmails. */
async function restrictTestPurchase(
  {pool, storeTesterEmails}: BackendContext,
  userId: string,
  subscription: StoreSubscription,
): Promise<StoreSubscription> {
  if (!subscription.isTest) return subscription;
  const {email} = await getUser(pool, userId);
  return storeTesterEmails.includes(email)
    ? subscription
    : {...subscription, accessExpiresAt: null};
}

/** With `expiredBy`, a subscription that is still paid at that time is left as it is. */
async function endSubscription(
  database: Queryable,
  userId: string,
  {store, purchaseToken}: StorePurchase,
  expiredBy?: Date,
): Promise<void> {
  await database.query(
    `UPDATE store_subscriptions SET tier = NULL, expires_at = NULL, next_read_at = NULL
     WHERE store = $1 AND id = $2 AND user_id = $3 AND (expires_at > $4) IS NOT TRUE`,
    [store, purchaseToken, userId, expiredBy],
  );
}

async function upsertSubscription(
  database: Queryable,
  userId: string,
  store: StoreName,
  subscription: StoreSubscription,
  now: Date,
): Promise<void> {
  const {id, isTest, buyerUserId} = subscription;
  const {tier, expiresAt} = findEntitlement(subscription, now) ?? {};
  // A buyer whose account was deleted no longer counts, so they can restore to a new account.
  const {rowCount} = await database.query(
    `INSERT INTO store_subscriptions (store, id, user_id, tier, expires_at, is_test, next_read_at)
     SELECT $1, $2, $3, $4, $5, $6, $7
     WHERE NOT EXISTS (SELECT FROM users WHERE id = $8 AND id <> $3)
     ON CONFLICT (store, id) DO UPDATE
       SET tier = excluded.tier, expires_at = excluded.expires_at, next_read_at = excluded.next_read_at
       WHERE store_subscriptions.user_id = excluded.user_id`,
    [store, id, userId, tier, expiresAt, isTest, getNextReadTime(subscription, now), buyerUserId],
  );
  if (rowCount === 0)
    throw new ApiError('purchase_owned_by_other_user', 'The subscription belongs to another user');
}

/** Reads a purchase from its store and applies the answer. Returns whether it grants a tier. */
export async function syncSubscription(
  context: BackendContext,
  userId: string,
  purchase: StorePurchase,
): Promise<boolean> {
  const {pool, logger, getNow} = context;
  const {store} = purchase;
  const storeAnswer = await readFromStore(context, purchase);
  const now = getNow();
  if (!storeAnswer) {
    // A misconfigured store also answers "not found", which must not cut a paid period short.
    await changePlan(pool, userId, now, transaction =>
      endSubscription(transaction, userId, purchase, now),
    );
    return false;
  }

  const subscription = await restrictTestPurchase(context, userId, storeAnswer);
  const isEntitled = findEntitlement(subscription, now) !== null;
  await changePlan(pool, userId, now, async transaction => {
    await upsertSubscription(transaction, userId, store, subscription, now);
    if (isEntitled && subscription.replacedId)
      await endSubscription(transaction, userId, {store, purchaseToken: subscription.replacedId});
  });
  if (isEntitled) {
    // Google refunds a purchase left unacknowledged for three days. The next read retries.
    await subscription
      .acknowledge?.()
      .catch((error: unknown) => logger.warn({err: error, store}, 'Acknowledgement failed'));
  }
  return isEntitled;
}

/** Reads again the subscriptions whose next_read_at has passed: one user's, or a batch of anyone's. */
export async function refreshDueSubscriptions(
  context: BackendContext,
  userId?: string,
): Promise<void> {
  const {pool, getNow} = context;
  const now = getNow();
  // Moving next_read_at claims each row, and schedules the retry in case the read fails.
  const {rows} = await pool.query<StorePurchase & {ownerId: string}>(
    `UPDATE store_subscriptions SET next_read_at = $2
     WHERE (store, id) IN (
       SELECT store, id FROM store_subscriptions
       WHERE next_read_at <= $1 AND ($3::uuid IS NULL OR user_id = $3)
       ORDER BY next_read_at LIMIT $4 FOR UPDATE SKIP LOCKED
     )
     RETURNING store, id AS "purchaseToken", user_id AS "ownerId"`,
    [now, new Date(now.getTime() + RETRY_INTERVAL_MS), userId, REFRESH_BATCH_SIZE],
  );
  await Promise.all(
    rows.map(({ownerId, ...purchase}) =>
      syncSubscription(context, ownerId, purchase).catch((error: unknown) => {
        if (!(error instanceof ApiError)) throw error;
        // Without an answer, the stored expiry decides.
        return changePlan(pool, ownerId, now);
      }),
    ),
  );
}
