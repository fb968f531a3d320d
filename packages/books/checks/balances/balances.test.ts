import {buildBooks} from '../../../../test/support/books';
import {
  applyFix,
  describeFindings,
  formatFixedLines,
  listFindings,
  startYear,
} from '../../../../test/support/checks';

const CLIENT = {counterparty: '北山書房'};
const SUPPLIER = {counterparty: '西町工房'};

describe('negative balance', () => {
  const books = buildBooks(
    [
      '2026-03-01 切手 | 通信費 600 / 現金 600',
      '2026-03-05 書籍 | 新聞図書費 3,000 / 現金 3,000',
      '2026-04-01 文具 | 消耗品費 5,000 / 現金 5,000',
      '2026-05-01 店頭売上 | 現金 20,000 / 売上高 20,000',
    ],
    {opening: {現金: 1000}},
  );

  test('cash below zero is an error with its first day and deepest shortfall', () => {
    expect(listFindings(books, 'negativeBalance')).toMatchObject([
      {isError: true, date: '2026-03-05', details: {actualYen: -2600}, amountYen: 7600},
    ]);
  });

  test('the fix pays privately just the expenses that cash could not cover', () => {
    const [finding] = listFindings(books, 'negativeBalance');
    expect(finding.fix.entries.map(entry => entry.id)).toEqual(['e2', 'e3']);
    expect(describeFindings(applyFix(books, finding), 'negativeBalance')).toEqual([]);
  });

  test('a shortfall caused by a bank deposit has no fix in place', () => {
    const depositBooks = buildBooks(['2026-03-05 預け入れ | 普通預金 50,000 / 現金 50,000']);
    expect(listFindings(depositBooks, 'negativeBalance')).toMatchObject([{fix: null}]);
  });

  test('the order of entries within a day does not matter', () => {
    const sameDayBooks = buildBooks([
      '2026-03-05 文具 | 消耗品費 500 / 現金 500',
      '2026-03-05 店頭売上 | 現金 900 / 売上高 900',
    ]);
    expect(describeFindings(sameDayBooks, 'negativeBalance')).toEqual([]);
  });

  test('an overdrawn bank account is a warning', () => {
    const bankBooks = buildBooks(['2026-03-27 家賃 | 地代家賃 80,000 / 普通預金 80,000']);
    expect(listFindings(bankBooks, 'negativeBalance')).toMatchObject([
      {cause: 'negativeBank', isError: false},
    ]);
  });
});

describe('wrong side', () => {
  const payment = ['2026-01-26 支払 | 買掛金 132,000 / 普通預金 132,000', SUPPLIER];

  test('a supplier paid without a bill is found though the account is in credit', () => {
    const books = buildBooks([
      payment,
      ['2026-12-10 外注 | 外注工賃 500,000 / 買掛金 500,000', {counterparty: '東町印刷'}],
    ]);
    expect(describeFindings(books, 'wrongSide')).toEqual(['overpaidToSupplier e1']);
  });

  test('paying an opening payable is not listed', () => {
    expect(
      describeFindings(buildBooks([payment], {opening: {買掛金: -132_000}}), 'wrongSide'),
    ).toEqual([]);
  });

  test('a customer who paid without an invoice is found', () => {
    const books = buildBooks([['2026-06-30 入金 | 普通預金 55,000 / 売掛金 55,000', CLIENT]]);
    expect(describeFindings(books, 'wrongSide')).toEqual(['overpaidByCustomer e1']);
  });

  test('a loan repaid but never booked is found', () => {
    const books = buildBooks(['2026-06-15 返済 | 借入金 50,000 / 普通預金 50,000']);
    expect(describeFindings(books, 'wrongSide')).toEqual(['overpaidLiability e1']);
  });
});

describe('old receivable', () => {
  const buildInvoice = date => [`${date} 請求 | 売掛金 55,000 / 売上高 55,000`, CLIENT];

  test('only an invoice over 90 days old on 31 December is listed', () => {
    const books = buildBooks([buildInvoice('2026-10-01'), buildInvoice('2026-10-02')]);
    expect(describeFindings(books, 'oldReceivable')).toEqual(['oldReceivable e1']);
  });

  test('age is measured from today while the year is running', () => {
    expect(
      describeFindings(buildBooks([buildInvoice('2026-05-31')]), 'oldReceivable', {
        today: '2026-07-01',
      }),
    ).toEqual([]);
  });

  test('an invoice paid in the next year is not listed', () => {
    const books = buildBooks([
      buildInvoice('2026-08-31'),
      ['2027-01-05 入金 | 普通預金 55,000 / 売掛金 55,000', CLIENT],
    ]);
    expect(describeFindings(startYear(books, 2027), 'oldReceivable')).toEqual([]);
  });

  test('an opening receivable that was never collected is listed', () => {
    expect(describeFindings(buildBooks([], {opening: {売掛金: 80_000}}))).toEqual([
      'oldOpeningReceivable',
    ]);
  });
});

describe('open suspense', () => {
  const advance = '2026-09-07 出張の仮払い | 仮払金 50,000 / 普通預金 50,000';

  test('the fix moves an unsettled advance to the chosen account', () => {
    expect(formatFixedLines(buildBooks([advance]), 'openSuspense', {accountId: 'travel'})).toBe(
      '旅費交通費 50000 / 普通預金 50000',
    );
  });

  test('a settled advance is not listed', () => {
    const books = buildBooks([
      advance,
      '2026-09-14 精算 | 旅費交通費 41,140 + 現金 8,860 / 仮払金 50,000',
    ]);
    expect(describeFindings(books, 'openSuspense')).toEqual([]);
  });

  test('a partly settled advance shows the remainder and cannot be moved whole', () => {
    const books = buildBooks([advance, '2026-09-14 精算 | 旅費交通費 41,140 / 仮払金 41,140']);
    expect(listFindings(books, 'openSuspense')).toMatchObject([{amountYen: 8860, fix: null}]);
  });

  test('money paid for a client is listed only after 90 days', () => {
    const books = buildBooks([
      '2026-06-01 立替 | 立替金 3,000 / 現金 3,000',
      '2026-12-01 立替 | 立替金 4,000 / 現金 4,000',
    ]);
    expect(describeFindings(books, 'openSuspense')).toEqual(['openSuspense e1']);
  });
});
