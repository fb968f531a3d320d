import {LIMITS} from '@aotoji/books/limits';
import {clamp} from '../geometry';
import {getMeanConfidence} from '../rows';
import {matchChain} from './chainMatch';
import type {Figure} from './figures';
import {PHONE_NUMBER, REGISTRATION_LABEL} from './identifiers';
import {compileKeywords, foldGlyphs, toKeywordText} from './keywords';
import {CONFIRMED_CONFIDENCE, DOUBTFUL_CONFIDENCE, type Field, type Line} from './lines';
import {correctName} from './nameCorrection';
import {listPhrases, type Phrase} from './phrases';
import {sumWeights} from './scoring';
import {ADDRESS, ADDRESSEE, extractName, LEGAL_FORM, SENTENCE} from './shopName';

interface ShopCandidate {
  phrase: Phrase;
  value: string;
  confidence: number;
  score: number;
}

interface Layout {
  lines: readonly Line[];
  /** Those that may name the issuer. */
  phrases: Phrase[];
  /** The lines above the first amount. */
  headerLineCount: number;
  /** Lines with an address, a phone number or a registration number. */
  contactLineIndexes: number[];
}

const MAX_HEADER_LINE_COUNT = 8;
const MAX_USUAL_NAME_LENGTH = 24;
const CLEAR_CONFIDENCE = 0.95;
const CLEAR_LOGO_CONFIDENCE = 0.98;
const LOGO_HEIGHT_RATIO = 1.5;
const STEM_LENGTH = 4;
const MIN_SCORE = 0.5;
const MIN_TRUSTED_SCORE = 3;

const TRADE = compileKeywords(
  /(?:[書商茶酒具肉飯務貨物菓]店|本店|[屋堂亭庵軒園苑房家舗院局])$|タクシー|交通/,
  /ハイヤー|代行|鉄道|地下鉄|駐車場|パーキング|パーク/,
  /ホテル|旅館|食堂|喫茶|珈琲|カフェ|薬局|スーパー|マート|ストア|石油|cafe|coffee|hotel/,
);
const BRANCH = compileKeywords(/(?<![書商茶酒具肉飯務貨物菓琲の本])店$|営業所$|SS$/);
/** What the shop is or where it is, as printed beside a name. */
const DESCRIPTION = compileKeywords(
  /(?:のお店|専門店|料理|[東西南北本新]館|ビル|駅|駅前)$/,
  /^(?:.?ラッグ.{2,3}|.{0,2}レストラン|居酒屋|スーパー|ホームセンター|selectshop)$/,
);
/** A mall, department store or station in the name of a tenant's branch or operator. */
const LANDLORD = compileKeywords(
  /(?:イオン|ヨーカドー|アピタ|ゆめタウン|西友|ダイエー|高島屋|三越|伊勢丹|大丸|松坂屋|そごう|百貨店|ヨドバシ|JR).*店$/,
  /イオン(?:モール|タウン)|aeonmall|R(?:[東西]日本|東海|北海道|九州|四国).{4}|グループ/,
);

const SAME_SCRIPT_PAIR = /[a-z]{2}|[ぁ-ん]{2}|[ァ-ー]{2}|\p{sc=Han}{2}/iu;

function isContactLine({numericText, keywordText}: Line): boolean {
  return (
    PHONE_NUMBER.test(numericText) ||
    [ADDRESS, REGISTRATION_LABEL, /^(?:tel|電話)|T\d{13}/i].some(pattern =>
      pattern.test(keywordText),
    )
  );
}

function analyzeLayout(lines: readonly Line[], figures: readonly Figure[]): Layout {
  const amountLineIndexes = figures
    .filter(
      ({hasCurrency, role, line}) =>
        hasCurrency ||
        (role !== 'ignored' && line.cells.length > 1 && line.index >= MAX_HEADER_LINE_COUNT),
    )
    .map(({line}) => line.index);
  return {
    lines,
    phrases: listPhrases(lines).filter(
      ({line, keywordText}) =>
        !ADDRESSEE.test(keywordText) &&
        (!amountLineIndexes.includes(line.index) || LEGAL_FORM.test(keywordText)),
    ),
    headerLineCount: Math.min(
      MAX_HEADER_LINE_COUNT,
      amountLineIndexes.find(index => index > 0) ?? Infinity,
    ),
    contactLineIndexes: lines.filter(isContactLine).map(line => line.index),
  };
}

/** An issuer's name heads the receipt, or heads the issuer's contact details. */
function scorePosition(
  {line: {index}, heightRatio}: Phrase,
  {lines, headerLineCount, contactLineIndexes}: Layout,
): number {
  const hasContactAt = (...offsets: number[]) =>
    offsets.some(offset => contactLineIndexes.includes(index + offset));
  return (
    1.5 * clamp(heightRatio - 1, -0.5, 1) +
    sumWeights([
      [index < headerLineCount, 3 - 0.3 * index],
      [hasContactAt(-2, -1, 0, 1, 2, 3), 1.5],
      [contactLineIndexes.length === 0 && index >= lines.length - 2, 1.5],
      [index >= headerLineCount && hasContactAt(1, 2) && !hasContactAt(-1), 1.5],
    ])
  );
}

function listChainCandidates(layout: Layout): ShopCandidate[] {
  const mentions = layout.phrases.flatMap(phrase => {
    const match = matchChain(phrase, phrase.line.index < layout.headerLineCount);
    const isSpurious = !match || (match.errorCount > 0 && DESCRIPTION.test(phrase.keywordText));
    return isSpurious ? [] : [{...match, phrase}];
  });
  return mentions.map(({chain, length, errorCount, phrase}) => {
    const positionScore = scorePosition(phrase, layout);
    const score =
      4.5 +
      positionScore -
      0.5 * errorCount +
      sumWeights([
        [mentions.some(other => other.chain === chain && other.phrase !== phrase), 2],
        [SENTENCE.test(phrase.keywordText), -2],
        [LANDLORD.test(phrase.keywordText), -4],
        [length <= 3 && getMeanConfidence(phrase) < 0.85, -4],
        [length <= 2 && !phrase.text.startsWith(chain.name), -5],
        [positionScore < 1 && !LEGAL_FORM.test(phrase.keywordText), -1.5],
      ]);
    return {
      phrase,
      value: chain.name,
      score,
      confidence: (CONFIRMED_CONFIDENCE * length) / (length + errorCount),
    };
  });
}

/** Whether the name starts as another name does, as a branch's full name repeats the logo. */
function isRepeatedName(key: string, phrase: Phrase, {phrases}: Layout): boolean {
  const stem = key.replace(LEGAL_FORM, '').slice(0, STEM_LENGTH);
  return (
    stem.length > 1 &&
    phrases.some(other => {
      const otherKey = other === phrase ? '' : foldGlyphs(other.text);
      const areBothBranches = BRANCH.test(key) && BRANCH.test(otherKey);
      return otherKey.includes(stem) && !areBothBranches && !ADDRESS.test(other.keywordText);
    })
  );
}

/** Whether another name has this one in mid-word, as when a logo's decorated initial is missed. */
function isNameFragment(name: string, {phrases}: Layout): boolean {
  return phrases.some(({text}) => {
    if (!text.includes(name)) return false;
    const otherName = extractName(text)?.replace(LEGAL_FORM, ' ') ?? '';
    const offset = otherName.indexOf(name);
    return offset > 0 && SAME_SCRIPT_PAIR.test(otherName.slice(offset - 1, offset + 1));
  });
}

function listNameCandidates(layout: Layout): ShopCandidate[] {
  return layout.phrases.flatMap(phrase => {
    const name = extractName(phrase.text);
    if (name === undefined || name.length > LIMITS.nameLength / 2) return [];
    const offset = phrase.text.indexOf(name);
    const clarity = getMeanConfidence({
      text: name,
      confidences: phrase.confidences.slice(offset, offset + name.length),
    });
    const keywordText = toKeywordText(name);
    const key = foldGlyphs(name);
    const isRepeated = isRepeatedName(key, phrase, layout);
    const isBranchOnly = BRANCH.test(keywordText) && !/\S{2} \S{2}/.test(name) && !isRepeated;
    const score =
      scorePosition(phrase, layout) +
      10 * (clarity - CLEAR_CONFIDENCE) +
      sumWeights([
        [LEGAL_FORM.test(keywordText), 2],
        [TRADE.test(keywordText) && !isBranchOnly, 2],
        [isRepeated, 2],
        // Plain print is read more reliably than a logo.
        [phrase.heightRatio > LOGO_HEIGHT_RATIO && clarity < CLEAR_LOGO_CONFIDENCE, -1.5],
        [isBranchOnly, -2],
        [isNameFragment(name, layout), -4],
        [DESCRIPTION.test(keywordText), -4],
        // An address continues with its building's name.
        [
          ADDRESS.test(layout.lines[phrase.line.index - 1]?.keywordText ?? '') &&
            phrase.line.index < layout.headerLineCount,
          -2,
        ],
        [name.length > MAX_USUAL_NAME_LENGTH, -1.5],
        [/^\P{sc=Han}{0,2}$/u.test(key), -3],
      ]);
    const confidence = Math.min(
      isBranchOnly ? DOUBTFUL_CONFIDENCE : 1,
      CLEAR_CONFIDENCE * clarity ** 3,
    );
    return [{phrase, value: clarity < 1 ? correctName(name) : name, score, confidence}];
  });
}

/** A known chain if the receipt names one as its issuer, else the likeliest name line. */
export function findShop(
  lines: readonly Line[],
  figures: readonly Figure[],
): Field<string> | undefined {
  const layout = analyzeLayout(lines, figures);
  const [best] = [...listChainCandidates(layout), ...listNameCandidates(layout)].sort(
    (left, right) => right.score - left.score,
  );
  if (!best || best.score < MIN_SCORE) return undefined;
  return {
    value: best.value,
    confidence: Math.min(
      best.confidence,
      best.score >= MIN_TRUSTED_SCORE ? 1 : DOUBTFUL_CONFIDENCE,
    ),
    boxes: best.phrase.cells.map(cell => cell.box),
  };
}
