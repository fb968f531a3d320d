import type {ReceiptReading} from '@aotoji/books/records/receiptReading';
import {compileKeywords} from './keywords';

export type Payment = NonNullable<ReceiptReading['payment']>;

/** What an amount means, judging by its label. */
export type Role =
  | 'ignored'
  | 'untaxed'
  | 'voucher'
  | 'discount'
  | 'taxBase'
  | 'tax'
  | 'change'
  | 'payment'
  | 'tendered'
  | 'subtotal'
  | 'total'
  | 'charge'
  | 'item';

/** The first match wins: iD and QR payments are often printed as a kind of クレジット. */
const PAYMENT_KEYWORDS: readonly [Payment, RegExp][] = [
  [
    'qr',
    compileKeywords(
      /pa[yv]pa[yv]|ペイペイ|(?:楽天|メル|ファミ|ゆうちょ|アリ)ペイ/,
      /(?:楽天|au|line|aeon|ali|wechat|fami|coin)pay|(?<![il1])d払|コード(?:決済|支払)/,
      /QR(?![a-z]|コード(?!決|支))|スマホ決済/,
    ),
  ],
  [
    'emoney',
    compileKeywords(
      /(?<![a-z]|取引|会員|端末|注文|店舗|決済|顧客|処理)iD(?![a-z]|:?\d{3})/,
      /クレジット[il1]?D|^.?D(?:支払|売上)|qu[il1]cpay|クイックペイ|交通系|su[il1]ca|pasmo/,
      /icoca|manaca|kitaca|sapica|nimoca|sugoca|toica|pitapa|nanaco|waon|edy/,
      /(?<!\/)電子マネー|プリペイド|プリカ|majica|[qク][uオ]o?カード/,
      /マネー(?:支払|決済|$)(?<!\/電子マネー)|IC(?:支払|決済|利用)/,
    ),
  ],
  [
    'card',
    compileKeywords(
      /クレ.{0,2}ット|クレジッ|ジット|信用(?!金庫|組合)|信計|デビット|credit|visa|master/,
      /jcb|amex|diners|nfc|タッチ決済|カード(?:支払|払|決済|計|売上|利用|\P{L}*$)/u,
    ),
  ],
  ['cash', compileKeywords(/現金|現計|現収|cash(?!i|l)/u)],
];

export function findPayment(keywordText: string): Payment | undefined {
  return PAYMENT_KEYWORDS.find(([, keywords]) => keywords.test(keywordText))?.[0];
}

/** The first match wins, so decoys such as 税合計 and お預り合計 precede 合計. */
const ROLE_KEYWORDS: readonly [Role, Pick<RegExp, 'test'>][] = [
  [
    'ignored',
    compileKeywords(
      /残高|残額|点数|個数|数量|人数|客数|通数|回数|番号|通番|(?<![a-z])no\P{L}*$/u,
      /(?<!ho)tel|fax|電話(?!料|代)|コード\P{L}*$|区分|担当|累計|可能|獲得|付与|進呈/u,
      /ポイント対象|[割値]引.?対象|ガソリン税|時間\P{L}*$|#$|口座|普通\P{L}*$|前[回月]|上限/u,
      /最大/,
    ),
  ],
  [
    'untaxed',
    compileKeywords(/軽油(?:引取)?税|入湯税|宿泊税|利用税|[非不]課税|対象外|印紙(?!税)/u),
  ],
  ['voucher', compileKeywords(/ポイント|商品券|金券|ギフト[券カ]|還元|利用券|食事券/u)],
  ['discount', compileKeywords(/[値割]引(?!.?[後前])|クーポン|off(?![a-z])|%引/u)],
  ['total', compileKeywords(/^\D{0,4}(?:合計|金額|請求額)[^対]*税[^対]*[込含]/)],
  ['tax', compileKeywords(/対象.*(?:消費税|税額|内税)\P{L}*$/u)],
  [
    'taxBase',
    compileKeywords(
      /対象|タイショウ|%.?[対象]|課税|税.{0,3}売|%.*(?:税込|商品|[小合]計)/,
      /(?:税[込抜]|小計|^計).*%(?<!合計.*)|^\P{L}*(?:軽減|標準)?税率[\d.]+%\P{L}*$/u,
    ),
  ],
  ['charge', compileKeywords(/(?:料金|運賃).*税.*[込含]/)],
  ['subtotal', compileKeywords(/小計|税抜|税別|本体|商品(?:合?計|代金)|sub.?total|^\P{L}*小.?$/u)],
  [
    'tax',
    compileKeywords(
      /消.税|費税|税[額等計金]|税合計|[内外]税|[内外][\d.]+%|%税\P{L}*$|^\P{L}*税\P{L}*$|tax(?!i)/u,
    ),
  ],
  ['change', compileKeywords(/釣|お[約的鈎]り?$|[おく]つり|つり銭|^つり|change/u)],
  ['total', compileKeywords(/[信掛]計/)],
  ['payment', {test: text => findPayment(text) !== undefined}],
  ['tendered', compileKeywords(/預|[頓頂領]か?り|あずかり|投入|入金額/u)],
  [
    'total',
    compileKeywords(
      /合計|総[計額]|[領受][収領]金?額|請求金?額|買い?上げ?(?:計|金?額)|会計(?!券)|料金計/,
      /total|amount(?:due|paid)|^\P{L}*(?:合.?|.?計)\P{L}*$/u,
    ),
  ],
  [
    'charge',
    compileKeywords(/金.?額|料金|運賃|支払|利用額|決済額|売上額?\P{L}*$|amount|金\P{L}*$/u),
  ],
  ['taxBase', compileKeywords(/^\P{L}*(?:10|8)%|\((?:10|8)%\)$/u)],
];

export function classifyLabel(keywordText: string): Role {
  return ROLE_KEYWORDS.find(([, keywords]) => keywords.test(keywordText))?.[0] ?? 'item';
}
