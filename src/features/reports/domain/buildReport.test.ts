import {applyWrites} from '@aotoji/books/books';
import {closeYear} from '@aotoji/books/closing/closeYear';
import fc from 'fast-check';
import {booksArbitrary, periodArbitrary} from '../../../../test/support/arbitraryBooks';
import {buildBooks} from '../../../../test/support/books';
import {
  buildTestReport,
  listSectionCells,
  listSections,
  setYearSettings,
} from '../../../../test/support/reports';
import {REPORT_GROUPS} from './report';

const REPORT_IDS = Object.values(REPORT_GROUPS).flat();

function listAllSections(books, period) {
  return REPORT_IDS.flatMap(reportId => listSections(buildTestReport(books, reportId, period)));
}

function assertForAllBooks(assertProperty) {
  fc.assert(fc.property(booksArbitrary, periodArbitrary, assertProperty), {seed: 8, numRuns: 10});
}

test('every row of every report has one cell for each column', () => {
  assertForAllBooks((books, period) => {
    const malformedSections = listAllSections(books, period).filter(({columns, rows}) =>
      rows.some(row => row.cells.length !== columns.length),
    );
    expect(malformedSections).toEqual([]);
  });
});

test('every headline figure and total opens its entries, except the deduction, which has none', () => {
  const books = buildBooks(
    [
      ['2026-03-01 売上 | 売掛金 1,100,000 / 売上高 1,100,000', {counterparty: 'つばめ書房'}],
      ['2026-03-02 仕入 | 仕入高 110,000 / 買掛金 110,000', {counterparty: '山田工房'}],
      '2026-03-03 家賃 | 地代家賃 55,000 / 現金 5,000 + 普通預金 50,000',
    ],
    {taxStatus: 'general', opening: {現金: 9_000, 普通預金: 90_000}},
  );
  const unlinkedLabels = REPORT_IDS.flatMap(reportId => {
    const report = buildTestReport(books, reportId);
    const totals = listSections(report)
      .flatMap(section => section.rows.filter(row => row.isTotal))
      .map(({cells, link}) => ({label: cells[0], amountYen: cells.find(Number.isInteger), link}));
    return [report.headline, ...(report.headline?.tiles ?? []), ...totals]
      .filter(figure => figure?.amountYen && !figure.link)
      .map(figure => figure.label);
  });
  expect(unlinkedLabels).toEqual(['特別控除', '青色申告特別控除額']);
});

test('consumption tax with an open question is an estimate that cannot be copied', () => {
  const books = buildBooks(['2026-08-31 消費税 中間納付 | 租税公課 400,000 / 普通預金 400,000'], {
    taxStatus: 'general',
  });
  expect(buildTestReport(books, 'consumptionTax')).toMatchObject({
    headline: {label: '概算：納める消費税（一般課税）'},
    isCopyable: false,
  });
});

test('drafts and deleted entries change no report', () => {
  assertForAllBooks((books, period) => {
    const entries = new Map([...books.entries].filter(([, entry]) => entry.status === 'posted'));
    expect(listAllSections(books, period)).toEqual(listAllSections({...books, entries}, period));
  });
});

test('closing a year changes no report', () => {
  assertForAllBooks((books, period) => {
    expect(listAllSections(applyWrites(books, closeYear(books, 2026)), period)).toEqual(
      listAllSections(books, period),
    );
  });
});

test.each([
  [3, -580],
  [4, 0],
])('an expense on 31 March gives month %d a profit of %d', (month, expectedYen) => {
  const books = buildBooks(['2026-03-31 PayPay | 消耗品費 580 / 前払金 580']);
  expect(buildTestReport(books, 'profitAndLoss', {month}).headline.amountYen).toBe(expectedYen);
});

test('sales of ¥99,000 and ¥66,000 are ¥150,000 plus ¥15,000 of tax', () => {
  const books = buildBooks(
    [
      '2026-03-01 売上 | 現金 99,000 / 売上高 99,000',
      '2026-03-02 売上 | 現金 66,000 / 売上高 66,000',
    ],
    {taxStatus: 'general'},
  );
  expect(
    listSectionCells(buildTestReport(books, 'consumptionTax'), '売上の税区分ごとの合計'),
  ).toEqual([['課税10%', '売上', null, 165_000, 150_000, 15_000]]);
});

test('the consumption tax summary warns while apportionment is not posted', () => {
  const books = buildBooks(['2026-06-01 回線 | 通信費 132,000 / 現金 132,000'], {
    taxStatus: 'general',
    businessUse: {通信費: 60},
  });
  expect(buildTestReport(books, 'consumptionTax').notices).toMatchObject([
    {message: expect.stringContaining('課税事業者になった日')},
    {message: expect.stringContaining('家事按分')},
  ]);
});

test('an entry that debits one account twice raises its ledger by the two lines', () => {
  const books = buildBooks([
    '2026-03-01 文具 | 消耗品費 1,100 + 消耗品費 540 taxable8 / 現金 1,640',
  ]);
  const rows = listSectionCells(buildTestReport(books, 'generalLedger'), '消耗品費');
  expect(rows.map(cells => cells.slice(-3))).toEqual([
    [null, null, 0],
    [1_100, null, 1_100],
    [540, null, 1_640],
    [1_640, 0, 1_640],
  ]);
});

test("a month's cash book starts from the previous month's balance", () => {
  const books = buildBooks(
    ['2026-02-28 文具 | 消耗品費 1,000 / 現金 1,000', '2026-03-01 切手 | 通信費 110 / 現金 110'],
    {opening: {現金: 50_000}},
  );
  const rows = listSectionCells(buildTestReport(books, 'cashBook', {month: 3}), '現金');
  expect(rows.map(cells => cells.at(-1))).toEqual([49_000, 48_890, 48_890]);
});

describe('a trial balance with unbalanced entries whose errors cancel out', () => {
  const report = buildTestReport(
    buildBooks([
      '2026-03-01 文具 | 消耗品費 1,000 / 現金 900',
      '2026-03-02 切手 | 通信費 110 / 現金 110',
      '2026-03-03 電車 | 旅費交通費 400 / 現金 500',
    ]),
    'trialBalance',
  );

  test('gives an error', () => {
    expect(report.notices).toEqual([{tone: 'danger', message: expect.stringContaining('2件')}]);
  });

  test('lists those entries first, each with its difference', () => {
    const {rows} = listSections(report)[0];
    expect(rows.map(({link, cells}) => [link.entryId, cells.at(-1)])).toEqual([
      ['e1', 100],
      ['e3', 100],
    ]);
  });
});

test('an exempt business is warned if its books show it taxable', () => {
  const books = buildBooks(['2024-03-01 売上 | 現金 10,000,001 / 売上高 10,000,001'], {year: 2024});
  const report = buildTestReport(
    setYearSettings(setYearSettings(books, 2025), 2026),
    'consumptionTax',
  );
  expect(report.notApplicable.tone).toBe('warning');
});

test('the statement of a year closed without apportionment says so', () => {
  const books = buildBooks(['2026-06-01 回線 | 通信費 132,000 / 現金 132,000'], {
    businessUse: {通信費: 60},
  });
  expect(
    buildTestReport(applyWrites(books, closeYear(books, 2026)), 'blueReturn').notices,
  ).toMatchObject([{tone: 'warning', message: expect.stringContaining('家事按分')}]);
});

test('a year-to-date figure opens a ledger that ends at that figure', () => {
  const books = buildBooks([
    '2026-02-01 売上 | 現金 1,000 / 売上高 1,000',
    '2026-09-01 売上 | 現金 500 / 売上高 500',
  ]);
  const [{link}] = buildTestReport(books, 'monthlyTrend', {month: 6}).headline.tiles;
  expect(buildTestReport(books, 'generalLedger', link.request).headline.amountYen).toBe(1_000);
});

test('the expense breakdown counts the cost of sales, not purchases', () => {
  const books = buildBooks([
    '2026-07-01 画材 | 仕入高 90,000 / 現金 90,000',
    ['2026-12-31 棚卸 | 商品 66,000 / 仕入高 66,000', {source: 'inventory'}],
  ]);

  const {breakdown} = buildTestReport(books, 'profitAndLoss');

  expect(breakdown.shares).toMatchObject([{label: '売上原価', amountYen: 24_000}]);
});
