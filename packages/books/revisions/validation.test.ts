import {buildBooks} from '../../../test/support/books';
import {applyWrites} from '../books';
import {toEntryWrite, voidEntry} from '../entries/entries';
import {createLine} from '../entries/lines';
import {LIMITS} from '../limits';
import {createYearSettings} from '../years';
import {assertWritesAllowed, parseWrite} from './validation';

const books = buildBooks([
  '2026-03-01 電車 | 旅費交通費 420 / 現金 420',
  ['2026-03-02 下書き | 会議費 500 / 現金 500', {status: 'draft'}],
]);
const entry = books.entries.get('e1');
const closedBooks = applyWrites(books, [
  {collection: 'yearSettings', record: createYearSettings(2027)},
  {collection: 'yearClosings', record: {id: '2026', year: 2026, status: 'closed', balances: {}}},
]);

function findRejectionCode(targetBooks, writes) {
  try {
    assertWritesAllowed(targetBooks, writes.map(parseWrite));
    return null;
  } catch (error) {
    return error.code;
  }
}

function buildLines(debitYen, creditYen = debitYen) {
  return [
    {...entry.lines[0], amountYen: debitYen},
    {...entry.lines[1], amountYen: creditYen},
  ];
}

test.each([
  ['unbalanced lines', {lines: buildLines(1000, 900)}, 'unbalanced_entry'],
  ['no lines', {lines: []}, 'invalid_record'],
  ['no date', {date: null}, 'invalid_record'],
  ['a date in no fiscal year', {date: '2025-12-31'}, 'year_not_started'],
  ['a fraction of a yen', {lines: buildLines(10.5)}, 'invalid_record'],
  ['a zero amount', {lines: buildLines(0)}, 'invalid_record'],
  ['an amount over the limit', {lines: buildLines(LIMITS.amountYen + 1)}, 'invalid_record'],
  ['more lines than the limit', {lines: Array(51).fill(buildLines(1)).flat()}, 'invalid_record'],
  ['a description over the limit', {description: 'あ'.repeat(501)}, 'invalid_record'],
  ['a NUL character', {description: 'a\0b'}, 'invalid_record'],
  [
    'an unknown account',
    {lines: [createLine('debit', 'missing', 420), entry.lines[1]]},
    'invalid_record',
  ],
])('a posted entry with %s is rejected', (_name, fields, expectedCode) => {
  expect(findRejectionCode(books, [toEntryWrite({...entry, ...fields})])).toBe(expectedCode);
});

test('a draft may be unbalanced', () => {
  expect(
    findRejectionCode(books, [
      toEntryWrite({...entry, status: 'draft', lines: buildLines(1000, 900)}),
    ]),
  ).toBeNull();
});

test('a change over the revision limit is rejected', () => {
  const writes = Array.from({length: LIMITS.changeRevisions + 1}, (_, index) =>
    toEntryWrite({...entry, id: `new${index}`}),
  );
  expect(findRejectionCode(books, writes)).toBe('change_too_large');
});

test.each([
  ['added to', toEntryWrite({...entry, id: 'new'})],
  ['deleted from', voidEntry(entry)],
  ['moved out of', toEntryWrite({...entry, date: '2027-01-05'})],
])('an entry cannot be %s a closed year', (_name, write) => {
  expect(findRejectionCode(closedBooks, [write])).toBe('year_closed');
});

test('a draft left in a closed year can be discarded', () => {
  expect(findRejectionCode(closedBooks, [voidEntry(books.entries.get('e2'))])).toBeNull();
});

test('a year cannot be reopened while the next one is closed', () => {
  const record = {
    ...closedBooks.yearClosings.get('2026'),
    id: '2025',
    year: 2025,
    status: 'reopened',
    schedule: [],
  };
  expect(findRejectionCode(closedBooks, [{collection: 'yearClosings', record}])).toBe(
    'year_closed',
  );
});
