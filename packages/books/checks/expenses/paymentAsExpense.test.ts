import {buildBooks} from '../../../../test/support/books';
import {
  applyFix,
  describeFindings,
  formatFixedLines,
  FUNDED,
  listFindings,
} from '../../../../test/support/checks';

const BILL = '挿絵 | 外注工賃 55,000 / 買掛金 55,000';
const PAYMENT = '支払い | 買掛金 55,000 / 普通預金 55,000';
const EXPENSED_PAYMENT = '支払い | 外注工賃 55,000 / 普通預金 55,000';

function buildSupplierBooks(...entries) {
  return buildBooks(
    entries.map(text => [text, {counterparty: '山田工房', evidence: text.slice(0, 10)}]),
    FUNDED,
  );
}

describe('a bill whose payment is expensed again', () => {
  const books = buildSupplierBooks(`2026-02-28 ${BILL}`, `2026-03-25 ${EXPENSED_PAYMENT}`);

  test('is found', () => {
    expect(describeFindings(books)).toEqual(['paymentAsExpense e2 e1']);
  });

  test('is fixed by debiting payables', () => {
    expect(formatFixedLines(books, 'paymentAsExpense')).toBe('買掛金 55000 / 普通預金 55000');
  });

  test('leaves no finding once fixed', () => {
    expect(describeFindings(applyFix(books, listFindings(books)[0]))).toEqual([]);
  });
});

test('an expensed payment is found although a later payment settled its bill', () => {
  const books = buildSupplierBooks(
    `2026-02-28 ${BILL}`,
    `2026-03-25 ${EXPENSED_PAYMENT}`,
    `2026-03-31 ${BILL}`,
    `2026-04-25 ${PAYMENT}`,
  );
  expect(describeFindings(books, 'paymentAsExpense')).toEqual(['paymentAsExpense e2 e1']);
});

test.each([
  ['before the bill', [`2026-01-25 ${EXPENSED_PAYMENT}`, `2026-02-28 ${BILL}`]],
  [
    'after the bill was paid',
    [`2026-02-28 ${BILL}`, `2026-03-25 ${PAYMENT}`, `2026-04-25 ${EXPENSED_PAYMENT}`],
  ],
])('an equal expense %s is no finding', (_, entries) => {
  expect(describeFindings(buildSupplierBooks(...entries), 'paymentAsExpense')).toEqual([]);
});
