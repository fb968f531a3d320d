import type {StoreName} from '@aotoji/books/api/plan';
import {z} from 'zod';

/** Apple's bundle id and Google's package name. */
export const APP_ID = 'jp.aotoji.app';
export const STORE_TIMEOUT_MS = 5_000;

/** A purchase made outside the app carries no user id. */
export const buyerUserIdSchema = z.guid().nullable().catch(null);

/** A store's answer about one subscription. */
export interface StoreSubscription {
  /** Constant across renewals. */
  id: string;
  productId: string;
  /** Null unless the store's state grants access. */
  accessExpiresAt: Date | null;
  /** False where the state can still change without a new purchase, as in a billing retry. */
  hasEnded: boolean;
  /** The user id that the app passed to the payment sheet. */
  buyerUserId: string | null;
  /** The subscription that this one replaced in an upgrade or downgrade. */
  replacedId: string | null;
  isTest: boolean;
  /** Present while the store waits for an acknowledgement. */
  acknowledge?: () => Promise<void>;
}

export interface StoreClient {
  /** Resolves to null if the store knows no such purchase. Rejects if it gave no usable answer. */
  readSubscription(purchaseToken: string): Promise<StoreSubscription | null>;
}

/** A store without credentials is absent. */
export type StoreClients = Partial<Record<StoreName, StoreClient>>;
