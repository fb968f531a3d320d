import type {ReceiptReading} from '@aotoji/books/records/receiptReading';
import {groupRows, type PageText, type Row, type TextBox} from '../rows';
import {CONFIRMED_CONFIDENCE} from './lines';

const CLEAR_CONFIDENCE = 0.9;
const NAME_ROW_COUNT = 4;
const MAX_BOXES_PER_FIELD = 16;

function isUnclear({text, confidences}: TextBox): boolean {
  return confidences.some(
    (confidence, index) => confidence < CLEAR_CONFIDENCE && text[index] !== ' ',
  );
}

/** The boxes worth a slower second reading: those that may hold a field that is not yet confirmed. */
export function listDoubtfulBoxes(page: PageText, reading: ReceiptReading): TextBox[] {
  const rows = groupRows(page);
  const listRowCells = (isRelevant: (row: Row, index: number) => boolean) =>
    rows.filter(isRelevant).flatMap(row => row.cells);
  const listMatchingBoxes = (pattern: RegExp) =>
    page.textBoxes.filter(({text}) => pattern.test(text));
  const groups: TextBox[][] = [];
  if (reading.fieldConfidence.date < CONFIRMED_CONFIDENCE)
    groups.push(listMatchingBoxes(/\d ?[年月]|年.*月|(?<!\d)20[1-3]\d(?!\d{3})|\d[/.][ \d-]+[/.]/));
  if (reading.registrationNumber === null)
    groups.push(listMatchingBoxes(/(?:T|[登録者].*)[\d -]{8}|^\D?\d{11,14}$/));
  if (!reading.isTotalVerified)
    groups.push(
      listRowCells(row => /[¥円計額金]|\d,\d/.test(row.text))
        .filter(cell => isUnclear(cell) || /[¥円]/.test(cell.text))
        .reverse(),
    );
  if (reading.parts.length === 0 || reading.payment === null)
    groups.push(
      listRowCells(row => /[%¥]/.test(row.text))
        .filter(isUnclear)
        .reverse(),
    );
  if (reading.fieldConfidence.shop < CLEAR_CONFIDENCE)
    groups.push(
      listRowCells(
        (row, index) =>
          index < NAME_ROW_COUNT || (reading.shop !== null && row.text.includes(reading.shop)),
      ).filter(isUnclear),
    );
  return groups.flatMap(boxes => boxes.slice(0, MAX_BOXES_PER_FIELD));
}
