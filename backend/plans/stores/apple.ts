import {SignJWT} from 'jose';
import type {KeyObject, X509Certificate} from 'node:crypto';
import {z} from 'zod';
import {verifySignedData} from './appleSignedData';
import {
  APP_ID,
  buyerUserIdSchema,
  STORE_TIMEOUT_MS,
  type StoreClient,
  type StoreSubscription,
} from './types';

/** Production is asked first. App Review and TestFlight buy in the sandbox. */
const ENVIRONMENTS = ['Production', 'Sandbox'] as const;
type Environment = (typeof ENVIRONMENTS)[number];

const STATUS = {active: 1, expired: 2, gracePeriod: 4, revoked: 5};
/** A malformed transaction id, and one unknown in the environment. */
const UNKNOWN_TRANSACTION_ERROR_CODES = [4000006, 4040010];

const errorSchema = z.object({errorCode: z.int()});
const lastTransactionSchema = z.object({
  status: z.int(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statusesSchema = z.object({
  data: z.array(z.object({lastTransactions: z.array(lastTransactionSchema)})),
});
const transactionSchema = z.object({
  bundleId: z.literal(APP_ID),
  environment: z.string(),
  originalTransactionId: z.string(),
  productId: z.string(),
  expiresDate: z.number(),
  appAccountToken: buyerUserIdSchema,
});
const renewalSchema = z.object({
  environment: z.string(),
  gracePeriodExpiresDate: z.number().optional(),
});

export interface AppleOptions {
  baseUrls: Record<Environment, string>;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  rootCertificate: X509Certificate;
}

/** A client of the App Store Server API's Get All Subscription Statuses. */
export function createAppleClient(options: AppleOptions): StoreClient {
  function signRequestToken(): Promise<string> {
    return new SignJWT({bid: APP_ID})
      .setProtectedHeader({alg: 'ES256', kid: options.keyId, typ: 'JWT'})
      .setIssuer(options.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(options.privateKey);
  }

  async function fetchLastTransactions(environment: Environment, transactionId: string) {
    const url = `${options.baseUrls[environment]}/inApps/v1/subscriptions/${transactionId}`;
    const response = await fetch(url, {
      headers: {Authorization: `Bearer ${await signRequestToken()}`},
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
    const body: unknown = await response.json().catch(() => null);
    if (response.ok)
      return statusesSchema.parse(body).data.flatMap(group => group.lastTransactions);
    const errorCode = errorSchema.safeParse(body).data?.errorCode;
    if (errorCode && UNKNOWN_TRANSACTION_ERROR_CODES.includes(errorCode)) return [];
    throw new Error(`App Store returned status ${response.status}, errorCode ${errorCode}`);
  }

  async function verifySubscription(
    environment: Environment,
    {status, signedTransactionInfo, signedRenewalInfo}: z.infer<typeof lastTransactionSchema>,
  ): Promise<StoreSubscription> {
    const root = options.rootCertificate;
    const transaction = transactionSchema.parse(
      await verifySignedData(signedTransactionInfo, root),
    );
    const renewal = renewalSchema.parse(await verifySignedData(signedRenewalInfo, root));
    if (transaction.environment !== environment || renewal.environment !== environment)
      throw new Error(`Signed data is not from environment "${environment}"`);
    const expiryMs = {
      [STATUS.active]: transaction.expiresDate,
      [STATUS.gracePeriod]: renewal.gracePeriodExpiresDate,
    }[status];
    return {
      id: transaction.originalTransactionId,
      productId: transaction.productId,
      accessExpiresAt: expiryMs ? new Date(expiryMs) : null,
      hasEnded: status === STATUS.expired || status === STATUS.revoked,
      buyerUserId: transaction.appAccountToken,
      replacedId: null,
      isTest: environment === 'Sandbox',
    };
  }

  return {
    async readSubscription(transactionId) {
      for (const environment of ENVIRONMENTS) {
        const lastTransactions = await fetchLastTransactions(environment, transactionId);
        // The answer lists all of the customer's subscriptions, not only the one asked for.
        const subscriptions = await Promise.all(
          lastTransactions.map(lastTransaction => verifySubscription(environment, lastTransaction)),
        );
        const subscription =
          subscriptions.find(({id}) => id === transactionId) ??
          subscriptions.find(({accessExpiresAt}) => accessExpiresAt) ??
          subscriptions[0];
        if (subscription) return subscription;
      }
      return null;
    },
  };
}
