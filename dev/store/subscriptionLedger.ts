import {getProductId, type PlanTier, type StoreName} from '@aotoji/books/api/plan';
import {randomInt, randomUUID} from 'node:crypto';

const PERIOD_MS = 30 * 24 * 60 * 60_000;
export const GRACE_PERIOD_MS = 6 * 24 * 60 * 60_000;

export type SubscriptionState =
  'active' | 'cancelled' | 'gracePeriod' | 'billingRetry' | 'expired' | 'refunded';

/** Tests change these fields to script what the store answers next. */
export interface LocalSubscription {
  store: StoreName;
  purchaseToken: string;
  /** The store account that pays, which is not an Aotoji user. */
  customerId: string;
  userId?: string;
  productId: string;
  state: SubscriptionState;
  expiryMs: number;
  isSandbox: boolean;
  isAcknowledged: boolean;
  linkedPurchaseToken?: string;
}

interface Order {
  store: StoreName;
  tier: PlanTier;
  userId?: string;
  customerId?: string;
}

/** The local store's subscriptions, in memory. */
export function createSubscriptionLedger(getNow: () => Date) {
  const subscriptions: LocalSubscription[] = [];

  function listPurchases(customerId: string): LocalSubscription[] {
    return subscriptions.filter(
      subscription => subscription.customerId === customerId && subscription.state !== 'expired',
    );
  }

  /** A plan change keeps Apple's original transaction, and replaces Google's purchase token. */
  function purchaseTier({
    store,
    tier,
    userId,
    customerId = randomUUID(),
  }: Order): LocalSubscription {
    const terms = {
      productId: getProductId(tier),
      state: 'active',
      expiryMs: getNow().getTime() + PERIOD_MS,
    } as const;
    const previous = listPurchases(customerId).find(subscription => subscription.store === store);
    if (previous && store === 'apple') return Object.assign(previous, terms);
    if (previous) previous.state = 'expired';
    const subscription = {
      ...terms,
      store,
      purchaseToken: store === 'apple' ? String(randomInt(2 ** 47)) : randomUUID(),
      customerId,
      userId,
      isSandbox: false,
      isAcknowledged: false,
      linkedPurchaseToken: previous?.purchaseToken,
    };
    subscriptions.push(subscription);
    return subscription;
  }

  /** Past its expiry, an active subscription renews and a cancelled one expires. */
  function findSubscription(
    store: StoreName,
    purchaseToken: string,
  ): LocalSubscription | undefined {
    const subscription = subscriptions.find(
      candidate => candidate.store === store && candidate.purchaseToken === purchaseToken,
    );
    const nowMs = getNow().getTime();
    while (subscription?.state === 'active' && subscription.expiryMs <= nowMs)
      subscription.expiryMs += PERIOD_MS;
    if (subscription?.state === 'cancelled' && subscription.expiryMs <= nowMs)
      subscription.state = 'expired';
    return subscription;
  }

  return {listPurchases, purchaseTier, findSubscription};
}

export type SubscriptionLedger = ReturnType<typeof createSubscriptionLedger>;
