import {ACCOUNT_ID} from '../../accounts/defaultChart';
import type {Books} from '../../books';
import {findReading} from '../../entries/readings';
import {createFinding, type Finding} from '../finding';
import {getProfitLine, hasUsualWording, listAccountHistories} from '../patterns';
import type {CheckInput, Transaction} from '../transactions';

const MIN_RATIO_TO_MEDIAN = 4;
const MIN_RATIO_TO_NEAREST = 2.2;
/** The most that the payee's other amounts may differ, largest to smallest, to be "usual". */
const MAX_SPREAD = 8;
/** The same where real outliers are common: small ones, and unround ones in VARIED_ACCOUNT_IDS. */
const MAX_STRICT_SPREAD = 3;
const RANGE_TOLERANCE = 1.3;
const MIN_DIFFERENCE_YEN = 1000;
/** One shop sells a cable and a monitor, and one railway a local fare and a long trip. */
const VARIED_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.supplies,
  ACCOUNT_ID.travel,
  ACCOUNT_ID.vehicleCosts,
];

/** `otherAmounts` ascend. Returns the power of ten that brings the outlier among them. */
function findSlipFactor(
  amountYen: number,
  otherAmounts: Float64Array,
  isVaried: boolean,
): number | undefined {
  const getQuantile = (fraction: number) =>
    otherAmounts[Math.round((otherAmounts.length - 1) * fraction)] ?? 0;
  const [minYen, medianYen, maxYen] = [getQuantile(0), getQuantile(0.5), getQuantile(1)];
  const isHigh = amountYen > maxYen;
  const getRatio = (otherYen: number) => (isHigh ? amountYen / otherYen : otherYen / amountYen);
  const maxSpread = isHigh && (!isVaried || amountYen % 10 === 0) ? MAX_SPREAD : MAX_STRICT_SPREAD;
  if (
    getRatio(medianYen) < MIN_RATIO_TO_MEDIAN ||
    getRatio(isHigh ? maxYen : minYen) < MIN_RATIO_TO_NEAREST ||
    getQuantile(0.9) > getQuantile(0.1) * maxSpread ||
    Math.abs(amountYen - medianYen) < MIN_DIFFERENCE_YEN
  ) {
    return undefined;
  }
  return [10, 100, 1000].find(factor => {
    const correctedYen = isHigh ? amountYen / factor : amountYen * factor;
    return correctedYen >= minYen / RANGE_TOLERANCE && correctedYen <= maxYen * RANGE_TOLERANCE;
  });
}

function isExplained(books: Books, outlier: Transaction, history: Transaction[]): boolean {
  const {entry, amountYen, expenseLine} = outlier;
  const reading = findReading(books, entry);
  if (reading?.isTotalVerified && reading.amountYen === amountYen) return true;
  if (
    hasUsualWording(
      outlier,
      history.filter(other => other !== outlier),
    )
  )
    return false;
  const isTyped = entry.source !== 'ocr' && entry.source !== 'import';
  return !isTyped || !expenseLine || VARIED_ACCOUNT_IDS.includes(expenseLine.accountId);
}

/** A payee's largest or smallest amount that would be usual with a digit fewer or more. */
export function checkDigitSlip(input: CheckInput): Finding[] {
  return listAccountHistories(input).flatMap(history => {
    const amounts = Float64Array.from(history.map(transaction => transaction.amountYen)).sort();
    const usualYen = amounts[Math.floor(amounts.length / 2)] ?? 0;
    const isVaried = VARIED_ACCOUNT_IDS.includes(history[0]?.expenseLine?.accountId ?? '');
    const extremes = [
      {amountYen: amounts[0] ?? 0, otherAmounts: amounts.subarray(1)},
      {amountYen: amounts[amounts.length - 1] ?? 0, otherAmounts: amounts.subarray(0, -1)},
    ];
    return extremes.flatMap(({amountYen, otherAmounts}) => {
      const factor = findSlipFactor(amountYen, otherAmounts, isVaried);
      const outlier = factor && history.find(transaction => transaction.amountYen === amountYen);
      if (!outlier || isExplained(input.books, outlier, history)) return [];
      const line = getProfitLine(outlier);
      // A transfer fee on a payment says nothing about the size of that payment.
      if (line !== outlier.mainDebit && line !== outlier.mainCredit) return [];
      const correctedYen = amountYen > usualYen ? amountYen / factor : amountYen * factor;
      // Unless the amount is fixed, a missing or doubled digit could be any digit.
      const isEvident =
        amountYen > usualYen ? Number.isInteger(correctedYen) : correctedYen === usualYen;
      return createFinding({
        cause: 'digitSlip',
        entries: [outlier.entry],
        amountYen: Math.abs(amountYen - Math.round(correctedYen)),
        details: {actualYen: amountYen, expectedYen: usualYen},
        fix: {kind: 'setAmount', entry: outlier.entry, amountYen: isEvident ? correctedYen : null},
      });
    });
  });
}
