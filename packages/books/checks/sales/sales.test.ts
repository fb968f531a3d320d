import {buildBooks} from '../../../../test/support/books';
import {describeFindings, formatFixedLines, listFindings} from '../../../../test/support/checks';

const CLIENT = {counterparty: '北山書房'};
const INVOICE = ['2026-05-31 請求 | 売掛金 110,000 / 売上高 110,000', CLIENT];

describe('payment booked as a sale', () => {
  const deposit = '2026-06-30 振込 | 普通預金 110,000 / 売上高 110,000';

  test.each([
    ['its customer', CLIENT],
    ['no counterparty', {}],
  ])('a deposit from %s is found, and its invoice not reported as old', (_, fields) => {
    expect(describeFindings(buildBooks([INVOICE, [deposit, fields]]))).toEqual([
      'paymentAsSale e2 e1',
    ]);
  });

  test('the fix settles the whole invoice when tax was withheld', () => {
    const books = buildBooks([
      INVOICE,
      ['2026-06-30 振込 | 普通預金 99,790 / 売上高 99,790', CLIENT],
    ]);
    expect(formatFixedLines(books, 'paymentAsSale')).toBe(
      '普通預金 99790 + 事業主貸 10210 / 売掛金 110000',
    );
  });

  test('it is found among invoices that all have one amount', () => {
    const books = buildBooks([
      INVOICE,
      [deposit, CLIENT],
      ['2026-07-31 請求 | 売掛金 110,000 / 売上高 110,000', CLIENT],
      ['2026-08-31 振込 | 普通預金 110,000 / 売掛金 110,000', CLIENT],
    ]);
    expect(describeFindings(books, 'paymentAsSale')).toEqual(['paymentAsSale e2 e1']);
  });

  test('a payment of the opening receivable is found', () => {
    expect(
      describeFindings(buildBooks([deposit], {opening: {売掛金: 110_000}}), 'paymentAsSale'),
    ).toEqual(['paymentAsSale e1']);
  });

  test('a separate sale is not listed once the invoice has been paid too', () => {
    const books = buildBooks([
      INVOICE,
      [deposit, CLIENT],
      ['2026-07-10 振込 | 普通預金 110,000 / 売掛金 110,000', CLIENT],
    ]);
    expect(describeFindings(books)).toEqual([]);
  });

  test('another customer’s deposit is not listed', () => {
    expect(
      describeFindings(
        buildBooks([INVOICE, [deposit, {counterparty: '西町商店'}]]),
        'paymentAsSale',
      ),
    ).toEqual([]);
  });
});

describe('sale net of withholding', () => {
  const buildSale = amountYen => [
    `2026-06-30 原稿料 | 普通預金 ${amountYen} / 売上高 ${amountYen}`,
    CLIENT,
  ];

  test.each([
    [99_790, 110_000],
    [98_769, 110_000],
    [44_895, 50_000],
    [1_445_800, 1_650_000],
  ])('%d is what remains of an invoice for %d', (netYen, expectedYen) => {
    expect(listFindings(buildBooks([buildSale(netYen)]))).toMatchObject([{details: {expectedYen}}]);
  });

  test('the fix books the gross sale and the withheld tax', () => {
    expect(formatFixedLines(buildBooks([buildSale(99_790)]), 'netOfWithholding')).toBe(
      '普通預金 99790 + 事業主貸 10210 / 売上高 110000',
    );
  });

  test('one chance fit among a shop’s takings is not listed', () => {
    const books = buildBooks([99_790, 81_234, 77_012, 102_345, 64_321].map(buildSale));
    expect(describeFindings(books)).toEqual([]);
  });

  test('a client who otherwise always withholds is listed even if the fee is not round', () => {
    const withheldSales = ['03', '04'].map(month => [
      `2026-${month}-30 原稿料 | 普通預金 99,790 + 事業主貸 10,210 / 売上高 110,000`,
      CLIENT,
    ]);
    expect(describeFindings(buildBooks([...withheldSales, buildSale(61_234)]))).toEqual([
      'withholdingAbsent e3',
    ]);
  });
});

describe('non-business income', () => {
  const buildDepositBooks = description =>
    buildBooks([`2026-08-17 ${description} | 普通預金 30,000 / 雑収入 30,000`]);

  test.each([
    ['普通預金利息', 'interestAsRevenue'],
    ['ｹﾂｻﾝﾘｿｸ', 'interestAsRevenue'],
    ['ゆうちょ 受取利子', 'interestAsRevenue'],
    ['所得税の還付', 'taxRefundAsRevenue'],
    ['ｼﾌﾞﾔｾﾞｲﾑｼﾖ', 'taxRefundAsRevenue'],
    ['ｼﾞﾄﾞｳﾃｱﾃ', 'privateIncomeAsRevenue'],
    ['公庫 融資実行', 'loanAsRevenue'],
  ])('%s is found', (description, cause) => {
    expect(describeFindings(buildDepositBooks(description))).toEqual([`${cause} e1`]);
  });

  test.each(['消費税の還付', '持続化補助金', '市の利子補給金', '給与計算の代行', 'カンプ修正'])(
    '%s is business income',
    description => {
      expect(describeFindings(buildDepositBooks(description))).toEqual([]);
    },
  );

  test('the fix credits owner’s contributions', () => {
    expect(formatFixedLines(buildDepositBooks('利息'), 'nonBusinessIncome')).toBe(
      '普通預金 30000 / 事業主借 30000',
    );
  });
});
