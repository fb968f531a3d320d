import {
  isFieldTrusted,
  READING_FIELDS,
  type ReadingField,
  type ReceiptReading,
} from '@aotoji/books/records/receiptReading';
import {CONFIRMED_CONFIDENCE, DOUBTFUL_CONFIDENCE} from './lines';

/** A second reading overrules a different first one only if the receipt itself confirms it. */
function isDisputed(first: ReceiptReading, second: ReceiptReading, field: ReadingField): boolean {
  if (first[field] === null || first[field] === second[field] || !isFieldTrusted(second, field))
    return false;
  // A receipt has one total and one date, but often several names for its shop.
  return isFieldTrusted(first, field)
    ? field !== 'shop'
    : second.fieldConfidence[field] < CONFIRMED_CONFIDENCE;
}

/** Takes each field from the more confident of two readings of one receipt. */
export function mergeReadings(first: ReceiptReading, second: ReceiptReading): ReceiptReading {
  const pickReading = (field: ReadingField) =>
    first[field] === null || second.fieldConfidence[field] > first.fieldConfidence[field]
      ? second
      : first;
  const fieldConfidence = {...first.fieldConfidence};
  const fieldBoxes: ReceiptReading['fieldBoxes'] = {};
  for (const field of READING_FIELDS) {
    const confidence = pickReading(field).fieldConfidence[field];
    const box = pickReading(field).fieldBoxes[field];
    fieldConfidence[field] = Math.min(
      confidence,
      isDisputed(first, second, field) ? DOUBTFUL_CONFIDENCE : 1,
    );
    if (box) fieldBoxes[field] = box;
  }

  const totalReading = pickReading('amountYen');
  const {total10, total8, parts} =
    [first, second].find(
      reading => reading.amountYen === totalReading.amountYen && reading.parts.length > 0,
    ) ?? totalReading;
  return {
    ...totalReading,
    date: pickReading('date').date,
    shop: pickReading('shop').shop,
    confidence: Math.min(...Object.values(fieldConfidence)),
    fieldConfidence,
    fieldBoxes,
    total10,
    total8,
    parts,
    registrationNumber: first.registrationNumber ?? second.registrationNumber,
    phoneNumber: first.phoneNumber ?? second.phoneNumber,
    payment: first.payment ?? second.payment,
  };
}
