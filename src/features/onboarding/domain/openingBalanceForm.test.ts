import {buildBooks} from '../../../../test/support/books';
import {
  areOpeningBalancesValid,
  parseOpeningBalances,
  readOpeningBalanceTexts,
} from './openingBalanceForm';

test('a debt is shown as a positive amount and saved as a credit', () => {
  const books = buildBooks([], {opening: {未払金: -9_000}});

  const texts = readOpeningBalanceTexts(books);

  expect(texts.otherPayables).toBe('9,000');
  expect(parseOpeningBalances(books, texts).otherPayables).toBe(-9_000);
});

test('an overdrawn account keeps its sign', () => {
  const books = buildBooks([], {opening: {普通預金: -5_000}});

  expect(readOpeningBalanceTexts(books).ordinaryDeposit).toBe('−5,000');
});

test.each(['−5,000', '-5000', '－５，０００円', '△5,000', '▲5,000', '-¥5,000', '¥-5,000'])(
  '%s is a valid overdraft',
  text => {
    const books = buildBooks([]);
    const texts = {ordinaryDeposit: text};

    expect(areOpeningBalancesValid(books, texts)).toBe(true);
    expect(parseOpeningBalances(books, texts)).toEqual({ordinaryDeposit: -5_000});
  },
);
