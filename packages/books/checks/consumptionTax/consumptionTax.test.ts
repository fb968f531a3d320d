import {buildBooks} from '../../../../test/support/books';
import {
  describeFindings,
  formatFixedLines,
  listFindings,
  repeatMonthly,
} from '../../../../test/support/checks';
import {setYearSettings} from '../../../../test/support/reports';

const TAXABLE = {taxStatus: 'general'};

describe('a category that cannot be right', () => {
  test.each([
    ['パート給与 | 給料賃金 80,000 taxable10 / 普通預金 80,000', 'outside'],
    ['火災保険 | 損害保険料 38,000 taxable10 / 普通預金 38,000', 'nontaxable'],
    ['配達車の任意保険 | 車両費 52,000 / 普通預金 52,000', 'nontaxable'],
    ['開店のご祝儀 | 接待交際費 10,000 / 現金 10,000', 'outside'],
    ['お礼の商品券 | 接待交際費 5,000 / 現金 5,000', 'nontaxable'],
    ['自宅の家賃 | 地代家賃 90,000 / 普通預金 90,000', 'nontaxable'],
    ['引き出し | 現金 30,000 taxable10 / 普通預金 30,000', 'outside'],
    ['持続化補助金 | 普通預金 500,000 / 雑収入 500,000', 'outside'],
    ['ワイン 12本 | 仕入高 26,400 taxable8 / 現金 26,400', 'taxable10'],
    ['生ビール 祭り出店 | 現金 92,400 / 売上高 92,400 taxable8', 'taxable10'],
    ['運動会の弁当 40食 | 現金 43,200 / 売上高 43,200', 'taxable8'],
    ['水道代 | 水道光熱費 7,000 taxable8 / 普通預金 7,000', 'taxable10'],
  ])('%s should be %s', (text, taxCategory) => {
    expect(
      listFindings(buildBooks([`2026-06-01 ${text}`], TAXABLE), 'wrongTaxCategory'),
    ).toMatchObject([{fix: {taxCategory}}]);
  });

  test.each([
    'パート給与と通勤手当 | 給料賃金 80,000 + 給料賃金 4,000 taxable10 / 普通預金 84,000',
    'テイクアウト容器 | 仕入高 5,500 / 現金 5,500',
    '祝儀袋 | 消耗品費 330 / 現金 330',
    '駅ビルで手土産 | 接待交際費 2,160 taxable8 / 現金 2,160',
    'ノンアルコールビール | 仕入高 2,160 taxable8 / 現金 2,160',
    'チーズとワイン | 仕入高 5,400 taxable8 + 仕入高 2,200 / 現金 7,600',
    '切手と印紙 | 通信費 1,100 + 租税公課 200 / 現金 1,300',
  ])('%s is right', text => {
    expect(
      describeFindings(buildBooks([`2026-06-01 ${text}`], TAXABLE), 'wrongTaxCategory'),
    ).toEqual([]);
  });

  test('an exempt business is not checked', () => {
    const books = buildBooks([
      '2026-06-01 パート給与 | 給料賃金 80,000 taxable10 / 普通預金 80,000',
    ]);
    expect(describeFindings(books, 'wrongTaxCategory')).toEqual([]);
  });
});

describe('a category unlike the payee’s usual one', () => {
  const atStandardRate = '野菜 | 仕入高 10,800 / 現金 10,800';
  const buildSupplierBooks = exceptions =>
    buildBooks(
      repeatMonthly(10, '野菜 | 仕入高 10,800 taxable8 / 現金 10,800', exceptions, {
        counterparty: '北山農園',
      }),
      TAXABLE,
    );

  test('the fix restores the usual rate', () => {
    expect(formatFixedLines(buildSupplierBooks({6: atStandardRate}), 'oddTaxCategory')).toBe(
      '仕入高 10800 taxable8 / 現金 10800',
    );
  });

  test('a salon’s only sale at 8% is listed', () => {
    const sales = [
      ...Array(30).fill('2026-06-01 カット | 現金 5,500 / 売上高 5,500'),
      '2026-06-02 シャンプー | 現金 3,240 / 売上高 3,240 taxable8',
    ];
    expect(describeFindings(buildBooks(sales, TAXABLE), 'oddTaxCategory')).toEqual([
      'oddTaxCategory e31',
    ]);
  });

  test('a payee who often has either rate is not listed', () => {
    const books = buildSupplierBooks({3: atStandardRate, 6: atStandardRate, 9: atStandardRate});
    expect(describeFindings(books, 'oddTaxCategory')).toEqual([]);
  });
});

test.each([
  ['10,000,001', ['salesThreshold']],
  ['10,000,000', []],
  ['10,000,001 nontaxable', []],
])('exempt-year sales of %s give %j', (sales, expected) => {
  const books = buildBooks([`2026-06-01 売上 | 現金 ${sales} / 売上高 ${sales}`]);
  expect(describeFindings(books, 'salesThreshold')).toEqual(expected);
});

describe('a business that became taxable on 1 October', () => {
  const buildRegisteredBooks = entries =>
    setYearSettings(buildBooks(entries, {taxStatus: 'general'}), 2026, {
      isSpecialRuleEligible: true,
      taxableFrom: {date: '2026-10-01', stockYen: 0},
    });

  test('is asked about tax categories only from that day', () => {
    const books = buildRegisteredBooks([
      '2026-09-30 火災保険 | 損害保険料 22,000 taxable10 / 現金 22,000',
      '2026-10-01 賠償保険 | 損害保険料 11,000 taxable10 / 現金 11,000',
    ]);
    expect(describeFindings(books, 'wrongTaxCategory')).toEqual(['untaxedItem e2']);
  });

  test('counts its earlier sales toward ¥10,000,000 without removing tax', () => {
    const books = buildRegisteredBooks([
      '2026-09-30 売上 | 現金 9,000,001 / 売上高 9,000,001',
      '2026-10-01 売上 | 現金 1,100,000 / 売上高 1,100,000',
    ]);
    expect(describeFindings(books, 'salesThreshold')).toEqual(['salesThreshold']);
  });
});
