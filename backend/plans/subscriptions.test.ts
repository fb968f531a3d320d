import {planEndpoint, purchaseEndpoint, restoreEndpoint} from '@aotoji/books/api/plan';
import {deleteUserEndpoint} from '@aotoji/books/api/userData';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {setBackendClock} from '../../test/support/auth';
import {createTestUser, startTestBackend} from '../../test/support/backend';
import {createLogger} from '../logger';
import {runMaintenance} from '../maintenance';
import {setWebPlan} from './changePlan';

const backend = await startTestBackend({logger: createLogger('silent')});
after(() => backend.close());

const createUser = (tier = 'free') => createTestUser(backend, {tier, isOnboarded: false});
const getTier = async user => (await user.api.call(planEndpoint)).tier;

/** A user who has paid for Premium in the store. The backend does not know yet. */
async function payInStore(store, subscriptionFields = {}) {
  const user = await createUser();
  const subscription = backend.store.purchaseTier({store, tier: 'premium', userId: user.id});
  return {user, subscription: Object.assign(subscription, subscriptionFields)};
}

async function subscribeUser(store, subscriptionFields = {}) {
  const {user, subscription} = await payInStore(store, subscriptionFields);
  return {user, subscription, plan: await user.api.call(purchaseEndpoint, subscription)};
}

async function subscribeTester(store) {
  const {user, subscription} = await payInStore(store, {isSandbox: true});
  backend.context.storeTesterEmails = [user.email];
  await user.api.call(purchaseEndpoint, subscription);
  return user;
}

for (const store of ['apple', 'google']) {
  test(`${store}: the store's answer grants the tier`, async () => {
    const {plan} = await subscribeUser(store);

    assert.deepEqual(plan, {
      tier: 'premium',
      source: 'store',
      limit: 200,
      used: 0,
      resetsOn: '2027-02-01',
      paidUntil: '2027-02-07',
    });
  });

  test(`${store}: a test purchase grants nothing by default`, async () => {
    const {user, subscription} = await payInStore(store, {isSandbox: true});

    await assert.rejects(user.api.call(purchaseEndpoint, subscription), {code: 'purchase_refused'});

    assert.equal(await getTier(user), 'free');
  });

  test(`${store}: a test purchase grants the tier to a named tester`, async () => {
    assert.equal(await getTier(await subscribeTester(store)), 'premium');
  });

  test(`${store}: an unknown token is refused`, async () => {
    const user = await createUser();

    await assert.rejects(user.api.call(purchaseEndpoint, {store, purchaseToken: '1'}), {
      code: 'purchase_refused',
    });
  });

  for (const fields of [
    {state: 'expired'},
    {state: 'refunded'},
    {state: 'billingRetry'},
    {productId: 'other'},
  ]) {
    test(`${store}: a purchase with ${JSON.stringify(fields)} changes nothing`, async () => {
      const {user, subscription} = await payInStore(store, fields);

      await assert.rejects(user.api.call(purchaseEndpoint, subscription), {
        code: 'purchase_refused',
      });

      assert.equal(await getTier(user), 'free');
      assert.equal(subscription.isAcknowledged, false);
    });
  }

  test(`${store}: a store error grants nothing`, async context => {
    const {user, subscription} = await payInStore(store);

    for (const status of [401, 429, 500]) {
      context.after(backend.store.failRequests(status));
      await assert.rejects(user.api.call(purchaseEndpoint, subscription), {
        code: 'store_unavailable',
      });
    }

    assert.equal(await getTier(user), 'free');
  });

  test(`${store}: a purchase made for one user is refused for another`, async () => {
    const {subscription} = await payInStore(store);
    const otherUser = await createUser();

    await assert.rejects(otherUser.api.call(purchaseEndpoint, subscription), {
      code: 'purchase_owned_by_other_user',
    });
  });

  test(`${store}: a purchase without a user id stays with the first user`, async () => {
    const {subscription} = await subscribeUser(store, {userId: undefined});
    const otherUser = await createUser();

    await assert.rejects(otherUser.api.call(restoreEndpoint, {purchases: [subscription]}), {
      code: 'purchase_owned_by_other_user',
    });
  });

  for (const [state, days, expectedTier] of [
    ['active', 30, 'premium'],
    ['cancelled', 29, 'premium'],
    ['cancelled', 30, 'free'],
    ['gracePeriod', 31, 'premium'],
    ['billingRetry', 31, 'free'],
    ['refunded', 21, 'free'],
  ]) {
    test(`${store}: on day ${days}, the state ${state} gives ${expectedTier}`, async context => {
      const {user, subscription} = await subscribeUser(store);
      setBackendClock(context, backend, {days: 20});
      await getTier(user);

      subscription.state = state;
      setBackendClock(context, backend, {days});

      assert.equal(await getTier(user), expectedTier);
    });
  }
}

test('a user who is no longer a named tester loses the tier at the daily read', async context => {
  const user = await subscribeTester('apple');

  backend.context.storeTesterEmails = [];
  setBackendClock(context, backend, {days: 1});

  assert.equal(await getTier(user), 'free');
});

test('while the store is down, the tier lasts until its stored expiry', async context => {
  const {user} = await subscribeUser('apple');
  const endFailure = backend.store.failRequests(503);
  context.after(endFailure);

  setBackendClock(context, backend, {days: 29});
  assert.equal(await getTier(user), 'premium');
  setBackendClock(context, backend, {days: 30});
  assert.equal(await getTier(user), 'free');
  endFailure();
  setBackendClock(context, backend, {days: 30, minutes: 5});
  assert.equal(await getTier(user), 'premium');
});

test('a subscription that the store no longer finds ends at its stored expiry', async context => {
  const {user} = await subscribeUser('google');
  context.after(backend.store.failRequests(404, /subscriptionsv2/));

  setBackendClock(context, backend, {days: 29});
  assert.equal(await getTier(user), 'premium');
  setBackendClock(context, backend, {days: 30});
  assert.equal(await getTier(user), 'free');
});

test('a Google purchase is acknowledged', async () => {
  assert.equal((await subscribeUser('google')).subscription.isAcknowledged, true);
});

test('a failed acknowledgement is retried without the user', async context => {
  const endFailure = backend.store.failRequests(500, /acknowledge/);
  const {subscription} = await subscribeUser('google').finally(endFailure);
  assert.equal(subscription.isAcknowledged, false);

  setBackendClock(context, backend, {minutes: 5});
  await runMaintenance(backend.context);

  assert.equal(subscription.isAcknowledged, true);
});

test('a Google downgrade retires the token that it replaces', async () => {
  const {user, subscription} = await subscribeUser('google');

  await user.api.call(
    purchaseEndpoint,
    backend.store.purchaseTier({...subscription, tier: 'standard'}),
  );

  assert.equal(await getTier(user), 'standard');
});

test('restore skips purchases that grant nothing', async () => {
  const {user, subscription} = await payInStore('apple');
  const purchases = [{store: 'apple', purchaseToken: '1'}, subscription];

  assert.equal((await user.api.call(restoreEndpoint, {purchases})).tier, 'premium');
});

test('restore without purchases says so', async () => {
  const user = await createUser();

  await assert.rejects(user.api.call(restoreEndpoint, {purchases: []}), {
    code: 'nothing_to_restore',
  });
});

test('a subscription of a deleted account can be restored to a new one', async () => {
  const {user, subscription} = await subscribeUser('apple');
  await user.api.call(deleteUserEndpoint, {password: user.password});
  const newUser = await createUser();

  await newUser.api.call(restoreEndpoint, {purchases: [subscription]});

  assert.equal(await getTier(newUser), 'premium');
});

test('a web-managed plan refuses store purchases', async () => {
  const user = await createUser('standard');
  const purchase = backend.store.purchaseTier({store: 'google', tier: 'vip', userId: user.id});
  const expectedError = {code: 'plan_managed_on_web'};

  await assert.rejects(user.api.call(purchaseEndpoint, purchase), expectedError);
  await assert.rejects(user.api.call(restoreEndpoint, {purchases: [purchase]}), expectedError);
  assert.equal(await getTier(user), 'standard');
});

test('reading an earlier subscription again does not override a web-managed plan', async context => {
  const {user} = await subscribeUser('apple');
  await setWebPlan(backend.context.pool, user.id, 'vip', backend.context.getNow());

  setBackendClock(context, backend, {days: 2});

  assert.equal(await getTier(user), 'vip');
});
