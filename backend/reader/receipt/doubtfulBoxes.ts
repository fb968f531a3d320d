import {isFieldTrusted, type ReceiptReading} from '@aotoji/books/records/receiptReading';
import {groupRows, type PageText, type Row, type TextBox} from '../rows';
import {CONFIRMED_CONFIDENCE} from './lines';
import {extractName} from './shopName';
import type {VotedField} from './voting';

const CLEAR_CONFIDENCE = 0.9;
const NAME_ROW_COUNT = 4;
const MAX_BOXES_PER_FIELD = 16;
const MAX_VOTED_BOXES_PER_FIELD = 4;
/** In image pixels. Lower text can be misread with high confidence. */
const MIN_SHARP_HEIGHT = 32;
/** Lower text is misread so often that some crop would pass a check by chance. */
const MIN_VOTED_HEIGHT = 12;

const DATE_TEXT = /\d ?[年月]|年.*月|(?<!\d)20[1-3]\d(?!\d{3})|\d[/.][ \d-]+[/.]/;
/** Leaves out barcodes, and allows for a T read as 1 or 7. */
const REGISTRATION_TEXT = /T[\d -]{8}|登録.*\d{4}|[登録者].*\d{8}|(?<!\d)[17]\d{11,14}(?!\d)/;

function isUnclear({text, confidences}: TextBox): boolean {
  return confidences.some(
    (confidence, index) => confidence < CLEAR_CONFIDENCE && text[index] !== ' ',
  );
}

function isSmall({box}: TextBox): boolean {
  return box.height < MIN_SHARP_HEIGHT;
}

function listMatchingBoxes(page: PageText, pattern: RegExp): TextBox[] {
  return page.textBoxes.filter(({text}) => pattern.test(text));
}

function listDoubtfulDateBoxes(page: PageText, reading: ReceiptReading): TextBox[] {
  if (reading.fieldConfidence.date >= CONFIRMED_CONFIDENCE) return [];
  return listMatchingBoxes(page, DATE_TEXT).filter(
    textBox => !isFieldTrusted(reading, 'date') || isSmall(textBox) || isUnclear(textBox),
  );
}

function listDoubtfulShopBoxes(
  rows: readonly Row[],
  {shop, fieldConfidence}: ReceiptReading,
): TextBox[] {
  if (fieldConfidence.shop >= CLEAR_CONFIDENCE) return [];
  return rows
    .filter((row, index) => index < NAME_ROW_COUNT || (shop !== null && row.text.includes(shop)))
    .flatMap(row => row.cells)
    .filter(cell => isUnclear(cell) && extractName(cell.text) !== undefined);
}

function listDoubtfulRegistrationBoxes(page: PageText, reading: ReceiptReading): TextBox[] {
  const boxes = listMatchingBoxes(page, REGISTRATION_TEXT);
  if (reading.registrationNumber === null) return boxes;
  // A T that is read as a digit can make up for a dropped one.
  return boxes.filter(
    textBox => isSmall(textBox) && (isUnclear(textBox) || !textBox.text.includes('T')),
  );
}

/** The boxes worth a slower second reading: those that may hold a field that is not yet confirmed. */
export function listDoubtfulBoxes(page: PageText, reading: ReceiptReading): TextBox[] {
  const rows = groupRows(page);
  const listRowCells = (pattern: RegExp) =>
    rows.filter(row => pattern.test(row.text)).flatMap(row => row.cells);
  const groups = [
    listDoubtfulDateBoxes(page, reading),
    listDoubtfulShopBoxes(rows, reading).filter(isSmall),
  ];
  if (!reading.isTotalVerified)
    groups.push(
      listRowCells(/[¥円計額金]|\d,\d/)
        .filter(cell => isUnclear(cell) || /[¥円]/.test(cell.text))
        .reverse(),
    );
  if (reading.parts.length === 0 || reading.payment === null)
    groups.push(listRowCells(/[%¥]/).filter(isUnclear).reverse());
  return groups.flatMap(boxes => boxes.slice(0, MAX_BOXES_PER_FIELD));
}

/** The boxes to read again for a vote on `fields`. A field that is read well enough has none. */
export function listVotedBoxes(
  page: PageText,
  reading: ReceiptReading,
  fields: readonly VotedField[],
): TextBox[] {
  const boxesByField = {
    date: listDoubtfulDateBoxes(page, reading),
    shop: listDoubtfulShopBoxes(groupRows(page), reading),
    registrationNumber: listDoubtfulRegistrationBoxes(page, reading),
  };
  return fields.flatMap(field =>
    boxesByField[field]
      .filter(({box}) => box.height >= MIN_VOTED_HEIGHT)
      .slice(0, MAX_VOTED_BOXES_PER_FIELD),
  );
}
