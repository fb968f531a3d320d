import {Router} from 'express';
import {jwtVerify} from 'jose';
import {generateKeyPairSync} from 'node:crypto';
import {APP_ID} from '../../backend/plans/stores/types';
import {createCertificateChain} from './certificateChain';
import {
  GRACE_PERIOD_MS,
  type LocalSubscription,
  type SubscriptionLedger,
  type SubscriptionState,
} from './subscriptionLedger';

const ISSUER_ID = 'local-issuer';
const STATUSES: Record<SubscriptionState, number> = {
  active: 1,
  cancelled: 1,
  expired: 2,
  billingRetry: 3,
  gracePeriod: 4,
  refunded: 5,
};

/** Get All Subscription Statuses, under /Production and /Sandbox, and the credentials it accepts. */
export function createAppleApi(ledger: SubscriptionLedger) {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const {rootCertificate, signPayload} = createCertificateChain();

  function isAuthorized(authorization = ''): Promise<boolean> {
    const expectedClaims = {issuer: ISSUER_ID, audience: 'appstoreconnect-v1', maxTokenAge: '60m'};
    return jwtVerify(authorization.replace('Bearer ', ''), publicKey, expectedClaims).then(
      ({payload}) => payload.bid === APP_ID,
      () => false,
    );
  }

  async function describeLastTransaction(subscription: LocalSubscription, environment: string) {
    const {purchaseToken: originalTransactionId, productId, state, expiryMs, userId} = subscription;
    const sharedFields = {originalTransactionId, productId, environment};
    return {
      originalTransactionId,
      status: STATUSES[state],
      signedTransactionInfo: await signPayload({
        ...sharedFields,
        transactionId: originalTransactionId,
        bundleId: APP_ID,
        type: 'Auto-Renewable Subscription',
        expiresDate: expiryMs,
        appAccountToken: userId?.toUpperCase(),
      }),
      signedRenewalInfo: await signPayload({
        ...sharedFields,
        autoRenewStatus: state === 'cancelled' ? 0 : 1,
        gracePeriodExpiresDate: state === 'gracePeriod' ? expiryMs + GRACE_PERIOD_MS : undefined,
      }),
    };
  }

  const router = Router();
  router.get('/:environment/inApps/v1/subscriptions/:transactionId', async (request, response) => {
    const {environment, transactionId} = request.params;
    if (!(await isAuthorized(request.get('Authorization')))) return response.sendStatus(401);
    if (!/^\d+$/.test(transactionId))
      return response
        .status(400)
        .json({errorCode: 4000006, errorMessage: 'Invalid transaction id.'});
    const subscription = ledger.findSubscription('apple', transactionId);
    if (!subscription || subscription.isSandbox !== (environment === 'Sandbox'))
      return response
        .status(404)
        .json({errorCode: 4040010, errorMessage: 'Transaction id not found.'});
    const lastTransactions = [await describeLastTransaction(subscription, environment)];
    return response.json({
      environment,
      bundleId: APP_ID,
      data: [{subscriptionGroupIdentifier: '1', lastTransactions}],
    });
  });

  return {
    router,
    credentials: {issuerId: ISSUER_ID, keyId: 'LOCALKEY', privateKey, rootCertificate},
  };
}
