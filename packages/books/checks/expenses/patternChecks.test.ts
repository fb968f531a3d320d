import {buildBooks} from '../../../../test/support/books';
import {
  applyFix,
  describeFindings,
  formatFixedLines,
  listFindings,
  repeatMonthly,
} from '../../../../test/support/checks';

const RENT = '家賃 {month}月分 | 地代家賃 80,000 / 普通預金 80,000';
const buildPowerBill = amountYen =>
  `電気代 {month}月 | 水道光熱費 ${amountYen} / 普通預金 ${amountYen}`;

function buildPowerBooks(exceptions) {
  return buildBooks(
    repeatMonthly(14, buildPowerBill(8200), {
      1: buildPowerBill(11_900),
      5: buildPowerBill(6400),
      ...exceptions,
    }),
  );
}

describe('missing month', () => {
  const books = buildBooks(repeatMonthly(27, RENT, {6: null}));

  test('the finding names the months either side', () => {
    expect(describeFindings(books, 'missingMonth')).toEqual(['missingMonth m5 m7']);
  });

  test('the fix adds the month with its own date and description', () => {
    const [finding] = listFindings(books, 'missingMonth');
    expect(applyFix(books, finding).entries.get(finding.fix.entry.id)).toMatchObject({
      date: '2026-06-27',
      description: '家賃 6月分',
      flags: [],
      lines: books.entries.get('m5').lines,
    });
  });

  test('a varying amount is left for the user to enter', () => {
    expect(listFindings(buildPowerBooks({8: null}), 'missingMonth')).toMatchObject([
      {fix: {amountYen: null}},
    ]);
  });

  test.each([
    ['2026-12-10', []],
    ['2027-01-08', ['missingMonth m11']],
  ])('on %s, a missing December gives %j', (today, expected) => {
    expect(
      describeFindings(buildBooks(repeatMonthly(27, RENT, {12: null})), 'missingMonth', {today}),
    ).toEqual(expected);
  });

  test.each([
    ['began in April', repeatMonthly(27, RENT, {1: null, 2: null, 3: null})],
    [
      'is billed every other month',
      repeatMonthly(27, RENT, {1: null, 3: null, 5: null, 7: null, 9: null, 11: null}),
    ],
    [
      'slipped into the next month',
      [
        ...repeatMonthly(28, RENT, {2: null}),
        '2026-03-02 家賃 2月分 | 地代家賃 80,000 / 普通預金 80,000',
      ],
    ],
    [
      'was paid for two months at once',
      repeatMonthly(27, RENT, {6: null, 7: '家賃 | 地代家賃 160,000 / 普通預金 160,000'}),
    ],
    [
      'was once typed in other words',
      repeatMonthly(27, RENT, {6: '事務所の賃料 | 地代家賃 80,000 / 普通預金 80,000'}),
    ],
  ])('a cost that %s is not listed', (_, entries) => {
    expect(describeFindings(buildBooks(entries), 'missingMonth')).toEqual([]);
  });
});

describe('digit slip', () => {
  test('the fix removes an extra zero', () => {
    expect(formatFixedLines(buildPowerBooks({10: buildPowerBill(87_830)}), 'digitSlip')).toBe(
      '水道光熱費 8783 / 普通預金 8783',
    );
  });

  test('a missing digit is found, and left for the user to enter', () => {
    expect(listFindings(buildPowerBooks({10: buildPowerBill(878)}), 'digitSlip')).toMatchObject([
      {key: 'm10', fix: {amountYen: null}},
    ]);
  });

  test('a bill three times the usual is not listed', () => {
    expect(describeFindings(buildPowerBooks({2: buildPowerBill(25_000)}), 'digitSlip')).toEqual([]);
  });

  test('a dearer item from the usual shop is not listed', () => {
    const entries = repeatMonthly(
      10,
      'インク | 消耗品費 4,400 / 現金 4,400',
      {6: 'モニター | 消耗品費 44,000 / 現金 44,000'},
      {counterparty: 'みなと電機'},
    );
    expect(describeFindings(buildBooks(entries), 'digitSlip')).toEqual([]);
  });
});

describe('odd account', () => {
  test('the fix moves the one stray month to the usual account', () => {
    const books = buildBooks(
      repeatMonthly(27, RENT, {8: '家賃 8月分 | 修繕費 80,000 / 普通預金 80,000'}),
    );
    expect(formatFixedLines(books, 'oddAccount')).toBe('地代家賃 80000 / 普通預金 80000');
  });

  test('a private payment expensed once is found whatever it is called', () => {
    const entries = repeatMonthly(26, 'ﾐﾅﾄｺﾞｼﾞﾖｶｲ | 事業主貸 3,000 / 普通預金 3,000', {
      4: 'ﾐﾅﾄｺﾞｼﾞﾖｶｲ | 雑費 3,000 / 普通預金 3,000',
    });
    expect(describeFindings(buildBooks(entries), 'oddAccount')).toEqual(['oddAccount m4']);
  });

  test('another kind of item from the usual shop is not listed', () => {
    const shop = {counterparty: '中央郵便局'};
    const entries = [
      ...repeatMonthly(10, '切手 | 通信費 1,100 / 現金 1,100', {}, shop),
      ['2026-03-03 収入印紙 | 租税公課 4,000 / 現金 4,000', shop],
    ];
    expect(describeFindings(buildBooks(entries), 'oddAccount')).toEqual([]);
  });
});

test.each([
  [120_000, ['excessMiscellaneous']],
  [100_000, []],
])('雑費 of %d beside ¥960,000 of rent gives %j', (amountYen, expected) => {
  const books = buildBooks([
    ...repeatMonthly(27, RENT),
    `2026-06-01 処分代 | 雑費 ${amountYen} / 現金 ${amountYen}`,
  ]);
  expect(describeFindings(books, 'excessMiscellaneous')).toEqual(expected);
});
