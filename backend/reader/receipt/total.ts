import {type Figure, listValues} from './figures';
import {CONFIRMED_CONFIDENCE, discountUnconfirmed, DOUBTFUL_CONFIDENCE, type Field} from './lines';
import {findIncludedTaxRate} from './taxSplit';
import {type Candidate, rankCandidates} from './totalCandidates';
import {isFollowedByTenderAndChange, isSettledBy, listCashPaid} from './totalEvidence';

export interface Total extends Field<number> {
  isVerified: boolean;
}

const MIN_SCORE_MARGIN = 1;

/** OCR can read ¥ as 4, which turns ¥1,100 into 41,100. */
function mayStartWithYenSign({value, hasCurrency}: Figure): boolean {
  return !hasCurrency && /^4[1-9]/.test(String(value));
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
  const isDoubtful =
    hasRival(best, rivals) ||
    isContradictedByCash(figures, best, rivals) ||
    lacksSupport(figures, best);
  if (isDoubtful) {
    const value = guessDoubtfulValue(best);
    return {...total, value, confidence: Math.min(confidence, DOUBTFUL_CONFIDENCE)};
  }
  if (best.sourceCount > 1) return {...total, confidence: CONFIRMED_CONFIDENCE, isVerified: true};
  return {...total, confidence: discountUnconfirmed(confidence)};
}
