import {buildBooks} from '../../../test/support/books';
import {setYearSettings} from '../../../test/support/reports';
import {getCounterpartyName} from '../counterparties';
import {getYearRange} from '../dates';
import {listCounterpartyLedgers, listCounterpartyPostings} from './counterpartyLedgers';

const CUSTOMER = {counterparty: 'つばめ書房'};
const SUPPLIER = {counterparty: '潮見乾物'};

function findLedger(books, year, {counterparty}) {
  return listCounterpartyLedgers(books, getYearRange(year)).find(
    ledger => getCounterpartyName(books, ledger) === counterparty,
  );
}

test("a customer's balance follows invoices and payments", () => {
  const books = buildBooks([
    ['2026-03-31 請求 | 売掛金 110,000 / 売上高 110,000', CUSTOMER],
    ['2026-04-15 請求 | 売掛金 55,000 / 売上高 55,000', CUSTOMER],
    ['2026-04-30 入金 | 普通預金 110,000 / 売掛金 110,000', CUSTOMER],
  ]);
  const postings = listCounterpartyPostings(books, findLedger(books, 2026, CUSTOMER));
  expect(postings.map(posting => posting.receivableYen)).toEqual([110_000, 165_000, 55_000]);
});

test('an opening payable goes to the supplier who is then paid it', () => {
  const books = buildBooks(
    [
      ['2026-01-10 仕入 | 仕入高 90,000 / 買掛金 90,000', SUPPLIER],
      ['2026-01-31 支払 | 買掛金 70,000 / 普通預金 70,000', SUPPLIER],
    ],
    {opening: {買掛金: -100_000}},
  );
  expect(findLedger(books, 2026, SUPPLIER)).toMatchObject({
    opening: {payableYen: 70_000},
    payableYen: 90_000,
  });
});

test("an unpaid invoice is brought forward into the customer's next year", () => {
  const books = buildBooks([['2026-12-20 請求 | 売掛金 110,000 / 売上高 110,000', CUSTOMER]]);
  expect(findLedger(setYearSettings(books, 2027), 2027, CUSTOMER).opening.receivableYen).toBe(
    110_000,
  );
});
