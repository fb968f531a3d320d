import {listOpenInvoices} from '@aotoji/books/receivables';
import {toTemplateContent} from '@aotoji/books/simpleEntry/templates';
import {buildBooks, formatLines} from '../../../../test/support/books';
import {editAmount, editPayee, editTransactionType, selectInvoice} from './prefill';
import {createAdjustmentForm} from './simpleForm';
import {
  createTransactionForm,
  editMainAccount,
  editSimpleForm,
  loadTransactionForm,
  readFormLines,
  readTemplateContent,
} from './transactionForm';

const CUSTOMER = {counterparty: 'あおば出版'};
const BOOKS = buildBooks([
  [
    '2026-05-01 お茶と電池 | 消耗品費 1,100 + 消耗品費 540 taxable8 / 未払金 1,640',
    {counterparty: 'ミナト商店'},
  ],
  ['2026-05-10 装丁 | 売掛金 110,000 / 売上高 110,000', CUSTOMER],
  ['2026-06-30 入金 | 普通預金 99,790 + 事業主貸 10,210 / 売掛金 110,000', CUSTOMER],
  ['2026-07-10 挿絵 | 売掛金 55,000 / 売上高 55,000', CUSTOMER],
  ['2026-08-10 表紙 | 売掛金 199,580 + 事業主貸 20,420 / 売上高 220,000', CUSTOMER],
]);
const BLANK_EXPENSE = createTransactionForm(BOOKS, 'expense');

function formatForm(form) {
  return formatLines(BOOKS, readFormLines(form));
}

function collectInvoice(description) {
  const invoice = listOpenInvoices(BOOKS).find(({entry}) => entry.description === description);
  return selectInvoice(BOOKS, createTransactionForm(BOOKS, 'collection'), invoice, '入金');
}

test('a known payee in another spelling fills in the rest from last time', () => {
  const form = editPayee(BOOKS, BLANK_EXPENSE, 'ﾐﾅﾄ商店');

  expect(formatForm(form)).toBe('消耗品費 1100 + 消耗品費 540 taxable8 / 未払金 1640');
  expect(form.description).toBe('お茶と電池');
});

test('a known payee does not replace what the user has set', () => {
  const typedForm = editSimpleForm(editAmount(BLANK_EXPENSE, '900'), {paymentAccountId: 'cash'});

  const {simple} = editPayee(BOOKS, typedForm, 'ミナト商店');

  expect(simple).toMatchObject({
    accountId: 'supplies',
    amountText: '900',
    paymentAccountId: 'cash',
  });
});

test("changing the amount empties last time's split", () => {
  const form = editAmount(editPayee(BOOKS, BLANK_EXPENSE, 'ミナト商店'), '2,000');

  expect(form.simple.adjustments).toMatchObject([{type: 'reducedRate', amountText: ''}]);
});

test('typing on to an unknown payee removes what a known one filled in', () => {
  const form = editPayee(BOOKS, editPayee(BOOKS, BLANK_EXPENSE, 'ミナト商店'), 'ミナト商店街');

  expect(form).toEqual({...BLANK_EXPENSE, payee: 'ミナト商店街'});
});

test('collecting from a customer who withheld last time prefills the withholding', () => {
  expect(formatForm(collectInvoice('挿絵'))).toBe('普通預金 49895 + 事業主貸 5105 / 売掛金 55000');
});

test('an invoice posted net of withholding is collected without it', () => {
  expect(formatForm(collectInvoice('表紙'))).toBe('普通預金 199580 / 売掛金 199580');
});

test("choosing a transfer's source as its destination swaps the accounts", () => {
  const withdrawal = editAmount(createTransactionForm(BOOKS, 'moneyTransfer'), '30,000');

  const deposit = editMainAccount(withdrawal, BOOKS.accounts.get('ordinaryDeposit'));

  expect(formatForm(deposit)).toBe('普通預金 30000 / 現金 30000');
});

test('a refund reverses every line with its tax category', () => {
  const purchase = loadTransactionForm(BOOKS, toTemplateContent(BOOKS, BOOKS.entries.get('e1')));

  const refund = editTransactionType(BOOKS, purchase, 'expenseRefund');

  expect(formatForm(refund)).toBe('未払金 1640 / 消耗品費 1100 + 消耗品費 540 taxable8');
});

test('a template without an amount keeps its private share as a percentage', () => {
  const privateShare = {
    ...createAdjustmentForm(BOOKS, 'privateShare'),
    formula: {type: 'percent', percent: 40},
  };
  const content = readTemplateContent(
    editSimpleForm(BLANK_EXPENSE, {
      accountId: 'utilities',
      taxCategory: 'taxable10',
      adjustments: [privateShare],
    }),
  );

  const form = editAmount(loadTransactionForm(BOOKS, content), '9,999');

  expect(formatForm(form)).toBe('水道光熱費 6000 + 事業主貸 3999 / 現金 9999');
});
