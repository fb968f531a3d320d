import {SignJWT} from 'jose';
import type {KeyObject} from 'node:crypto';
import {z} from 'zod';
import {APP_ID, buyerUserIdSchema, STORE_TIMEOUT_MS, type StoreClient} from './types';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TOKEN_EXPIRY_MARGIN_SECONDS = 60;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
/** A cancelled subscription does not renew, but stays paid until its expiryTime. */
const ACCESS_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
const ENDED_STATES = ['EXPIRED', 'PENDING_PURCHASE_CANCELED'];

const accessTokenSchema = z.object({access_token: z.string(), expires_in: z.number()});
const purchaseSchema = z.object({
  subscriptionState: z.string().transform(state => state.replace('SUBSCRIPTION_STATE_', '')),
  acknowledgementState: z.string().optional(),
  lineItems: z
    .array(z.object({productId: z.string(), expiryTime: z.coerce.date().optional()}))
    .min(1),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({obfuscatedExternalAccountId: buyerUserIdSchema}).optional(),
  testPurchase: z.object({}).optional(),
});

export interface GoogleOptions {
  baseUrl: string;
  tokenUrl: string;
  clientEmail: string;
  privateKey: KeyObject;
}

function assertSuccessful(response: Response, operation: string): void {
  if (!response.ok) throw new Error(`Google ${operation} returned status ${response.status}`);
}

/** A client of the Google Play Developer API's purchases.subscriptionsv2. */
export function createGoogleClient(options: GoogleOptions): StoreClient {
  const purchasesUrl = `${options.baseUrl}/androidpublisher/v3/applications/${APP_ID}/purchases`;
  let cachedToken = {value: '', expiryMs: 0};

  async function getAccessToken(): Promise<string> {
    if (Date.now() < cachedToken.expiryMs) return cachedToken.value;
    const assertion = await new SignJWT({scope: SCOPE})
      .setProtectedHeader({alg: 'RS256', typ: 'JWT'})
      .setIssuer(options.clientEmail)
      .setAudience(options.tokenUrl)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(options.privateKey);
    const response = await fetch(options.tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
    assertSuccessful(response, 'token request');
    const grant = accessTokenSchema.parse(await response.json());
    cachedToken = {
      value: grant.access_token,
      expiryMs: Date.now() + (grant.expires_in - TOKEN_EXPIRY_MARGIN_SECONDS) * 1000,
    };
    return cachedToken.value;
  }

  async function sendRequest(path: string, init?: RequestInit): Promise<Response> {
    const response = await fetch(purchasesUrl + path, {
      ...init,
      headers: {
        Authorization: `Bearer ${await getAccessToken()}`,
        'Content-Type': 'application/json',
      },
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
    if (response.status === 401) cachedToken.expiryMs = 0;
    return response;
  }

  async function acknowledgePurchase(productId: string, purchaseToken: string): Promise<void> {
    // Acknowledgement has no v2 path.
    const path = `/subscriptions/${productId}/tokens/${purchaseToken}:acknowledge`;
    assertSuccessful(await sendRequest(path, {method: 'POST', body: '{}'}), 'acknowledgement');
  }

  return {
    async readSubscription(purchaseToken) {
      const response = await sendRequest(`/subscriptionsv2/tokens/${purchaseToken}`);
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
      assertSuccessful(response, 'subscription read');
      const purchase = purchaseSchema.parse(await response.json());
      // A deferred plan change lists both products. The one in force expires last.
      const {productId, expiryTime = null} = purchase.lineItems.reduce((latest, item) =>
        (item.expiryTime ?? 0) > (latest.expiryTime ?? 0) ? item : latest,
      );
      const isUnacknowledged = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return {
        id: purchaseToken,
        productId,
        accessExpiresAt: ACCESS_STATES.includes(purchase.subscriptionState) ? expiryTime : null,
        hasEnded: ENDED_STATES.includes(purchase.subscriptionState),
        buyerUserId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
        replacedId: purchase.linkedPurchaseToken ?? null,
        isTest: purchase.testPurchase !== undefined,
        acknowledge: isUnacknowledged
          ? () => acknowledgePurchase(productId, purchaseToken)
          : undefined,
      };
    },
  };
}
