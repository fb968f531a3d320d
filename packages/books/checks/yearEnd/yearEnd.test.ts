import {addYearEndRecords, postAllSteps} from '../../../../dev/inspect/books/yearEnd';
import {buildBooks} from '../../../../test/support/books';
import {describeFindings, formatFixedLines, listFindings} from '../../../../test/support/checks';
import {applyWrites} from '../../books';
import {voidEntry} from '../../entries/entries';

const PURCHASE = '2026-07-01 パソコン | 工具器具備品 300,000 / 事業主借 300,000';
const COMPUTER = {
  name: 'パソコン',
  account: '工具器具備品',
  acquiredOn: '2026-07-01',
  costYen: 300_000,
  usefulLifeYears: 4,
  method: 'straightLine',
  businessUseRatio: 100,
};

function buildAssetBooks(fields = {}) {
  return addYearEndRecords(buildBooks([PURCHASE]), 2026, {assets: [{...COMPUTER, ...fields}]});
}

test('the fix posts missing depreciation', () => {
  expect(formatFixedLines(buildAssetBooks(), 'yearEndStep')).toBe(
    '減価償却費 37500 / 工具器具備品 37500 outside',
  );
});

test('a step is not missing while the year is running', () => {
  expect(describeFindings(buildAssetBooks(), 'yearEndStep', {today: '2026-11-30'})).toEqual([]);
});

test('a year with every step posted has no findings', () => {
  expect(describeFindings(postAllSteps(buildAssetBooks(), 2026))).toEqual([]);
});

test('apportionment is out of date once an apportioned expense is deleted', () => {
  const entries = [
    '2026-03-10 携帯 | 通信費 6,000 / 事業主借 6,000',
    '2026-04-10 携帯 | 通信費 4,000 / 事業主借 4,000',
  ];
  const books = postAllSteps(buildBooks(entries, {businessUse: {通信費: 60}}), 2026);
  const editedBooks = applyWrites(books, [voidEntry(books.entries.get('e2'))]);
  expect(listFindings(editedBooks, 'yearEndStep')).toMatchObject([
    {cause: 'stepOutOfDate', isError: true, amountYen: 1600},
  ]);
});

test('purchases without a stock count are a warning', () => {
  const books = buildBooks(['2026-03-10 仕入 | 仕入高 50,000 / 買掛金 50,000']);
  expect(listFindings(books, 'yearEndStep')).toMatchObject([
    {isError: false, details: {step: 'inventory'}},
  ]);
});

test('a lump-sum asset of ¥200,000 or more is an error', () => {
  expect(listFindings(buildAssetBooks({method: 'lumpSum3y'}), 'depreciationMethod')).toMatchObject([
    {isError: true, details: {methodProblem: 'overLumpSumLimit'}},
  ]);
});

test('a purchase that is not in the asset ledger is found', () => {
  expect(listFindings(buildBooks([PURCHASE]))).toMatchObject([
    {cause: 'ledgerDifference', accountId: 'equipment', amountYen: 300_000},
  ]);
});

test('depreciation typed by hand is found', () => {
  const books = buildBooks([
    PURCHASE,
    '2026-12-31 償却 | 減価償却費 300,000 / 工具器具備品 300,000',
  ]);
  expect(describeFindings(books, 'assetLedger')).toEqual(['manualDepreciation']);
});
