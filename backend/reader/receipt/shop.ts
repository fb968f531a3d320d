import {LIMITS} from '@aotoji/books/limits';
import {clamp, getMedian} from '../geometry';
import {getMeanConfidence} from '../rows';
import {matchChain} from './chainMatch';
import type {Figure} from './figures';
import {PHONE_NUMBER, REGISTRATION_LABEL} from './identifiers';
import {compileKeywords, foldGlyphs, toKeywordText} from './keywords';
import {CONFIRMED_CONFIDENCE, DOUBTFUL_CONFIDENCE, type Field, type Line} from './lines';
import {ADDRESS, ADDRESSEE, extractName, listPhrases, type Phrase, SENTENCE} from './phrases';

interface ShopCandidate extends Field<string> {
  score: number;
}

interface Layout {
  phrases: Phrase[];
  foldedLines: string[];
  usualHeight: number;
  /** The lines above the first amount. */
  headerLineCount: number;
  /** Lines with an address, a phone number or a registration number. */
  contactLineIndexes: number[];
}

const MAX_HEADER_LINE_COUNT = 8;
const MAX_USUAL_NAME_LENGTH = 22;
const CLEAR_CHARACTER_CONFIDENCE = 0.9;
const MIN_SCORE = 1;
const MIN_TRUSTED_SCORE = 3.3;

const LEGAL_FORM = compileKeywords(/[株限式同]会社|\([株有]\)|組合|法人|協会|(?:inc|llc|ltd)\.?$/);
const TRADE = compileKeywords(
  /(?:[書商茶酒具肉飯務貨門物菓]店|総?本店|[屋堂亭庵軒園館苑房家舗院局])$|タクシー|交通|ハイヤー|代行|鉄道|地下鉄|駐車場|パーキング|パーク|ホテル|旅館|食堂|喫茶|珈琲|カフェ|薬局|スーパー|マート|ストア|石油|cafe|coffee|hotel/,
);
const BRANCH = compileKeywords(/(?<![書商茶酒具肉飯務貨門物菓琲の本])店$|営業所$|SS$/);
/** A mall or department store in the branch name of a tenant. */
const LANDLORD = compileKeywords(
  /(?:イオン|ヨーカドー|アピタ|ゆめタウン|西友|ダイエー|高島屋|三越|伊勢丹|大丸|松坂屋|そごう|百貨店|ヨドバシ|JR).*店$|イオン(?:モール|タウン)|aeonmall/,
);

function analyzeLayout(lines: readonly Line[], figures: readonly Figure[]): Layout {
  const amountLines = new Set(
    figures
      .filter(
        ({hasCurrency, role, line}) =>
          hasCurrency ||
          (role !== 'ignored' && line.cells.length > 1 && line.index >= MAX_HEADER_LINE_COUNT),
      )
      .map(({line}) => line),
  );
  const isContactLine = ({numericText, keywordText}: Line) =>
    PHONE_NUMBER.test(numericText) ||
    ADDRESS.test(keywordText) ||
    REGISTRATION_LABEL.test(keywordText) ||
    /^(?:tel|電話)|T\d{13}/i.test(keywordText);
  return {
    phrases: lines
      .flatMap(listPhrases)
      .filter(
        ({line, keywordText}) =>
          !ADDRESSEE.test(keywordText) && (!amountLines.has(line) || LEGAL_FORM.test(keywordText)),
      ),
    foldedLines: lines.map(line => foldGlyphs(line.text)),
    usualHeight: getMedian(lines.flatMap(line => line.cells.map(cell => cell.box.height))),
    headerLineCount: Math.min(
      MAX_HEADER_LINE_COUNT,
      ...[...amountLines].map(line => line.index).filter(index => index > 0),
    ),
    contactLineIndexes: lines.filter(isContactLine).map(line => line.index),
  };
}

/** An issuer's name heads the receipt, or stands beside the issuer's contact details. */
function scorePosition({line, cells}: Phrase, layout: Layout): number {
  const heightRatio = Math.max(...cells.map(cell => cell.box.height)) / layout.usualHeight;
  const isNearContact = layout.contactLineIndexes.some(index => Math.abs(index - line.index) <= 2);
  const headerScore = line.index < layout.headerLineCount ? 3 - 0.3 * line.index : 0;
  return headerScore + (isNearContact ? 1.5 : 0) + 1.5 * clamp(heightRatio - 1, -0.5, 1);
}

function listChainCandidates(layout: Layout): ShopCandidate[] {
  const mentions = layout.phrases.flatMap(phrase => {
    const unclearCount = phrase.confidences.filter(
      value => value < CLEAR_CHARACTER_CONFIDENCE,
    ).length;
    const match = matchChain(
      phrase.text,
      2 * unclearCount + Number(phrase.text.length > 6 && !/\p{sc=Han}/u.test(phrase.text)),
    );
    return match ? [{...match, phrase}] : [];
  });
  return mentions.map(({chain, length, errorCount, phrase}) => {
    const isRepeated = mentions.some(other => other.chain === chain && other.phrase !== phrase);
    const isFragment = length <= 3 && getMeanConfidence(phrase) < CLEAR_CHARACTER_CONFIDENCE;
    const score =
      4.5 +
      scorePosition(phrase, layout) +
      (isRepeated ? 2 : 0) -
      0.5 * errorCount -
      (SENTENCE.test(phrase.keywordText) ? 2 : 0) -
      (LANDLORD.test(phrase.keywordText) ? 5 : 0) -
      (isFragment ? 4 : 0) -
      (scorePosition(phrase, layout) < 1 && !LEGAL_FORM.test(phrase.keywordText) ? 1.5 : 0);
    return {
      value: chain.name,
      score,
      confidence: CONFIRMED_CONFIDENCE - 0.08 * errorCount,
      boxes: phrase.cells.map(cell => cell.box),
    };
  });
}

function listNameCandidates(layout: Layout): ShopCandidate[] {
  return layout.phrases.flatMap(phrase => {
    const name = extractName(phrase);
    if (name === undefined || name.length > LIMITS.nameLength) return [];
    const offset = phrase.text.indexOf(name);
    const confidence = getMeanConfidence({
      text: name,
      confidences: phrase.confidences.slice(offset, offset + name.length),
    });
    const keywordText = toKeywordText(name);
    const key = foldGlyphs(name);
    const isRepeated =
      key.length > 1 &&
      layout.foldedLines.some((text, index) => index !== phrase.line.index && text.includes(key));
    const isBranchOnly = BRANCH.test(keywordText) && !/\S{2} \S{2}/.test(name);
    const score =
      scorePosition(phrase, layout) +
      10 * (confidence - 0.95) +
      (LEGAL_FORM.test(keywordText) ? 2 : 0) +
      (TRADE.test(keywordText) && !isBranchOnly ? 2 : 0) +
      (isRepeated && !isBranchOnly ? 1.5 : 0) -
      (isBranchOnly ? 2 : 0) -
      (name.length > MAX_USUAL_NAME_LENGTH ? 1.5 : 0) -
      (/^[^\p{sc=Han}]{0,2}$/u.test(key) ? 3 : 0);
    // Letter-spaced names are read with a space after each character.
    const value = /^(?:\S )+\S$/.test(name) ? name.replace(/ /g, '') : name.replace(/ +/g, ' ');
    return [
      {
        value,
        score,
        confidence: isBranchOnly ? DOUBTFUL_CONFIDENCE : 0.95 * confidence ** 2,
        boxes: phrase.cells.map(cell => cell.box),
      },
    ];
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
  const {score, ...shop} = best;
  return score >= MIN_TRUSTED_SCORE
    ? shop
    : {...shop, confidence: Math.min(shop.confidence, DOUBTFUL_CONFIDENCE)};
}
