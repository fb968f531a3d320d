import {groupBy} from '@aotoji/books/collections';
import type {ReceiptReading} from '@aotoji/books/records/receiptReading';
import {DOUBTFUL_CONFIDENCE} from './lines';

/** The fields that stand on one line. The total is checked against the other amounts instead. */
const VOTED_FIELDS = ['date', 'shop', 'registrationNumber'] as const;
export type VotedField = (typeof VOTED_FIELDS)[number];

/** A vote weighs this plus its confidence, so that doubtful readings count too. */
const BASE_WEIGHT = 0.2;
/** Above the weight of any single vote. */
const DECISIVE_LEAD = 1.5;

function sumVotes(readings: readonly ReceiptReading[], field: VotedField): number {
  const getConfidence = (reading: ReceiptReading) =>
    field === 'registrationNumber' ? 1 : reading.fieldConfidence[field];
  return readings.reduce((sum, reading) => sum + BASE_WEIGHT + getConfidence(reading), 0);
}

/** `winner` is the first reading with the leading value; `lead` is that value's margin in weight. */
function countVotes(readings: readonly ReceiptReading[], field: VotedField) {
  const readingsByValue = groupBy(
    readings.filter(reading => reading[field] !== null),
    reading => reading[field],
  );
  const [leaders = [], rivals = []] = [...readingsByValue.values()].sort(
    (left, right) => sumVotes(right, field) - sumVotes(left, field),
  );
  return {
    winner: leaders[0],
    hasRival: rivals.length > 0,
    lead: sumVotes(leaders, field) - sumVotes(rivals, field),
  };
}

/** The fields on which the readings do not agree well enough yet. */
export function listUndecidedFields(readings: readonly ReceiptReading[]): VotedField[] {
  return VOTED_FIELDS.filter(field => countVotes(readings, field).lead < DECISIVE_LEAD);
}

/**
 * Corrects `first` by vote. Readings of the same pixels share their errors, so agreement never
 * raises a confidence, while a close vote lowers it.
 */
export function applyVotes(
  first: ReceiptReading,
  alternatives: readonly ReceiptReading[],
): ReceiptReading {
  const readings = [first, ...alternatives];
  const result = structuredClone(first);
  for (const field of ['date', 'shop'] as const) {
    const {winner, hasRival, lead} = countVotes(readings, field);
    if (!winner) continue;
    const isDisputed = lead < DECISIVE_LEAD && (hasRival || winner !== first);
    result[field] = winner[field];
    result.fieldBoxes[field] = winner.fieldBoxes[field];
    result.fieldConfidence[field] = Math.min(
      winner.fieldConfidence[field],
      isDisputed ? DOUBTFUL_CONFIDENCE : 1,
    );
  }
  result.confidence = Math.min(...Object.values(result.fieldConfidence));

  // One misreading in nine passes the check digit, and this field has no confidence to lower.
  const {winner, lead} = countVotes(readings, 'registrationNumber');
  result.registrationNumber = winner && lead > 0 ? winner.registrationNumber : null;
  return result;
}
