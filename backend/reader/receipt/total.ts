import {type Figure, listValues, MIN_BARE_AMOUNT_YEN} from './figures';
import {CONFIRMED_CONFIDENCE, discountUnconfirmed, DOUBTFUL_CONFIDENCE, type Field} from './lines';
import type {Role} from './roles';
import {findIncludedTaxRate} from './taxSplit';
import {
  isFollowedByTenderAndChange,
  isSettledBy,
  listCashPaid,
  listPartialPayments,
  listSatisfiedChecks,
} from './totalEvidence';

export interface Total extends Field<number> {
  isVerified: boolean;
}

interface Candidate {
  value: number;
  score: number;
  /** The figures that state this value, most telling first. */
  printings: Figure[];
  /** Printings and exact checks. */
  sourceCount: number;
  hasSatisfiedCheck: boolean;
}

const ROLE_WEIGHTS: Partial<Record<Role, number>> = {
  total: 4,
  charge: 2.5,
  payment: 2,
  subtotal: 1.5,
  tendered: 1,
  item: 0.5,
};
const REPEAT_WEIGHT = 0.25;
const LARGE_PRINT_WEIGHT = 1;
const NO_CURRENCY_PENALTY = 1;
/** A handwritten amount often loses its ¥ and its label. */
const LONE_NUMBER = /^[\d,. ]{3,7}-?$/;
const MIN_SCORE_MARGIN = 1;
/** Bounds the time spent on a long invoice. */
const MAX_CANDIDATE_COUNT = 60;

function getRoleWeight({role}: Figure): number {
  return ROLE_WEIGHTS[role] ?? 0;
}

/** OCR can read ¥ as 4, which turns ¥1,100 into 41,100. */
function mayStartWithYenSign({value, hasCurrency}: Figure): boolean {
  return !hasCurrency && /^4[1-9]/.test(String(value));
}

function evaluateCandidate(
  figures: readonly Figure[],
  statedFigures: readonly Figure[],
  value: number,
): Candidate {
  const printings = statedFigures.filter(figure => figure.value === value);
  const checks = listSatisfiedChecks(figures, value);
  const weights = [
    ...printings.map(
      (figure, index) =>
        (figure.role === printings[index - 1]?.role ? REPEAT_WEIGHT : 1) * getRoleWeight(figure),
    ),
    ...checks.map(check => check.weight),
    printings.some(figure => figure.isLarge) ? LARGE_PRINT_WEIGHT : 0,
    printings.some(figure => figure.hasCurrency) ? 0 : -NO_CURRENCY_PENALTY,
  ];
  return {
    value,
    score: weights.reduce((sum, weight) => sum + weight),
    printings,
    sourceCount: printings.length + checks.filter(check => check.isExact).length,
    hasSatisfiedCheck: checks.length > 0,
  };
}

function rankCandidates(figures: readonly Figure[]): Candidate[] {
  const statedFigures = figures
    .filter(
      figure =>
        getRoleWeight(figure) > 0 && (figure.hasCurrency || figure.value >= MIN_BARE_AMOUNT_YEN),
    )
    .sort((left, right) => getRoleWeight(right) - getRoleWeight(left));
  const [firstTotalYen = 0] = listValues(statedFigures, 'total');
  const partialValues = listPartialPayments(figures)
    .filter(paidYen =>
      listValues(figures, 'total', 'charge', 'payment').includes(firstTotalYen - paidYen),
    )
    .flatMap(paidYen => (paidYen < firstTotalYen ? [paidYen, firstTotalYen - paidYen] : []));
  const values = new Set([
    ...listCashPaid(figures),
    ...statedFigures.map(figure => figure.value),
    ...listValues(figures, 'taxBase'),
  ]);
  return [...values]
    .filter(value => value > 0 && !partialValues.includes(value))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(value => evaluateCandidate(figures, statedFigures, value))
    .filter(
      ({score, printings}) => score > 0 || printings.some(({line}) => LONE_NUMBER.test(line.text)),
    )
    .sort((left, right) => right.score - left.score || right.value - left.value);
}

function hasRival(best: Candidate, rivals: readonly Candidate[]): boolean {
  const isConfirmedTotal = best.printings[0]?.role === 'total' && best.sourceCount > 1;
  const lastLineIndex = Math.max(...best.printings.map(({line}) => line.index));
  return rivals.some(({value, score, printings}) => {
    // A section's 計 can be followed by a grand total whose label is unread.
    const laterPrintings = printings.filter(({line}) => line.index > lastLineIndex);
    const mayBeGrandTotal =
      value > best.value &&
      laterPrintings.length > 1 &&
      laterPrintings.some(({role}) => role === 'item');
    return (
      best.score - score < MIN_SCORE_MARGIN ||
      (printings[0]?.role === 'total' && !isConfirmedTotal) ||
      (mayBeGrandTotal && !best.printings.some(({label}) => label.includes('合')))
    );
  });
}

/** Three agreeing sources outweigh a misread tendered amount, unless as many agree with it. */
function isContradictedByCash(
  figures: readonly Figure[],
  best: Candidate,
  rivals: readonly Candidate[],
): boolean {
  const cashPaid = [
    ...listCashPaid(figures),
    ...[best, ...rivals]
      .map(({value}) => value)
      .filter(value => isFollowedByTenderAndChange(figures, value)),
  ];
  if (cashPaid.length === 0 || isSettledBy(cashPaid, figures, best.value)) return false;
  return (
    best.sourceCount < 3 ||
    rivals.some(rival => cashPaid.includes(rival.value) && rival.sourceCount >= 3)
  );
}

function lacksSupport(
  figures: readonly Figure[],
  {value, printings, sourceCount, hasSatisfiedCheck}: Candidate,
): boolean {
  const [printing] = printings;
  // A negative total is a refund, which must not be posted as an expense unchecked.
  if (!printing || printing.isNegative) return true;
  if (!['total', 'charge', 'payment'].includes(printing.role))
    return (
      !listCashPaid(figures).includes(value) && findIncludedTaxRate(figures, value) === undefined
    );
  if (hasSatisfiedCheck) return false;
  const otherValues = listValues(figures, 'subtotal', 'taxBase', 'tax', 'payment').concat(
    listValues(figures, 'charge').filter(chargeYen => chargeYen > value),
  );
  return (
    printings.every(mayStartWithYenSign) ||
    (sourceCount === 1 && !printing.hasCurrency) ||
    (sourceCount === 1 && otherValues.some(other => other > 0 && other !== value))
  );
}

/** ¥1,100 is a far more common total than 41,100 without a currency sign. */
function guessDoubtfulValue({value, printings, hasSatisfiedCheck}: Candidate): number {
  const hasYenSignAsDigit =
    !hasSatisfiedCheck &&
    printings.every(mayStartWithYenSign) &&
    /^4[1-9]\d{3}/.test(String(value));
  return hasYenSignAsDigit ? Number(String(value).slice(1)) : value;
}

/** Chooses the amount that most of the receipt's figures agree on. */
export function findTotal(figures: readonly Figure[]): Total | undefined {
  const [best, ...rivals] = rankCandidates(figures);
  if (!best) return undefined;
  const {confidence = DOUBTFUL_CONFIDENCE, boxes = []} = best.printings[0] ?? {};
  const total = {value: best.value, boxes, isVerified: false};
  if (
    hasRival(best, rivals) ||
    isContradictedByCash(figures, best, rivals) ||
    lacksSupport(figures, best)
  )
    return {
      ...total,
      value: guessDoubtfulValue(best),
      confidence: Math.min(confidence, DOUBTFUL_CONFIDENCE),
    };
  if (best.sourceCount > 1) return {...total, confidence: CONFIRMED_CONFIDENCE, isVerified: true};
  return {...total, confidence: discountUnconfirmed(confidence)};
}
