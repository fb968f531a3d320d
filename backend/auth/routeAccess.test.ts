import {changeMfaEndpoint} from '@aotoji/books/api/auth';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {readArchive} from '../../test/support/archive';
import {readMailedCode} from '../../test/support/auth';
import {createTestUser, startTestBackend} from '../../test/support/backend';
import {dumpTables} from '../../test/support/database';
import {buildExpenseWrite, openSyncedDevice} from '../../test/support/device';
import {createPopulatedUser} from '../../test/support/populatedUser';
import {createScriptedReader} from '../../test/support/receipts';
import {listRoutes} from '../createBackend';

const PRIVATE_TEXT = 'confidential-client';
/** Routes that take one of the owner's ids, with the status that refuses another user. */
const REFUSAL_STATUSES = {
  '/evidence/:fileKey': 404,
  '/extract': 404,
  '/imports': 404,
  '/imports/read': 404,
  '/me/mfa/confirm': 410,
  '/plan/purchase': 409,
  '/plan/restore': 409,
};

const backend = await startTestBackend({reader: createScriptedReader()});
const routes = listRoutes(backend.context);
const owner = await createPopulatedUser(backend, PRIVATE_TEXT);
const ownerSetup = await owner.api.call(changeMfaEndpoint, {
  password: owner.password,
  method: 'email',
});
after(() => backend.close());

/** One body for every route, with the owner's ids wherever a route takes one. */
async function buildRequestBody(caller) {
  const device = await openSyncedDevice(caller);
  await device.saveWrites(buildExpenseWrite('fare', 1));
  return {
    ...ownerSetup,
    code: readMailedCode(backend, owner.email),
    password: caller.password,
    newPassword: 'cedar stamp window rain',
    isEnabled: true,
    userIds: [owner.id],
    ...owner.subscription,
    purchases: [owner.subscription],
    cursor: device.localBooks.getState().cursor,
    changes: await device.localBooks.readPendingChanges(1),
    fileKey: owner.fileKey,
    requestId: 'request',
    fileName: 'card.csv',
    format: 'csv',
    accountId: 'cash',
    pendingChangeCount: 0,
    rowsTotal: 0,
    rows: [],
    name: '別の店',
    year: 2026,
    taxStatus: 'exempt',
    text: '電車代',
  };
}

async function callRoute({method, path}, token, body = {}) {
  const response = await fetch(backend.url + path.replace(':fileKey', owner.fileKey), {
    method,
    headers: {'Content-Type': 'application/json', ...(token && {Authorization: `Bearer ${token}`})},
    body: method === 'post' ? JSON.stringify(body) : undefined,
  });
  const content = Buffer.from(await response.arrayBuffer());
  const isArchive = response.headers.get('Content-Type') === 'application/zip';
  return {
    status: response.status,
    text: isArchive ? Object.values(readArchive(content)).join() : content.toString(),
  };
}

async function listOwnerRows() {
  return Object.values(await dumpTables(backend.context.pool))
    .flat()
    .filter(row => row.includes(owner.id));
}

test('only the health check, the sign-in routes and the deletion check are public', () => {
  const publicPaths = routes.filter(route => route.isPublic).map(route => route.path);

  assert.deepEqual(publicPaths, [
    '/healthz',
    '/auth/signup',
    '/auth/signup/confirm',
    '/auth/login',
    '/auth/mfa',
    '/auth/reset',
    '/auth/reset/confirm',
    '/auth/deleted-users',
  ]);
});

for (const route of routes) {
  const routeName = `${route.method.toUpperCase()} ${route.path}`;

  if (!route.isPublic) {
    test(`${routeName} refuses a missing or unknown token`, async () => {
      for (const token of [undefined, 'unknown']) {
        const {status, text} = await callRoute(route, token);
        assert.deepEqual([status, JSON.parse(text).error.code], [401, 'unauthorized']);
      }
    });
  }

  test(`${routeName} neither shows nor changes another user's data`, async () => {
    const caller = await createTestUser(backend);
    const initialRows = await listOwnerRows();

    const {status, text} = await callRoute(route, caller.token, await buildRequestBody(caller));

    assert.ok(status < 500, text);
    if (route.path in REFUSAL_STATUSES) assert.equal(status, REFUSAL_STATUSES[route.path], text);
    assert.doesNotMatch(text, new RegExp([PRIVATE_TEXT, owner.id, owner.email].join('|')));
    assert.deepEqual(await listOwnerRows(), initialRows);
  });
}
