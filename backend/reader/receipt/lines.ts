import type {OrientedBox} from '../geometry';
import type {Row} from '../rows';
import {toKeywordText} from './keywords';

export interface Line extends Row {
  index: number;
  /** `text` with the letters that OCR confuses with digits replaced. Offsets are unchanged. */
  numericText: string;
  keywordText: string;
}

/** A value read from the receipt. */
export interface Field<Value> {
  value: Value;
  confidence: number;
  /** Empty if the value is derived from other figures. */
  boxes: OrientedBox[];
}

/** The confidence of a field that the user must check, however clearly it is printed. */
export const DOUBTFUL_CONFIDENCE = 0.5;
/** The confidence of a field that other parts of the receipt confirm. */
export const CONFIRMED_CONFIDENCE = 0.98;

/** Does not apply to O, which many fonts print exactly like 0. */
const RESTORED_DIGIT_CONFIDENCE = 0.9;
const DIGIT_LOOKALIKES = 'DUロ口Il|!ZSらフB';
const LOOKALIKE_DIGITS = '0000111125578';
const DIGIT_LOOKALIKE = new RegExp(
  String.raw`(?<=[\d¥])[${DIGIT_LOOKALIKES}](?=[,.]?\d|[年月日円%])|(?<=¥[\d,]*)[${DIGIT_LOOKALIKES}](?=\)?$)(?<![Il|!])`,
  'g',
);

function restoreDigits(text: string): string {
  return text
    .replace(/\\(?= ?\d)|(?<=^|[ (])[VYv](?=\d[\d,.]+\)?$)/g, '¥')
    .replace(/(?<=\d)[ー一−‐–](?=\d)/g, '-')
    .replace(/(?<=[\d¥][,.]?)[Oo]+(?![A-Za-z])|(?<![A-Za-z])[Oo]+(?=\d)/g, run =>
      '0'.repeat(run.length),
    )
    .replace(/(?<=月 ?[0-2]?)\/(?=[日H])/g, '7')
    .replace(DIGIT_LOOKALIKE, glyph => LOOKALIKE_DIGITS.charAt(DIGIT_LOOKALIKES.indexOf(glyph)));
}

export function createLines(rows: readonly Row[]): Line[] {
  return rows.map((row, index) => {
    const numericText = restoreDigits(row.text);
    const confidences = row.confidences.map((confidence, offset) =>
      numericText[offset] === row.text[offset] || row.text[offset] === 'O'
        ? confidence
        : Math.min(confidence, RESTORED_DIGIT_CONFIDENCE),
    );
    return {...row, index, confidences, numericText, keywordText: toKeywordText(numericText)};
  });
}

/** Locates a match in line.numericText. Its confidence is that of its least certain digit. */
export function locateDigits(line: Line, match: RegExpExecArray): Omit<Field<never>, 'value'> {
  const endOffset = match.index + match[0].length;
  const digitConfidences = line.confidences
    .slice(match.index, endOffset)
    .filter((_, offset) => /\d/.test(match[0].charAt(offset)));
  let nextCellOffset = 0;
  const cells = line.cells.filter(cell => {
    const cellOffset = nextCellOffset;
    nextCellOffset += cell.text.length + 1;
    return cellOffset < endOffset && cellOffset + cell.text.length > match.index;
  });
  return {confidence: Math.min(1, ...digitConfidences), boxes: cells.map(cell => cell.box)};
}

/** The recognizer is overconfident, so digits that nothing confirms are trusted only above 0.93. */
export function discountUnconfirmed(confidence: number): number {
  return 0.95 * confidence ** 4;
}
