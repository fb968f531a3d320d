import {loginEndpoint, mfaEndpoint} from '@aotoji/books/api/auth';
import {computeClosingBalances} from '@aotoji/books/balances';
import assert from 'node:assert/strict';
import {hash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {test} from 'node:test';
import pg from 'pg';
import {ensureDatabase} from '../../dev/backend/database';
import {createMemoryStorage} from '../../dev/books/deviceStorage';
import {createClient, generateTotpCode} from '../support/auth';
import {createTestDatabaseUrl, startTestBackend} from '../support/backend';
import {toPlainJson} from '../support/books';
import {openSyncedDevice, openTestDevice} from '../support/device';
import {createScriptedReader} from '../support/receipts';

const RELEASES_DIRECTORY = 'test/fixtures/releases';

for (const version of readdirSync(RELEASES_DIRECTORY)) {
  const readFixture = name => readFileSync(`${RELEASES_DIRECTORY}/${version}/${name}`, 'utf8');
  const expected = JSON.parse(readFixture('expected.json'));

  async function openStoredDevice(baseUrl = '') {
    const {storage, files} = JSON.parse(readFixture('device.json'));
    const device = await openTestDevice(
      {...expected.user, baseUrl},
      {storage: createMemoryStorage(storage)},
    );
    for (const [path, content] of files)
      device.files.contents.set(path, Buffer.from(content, 'base64'));
    return device;
  }

  async function restoreBackend(context) {
    const databaseUrl = createTestDatabaseUrl();
    await ensureDatabase(databaseUrl);
    const client = new pg.Client(databaseUrl);
    await client.connect();
    await client.query(readFixture('database.sql')).finally(() => client.end());
    const backend = await startTestBackend({reader: createScriptedReader()}, databaseUrl);
    context.after(() => backend.close());
    return backend;
  }

  test(`the device store of ${version} opens with every record and the same balances`, async () => {
    const books = (await openStoredDevice()).getBooks();

    assert.deepEqual(toPlainJson(books), expected.books);
    assert.deepEqual(
      Object.fromEntries(computeClosingBalances(books, 2027)),
      expected.balances2027,
    );
  });

  test(`the device store of ${version} opens with its history`, async () => {
    const {localBooks} = await openStoredDevice();

    const history = await localBooks.readHistory({collection: 'entries', recordId: 'contested'});

    assert.deepEqual(
      history.map(({revision, isLost}) => [revision.snapshot.status, isLost]),
      [
        ['posted', true],
        ['voided', false],
      ],
    );
  });

  test(`the database dump and the queue of ${version} give a new device the whole book`, async context => {
    const {url} = await restoreBackend(context);
    const phone = await openStoredDevice(url);
    await phone.processEvidence();
    await phone.sync();

    const newDevice = await openSyncedDevice({...expected.user, baseUrl: url});

    const books = newDevice.getBooks();
    assert.deepEqual([...books.entries.keys()].sort(), Object.keys(expected.books.entries).sort());
    assert.deepEqual(
      Object.fromEntries(computeClosingBalances(books, 2027)),
      expected.balances2027,
    );
    for (const {id, sha256} of Object.values(expected.books.evidence)) {
      await newDevice.api.downloadFile(`/evidence/${id}`, id);
      assert.equal(hash('sha256', newDevice.files.contents.get(id)), sha256);
    }
  });

  test(`the password and authenticator key stored by ${version} still sign in`, async context => {
    const api = createClient(await restoreBackend(context));

    const {challengeToken} = await api.call(loginEndpoint, expected.user);
    const session = await api.call(mfaEndpoint, {
      challengeToken,
      code: generateTotpCode(expected.user.totpSecret),
    });

    assert.equal(session.user.id, expected.user.id);
  });
}
