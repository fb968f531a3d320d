import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {type Books, getAccount} from '../../books';
import {groupBy} from '../../collections';
import {computeWithholdingYen, getWithheldYen} from '../../tax/withholding';
import {getYearEndReceivables} from '../balances/receivableLedgers';
import {createFinding, type Finding} from '../finding';
import {type CheckInput, listPayeeHistories, type Transaction} from '../transactions';

const FEE_UNIT_YEN = 500;
const MIN_NET_YEN = 4000;
const LOWER_RATE_LIMIT_YEN = 1_000_000;
/** About 1 amount in 160 fits a formula by chance, so a rare fit among many sales means nothing. */
const MIN_FITTING_SHARE = 0.25;

/** Percentages of the fee: tax added and shown apart, no tax added, and tax included in the base. */
const INVOICE_STYLES = [
  {grossPercent: 110, basePercent: 100},
  {grossPercent: 100, basePercent: 100},
  {grossPercent: 110, basePercent: 110},
];

/** The invoice for a round fee that leaves exactly netYen after withholding, or null. */
function findGrossYen(netYen: number): number | null {
  for (const {grossPercent, basePercent} of INVOICE_STYLES) {
    // Floating point only locates the candidate in each rate band; integers then verify it.
    const estimates = [
      netYen / (grossPercent - basePercent * 0.1021),
      (netYen - LOWER_RATE_LIMIT_YEN * 0.1021) / (grossPercent - basePercent * 0.2042),
    ];
    const feeYen = Math.round((Math.max(...estimates) * 100) / FEE_UNIT_YEN) * FEE_UNIT_YEN;
    const grossYen = (feeYen * grossPercent) / 100;
    if (grossYen - computeWithholdingYen((feeYen * basePercent) / 100) === netYen) return grossYen;
  }
  return null;
}

/** A round price, with or without 10% tax. */
function isRoundPrice(amountYen: number): boolean {
  return amountYen % 500 === 0 || amountYen % 550 === 0;
}

function isPossibleFee(books: Books, {entry, amountYen, mainCredit, mainDebit}: Transaction) {
  return (
    mainCredit.accountId === ACCOUNT_ID.sales &&
    mainCredit.amountYen === amountYen &&
    mainCredit.taxCategory !== 'taxable8' &&
    amountYen >= MIN_NET_YEN &&
    !isRoundPrice(amountYen) &&
    (getAccount(books, mainDebit.accountId).paymentKind !== 'cash' ||
      entry.counterpartyId !== null) &&
    getWithheldYen(entry) === 0
  );
}

/** A sale whose amount is what remains of a fee after the payer has withheld income tax. */
export function checkNetOfWithholding(input: CheckInput): Finding[] {
  const settlementsByInvoice = groupBy(
    getYearEndReceivables(input).listSettlements(),
    settlement => settlement.invoice,
  );
  const listPayments = ({entry}: Transaction) =>
    (settlementsByInvoice.get(entry) ?? []).map(settlement => settlement.payment);

  return listPayeeHistories(input).flatMap(history => {
    const sales = history
      .filter(transaction => isPossibleFee(input.books, transaction))
      .filter(sale => listPayments(sale).every(payment => getWithheldYen(payment) === 0))
      .map(sale => ({sale, grossYen: findGrossYen(sale.amountYen)}));
    if (sales.length === 0) return [];
    const withheldCount = history.filter(({entry}) => getWithheldYen(entry) > 0).length;
    const fittingCount = sales.filter(({grossYen}) => grossYen !== null).length;
    if (withheldCount === 0 && fittingCount < sales.length * MIN_FITTING_SHARE) return [];
    const isOnlyException = withheldCount >= 2 && sales.length === 1;

    return sales.flatMap(({sale, grossYen}) => {
      const {entry, amountYen, mainCredit, mainDebit} = sale;
      const isPaid =
        mainDebit.accountId !== ACCOUNT_ID.accountsReceivable || listPayments(sale).length > 0;
      if (grossYen === null && !(isOnlyException && isPaid)) return [];
      return createFinding({
        cause: grossYen === null ? 'withholdingAbsent' : 'netOfWithholding',
        entries: [entry],
        amountYen: grossYen === null ? computeWithholdingYen(amountYen) : grossYen - amountYen,
        details: {actualYen: amountYen, expectedYen: grossYen ?? undefined},
        fix: {kind: 'grossUp', entry, line: mainCredit, amountYen: grossYen},
      });
    });
  });
}
