import {en} from '@/i18n/en';
import i18next from 'i18next';
import {buildBooks} from '../../../../test/support/books';
import {createLineForm} from './lineForms';
import {createAdjustmentForm} from './simpleForm';
import {createTransactionForm, editSimpleForm} from './transactionForm';
import {findFirstError, validateEntryForm, validateTemplateForm} from './validation';

const BOOKS = buildBooks();

beforeAll(() => i18next.init({lng: 'en', resources: {en: {translation: en}}}));

function buildForm(type, fields) {
  return editSimpleForm(createTransactionForm(BOOKS, type), {amountText: '1,000', ...fields});
}

function findEntryError(transaction, date = '2026-05-01') {
  return findFirstError(validateEntryForm(BOOKS, {transaction, date}));
}

function buildRepayment(interestText) {
  const interest = {...createAdjustmentForm(BOOKS, 'interest'), amountText: interestText};
  return buildForm('loanRepayment', {adjustments: [interest]});
}

test.each([
  ['an expense without an account', buildForm('expense'), 'Choose an account'],
  [
    'a transfer to the same account',
    buildForm('moneyTransfer', {paymentAccountId: 'cash'}),
    'two different accounts',
  ],
  ['a repayment with its interest left empty', buildRepayment(''), 'Interest'],
  ['a split larger than the amount', buildRepayment('1,001'), 'exceed the total by ¥1.'],
])('%s is refused', (_, transaction, expectedMessage) => {
  expect(findEntryError(transaction)).toContain(expectedMessage);
});

test('a repayment with interest of 0 is accepted', () => {
  expect(findEntryError(buildRepayment('0'))).toBeNull();
});

test('advanced mode refuses lines that are all blank', () => {
  const advancedLines = [createLineForm('debit'), createLineForm('credit')];

  expect(findEntryError({...buildForm('expense'), advancedLines})).toContain('at least one debit');
});

test('a date outside the open years is refused', () => {
  expect(findEntryError(buildForm('sale'), '2025-12-31')).toContain('2025 is not open');
});

test('a template needs an amount only if it is a route', () => {
  const transaction = buildForm('expense', {accountId: 'travel', amountText: ''});
  const findError = isTransportRoute =>
    findFirstError(validateTemplateForm({name: '電車', isTransportRoute, transaction}));

  expect([findError(false), findError(true)]).toEqual([null, 'Enter an amount.']);
});
