import type {OrientedBox} from '../geometry';
import {joinCells, type Row, type TextBox} from '../rows';
import {compileKeywords, toKeywordText} from './keywords';
import type {Line} from './lines';

/** The part of a line that stands in one column. */
export interface Phrase extends Row {
  line: Line;
  keywordText: string;
}

/** In line heights. */
const MAX_WORD_GAP = 1.5;
const MAX_HEIGHT_RATIO = 1.7;

export const ADDRESS = compileKeywords(
  /〒|[都道府県].+[市区郡]|[市区町郡].*\d+(?:-\d|丁目|番|条)|丁目\d|\d-\d+-\d|^.{2,3}[県府](?:.{1,4}市)?$|\d[F階]\)?$/,
);
export const ADDRESSEE = compileKeywords(/(?:様|御中|殿)\P{L}*$/u);
export const SENTENCE = compileKeywords(
  /ありがと|がとう|ござい|ござ.ま|くださ|下さい|ます|ました|ませ|です|いたし|おります|毎度|またの|ご来店|ご利用|お待ち|お買|お願|募集|こちら|[。、]|[^!]!$|thank|welcome/,
);
const FORM_WORD = compileKeywords(
  /領.?収|収.?[書証]|領.?[書証]|^.?[領収証書].?$|レシート|[納内]品書|請求書|明細|[計精]算書|売上|伝票|控|receipt|invoice/,
  /登録|番号|担当|責|レジ|営業時間|定休|無休|印紙|税|承認|申告|付につき|但|として|内訳|上記|[合小]計|金額|料金|単価|数量|品名|現金|クレジット|ポイント|クーポン|アプリ|キャンペーン/,
  /テーブル|人数|イートイン|テイクアウト|持ち?帰|再発行|発行日|日付|時刻|[入出]庫|件名|取引|http|www|\.(?:com|jp)|@|\d[年月:/]\d|no\.|¥|\d円|:|^\P{L}*(?:株式|有限|合同)会社\P{L}*$/u,
);
/** Labels and contact details that share a line with the name. */
const NAME_PREFIX =
  /^.*?(?:発行[者元店]|事業者名?|加盟店名?|店舗?名|販売[者元]|連絡先)[ :]*|^[〒テT]?\d{3}-\d{4} */;
const NAME_SUFFIX = /(?:TEL|Tel|電話|登録番号|T\d{9}|\(?\d{2,5}[-()]\d{1,4}[-)]\d{3}).*$/;
const DECORATION = /^(?:[^\p{L}\d(]|ー)+|[^\p{L}\d).!]+$/gu;

function isSameColumn(left: TextBox, right: TextBox): boolean {
  const [smaller, larger] = [left.box, right.box].sort(
    (first, second) => first.height - second.height,
  ) as [OrientedBox, OrientedBox];
  const gap =
    Math.hypot(larger.x - smaller.x, larger.y - smaller.y) - (larger.width + smaller.width) / 2;
  const isLetterSpaced = left.text.length === 1 && right.text.length === 1;
  return (
    larger.height < MAX_HEIGHT_RATIO * smaller.height &&
    (isLetterSpaced || gap < MAX_WORD_GAP * larger.height)
  );
}

export function listPhrases(line: Line): Phrase[] {
  const columns: TextBox[][] = [];
  line.cells.forEach((cell, index) => {
    const previousCell = line.cells[index - 1];
    const isHonorific = /^(?:様|御中|殿)$/.test(cell.text.trim());
    if (previousCell && (isHonorific || isSameColumn(previousCell, cell)))
      columns.at(-1)?.push(cell);
    else columns.push([cell]);
  });
  return columns.map(joinCells).map(row => ({...row, line, keywordText: toKeywordText(row.text)}));
}

/** The part of a phrase that may be a business's name. Undefined for greetings, addresses and the like. */
export function extractName(phrase: Phrase): string | undefined {
  const name = phrase.text
    .replace(NAME_PREFIX, '')
    .replace(NAME_SUFFIX, '')
    .replace(DECORATION, '');
  const keywordText = toKeywordText(name);
  const letterCount = name.match(/\p{L}/gu)?.length ?? 0;
  const digitCount = name.match(/\d/g)?.length ?? 0;
  const isExcluded = [ADDRESS, ADDRESSEE, SENTENCE, FORM_WORD].some(keywords =>
    keywords.test(keywordText),
  );
  return letterCount < 2 || digitCount > letterCount || isExcluded ? undefined : name;
}
