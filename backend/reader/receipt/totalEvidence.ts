import {sumYen} from '@aotoji/books/yen';
import {type Figure, listValues} from './figures';
import {findPayment} from './roles';
import {findExactSplit, findIncludedTaxRate} from './taxSplit';

/** A way in which a receipt's other figures can reproduce its total. */
interface TotalCheck {
  weight: number;
  /** False if a range of totals passes the check. */
  isExact: boolean;
  isSatisfied(figures: readonly Figure[], totalYen: number): boolean;
}

const BANKNOTE_YEN = 1000;
const MAX_ADJUSTMENT_COUNT = 8;

function sumValues(values: readonly number[]): number {
  return sumYen(values, value => value);
}

function isCashTender({role, label}: Figure): boolean {
  return role === 'tendered' || (role === 'payment' && findPayment(label) === 'cash');
}

/** Points and vouchers below the total pay part of it; those above have already reduced it. */
export function listPartialPayments(figures: readonly Figure[]): number[] {
  const totalIndex = figures.findIndex(({role}) => role === 'total');
  const laterFigures = totalIndex < 0 ? [] : figures.slice(totalIndex);
  const values = listValues(laterFigures, 'voucher', 'payment');
  return [...values, sumValues(listValues(laterFigures, 'voucher'))].filter(value => value > 0);
}

/** Tendered minus change. Empty unless the receipt prints both. */
export function listCashPaid(figures: readonly Figure[]): number[] {
  const [changeYen] = listValues(figures, 'change');
  if (changeYen === undefined) return [];
  return figures
    .filter(isCashTender)
    .map(({value}) => value - changeYen)
    .filter(value => value > 0);
}

export function isSettledBy(
  paidValues: readonly number[],
  figures: readonly Figure[],
  totalYen: number,
): boolean {
  const partialPayments = listPartialPayments(figures);
  return paidValues.some(
    paidYen =>
      paidYen === totalYen ||
      (2 * paidYen !== totalYen && partialPayments.includes(totalYen - paidYen)),
  );
}

function isSplitTender(figures: readonly Figure[], totalYen: number): boolean {
  const payments = listValues(figures, 'payment').filter(
    paidYen => paidYen > 0 && paidYen < totalYen,
  );
  return isSettledBy(payments, figures, totalYen);
}

/** Finds tendered and change by arithmetic alone, for when their labels are unread. */
export function isFollowedByTenderAndChange(figures: readonly Figure[], totalYen: number): boolean {
  const totalIndex = figures.findIndex(({value}) => value === totalYen);
  const laterFigures = figures
    .slice(totalIndex + 1)
    .filter(({role}) => role !== 'tax' && role !== 'taxBase');
  return (
    totalIndex >= 0 &&
    laterFigures.some((tender, index) => {
      const change = laterFigures[index + 1];
      if (!change || change.value === 0 || tender.value - change.value !== totalYen) return false;
      return (
        isCashTender(tender) ||
        change.role === 'change' ||
        (tender.role === 'item' && tender.value % BANKNOTE_YEN === 0)
      );
    })
  );
}

/** A subtotal plus some of the taxes and charges, and minus some of the discounts, that follow it. */
export function isAdjustedSubtotal(figures: readonly Figure[], totalYen: number): boolean {
  return figures.some((subtotal, index) => {
    if ((subtotal.role !== 'subtotal' && subtotal.role !== 'total') || subtotal.value === totalYen)
      return false;
    let sums = [subtotal.value];
    for (const {role, value, label} of figures.slice(index + 1, index + 1 + MAX_ADJUSTMENT_COUNT)) {
      if (role === 'total' || value === totalYen) break;
      const isAdded =
        (role === 'tax' && !label.includes('内')) || ['untaxed', 'item', 'charge'].includes(role);
      const isDeducted =
        role === 'discount' || (role === 'voucher' && subtotal.role === 'subtotal');
      if (isAdded || isDeducted)
        sums = sums.flatMap(sum => [sum, isAdded ? sum + value : sum - value]);
    }
    return sums.includes(totalYen);
  });
}

/** Some tills print the added tax only below the total, or label it 内税. */
function isBasePlusTax(figures: readonly Figure[], totalYen: number): boolean {
  const bases = listValues(figures, 'subtotal', 'taxBase');
  return figures.some(
    tax =>
      bases.includes(totalYen - tax.value) && findIncludedTaxRate([tax], totalYen) !== undefined,
  );
}

/** The amounts directly above a figure add up to it. */
function isSumOfItems(figures: readonly Figure[], totalYen: number): boolean {
  const totalIndex = figures.findIndex(({value}) => value === totalYen);
  let sum = 0;
  return figures
    .slice(0, Math.max(0, totalIndex))
    .reverse()
    .some(({role, value}) => {
      if (role === 'item' || role === 'charge' || role === 'untaxed') sum += value;
      if (role === 'discount') sum -= value;
      return sum === totalYen;
    });
}

const TOTAL_CHECKS: readonly TotalCheck[] = [
  {
    weight: 3,
    isExact: true,
    isSatisfied: (figures, totalYen) =>
      isSettledBy(listCashPaid(figures), figures, totalYen) ||
      isFollowedByTenderAndChange(figures, totalYen),
  },
  {
    weight: 3,
    isExact: true,
    isSatisfied: (figures, totalYen) =>
      isAdjustedSubtotal(figures, totalYen) || isBasePlusTax(figures, totalYen),
  },
  {weight: 3, isExact: true, isSatisfied: isSplitTender},
  {weight: 1.5, isExact: true, isSatisfied: isSumOfItems},
  {
    weight: 1.5,
    isExact: true,
    isSatisfied: (figures, totalYen) => findExactSplit(figures, totalYen) !== undefined,
  },
  {
    weight: 1.5,
    isExact: false,
    isSatisfied: (figures, totalYen) => findIncludedTaxRate(figures, totalYen) !== undefined,
  },
];

export function listSatisfiedChecks(figures: readonly Figure[], totalYen: number): TotalCheck[] {
  return TOTAL_CHECKS.filter(check => check.isSatisfied(figures, totalYen));
}
