// Writes this version's device store and database dump to test/fixtures/releases. Needs pg_dump.
import {askEndpoint} from '@aotoji/books/api/consult';
import {importEndpoint} from '@aotoji/books/api/imports';
import {computeClosingBalances} from '@aotoji/books/balances';
import {applyWrites, COLLECTIONS} from '@aotoji/books/books';
import {listOpenFindings, runChecks} from '@aotoji/books/checks/report';
import {resolveFinding} from '@aotoji/books/checks/resolutions';
import {voidEntry} from '@aotoji/books/entries/entries';
import {parseCsvTable} from '@aotoji/books/imports/csvTable';
import {proposeLayout} from '@aotoji/books/imports/layout';
import {changeYearSettings} from '@aotoji/books/years';
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {seedBooks} from '../../dev/backend/seedBooks';
import {addYearEndRecords, postAllSteps} from '../../dev/inspect/books/yearEnd';
import {listSampleRecords} from '../../dev/seed/sampleYear';
import {requestClose} from '../../src/features/yearEnd/data/yearRequests';
import {enableMfa} from './auth';
import {createTestUser, startTestBackend, TEST_NOW} from './backend';
import {buildBooks, toPlainJson} from './books';
import {buildExpenseWrite, openSyncedDevice} from './device';
import {createBlankJpeg, createScriptedReader} from './receipts';

const STATEMENT = Buffer.from('日付,摘要,金額\n2027/01/06,切手,110');

function buildFinishedYear() {
  const entries = [
    [
      '2026-05-20 装丁 | 普通預金 997900 + 事業主貸 102100 / 売上高 1100000',
      {counterparty: 'かもめ出版'},
    ],
    '2026-06-11 スマホ料金 | 通信費 100000 / 普通預金 100000',
    '2026-07-01 画材 | 仕入高 90000 / 普通預金 90000',
  ];
  const books = buildBooks(entries, {opening: {現金: 50_000}, businessUse: {通信費: 60}});
  const booksWithAsset = applyWrites(books, listSampleRecords(books, 2026));
  return postAllSteps(
    addYearEndRecords(booksWithAsset, 2026, {inventory: {openingYen: 0, closingYen: 66_000}}),
    2026,
  );
}

async function importStatement(user, device) {
  const {mapping} = proposeLayout(parseCsvTable(STATEMENT), []);
  await device.saveWrites({
    collection: 'importPresets',
    record: {
      id: 'preset',
      name: '現金',
      headerNames: ['日付', '摘要', '金額'],
      mapping,
      archived: false,
    },
  });
  await user.api.call(importEndpoint, {
    requestId: 'request',
    fileKey: await user.uploadEvidence(STATEMENT, 'text/csv'),
    fileName: 'cash.csv',
    format: 'csv',
    accountId: 'cash',
    rowsTotal: 1,
    rows: [{line: 2, date: '2027-01-06', description: '切手', direction: 'out', amountYen: 110}],
  });
}

const backend = await startTestBackend({reader: createScriptedReader()});
const user = await createTestUser(backend, {isOnboarded: false});
await seedBooks(backend.context, user.id, buildFinishedYear());
const phone = await openSyncedDevice(user);
const tablet = await openSyncedDevice(user, {now: new Date(TEST_NOW.getTime() + 1)});

const [finding] = listOpenFindings(
  runChecks({books: phone.getBooks(), year: 2026, today: '2027-01-08', conflicts: []}),
);
await phone.saveWrites(resolveFinding(finding, '紙で保管', TEST_NOW.toISOString()));
await phone.saveWrites(buildExpenseWrite('contested', 1100, {date: '2027-01-05'}));
await tablet.saveWrites(
  voidEntry(buildExpenseWrite('contested', 1200, {date: '2027-01-05'}).record),
);
await phone.addReceipt('readReceipt', await createBlankJpeg(8, 8));
await phone.processEvidence();
await importStatement(user, phone);
await user.api.call(askEndpoint, {text: '名刺代は経費になりますか'});
const {secret: totpSecret} = await enableMfa(backend, user, 'totp');
await tablet.sync();
await phone.sync();
await requestClose(phone, 2026);
await phone.saveWrites(
  changeYearSettings(phone.getBooks(), 2027, {
    taxStatus: 'simplified',
    simplifiedCategory: 5,
    salesCategories: [{accountId: 'sales', taxCategory: 'taxable8', simplifiedCategory: 2}],
    businessMonthCount: 12,
    taxableFrom: {date: '2027-04-01', stockYen: 0},
    interimTax: {nationalYen: 312_000, localYen: 88_000},
  }),
);
await phone.sync();

// These two stay unsynced.
await phone.saveWrites(buildExpenseWrite('unsynced', 800, {date: '2027-01-07'}));
await phone.addReceipt('queuedReceipt', await createBlankJpeg(16, 16));

const books = phone.getBooks();
assert.deepEqual(
  COLLECTIONS.filter(collection => books[collection].size === 0),
  [],
);
const directory = `test/fixtures/releases/${JSON.parse(readFileSync('package.json', 'utf8')).version}`;
const writeJson = (name, value) =>
  writeFileSync(`${directory}/${name}`, `${JSON.stringify(value)}\n`);
mkdirSync(directory, {recursive: true});
writeJson('device.json', {
  storage: phone.storage.values,
  files: [...phone.files.contents].map(([path, content]) => [path, content.toString('base64')]),
});
writeJson('expected.json', {
  user: {id: user.id, email: user.email, password: user.password, token: user.token, totpSecret},
  books: toPlainJson(books),
  balances2027: Object.fromEntries(computeClosingBalances(books, 2027)),
});
const dump = execFileSync(
  'pg_dump',
  ['--no-owner', '--no-privileges', '--inserts', backend.databaseUrl],
  {encoding: 'utf8'},
);
// Lines that start with a backslash are psql commands, which pg cannot run.
writeFileSync(`${directory}/database.sql`, dump.replace(/^\\.*\n/gm, ''));
await backend.close();
