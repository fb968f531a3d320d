import {ApiError} from '@aotoji/books/api/errors';
import type {DocumentContent} from '@aotoji/books/api/imports';
import {formatRowText} from '@aotoji/books/imports/table';
import type {EvidenceMime} from '@aotoji/books/records/evidence';
import type {TextPage} from '../reader/types';
import {readHeadedRows, readHeaderlessRows} from './columnTable';
import {listTextLines} from './textLines';
import {readTollRows} from './tollTable';

const TITLE_LINE_COUNT = 8;
const RECEIPT_TITLE = /請求書|領収[書証]|レシート|納品書|invoice|receipt/i;
const STATEMENT_TITLE = /利用(代金)?明細|入出金|取引明細|statement/i;
const PRICE = /[¥\\]\d|\d円|(合計|total)\D{0,12}\d/i;

/** Tells a statement from a single receipt or invoice. Throws an ApiError if it is neither. */
export function parseDocument(pages: readonly TextPage[], mime: EvidenceMime): DocumentContent {
  const lines = listTextLines(pages);
  const lineTexts = lines.map(line => formatRowText(line).replaceAll(' ', ''));
  const title = lineTexts.slice(0, TITLE_LINE_COUNT).join('\n');
  // An invoice may list dated items, but it is one transaction.
  if (RECEIPT_TITLE.test(title) && !STATEMENT_TITLE.test(title)) return {kind: 'receipt'};

  const rows = readTollRows(lines) ?? readHeadedRows(lines) ?? readHeaderlessRows(lines);
  if (rows) {
    const source = mime === 'application/pdf' ? 'pdf' : 'image';
    // No sample of ICOCA's layout is known, so its rows are read like Suica's and marked for review.
    const checkedRows = title.includes('ICOCA')
      ? rows.map(row => ({...row, isDoubtful: true}))
      : rows;
    return {kind: 'statement', table: {source, rows: checkedRows}};
  }
  if (lineTexts.some(text => PRICE.test(text))) return {kind: 'receipt'};
  throw new ApiError('statement_not_found', 'Document has neither dated rows nor a price');
}
