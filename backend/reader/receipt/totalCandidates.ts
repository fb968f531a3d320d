import {type Figure, listValues, MIN_BARE_AMOUNT_YEN} from './figures';
import type {Role} from './roles';
import {
  isAdjustedSubtotal,
  listCashPaid,
  listPartialPayments,
  listSatisfiedChecks,
} from './totalEvidence';

export interface Candidate {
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
/** Bounds the time spent on a long invoice. */
const MAX_CANDIDATE_COUNT = 60;

function getRoleWeight({role}: Figure): number {
  return ROLE_WEIGHTS[role] ?? 0;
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

/** The parts of a split tender. A card slip repeats its part under the label 合計. */
function listTenderParts(figures: readonly Figure[]): number[] {
  const [totalYen = 0] = listValues(figures, 'total');
  const statedValues = listValues(figures, 'total', 'charge', 'payment');
  return listPartialPayments(figures)
    .filter(paidYen => paidYen < totalYen && statedValues.includes(totalYen - paidYen))
    .flatMap(paidYen => [paidYen, totalYen - paidYen]);
}

/** Sums that a later total builds on, such as a taxi's fare before the tolls. */
function listIntermediateSums(figures: readonly Figure[]): number[] {
  const totalIndex = figures.findLastIndex(({role}) => role === 'total');
  const laterValues = figures.slice(totalIndex).map(({value}) => value);
  const earlierTotals = listValues(figures.slice(0, totalIndex), 'total');
  return earlierTotals.filter(value => {
    const startIndex = figures.findLastIndex(
      figure => figure.role === 'total' && figure.value === value,
    );
    return (
      !laterValues.includes(value) &&
      isAdjustedSubtotal(figures.slice(startIndex), laterValues[0] ?? 0)
    );
  });
}

/** The amounts that may be the total, best supported first. */
export function rankCandidates(figures: readonly Figure[]): Candidate[] {
  const statedFigures = figures
    .filter(
      figure =>
        getRoleWeight(figure) > 0 && (figure.hasCurrency || figure.value >= MIN_BARE_AMOUNT_YEN),
    )
    .sort((left, right) => getRoleWeight(right) - getRoleWeight(left));
  const excludedValues = [...listTenderParts(figures), ...listIntermediateSums(figures)];
  const values = new Set([
    ...listCashPaid(figures),
    ...statedFigures.map(figure => figure.value),
    ...listValues(figures, 'taxBase'),
  ]);
  return [...values]
    .filter(value => value > 0 && !excludedValues.includes(value))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(value => evaluateCandidate(figures, statedFigures, value))
    .filter(
      ({score, printings}) => score > 0 || printings.some(({line}) => LONE_NUMBER.test(line.text)),
    )
    .sort((left, right) => right.score - left.score || right.value - left.value);
}
