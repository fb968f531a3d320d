import {compileKeywords, toKeywordText} from './keywords';

export const ADDRESS = compileKeywords(
  /〒|^東京都.{0,3}$|市.{1,3}区(?!.*[所店局])|[都道府県].+[市区郡](?!場)/,
  /[市区町郡].*\d+(?:-+\d|丁目|番|条)|丁目\d|\d-+\d+-+\d|^.{2,3}[県府](?:.{1,4}市)?$/,
  /\d[F階]|(?:tokyo|osaka),?japan$/,
);
export const ADDRESSEE = compileKeywords(/(?:様|御中|殿)\P{L}*$|^様/u);
export const SENTENCE = compileKeywords(
  /ありがと|がとう|ござい|ござ.ま|くださ|下さい|[いきしりれけげね]ます|ました|ませ/,
  /です\P{L}*$|いたし|毎度|またの|ご来店|ご利用/u,
  /お待ち|お買|お願|募集|こちら|[。、]|[^!]!$|thank|welcome/,
);
export const LEGAL_FORM = compileKeywords(
  /[株限式同]会社|有限会|\([株有]\)|組合|法人|協会|(?:inc|llc|ltd)\.?$/,
);
const FORM_WORD = compileKeywords(
  /領.?収|収.?[書証]|領.?[書証]|^.?[領収書証].?$|レシート|[納内]品書|請求|明細|[計精]算|算書/,
  /売上|伝票|控|receipt|invoice/,
  /登録|番号|担当|責|レジ(?:\P{L}|no|$)|営業時間|定休|無休|印紙|税(?!理士)|承認|申告/u,
  /付につき|但|として|内訳|上記|[合小]計/,
  /[点個]数|^[入出]金$|預|お釣|事業者|給油$|金額|料金|単価|数量|品名|現金|クレジット/,
  /ポイント|クーポン|アプリ|キャンペーン|テーブル|人数|イートイン|テイクアウト/,
  /年月日|日[付時]|時刻|相談室|問い?合/,
  /持ち?帰|発行|[入出]庫|駅名|車室|号機|件名|取引|ホームページ|http|www/,
  /\.(?:com|jp)|[@:¥]|\d[年月/]\d|no\.|\d円|^.el$|^fax$/,
  /^\P{L}*(?:株式|有限|合同)会社\P{L}*$/u,
);
/** Labels and contact details that share a line with the name. */
const NAME_PREFIX =
  /^.*?(?:発行[者元店]|事業者名|加盟店名?|店舗?名|販売[者元]|連絡先)[ :]*|^[〒テT]?\d{3}-\d{4} */;
const NAME_SUFFIX = /(?:TEL|Tel|電話|登録番号|T\d{9}|\(?\d{2,5}[-()]\d{1,4}[-)]\d{3}).*$/;
const DECORATION = /^(?:[^\p{L}\d(]|ー)+|[^\p{L}\d).!]+$/gu;

/** The part of a phrase that may name a business. Undefined for greetings, addresses and so on. */
export function extractName(text: string): string | undefined {
  const name = text.replace(NAME_PREFIX, '').replace(NAME_SUFFIX, '').replace(DECORATION, '');
  const keywordText = toKeywordText(name.replace(/(?<=\d)[ー一]/g, '-'));
  const letterCount = name.match(/\p{L}/gu)?.length ?? 0;
  const digitCount = name.match(/\d/g)?.length ?? 0;
  const isExcluded = [ADDRESS, ADDRESSEE, SENTENCE, FORM_WORD].some(keywords =>
    keywords.test(keywordText),
  );
  return letterCount < 2 || digitCount > letterCount || isExcluded ? undefined : name;
}
