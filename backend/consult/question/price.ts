import {LIMITS} from '@aotoji/books/limits';
import {prorateYen, sumYen} from '@aotoji/books/yen';

/** The tax-inclusive price of one unit or set, which is what the asset thresholds test. */
export interface Price {
  amountYen: number;
  /** "bound" is as in "under ¥100,000"; "total" is a draft's amount, which may cover several units. */
  kind: 'unit' | 'bound' | 'total';
}

interface AmountMention {
  amountYen: number;
  prefix: string;
  suffix: string;
}

const CONTEXT_LENGTH = 14;
const STANDARD_TAX_PERCENT = 10;
const KANJI_DIGITS = '〇一二三四五六七八九';
const SMALL_UNITS: Record<string, number> = {十: 10, 百: 100, 千: 1_000};
const LARGE_UNITS: Record<string, number> = {k: 1e3, 万: 1e4, million: 1e6, 億: 1e8};

const AMOUNT =
  /(?<symbol>[¥\\]|jpy)? ?(?<numeral>[\d一二三四五六七八九十百千](?:[\d〇一二三四五六七八九十百千万億]|[,.](?=\d))*(?:k\b| million)?) ?(?<currency>円|えん|yen|jpy)?/g;
const NUMERAL_TOKEN = /[\d.]+|million|\S/g;
/** Without a currency, 万 marks an amount unless a counter follows. */
const NON_MONEY_COUNTER =
  /^(?:人|回|部|枚|個|件|歩|字|文字|画素|キロ|km|再生|ドル|ユーロ|ウォン|ポイント)/;

const UNIT_PRICE_PREFIX = /(?:(?<!\d)[1一][台個脚本点枚つ着組]|ひとつ|単価|各|それぞれ)\D{0,6}$/;
const UNIT_PRICE_SUFFIX =
  /^ ?(?:each|apiece|per (?!month|year)|ずつ|[×x*] ?\d|の[^、。]{1,10}を\d)/;
const TOTAL_PREFIX = /(?:合計|計|総額|合わせて|あわせて|全部で|total(?: of)?) ?$/;
const RECURRING_PREFIX =
  /(?:月々|毎月|月額|(?<!\d)月|年額|年間|(?<![\d今去昨来])年|[1一]年で|頭金)[はがにで]?$/;
const LIST_PRICE_PREFIX = /(?:定価|通常価格|元値|list price(?: of)? )[はがで]?$/;
const RECURRING_SUFFIX = /^ ?(?:\/月|(?:a|per) (?:month|year)|monthly)/;
const TAX_INCLUDED_PREFIX = /税込み?(?:で|だと|では|価格)?\(?$/;
const TAX_INCLUDED_SUFFIX = /^ ?\(?(?:税込み?\)|with tax|including tax)/;
const TAX_EXCLUDED = /税抜|税別|\+ ?(?:消費)?税|(?:plus|before|excluding|\+) ?tax/;
const QUANTITY =
  /(?<![\d,.])(\d{1,3}) ?(?:[台個脚本点枚着]|つ)(?!目)|\b(?:bought|buy) (\d{1,3}) [a-z]/;
const SET = /セット|一式|一緒に使|組み合わせて|\b(?:set|kit)\b/;
const INCIDENTAL_COST =
  /送料|配送|運送[費料]|運搬費|搬入|設置|据え?付|組み?立て?[費料代]|取り?付|工事[費代]|設定[費料]|初期設定|\b(?:delivery|shipping|installation|setup)\b/;

/** Parses "16万5千", "1.5万", "十二万", "98,000", "150k" and "1.2 million". */
function parseNumeral(numeral: string): number {
  let total = 0;
  let group = 0;
  let digits = 0;
  // In speech, 19万8 is short for 19万8千.
  const fullNumeral = numeral.replaceAll(',', '').replace(/万\d$/, '$&千');
  for (const token of fullNumeral.match(NUMERAL_TOKEN) ?? []) {
    const smallUnit = SMALL_UNITS[token];
    const largeUnit = LARGE_UNITS[token];
    if (largeUnit) {
      total += (group + digits) * largeUnit;
      group = 0;
      digits = 0;
    } else if (smallUnit) {
      group += (digits || 1) * smallUnit;
      digits = 0;
    } else {
      digits = KANJI_DIGITS.includes(token)
        ? digits * 10 + KANJI_DIGITS.indexOf(token)
        : Number(token);
    }
  }
  return Math.round(total + group + digits);
}

function listAmountMentions(text: string): AmountMention[] {
  return [...text.matchAll(AMOUNT)].flatMap(match => {
    const {symbol, numeral = '', currency} = match.groups ?? {};
    const endIndex = match.index + match[0].length;
    const prefix = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
    const suffix = text.slice(endIndex, endIndex + CONTEXT_LENGTH);
    const isMoney =
      symbol ||
      currency ||
      (/万|,\d{3}/.test(numeral) && !NON_MONEY_COUNTER.test(suffix) && !/[$€£]$/.test(prefix));
    const amountYen = parseNumeral(numeral);
    return isMoney && amountYen > 0 && amountYen <= LIMITS.amountYen
      ? [{amountYen, prefix, suffix}]
      : [];
  });
}

function computeUnitPriceYen(text: string, mentions: readonly AmountMention[]): number {
  const largestYen = Math.max(...mentions.map(({amountYen}) => amountYen));
  const hasTotal =
    /うち|including/.test(text) || mentions.some(({prefix}) => TOTAL_PREFIX.test(prefix));
  if (SET.test(text) || INCIDENTAL_COST.test(text)) {
    return hasTotal ? largestYen : sumYen(mentions, ({amountYen}) => amountYen);
  }
  const unitPrice = mentions.find(
    ({prefix, suffix}) => UNIT_PRICE_PREFIX.test(prefix) || UNIT_PRICE_SUFFIX.test(suffix),
  );
  if (unitPrice) return unitPrice.amountYen;
  const [, japaneseQuantity, englishQuantity] = QUANTITY.exec(text) ?? [];
  return prorateYen(largestYen, 1, Number(japaneseQuantity ?? englishQuantity) || 1);
}

function computeTaxInclusivePriceYen(text: string, mentions: readonly AmountMention[]): number {
  if (!TAX_EXCLUDED.test(text)) return computeUnitPriceYen(text, mentions);
  const taxIncludedMentions = mentions.filter(
    ({prefix, suffix}) => TAX_INCLUDED_PREFIX.test(prefix) || TAX_INCLUDED_SUFFIX.test(suffix),
  );
  return taxIncludedMentions.length > 0
    ? computeUnitPriceYen(text, taxIncludedMentions)
    : prorateYen(computeUnitPriceYen(text, mentions), 100 + STANDARD_TAX_PERCENT, 100);
}

/** Whether a normalized question prices delivery or setup beside the item. */
export function hasIncidentalCost(text: string): boolean {
  return (
    INCIDENTAL_COST.test(text) &&
    (listAmountMentions(text).length > 1 || /込み|including/.test(text))
  );
}

function readBound({amountYen, prefix, suffix}: AmountMention): Price | null {
  if (/^(?:未満|弱|もしな|しな)/.test(suffix) || /(?:under|below|less than) ?$/.test(prefix)) {
    return {amountYen: amountYen - 1, kind: 'bound'};
  }
  const isLowerBound =
    /^ ?(?:以上|超|を超え|or more)/.test(suffix) || /(?:over|above|more than) ?$/.test(prefix);
  return isLowerBound ? {amountYen, kind: 'bound'} : null;
}

/** `text` is a normalized question. Monthly and yearly amounts are not prices. */
export function readPrice(text: string): Price | null {
  const mentions = listAmountMentions(text).filter(
    ({prefix, suffix}) => !RECURRING_PREFIX.test(prefix) && !RECURRING_SUFFIX.test(suffix),
  );
  const isDiscounted = ({prefix}: AmountMention) =>
    mentions.length > 1 && LIST_PRICE_PREFIX.test(prefix);
  const exactMentions = mentions.filter(mention => !readBound(mention) && !isDiscounted(mention));
  if (exactMentions.length === 0) return mentions[0] ? readBound(mentions[0]) : null;

  return {amountYen: computeTaxInclusivePriceYen(text, exactMentions), kind: 'unit'};
}
