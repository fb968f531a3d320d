import {buildBooks} from '../../../../test/support/books';
import {parseOpeningBalances, readOpeningBalanceTexts} from './openingBalanceForm';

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
