import fc from 'fast-check';
import {booksArbitrary, periodArbitrary} from '../../../test/support/arbitraryBooks';
import {
  computeBalancesOn,
  computeMovements,
  computeOpeningBalances,
  computeProfitYen,
} from '../balances';
import {getMonthRange, getYearRange} from '../dates';
import {getYearSettings} from '../years';
import {sumYen} from '../yen';
import {sumAmounts} from './accountAmounts';
import {listAccountLedgers} from './accountLedgers';
import {computeBalanceSheet, sumBalancePairs} from './balanceSheet';
import {listFormBalanceRows} from './blueReturn/balanceRows';
import {listIncomeLines} from './blueReturn/incomeLines';
import {computeTradeBreakdowns} from './blueReturn/trade';
import {computeCapitalMovement} from './capitalMovement';
import {computeCashFlowStatement} from './cashFlow';
import {listCounterpartyLedgers} from './counterpartyLedgers';
import {getPeriodRange, MONTHS} from './period';
import {computeMonthlyProfitAndLoss, computeProfitAndLoss} from './profitAndLoss';
import {computeTrialBalance} from './trialBalance';

function assertForAllBooks(assertProperty) {
  fc.assert(
    fc.property(booksArbitrary, periodArbitrary, (books, period) => {
      assertProperty(books, getPeriodRange(period), period.year);
    }),
    {seed: 8, numRuns: 30},
  );
}

/** Returns a function that adds up the lines numbered `first` to `last` on page 1 of the form. */
function createLineAdder(books, range, year) {
  const {lines} = listIncomeLines(computeProfitAndLoss(books, range), getYearSettings(books, year));
  return (first, last = first) =>
    sumAmounts(lines.filter(({number}) => number >= first && number <= last));
}

test('the trial balance balances', () => {
  assertForAllBooks((books, range) => {
    const {debitYen, creditYen} = computeTrialBalance(books, range);
    expect(debitYen).toBe(creditYen);
  });
});

test("each ledger's running balance ends at the trial balance's figure", () => {
  assertForAllBooks((books, range) => {
    const {rows} = computeTrialBalance(books, range);
    const lastBalances = listAccountLedgers(books, range, rows).map(
      ledger => ledger.postings.at(-1)?.balanceYen ?? ledger.openingYen,
    );
    expect(lastBalances).toEqual(rows.map(row => row.closingYen));
  });
});

test('both sides of the balance sheet agree in both columns', () => {
  assertForAllBooks((books, range) => {
    const {debitTotal, creditTotal} = computeBalanceSheet(books, range);
    expect(debitTotal).toEqual(creditTotal);
  });
});

test("the form's balance sheet rows lose no account", () => {
  assertForAllBooks((books, range) => {
    const sheet = computeBalanceSheet(books, range);
    const {debitRows, creditRows} = listFormBalanceRows(sheet);
    expect([sumBalancePairs(debitRows), sumBalancePairs([...creditRows, sheet.profit])]).toEqual([
      sheet.debitTotal,
      sheet.debitTotal,
    ]);
  });
});

test('every report shows the same profit', () => {
  assertForAllBooks((books, range, year) => {
    const {profit} = computeBalanceSheet(books, range);
    const sumLines = createLineAdder(books, range, year);
    const profitYen = computeProfitYen(books, computeMovements(books, range));
    expect({
      profitAndLoss: computeProfitAndLoss(books, range).profitYen,
      balanceSheet: profit.closingYen - profit.openingYen,
      capitalMovement: computeCapitalMovement(books, range).profitYen,
      counterpartyLedger: sumYen(
        listCounterpartyLedgers(books, range),
        ledger => ledger.revenueYen - ledger.costYen,
      ),
      blueReturnItems:
        sumLines(1) -
        (sumLines(2, 3) - sumLines(5)) -
        sumLines(8, 31) +
        sumLines(34, 36) -
        sumLines(38, 41),
      blueReturnSubtotals: sumLines(33) + sumLines(37) - sumLines(42),
    }).toEqual({
      profitAndLoss: profitYen,
      balanceSheet: profitYen,
      capitalMovement: profitYen,
      counterpartyLedger: profitYen,
      blueReturnItems: profitYen,
      blueReturnSubtotals: profitYen,
    });
  });
});

test('cash flows add up to the change in cash and deposits', () => {
  assertForAllBooks((books, range) => {
    const {openingYen, closingYen, activities} = computeCashFlowStatement(books, range);
    expect(openingYen + sumAmounts(activities)).toBe(closingYen);
  });
});

test.each(['revenueYen', 'purchasesYen', 'expensesYen', 'profitYen'])(
  'the months add up to the year in %s',
  figure => {
    assertForAllBooks((books, _, year) => {
      const monthsYen = sumYen(
        MONTHS,
        month => computeProfitAndLoss(books, getMonthRange(year, month))[figure],
      );
      expect(monthsYen).toBe(computeProfitAndLoss(books, getYearRange(year))[figure]);
    });
  },
);

test("the monthly trend shows each month's own statement", () => {
  assertForAllBooks((books, _, year) => {
    expect(computeMonthlyProfitAndLoss(books, year)).toEqual(
      MONTHS.map(month => computeProfitAndLoss(books, getMonthRange(year, month))),
    );
  });
});

test.each([
  ['sales', 1],
  ['purchases', 3],
])("the form's %s by month and by counterparty add up to line %d", (side, lineNumber) => {
  assertForAllBooks((books, range, year) => {
    const trade = computeTradeBreakdowns(books, range)[side];
    const lineYen = createLineAdder(books, range, year)(lineNumber);
    expect(sumAmounts([...trade.months, trade.ownConsumption, trade.miscellaneousIncome])).toBe(
      lineYen,
    );
    expect(sumAmounts([...trade.mainCounterparties, trade.otherCounterparties])).toBe(lineYen);
  });
});

test("the counterparties' balances add up to receivables and payables", () => {
  assertForAllBooks((books, range) => {
    const ledgers = listCounterpartyLedgers(books, range);
    const balances = computeBalancesOn(books, range.to);
    expect(sumYen(ledgers, ledger => ledger.receivableYen)).toBe(
      balances.get('accountsReceivable') ?? 0,
    );
    expect(sumYen(ledgers, ledger => -ledger.payableYen)).toBe(
      balances.get('accountsPayable') ?? 0,
    );
  });
});

test("the capital movement ends at the next year's opening capital", () => {
  assertForAllBooks(books => {
    const {closingYen} = computeCapitalMovement(books, getYearRange(2026));
    expect(closingYen + computeOpeningBalances(books, 2027).get('ownerCapital')).toBe(0);
  });
});
