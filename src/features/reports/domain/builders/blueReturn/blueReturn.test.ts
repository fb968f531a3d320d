import {addYearEndRecords, postAllSteps} from '../../../../../../dev/inspect/books/yearEnd';
import {buildBooks} from '../../../../../../test/support/books';
import {buildTestReport, listSectionCells} from '../../../../../../test/support/reports';

const UNFINISHED_BOOKS = addYearEndRecords(
  buildBooks(
    [
      ['2026-01-31 請求 | 売掛金 3,000,000 / 売上高 3,000,000', {counterparty: '甲商事'}],
      '2026-12-10 店頭 | 現金 1,080,000 / 売上高 1,080,000 taxable8',
      '2026-12-11 補助金 | ネット預金 100,000 / 雑収入 100,000 outside',
      '2026-12-12 自家用 | 事業主貸 7,000 / 家事消費等 7,000',
      ['2026-12-15 仕入 | 仕入高 500,000 / 買掛金 500,000', {counterparty: '乙農園'}],
      ['2026-06-27 自宅 | 地代家賃 1,200,000 / 普通預金 1,200,000', {counterparty: '丙不動産'}],
      '2026-07-01 PC | 工具器具備品 300,000 / 普通預金 300,000',
      '2026-12-25 家族 | 専従者給与 960,000 / 普通預金 960,000',
    ],
    {
      accounts: [{name: 'ネット預金', type: 'asset'}],
      opening: {普通預金: 3_000_000, 商品: 80_000},
      businessUse: {地代家賃: 30},
    },
  ),
  2026,
  {
    assets: [
      {
        name: 'PC',
        account: '工具器具備品',
        acquiredOn: '2026-07-01',
        costYen: 300_000,
        usefulLifeYears: 4,
        method: 'straightLine',
      },
    ],
    inventory: {openingYen: 80_000, closingYen: 66_000},
  },
);
const REPORT = buildTestReport(postAllSteps(UNFINISHED_BOOKS, 2026), 'blueReturn');

function listFilledLines(report) {
  return listSectionCells(report, '売上から所得金額まで').filter(
    ([, , amountYen]) => amountYen !== 0,
  );
}

test("page 1 puts each figure on the form's line", () => {
  expect(
    Object.fromEntries(listFilledLines(REPORT).map(([number, , amountYen]) => [number, amountYen])),
  ).toEqual({
    '①': 4_187_000,
    '②': 80_000,
    '③': 500_000,
    '④': 580_000,
    '⑤': 66_000,
    '⑥': 514_000,
    '⑦': 3_673_000,
    '⑱': 37_500,
    '㉓': 360_000,
    '㉜': 397_500,
    '㉝': 3_275_500,
    '㊳': 960_000,
    '㊷': 960_000,
    '㊸': 2_315_500,
    '㊹': 650_000,
    '㊺': 1_665_500,
  });
});

test('the six largest extra accounts take the blank lines, and the rest join 雑費', () => {
  const books = buildBooks([
    '2026-05-01 経費 | 支払手数料 100 + 新聞図書費 200 + 会議費 300 + 研修費 400 + 車両費 500 + 諸会費 600 + リース料 700 + 雑費 50 / 現金 2,850',
  ]);
  expect(listFilledLines(buildTestReport(books, 'blueReturn')).slice(0, 7)).toEqual([
    ['㉕', '新聞図書費', 200],
    ['㉖', '会議費', 300],
    ['㉗', '研修費', 400],
    ['㉘', '車両費', 500],
    ['㉙', '諸会費', 600],
    ['㉚', 'リース料', 700],
    ['㉛', '雑費', 150],
  ]);
});

test("December's row leaves out the stock transfer and the income that has its own rows", () => {
  expect(listSectionCells(REPORT, '月別売上（収入）金額及び仕入金額').slice(11)).toEqual([
    ['12月', 1_080_000, 500_000],
    ['家事消費等', 7_000, null],
    ['雑収入', 100_000, null],
    ['合計', 4_187_000, 500_000],
    ['うち軽減税率対象', 1_080_000, 0],
  ]);
});

test('apportioned rent shows what was paid beside its business share', () => {
  expect(listSectionCells(REPORT, '地代家賃の内訳')).toEqual([['丙不動産', 1_200_000, 360_000]]);
});

test('rent split when paid shows the whole payment too', () => {
  const books = buildBooks([
    [
      '2026-06-27 自宅 | 地代家賃 30,000 + 事業主貸 70,000 / 普通預金 100,000',
      {counterparty: '丙不動産'},
    ],
  ]);
  expect(listSectionCells(buildTestReport(books, 'blueReturn'), '地代家賃の内訳')).toEqual([
    ['丙不動産', 100_000, 30_000],
  ]);
});

test('the four largest customers are named, and the rest are added up', () => {
  const books = buildBooks(
    ['甲', '乙', '丙', '丁', '戊', null].map((counterparty, index) => [
      `2026-05-01 売上 | 現金 ${index + 1} / 売上高 ${index + 1}`,
      {counterparty},
    ]),
  );
  const rows = listSectionCells(buildTestReport(books, 'blueReturn'), '売上（収入）金額の明細');
  expect(rows.map(([name, , amountYen]) => [name, amountYen])).toEqual([
    ['戊', 5],
    ['丁', 4],
    ['丙', 3],
    ['乙', 2],
    ['上記以外の売上先の計（雑収入を含む）', 7],
    ['合計', 21],
  ]);
});

test("a tax accountant's fee is listed with the tax withheld from it", () => {
  const books = buildBooks([
    [
      '2026-03-10 申告 | 支払手数料 110,000 / 普通預金 99,790 + 預り金 10,210',
      {counterparty: '丁税理士事務所'},
    ],
  ]);
  expect(
    listSectionCells(buildTestReport(books, 'blueReturn'), '税理士・弁護士等の報酬・料金の内訳'),
  ).toEqual([['丁税理士事務所', 110_000, 110_000, 10_210]]);
});

test("the depreciation schedule has the form's columns", () => {
  expect(listSectionCells(REPORT, '減価償却費の計算')[0]).toEqual([
    'PC',
    '2026年7月',
    300_000,
    null,
    300_000,
    '定額',
    '4年',
    '0.250',
    '6か月',
    37_500,
    '100%',
    37_500,
    262_500,
    null,
  ]);
});

test("page 4 merges accounts into the form's rows, in both columns", () => {
  expect(
    listSectionCells(REPORT, '資産の部').filter(([, , closingYen]) => closingYen !== null),
  ).toEqual([
    ['現金', 0, 1_080_000],
    ['その他の預金', 3_000_000, 640_000],
    ['売掛金', 0, 3_000_000],
    ['棚卸資産', 80_000, 66_000],
    ['工具器具備品', 0, 262_500],
    ['事業主貸', null, 847_000],
    ['合計', 3_080_000, 5_895_500],
  ]);
});

test('a notice names the year-end steps that are not posted yet', () => {
  expect(buildTestReport(UNFINISHED_BOOKS, 'blueReturn').notices).toMatchObject([
    {message: expect.stringContaining('家事按分・減価償却・棚卸')},
  ]);
});
