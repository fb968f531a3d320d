import express from 'express';
import {startServer} from '../../backend/http/server';
import {createAppleClient} from '../../backend/plans/stores/apple';
import {createGoogleClient} from '../../backend/plans/stores/google';
import {createAppleApi} from './appleApi';
import {createGoogleApi} from './googleApi';
import {createSubscriptionLedger} from './subscriptionLedger';

/**
 * Both stores' server APIs on loopback, with the backend's real clients pointed at them.
 * /checkout stands in for the payment sheet.
 */
export async function startLocalStore(getNow: () => Date) {
  const ledger = createSubscriptionLedger(getNow);
  const apple = createAppleApi(ledger);
  const google = createGoogleApi(ledger);
  let failure: {status: number; pathPattern: RegExp} | null = null;

  const app = express();
  app.use((request, response, next) =>
    failure?.pathPattern.test(request.path) ? response.sendStatus(failure.status) : next(),
  );
  app.use('/apple', apple.router);
  app.use('/google', google.router);
  app
    .route('/checkout/:customerId')
    .get(({params}, response) => response.json(ledger.listPurchases(params.customerId)))
    .post(express.json(), ({body, params}, response) =>
      response.json(ledger.purchaseTier({...body, ...params})),
    );
  const server = await startServer(app, '127.0.0.1', 0);
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    purchaseTier: ledger.purchaseTier,
    /** Answers matching requests with `status`. Returns the function that ends the failure. */
    failRequests(status: number, pathPattern = /./) {
      failure = {status, pathPattern};
      return () => {
        failure = null;
      };
    },
    clients: {
      apple: createAppleClient({
        ...apple.credentials,
        baseUrls: {Production: `${url}/apple/Production`, Sandbox: `${url}/apple/Sandbox`},
      }),
      google: createGoogleClient({
        ...google.credentials,
        baseUrl: `${url}/google`,
        tokenUrl: `${url}/google/token`,
      }),
    },
    close: server.close,
  };
}
