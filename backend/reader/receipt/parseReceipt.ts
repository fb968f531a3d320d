import {findKeywordAccountIds} from '@aotoji/books/accounts/keywords';
import {
  type FieldBox,
  READING_FIELDS,
  type ReceiptReading,
} from '@aotoji/books/records/receiptReading';
import {clamp, fitBox, listCorners, type OrientedBox} from '../geometry';
import {groupRows, type PageText} from '../rows';
import {findDate} from './date';
import {listFigures} from './figures';
import {findPhoneNumber, findRegistrationNumber} from './identifiers';
import {compileKeywords} from './keywords';
import {createLines, type Line} from './lines';
import {findMainPayment} from './payment';
import {classifyLabel} from './roles';
import {findShop} from './shop';
import {ADDRESS, SENTENCE} from './shopName';
import {findTaxSplit} from './taxSplit';
import {findTotal} from './total';

const KEYWORD_ACCOUNT_COUNT = 3;
/** Words that receipts print whatever was bought. */
const BOILERPLATE = compileKeywords(/電話(?!料|代)|売上|請求|印紙|invoice|証明書/);

/** Undefined unless the boxes are on this page. */
function toFieldBox(boxes: readonly OrientedBox[], page: PageText): FieldBox | undefined {
  if (!page.textBoxes.some(({box}) => boxes.includes(box))) return undefined;
  const corners = boxes
    .flatMap(listCorners)
    .map(({x, y}) => ({x: clamp(x / page.width, 0, 1), y: clamp(y / page.height, 0, 1)}));
  const {x, y, width, height} = fitBox(corners, 0);
  const round = (fraction: number) => Math.abs(Number(fraction.toFixed(4)));
  return {
    x: round(x - width / 2),
    y: round(y - height / 2),
    width: round(width),
    height: round(height),
  };
}

function listKeywordAccountIds(lines: readonly Line[]): string[] {
  const purchaseLines = lines.filter(
    ({keywordText}) =>
      ['item', 'charge'].includes(classifyLabel(keywordText)) &&
      ![BOILERPLATE, SENTENCE, ADDRESS].some(keywords => keywords.test(keywordText)),
  );
  return findKeywordAccountIds(purchaseLines.map(line => line.text).join('\n')).slice(
    0,
    KEYWORD_ACCOUNT_COUNT,
  );
}

/** Extracts the fields from a document's text. Field boxes are given for the first page only. */
export function parseReceipt(pages: readonly PageText[]): ReceiptReading {
  const lines = createLines(pages.flatMap(groupRows));
  const figures = listFigures(lines);
  const total = findTotal(figures);
  const fields = {amountYen: total, date: findDate(lines), shop: findShop(lines, figures)};
  const fieldConfidence = {amountYen: 0, date: 0, shop: 0};
  const fieldBoxes: ReceiptReading['fieldBoxes'] = {};
  for (const name of READING_FIELDS) {
    const {confidence = 0, boxes = []} = fields[name] ?? {};
    const fieldBox = pages[0] && toFieldBox(boxes, pages[0]);
    fieldConfidence[name] = Number(confidence.toFixed(2));
    if (fieldBox) fieldBoxes[name] = fieldBox;
  }
  return {
    date: fields.date?.value ?? null,
    amountYen: total?.value ?? null,
    shop: fields.shop?.value ?? null,
    confidence: Math.min(...Object.values(fieldConfidence)),
    fieldConfidence,
    fieldBoxes,
    isTotalVerified: total?.isVerified ?? false,
    ...((total && findTaxSplit(lines, figures, total.value)) ?? {
      total10: null,
      total8: null,
      parts: [],
    }),
    registrationNumber: findRegistrationNumber(lines),
    phoneNumber: findPhoneNumber(lines),
    payment: findMainPayment(lines, figures, total?.value),
    keywordAccountIds: listKeywordAccountIds(lines),
  };
}
