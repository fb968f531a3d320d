import {addYearEndRecords, postAllSteps} from '../../../dev/inspect/books/yearEnd';
import {buildBooks} from '../../../test/support/books';
import {setYearSettings} from '../../../test/support/reports';
import {closeYears} from '../../../test/support/yearEnd';
import {applyWrites} from '../books';
import {reopenYear} from '../closing/closeYear';
import {findCounterpartyByName} from '../counterparties';
import {getYear, getYearRange} from '../dates';
import {getFirstTaxableDate} from '../tax/taxablePeriod';
import {computeConsumptionTaxSummary} from './consumptionTax';

const UNREGISTERED = {counterparty: '山田工房'};
const JUNE_PURCHASE = ['2026-06-01 仕入 | 仕入高 110,000 / 現金 110,000', UNREGISTERED];
const CAR = {
  name: '車',
  account: '車両運搬具',
  costYen: 2_200_000,
  usefulLifeYears: 6,
  method: 'straightLine',
  businessUseRatio: 60,
};

function editSupplier(books, fields) {
  const supplier = findCounterpartyByName(books, UNREGISTERED.counterparty);
  if (!supplier) return books;
  return applyWrites(books, [{collection: 'counterparties', record: {...supplier, ...fields}}]);
}

function buildTaxableBooks(entries, options = {}) {
  const books = buildBooks(entries, {taxStatus: 'general', ...options});
  return editSupplier(books, {isUnregisteredSupplier: true});
}

function summarizeYear(books, year = 2026) {
  return computeConsumptionTaxSummary(books, getYearRange(year));
}

test('an exempt business has no summary', () => {
  expect(summarizeYear(buildBooks(['2026-03-01 売上 | 現金 110000 / 売上高 110000']))).toBeNull();
});

test('the general method credits each rate and supplier percentage separately', () => {
  const books = buildTaxableBooks([
    '2026-03-01 売上 | 現金 6,543,210 / 売上高 6,543,210',
    '2026-04-01 仕入 | 仕入高 1,234,567 + 会議費 32,400 taxable8 / 現金 1,266,967',
    ['2026-09-30 外注 | 外注工賃 220,000 / 現金 220,000', UNREGISTERED],
    ['2026-10-01 外注 | 外注工賃 110,000 / 現金 110,000', UNREGISTERED],
  ]);
  expect(summarizeYear(books).ownResult).toMatchObject({
    creditYen: 107_354,
    nationalYen: 356_500,
    localYen: 100_500,
  });
});

test.each([
  ['2026-09-30', 110_000, 6_240],
  ['2026-10-01', 110_000, 5_460],
  ['2028-10-01', 110_000, 3_900],
  ['2030-10-01', 110_000, 2_340],
  ['2031-10-01', 110_000, 0],
  ['2026-11-01', 9_900, 702],
  ['2026-11-01', 11_000, 546],
  ['2029-10-01', 9_900, 351],
])(
  'on %s, a purchase of %d from an unregistered supplier earns %d',
  (date, amountYen, expectedCreditYen) => {
    const year = getYear(date);
    const books = buildTaxableBooks(
      [[`${date} 外注 | 外注工賃 ${amountYen} / 現金 ${amountYen}`, UNREGISTERED]],
      {year},
    );
    expect(summarizeYear(books, year).ownResult.creditYen).toBe(expectedCreditYen);
  },
);

test('the ¥10,000 limit for full credit applies to the whole purchase, not to each line', () => {
  const books = buildTaxableBooks([
    ['2026-11-01 材料 | 消耗品費 5500 + 荷造運賃 5500 / 現金 11000', UNREGISTERED],
  ]);
  expect(summarizeYear(books).ownResult.creditYen).toBe(546);
});

test.each([
  [1, 59_300],
  [2, 118_800],
  [3, 178_300],
  [4, 237_800],
  [5, 297_300],
  [6, 356_700],
])('simplified category %d pays %d, whatever the purchases', (simplifiedCategory, expectedYen) => {
  const books = buildBooks(
    [
      '2026-03-01 売上 | 現金 6,543,210 / 売上高 6,543,210',
      '2026-04-01 仕入 | 仕入高 990,000 / 現金 990,000',
    ],
    {taxStatus: 'simplified', simplifiedCategory},
  );
  expect(summarizeYear(books).ownResult.payableYen).toBe(expectedYen);
});

test.each([
  [2026, true, 118_800],
  [2027, true, 178_300],
  [2028, true, 178_300],
  [2029, true, undefined],
  [2026, false, undefined],
])(
  'in %d with eligibility %s, the special rule gives %s',
  (year, isSpecialRuleEligible, expectedYen) => {
    const books = buildTaxableBooks([`${year}-03-01 売上 | 現金 6,543,210 / 売上高 6,543,210`], {
      year,
    });
    const summary = summarizeYear(setYearSettings(books, year, {isSpecialRuleEligible}), year);
    expect(summary.specialRuleResult?.payableYen).toBe(expectedYen);
  },
);

test('apportionment removes the private share from the credit', () => {
  const books = buildTaxableBooks(['2026-06-01 回線 | 通信費 132,000 / 現金 132,000'], {
    businessUse: {通信費: 60},
  });
  expect(summarizeYear(postAllSteps(books, 2026)).ownResult.creditYen).toBe(5_616);
});

test("apportionment reduces an unregistered supplier's purchases at their own percentage", () => {
  const books = buildTaxableBooks(
    [['2026-06-01 家賃 | 地代家賃 1,100,000 / 現金 1,100,000', UNREGISTERED]],
    {businessUse: {地代家賃: 10}},
  );
  expect(summarizeYear(postAllSteps(books, 2026)).ownResult.creditYen).toBe(6_240);
});

test('only the business share of an asset bought in the year is credited', () => {
  const books = buildTaxableBooks(['2026-06-01 車 | 車両運搬具 2,200,000 / 普通預金 2,200,000']);
  const assets = [{...CAR, acquiredOn: '2026-06-01'}];
  expect(summarizeYear(addYearEndRecords(books, 2026, {assets})).ownResult.creditYen).toBe(93_600);
});

test("the business share of a sold asset's price is a taxable sale", () => {
  const sale = {priceYen: 1_100_000, paymentAccountId: 'cash'};
  const assets = [{...CAR, acquiredOn: '2024-01-01', disposedOn: '2026-03-10', sale}];
  const books = postAllSteps(addYearEndRecords(buildTaxableBooks([]), 2026, {assets}), 2026);
  expect(summarizeYear(books).ownResult.taxBaseYen).toBe(600_000);
});

test('stock brought from an exempt year is credited', () => {
  const books = setYearSettings(buildBooks([], {year: 2025, opening: {商品: 1_741_000}}), 2026, {
    taxStatus: 'general',
  });
  expect(summarizeYear(books).ownResult.creditYen).toBe(123_452);
});

test('stock left for an exempt year loses its credit', () => {
  const books = buildTaxableBooks(['2026-06-01 仕入 | 仕入高 330,000 / 現金 330,000']);
  const inventory = {openingYen: 0, closingYen: 110_000};
  const countedBooks = postAllSteps(addYearEndRecords(books, 2026, {inventory}), 2026);
  expect(
    summarizeYear(setYearSettings(countedBooks, 2027, {taxStatus: 'exempt'})).ownResult.creditYen,
  ).toBe(15_600);
});

test.each([
  [1_045_000, 50_000, 78_000],
  [1_045_000, 50_001, 74_099],
  [6_600_000, 4_000_000, 46_800],
  [550_000_000, 5_000_000, 78_000],
  [660_000_000, 5_000_000, 77_355],
])(
  'taxable sales of %d and non-taxable sales of %d credit %d of ¥78,000',
  (taxableYen, nontaxableYen, expectedCreditYen) => {
    const books = buildTaxableBooks([
      `2026-03-01 売上 | 現金 ${taxableYen} / 売上高 ${taxableYen}`,
      `2026-04-01 住宅の家賃 | 現金 ${nontaxableYen} / 売上高 ${nontaxableYen} nontaxable`,
      '2026-05-01 仕入 | 仕入高 1,100,000 / 現金 1,100,000',
    ]);
    expect(summarizeYear(books).ownResult.creditYen).toBe(expectedCreditYen);
  },
);

describe('a business that became taxable on 1 October', () => {
  const registerBusiness = (books, stockYen = 0) =>
    setYearSettings(books, 2026, {
      taxStatus: 'general',
      taxableFrom: {date: '2026-10-01', stockYen},
    });

  test('counts sales and purchases from that day', () => {
    const books = buildBooks([
      '2026-09-30 売上 | 現金 5,500,000 / 売上高 5,500,000',
      '2026-09-30 外注 | 外注工賃 330,000 / 現金 330,000',
      '2026-10-01 売上 | 現金 1,100,000 / 売上高 1,100,000',
      '2026-10-01 外注 | 外注工賃 110,000 / 現金 110,000',
    ]);
    expect(summarizeYear(registerBusiness(books)).ownResult).toMatchObject({
      taxBaseYen: 1_000_000,
      creditYen: 7_800,
      dueYen: 90_000,
    });
  });

  test('loses credit only for the private share of purchases from that day', () => {
    const books = buildBooks(
      [
        '2026-06-01 回線 | 通信費 99,000 / 現金 99,000',
        '2026-11-01 回線 | 通信費 33,000 / 現金 33,000',
      ],
      {businessUse: {通信費: 60}},
    );
    expect(summarizeYear(postAllSteps(registerBusiness(books), 2026)).ownResult.creditYen).toBe(
      1_404,
    );
  });

  test('is credited for the stock of that day, not of 1 January', () => {
    const books = buildBooks([], {year: 2025, opening: {商品: 990_000}});
    expect(summarizeYear(registerBusiness(books, 110_000)).ownResult.creditYen).toBe(7_800);
  });

  test('is taxable for all of the next year', () => {
    const books = closeYears(registerBusiness(buildBooks()), 2026);
    expect(getFirstTaxableDate(books, 2027)).toBe('2027-01-01');
  });
});

test.each([
  [390_000, 110_000, 500_000],
  [858_000, 242_000, -100_000],
])(
  'interim payments of %d and %d leave %d of ¥1,000,000 due',
  (nationalYen, localYen, expectedYen) => {
    const books = buildTaxableBooks(['2026-03-01 売上 | 現金 11,000,000 / 売上高 11,000,000']);
    const interimTax = {nationalYen, localYen};
    expect(summarizeYear(setYearSettings(books, 2026, {interimTax})).ownResult.dueYen).toBe(
      expectedYen,
    );
  },
);

test('a restaurant’s takeaway sales are credited at their own simplified category', () => {
  const books = buildBooks(
    ['2026-03-01 売上 | 現金 10,920,000 / 売上高 6,600,000 + 売上高 4,320,000 taxable8'],
    {taxStatus: 'simplified', simplifiedCategory: 4},
  );
  const salesCategories = [{accountId: 'sales', taxCategory: 'taxable8', simplifiedCategory: 3}];
  // 468,000 × 60% + 249,600 × 70%.
  expect(summarizeYear(setYearSettings(books, 2026, {salesCategories})).ownResult.creditYen).toBe(
    455_520,
  );
});

test.each([
  ['2026-06-01', 7_800],
  ['2026-06-02', 6_240],
])(
  'a purchase of 1 June from a supplier registered on %s earns %d',
  (registeredOn, expectedCreditYen) => {
    const books = buildTaxableBooks([JUNE_PURCHASE]);
    expect(summarizeYear(editSupplier(books, {registeredOn})).ownResult.creditYen).toBe(
      expectedCreditYen,
    );
  },
);

describe('a closed year', () => {
  const closedBooks = closeYears(
    addYearEndRecords(buildTaxableBooks([JUNE_PURCHASE]), 2026, {
      inventory: {openingYen: 0, closingYen: 55_000},
    }),
    2026,
  );
  const unmarkedBooks = editSupplier(closedBooks, {isUnregisteredSupplier: false});

  test('keeps its credit when the unregistered mark is cleared', () => {
    expect(summarizeYear(unmarkedBooks).ownResult.creditYen).toBe(6_240);
  });

  test('keeps its credit when the next year becomes exempt', () => {
    const books = setYearSettings(closedBooks, 2027, {taxStatus: 'exempt'});
    expect(summarizeYear(books).ownResult.creditYen).toBe(6_240);
  });

  test('follows the current mark once reopened', () => {
    const books = applyWrites(unmarkedBooks, reopenYear(unmarkedBooks, 2026, ''));
    expect(summarizeYear(books).ownResult.creditYen).toBe(7_800);
  });
});

test('the simplified method deducts each rate’s returns before its deemed credit', () => {
  const books = buildBooks(
    [
      '2026-03-01 売上 | 現金 8,740,000 / 売上高 5,500,000 + 売上高 3,240,000 taxable8',
      '2026-04-01 返品 | 売上高 110,000 + 売上高 54,000 taxable8 / 現金 164,000',
    ],
    {taxStatus: 'simplified', simplifiedCategory: 2},
  );
  expect(summarizeYear(books).ownResult).toMatchObject({
    creditYen: 453_024,
    nationalYen: 113_200,
    localYen: 31_900,
  });
});
