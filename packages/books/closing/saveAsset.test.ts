import {postAllSteps} from '../../../dev/inspect/books/yearEnd';
import {buildBooks, formatLines} from '../../../test/support/books';
import {applyValidWrites, buildAsset, closeYears, saveAssets} from '../../../test/support/yearEnd';
import {listJournalEntries} from '../entries/entries';
import {createYearSettings} from '../years';
import {listAssetSales, listPrivateAssetPurchases} from './assetTax';
import {listOriginOptions} from './originOptions';
import {listLedgerDifferences} from './reconciliation';
import {planStep} from './steps';

const PURCHASE = {kind: 'purchase', paymentAccountId: 'cash'};
const EXPENSE = {kind: 'expense', entryId: 'e1', expenseAccountId: 'supplies'};
const OPENING_BALANCE = {kind: 'openingBalance'};

function formatJournal(books) {
  return listJournalEntries(books, 2026).map(
    ({date, lines}) => `${date} ${formatLines(books, lines)}`,
  );
}

describe('an asset registered with its purchase', () => {
  const asset = buildAsset({origin: PURCHASE});
  const books = saveAssets(buildBooks(), asset);

  test('posts the purchase', () => {
    expect(formatJournal(books)).toEqual(['2026-07-01 工具器具備品 300000 / 現金 300000']);
  });

  test('revises the purchase when its cost changes', () => {
    expect(formatJournal(saveAssets(books, {...asset, costYen: 330_000}))).toEqual([
      '2026-07-01 工具器具備品 330000 / 現金 330000',
    ]);
  });

  test('voids the purchase when it is removed', () => {
    expect(formatJournal(saveAssets(books, {...asset, archived: true}))).toEqual([]);
  });

  test('leaves a purchase in a closed year as it is', () => {
    const closedBooks = closeYears(books, 2026);
    expect(saveAssets(closedBooks, {...asset, costYen: 200_000}).entries).toBe(closedBooks.entries);
  });
});

describe('an asset converted from an expense', () => {
  const expenseBooks = buildBooks([
    '2026-07-01 家電店 | 消耗品費 304,000 + 会議費 540 taxable8 / 現金 304,540',
  ]);
  const asset = buildAsset({origin: EXPENSE});

  test('takes only its own cost out of the expense', () => {
    expect(formatJournal(saveAssets(expenseBooks, asset))).toEqual([
      '2026-07-01 工具器具備品 300000 + 消耗品費 4000 + 会議費 540 taxable8 / 現金 304540',
    ]);
  });

  test('restores the expense when it is removed', () => {
    expect(formatJournal(saveAssets(expenseBooks, asset, {...asset, archived: true}))).toEqual(
      formatJournal(expenseBooks),
    );
  });
});

describe('an asset from an earlier year', () => {
  const asset = buildAsset({acquiredOn: '2025-07-01', origin: OPENING_BALANCE});
  const books = saveAssets(buildBooks([], {opening: {現金: 10_000}}), asset);

  test('adds its book value to the opening balances', () => {
    expect(formatJournal(books)).toEqual([
      '2026-01-01 現金 10000 + 工具器具備品 262500 outside / 元入金 272500',
    ]);
  });

  test('replaces that value when a filed one is entered', () => {
    const editedBooks = saveAssets(books, {
      ...asset,
      filedBookValue: {year: 2026, amountYen: 262_499},
    });
    expect(formatJournal(editedBooks)).toEqual([
      '2026-01-01 現金 10000 + 工具器具備品 262499 outside / 元入金 272499',
    ]);
  });
});

describe('the origin offered first', () => {
  test.each([
    ['purchase', []],
    ['alreadyBooked', ['2026-07-01 パソコン | 工具器具備品 300,000 / 現金 300,000']],
    ['expense', ['2026-07-27 カード明細 | 消耗品費 300,000 / 未払金 300,000']],
    ['purchase', ['2026-07-27 家賃 | 地代家賃 300,000 / 普通預金 300,000']],
  ])('is "%s" for the entries %j', (expectedKind, entries) => {
    expect(listOriginOptions(buildBooks(entries), buildAsset(), 'cash')[0].kind).toBe(expectedKind);
  });

  test.each([
    ['openingBalance', {}],
    ['alreadyBooked', {工具器具備品: 262_500}],
  ])('is "%s" for an earlier asset and the opening balances %j', (expectedKind, opening) => {
    const asset = buildAsset({acquiredOn: '2025-07-01'});
    expect(listOriginOptions(buildBooks([], {opening}), asset, 'cash')[0].kind).toBe(expectedKind);
  });
});

describe('disposal', () => {
  // Book value 1,526,834 on 1 January; 83,500 is depreciated up to March.
  const car = buildAsset({
    accountId: 'vehicles',
    acquiredOn: '2024-08-20',
    costYen: 2_000_000,
    usefulLifeYears: 6,
    disposedOn: '2026-03-10',
  });
  const sellFor = priceYen => ({priceYen, paymentAccountId: 'ordinaryDeposit'});

  test.each([
    [
      'a gain goes to owner’s contributions',
      {sale: sellFor(1_600_000)},
      '普通預金 1600000 / 車両運搬具 1443334 outside + 事業主借 156666',
    ],
    [
      'a loss goes to owner’s drawings',
      {sale: sellFor(1_000_000)},
      '普通預金 1000000 + 事業主貸 443334 / 車両運搬具 1443334 outside',
    ],
    [
      'scrapping expenses the business share',
      {businessUseRatio: 60},
      '固定資産除却損 866000 + 事業主貸 577334 / 車両運搬具 1443334 outside',
    ],
    [
      'a lump-sum asset’s price is other income',
      {costYen: 150_000, method: 'lumpSum3y', sale: sellFor(30_000)},
      '普通預金 30000 / 雑収入 30000 outside',
    ],
  ])('%s', (_, fields, expectedLines) => {
    expect(formatJournal(saveAssets(buildBooks(), {...car, ...fields}))).toEqual([
      `2026-03-10 ${expectedLines}`,
    ]);
  });

  test('leaves the depreciation up to that month to do', () => {
    const plan = planStep(
      saveAssets(buildBooks(), {...car, sale: sellFor(1_600_000)}),
      2026,
      'depreciation',
    );
    expect(plan).toMatchObject({status: 'todo', plannedProfitYen: -83_500});
  });

  test('undoing it voids its entry', () => {
    expect(formatJournal(saveAssets(buildBooks(), car, {...car, disposedOn: null}))).toEqual([]);
  });

  test('the business share of the price is a taxable sale', () => {
    const books = saveAssets(buildBooks(), {
      ...car,
      businessUseRatio: 60,
      sale: sellFor(1_600_000),
    });
    expect(listAssetSales(books, 2026)).toMatchObject([{businessYen: 960_000}]);
  });
});

test('the private share of a purchase is traced to its line', () => {
  const books = buildBooks([
    '2026-07-01 カメラ | 工具器具備品 150,000 / 現金 150,000',
    '2026-07-03 パソコン | 工具器具備品 300,000 / 現金 300,000',
  ]);
  expect(
    listPrivateAssetPurchases(saveAssets(books, buildAsset({businessUseRatio: 85})), 2026),
  ).toMatchObject([{entry: {id: 'e2'}, privateYen: 45_000}]);
});

describe('the ledger against the accounts', () => {
  const correctBooks = saveAssets(
    applyValidWrites(buildBooks(), [
      {collection: 'yearSettings', record: createYearSettings(2027)},
    ]),
    buildAsset({origin: PURCHASE}),
    buildAsset({
      id: 'old',
      acquiredOn: '2024-02-01',
      origin: OPENING_BALANCE,
      disposedOn: '2026-05-01',
    }),
  );

  test.each([
    ['before depreciation is posted', correctBooks, 2026],
    ['after it is posted', postAllSteps(correctBooks, 2026), 2026],
    ['while the year before is unposted', correctBooks, 2027],
    ['after the year before is closed', closeYears(correctBooks, 2026), 2027],
  ])('agrees %s', (_, books, year) => {
    expect(listLedgerDifferences(books, year)).toEqual([]);
  });

  test('differs for a purchase that is not in the ledger', () => {
    const books = buildBooks(['2026-07-01 カメラ | 工具器具備品 150,000 / 現金 150,000']);
    expect(listLedgerDifferences(books, 2026)).toEqual([
      {accountId: 'equipment', ledgerYen: 0, accountYen: 150_000},
    ]);
  });

  test('differs for an asset whose purchase is not booked', () => {
    expect(listLedgerDifferences(saveAssets(buildBooks(), buildAsset()), 2026)).toEqual([
      {accountId: 'equipment', ledgerYen: 262_500, accountYen: -37_500},
    ]);
  });
});
