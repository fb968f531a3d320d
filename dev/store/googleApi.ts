import express, {type Response, Router} from 'express';
import {jwtVerify} from 'jose';
import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {APP_ID} from '../../backend/plans/stores/types';
import {
  GRACE_PERIOD_MS,
  type LocalSubscription,
  type SubscriptionLedger,
  type SubscriptionState,
} from './subscriptionLedger';

const CLIENT_EMAIL = 'backend@local-store.test';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${APP_ID}/purchases`;
const STATES: Record<SubscriptionState, string> = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  gracePeriod: 'IN_GRACE_PERIOD',
  billingRetry: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

function sendError(response: Response, code: number, status: string) {
  return response.status(code).json({error: {code, status, message: status}});
}

function describePurchase(subscription: LocalSubscription) {
  const {state, productId, userId, isAcknowledged, isSandbox, linkedPurchaseToken} = subscription;
  const expiryMs = subscription.expiryMs + (state === 'gracePeriod' ? GRACE_PERIOD_MS : 0);
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${STATES[state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    lineItems: [{productId, expiryTime: new Date(expiryMs).toISOString()}],
    linkedPurchaseToken,
    externalAccountIdentifiers: userId && {obfuscatedExternalAccountId: userId},
    testPurchase: isSandbox ? {} : undefined,
  };
}

/** The OAuth token exchange, subscriptionsv2 and acknowledgement, and the credentials they accept. */
export function createGoogleApi(ledger: SubscriptionLedger) {
  const {publicKey, privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});
  const accessToken = randomUUID();
  const router = Router();

  router.post('/token', express.urlencoded(), (request, response) =>
    jwtVerify(request.body.assertion, publicKey, {
      issuer: CLIENT_EMAIL,
      requiredClaims: ['scope', 'aud', 'exp'],
    }).then(
      () => response.json({access_token: accessToken, token_type: 'Bearer', expires_in: 3599}),
      () => response.status(400).json({error: 'invalid_grant'}),
    ),
  );
  router.use(PURCHASES_PATH, (request, response, next) =>
    request.get('Authorization') === `Bearer ${accessToken}`
      ? next()
      : sendError(response, 401, 'UNAUTHENTICATED'),
  );
  router.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, ({params}, response) => {
    const subscription = ledger.findSubscription('google', params.token);
    return subscription
      ? response.json(describePurchase(subscription))
      : sendError(response, 404, 'NOT_FOUND');
  });
  router.post<string, {productId: string; token: string}>(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    ({params}, response) => {
      const subscription = ledger.findSubscription('google', params.token);
      if (subscription?.productId !== params.productId)
        return sendError(response, 400, 'INVALID_ARGUMENT');
      subscription.isAcknowledged = true;
      return response.end();
    },
  );

  return {router, credentials: {clientEmail: CLIENT_EMAIL, privateKey}};
}
