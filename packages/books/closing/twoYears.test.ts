import {postAllSteps} from '../../../dev/inspect/books/yearEnd';
import {buildBooks} from '../../../test/support/books';
import {buildAsset, closeYears, saveAssets} from '../../../test/support/yearEnd';
import {computeClosingBalances, computeOpeningBalances, computeProfitYen} from '../balances';
import {getYearRange} from '../dates';
import {computeConsumptionTaxSummary} from '../reports/consumptionTax';
import {listLedgerDifferences} from './reconciliation';

const [desk, printer, software, car] = [
  {
    id: 'desk',
    method: 'smallAmount',
    acquiredOn: '2026-03-01',
    costYen: 280_000,
    businessUseRatio: 70,
  },
  {
    id: 'printer',
    accountId: 'lumpSumAssets',
    method: 'lumpSum3y',
    costYen: 160_000,
    businessUseRatio: 50,
  },
  {
    id: 'software',
    accountId: 'software',
    acquiredOn: '2026-04-01',
    costYen: 600_000,
    usefulLifeYears: 5,
    businessUseRatio: 80,
  },
  {
    id: 'car',
    accountId: 'vehicles',
    method: 'decliningBalance',
    acquiredOn: '2026-08-20',
    costYen: 2_000_000,
    usefulLifeYears: 6,
    businessUseRatio: 60,
  },
].map(fields =>
  buildAsset({...fields, origin: {kind: 'purchase', paymentAccountId: 'ownerContributions'}}),
);

const firstYearBooks = closeYears(
  saveAssets(buildBooks([], {taxStatus: 'general'}), desk, printer, software, car),
  2026,
);
const books = postAllSteps(
  saveAssets(
    firstYearBooks,
    {...printer, disposedOn: '2027-02-01'},
    {...software, disposedOn: '2027-06-10'},
    {...car, disposedOn: '2027-03-10', sale: {priceYen: 1_600_000, paymentAccountId: 'cash'}},
  ),
  2027,
);

function computePayableTaxYen(year) {
  return computeConsumptionTaxSummary(books, getYearRange(year)).ownResult.payableYen;
}

test('the first year loses the business share of each method’s depreciation', () => {
  expect(computeProfitYen(books, computeClosingBalances(books, 2026))).toBe(
    -(196_000 + 26_666 + 72_000 + 166_500),
  );
});

test('the first year refunds the tax on the business share of the purchases', () => {
  expect(computePayableTaxYen(2026)).toBe(-(138_698 + 39_119));
});

test('the second year’s capital is the contributions less the drawings and the loss', () => {
  expect(computeOpeningBalances(books, 2027).get('ownerCapital')).toBe(
    -(3_040_000 - 239_667 - 461_166),
  );
});

test('the second year depreciates to each disposal, and only scrapping makes a business loss', () => {
  expect(Object.fromEntries(computeClosingBalances(books, 2027))).toMatchObject({
    depreciation: 26_666 + 48_000 + 86_038,
    assetRetirementLoss: 360_000,
    ownerContributions: -20_898,
  });
});

test('the second year owes tax on the business share of the sale price', () => {
  expect(computePayableTaxYen(2027)).toBe(68_000 + 19_100);
});

test('the asset accounts agree with the ledger after the disposals', () => {
  expect(listLedgerDifferences(books, 2027)).toEqual([]);
});
