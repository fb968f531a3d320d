import {buildBooks} from '../../../test/support/books';
import {applyWrites} from '../books';
import {createEntry, toEntryWrite} from '../entries/entries';
import {createLine} from '../entries/lines';
import {accountSchema} from '../records/account';
import {ACCOUNT_KINDS, createAccount, findArchiveBlocker, isAccountNameTaken} from './chartEdits';
import {listPaymentMethods} from './paymentMethods';

function addAccount(books, id, kind) {
  return applyWrites(books, [{collection: 'accounts', record: createAccount(books, id, kind, id)}]);
}

function addEntry(books, fields) {
  const entry = createEntry({
    id: 'entry',
    date: '2026-05-01',
    status: 'posted',
    source: 'manual',
    createdAt: '',
    ...fields,
  });
  return applyWrites(books, [toEntryWrite(entry)]);
}

const LINES = [createLine('debit', 'added', 500), createLine('credit', 'cash', 500)];

test('added accounts of every kind are valid and get unused codes', () => {
  const books = [...ACCOUNT_KINDS, ...ACCOUNT_KINDS].reduce(
    (result, kind, index) => addAccount(result, `added${index}`, kind),
    buildBooks(),
  );

  const codes = [...books.accounts.values()].map(account => accountSchema.parse(account).code);

  expect(new Set(codes).size).toBe(codes.length);
});

test.each(['bank', 'card', 'prepaid'])('an added %s account is a payment method', kind => {
  const books = addAccount(buildBooks(), 'added', kind);

  expect(listPaymentMethods(books, 'out')).toContainEqual({accountId: 'added', kind});
});

test('a name is taken by another account only', () => {
  const books = buildBooks();

  expect(isAccountNameTaken(books, createAccount(books, 'added', 'expense', ' ﾘｰｽ料'))).toBe(true);
  expect(isAccountNameTaken(books, books.accounts.get('leases'))).toBe(false);
});

test('a built-in account cannot be archived', () => {
  expect(findArchiveBlocker(buildBooks(), 'leases')).toBe('builtIn');
});

test.each([
  ['bank', {lines: LINES}, 'hasBalance'],
  ['expense', {lines: LINES}, 'usedInOpenYear'],
  ['card', {status: 'draft', draftFields: {paymentAccountId: 'added'}}, 'usedInOpenYear'],
  ['expense', {status: 'voided', lines: LINES}, null],
])('archiving a %s account used by %j is blocked by %s', (kind, entryFields, expectedBlocker) => {
  const books = addEntry(addAccount(buildBooks(), 'added', kind), entryFields);

  expect(findArchiveBlocker(books, 'added')).toBe(expectedBlocker);
});

test('an account in a template cannot be archived', () => {
  const books = applyWrites(addAccount(buildBooks(), 'added', 'expense'), [
    {collection: 'templates', record: {id: 'template', lines: LINES, archived: false}},
  ]);

  expect(findArchiveBlocker(books, 'added')).toBe('usedInTemplate');
});
