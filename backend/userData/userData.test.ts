import {changeMfaEndpoint, signUpEndpoint, userEndpoint} from '@aotoji/books/api/auth';
import {
  deletedUsersEndpoint,
  deleteUserEndpoint,
  EXPORT_PATH,
  exportSummaryEndpoint,
} from '@aotoji/books/api/userData';
import {COLLECTIONS} from '@aotoji/books/books';
import {getEntryAmountYen} from '@aotoji/books/entries/lines';
import {sumYen} from '@aotoji/books/yen';
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import Papa from 'papaparse';
import {seedBooks} from '../../dev/backend/seedBooks';
import {generateYear} from '../../dev/books/generateYear';
import {buildBooksFromYearFile} from '../../dev/books/yearFile';
import {readArchive} from '../../test/support/archive';
import {createTestUser, startTestBackend} from '../../test/support/backend';
import {dumpTables} from '../../test/support/database';
import {buildExpenseWrite, openSyncedDevice} from '../../test/support/device';
import {createPopulatedUser} from '../../test/support/populatedUser';
import {createBlankJpeg, createScriptedReader} from '../../test/support/receipts';

const backend = await startTestBackend({reader: createScriptedReader()});
after(() => backend.close());

async function exportArchive(user) {
  await user.api.downloadFile(EXPORT_PATH, 'export');
  const files = readArchive(user.files.contents.get('export'));
  const journal = Papa.parse(files['journal.csv'].toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;
  return {files, journal, readJson: name => JSON.parse(files[name])};
}

async function exportAfterWrites(...writes) {
  const user = await createTestUser(backend);
  const device = await openSyncedDevice(user);
  for (const write of writes) await device.saveWrites(write);
  await device.sync();
  return exportArchive(user);
}

test('books of several pages are exported whole', async context => {
  const user = await createTestUser(backend, {isOnboarded: false});
  const books = buildBooksFromYearFile(generateYear(2026, 2_100));
  await seedBooks(backend.context, user.id, books);
  const {journal, readJson} = await exportArchive(user);

  await context.test('every record is there', () => {
    for (const collection of COLLECTIONS) {
      const exportedIds = readJson(`records/${collection}.json`).map(record => record.id);
      assert.deepEqual(exportedIds.sort(), [...books[collection].keys()].sort());
    }
  });
  await context.test('every revision is there', async () => {
    assert.equal(
      readJson('history.json').length,
      (await user.api.call(exportSummaryEndpoint)).revisionCount,
    );
  });
  await context.test('the journal has the books’ totals', () => {
    const expectedYen = sumYen(books.entries.values(), getEntryAmountYen);
    for (const column of ['借方金額', '貸方金額'])
      assert.equal(
        sumYen(journal, row => Number(row[column])),
        expectedYen,
      );
  });
  await context.test('the journal is in date order', () => {
    const dates = journal.map(row => row['日付']);
    assert.deepEqual(dates, dates.toSorted());
  });
});

test('a deleted entry is in the history and not in the journal', async () => {
  const {journal, readJson} = await exportAfterWrites(
    buildExpenseWrite('fare', 420),
    buildExpenseWrite('fare', 480),
    buildExpenseWrite('fare', 480, {status: 'voided'}),
  );

  const history = readJson('history.json')
    .filter(revision => revision.recordId === 'fare')
    .map(({action, snapshot}) => `${action} ${getEntryAmountYen(snapshot)}`);
  assert.deepEqual(history, ['create 420', 'update 480', 'delete 480']);
  assert.deepEqual(journal, []);
});

test('a description that looks like a formula stays text in the journal', async () => {
  const {journal} = await exportAfterWrites(
    buildExpenseWrite('fare', 420, {description: '=1+1,"往復"\n2行目'}),
  );

  assert.equal(journal[0]['摘要'], '\'=1+1,"往復"\n2行目');
});

test('the journal names its evidence file, which is exported unchanged', async () => {
  const user = await createPopulatedUser(backend, '打合せ');

  const {journal, files} = await exportArchive(user);

  assert.deepEqual(files[journal[0]['証憑ファイル']], user.photo);
});

test('the consultation history is exported', async () => {
  const {readJson} = await exportArchive(await createPopulatedUser(backend, '電車代は経費ですか'));

  const [question, answer] = readJson('consultations.json');
  assert.deepEqual([question.text, answer.role], ['電車代は経費ですか', 'assistant']);
});

test('the summary names evidence whose file was refused', async () => {
  const user = await createTestUser(backend);
  const device = await openSyncedDevice(user);
  await device.addReceipt('accepted', await createBlankJpeg());
  await device.addReceipt('refused', Buffer.from('not an image'));

  await device.processEvidence();
  await device.sync();

  assert.deepEqual((await user.api.call(exportSummaryEndpoint)).missingFileKeys, ['refused']);
});

test('deletion needs the password', async () => {
  const user = await createTestUser(backend);

  await assert.rejects(user.api.call(deleteUserEndpoint, {password: 'wrong'}), {
    code: 'password_incorrect',
  });

  await assert.doesNotReject(user.api.call(userEndpoint));
});

test('deletion leaves every table but deleted_users as it was before the user existed', async () => {
  async function dumpUserTables() {
    const {migrations, deleted_users, rate_limits, ...tables} = await dumpTables(
      backend.context.pool,
    );
    // Counters per IP address belong to no user.
    return {...tables, rate_limits: rate_limits.filter(row => !row.startsWith('(ip-'))};
  }
  const initialTables = await dumpUserTables();
  const user = await createPopulatedUser(backend, '打合せ');
  const {email, password} = user;
  await exportArchive(user);
  await user.api.call(changeMfaEndpoint, {password, method: 'email'});
  await user.api.call(signUpEndpoint, {email, password});
  const untouchedTableNames = Object.entries(await dumpUserTables())
    .filter(([name, rows]) => rows.length === initialTables[name].length)
    .map(([name]) => name);
  assert.deepEqual(untouchedTableNames, [], 'createPopulatedUser must write to every table');

  await user.api.call(deleteUserEndpoint, {password});

  assert.deepEqual(await dumpUserTables(), initialTables);
});

test('no table holds the id or address of a deleted user', async () => {
  const {id, email, password, api} = await createTestUser(backend);

  await api.call(deleteUserEndpoint, {password});

  const dump = JSON.stringify(await dumpTables(backend.context.pool));
  assert.doesNotMatch(dump, new RegExp([id, id.replaceAll('-', ''), email].join('|')));
});

test('a deleted user is reported as deleted, and an existing or unknown one is not', async () => {
  const existingUser = await createTestUser(backend);
  const {id, password, api} = await createTestUser(backend);
  await api.call(deleteUserEndpoint, {password});

  const result = await api.call(deletedUsersEndpoint, {
    userIds: [existingUser.id, id, randomUUID()],
  });

  assert.deepEqual(result, {deletedUserIds: [id]});
});
