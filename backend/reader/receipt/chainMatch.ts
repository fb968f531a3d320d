import {groupBy} from '@aotoji/books/collections';
import {type Chain, findChainSpelling, listChainSpellings} from '@aotoji/books/shops/chains';
import type {RecognizedText} from '../rows';
import {compileKeywords, foldGlyphs} from './keywords';
import {sumWeights} from './scoring';

export interface ChainMatch {
  chain: Chain;
  /** The number of characters that agree. */
  length: number;
  errorCount: number;
}

/** These occur by chance inside other words, so they must match the whole text. */
const SHORT_KEY = /^(?:[a-z\d]{1,6}|[ァ-ヶ]{1,4}|.{1,3})$/;
const MIN_KEY_LENGTH = 3;
/** A dropped character leaves no trace in the confidences. */
const CHARACTERS_PER_SILENT_ERROR = 7;
const KANJI_WEIGHT = 1.5;
const LATIN_WEIGHT = 0.7;
const TRADE_WORD = compileKeywords(
  /タクシー|ドラッグ(?:ストア)?|ホテル|コーヒー|珈琲店?|ストア|スーパー|ホームセンター/,
  /レンタカー|パーキング|パーク|ラーメン/,
  /書店|百貨店|交通局?|水道局|(?:旅客|電気)?鉄道|電鉄|地下鉄|北海道|高速道路|電力|石油/,
  /薬局|自動車|hotel|coffee|com$/,
);
const CLEAR_CHARACTER_CONFIDENCE = 0.9;

function listBigrams(text: string): string[] {
  return Array.from({length: text.length - 1}, (_, index) => text.slice(index, index + 2));
}

const SPELLINGS_BY_BIGRAM = groupBy(
  listChainSpellings()
    .filter(({isAmbiguous}) => !isAmbiguous)
    .map(({chain, key}) => ({chain, key: foldGlyphs(key)}))
    .filter(({key}) => key.length >= MIN_KEY_LENGTH)
    .flatMap(spelling => listBigrams(spelling.key).map(bigram => ({bigram, spelling}))),
  ({bigram}) => bigram,
);

/** The least edit distance between `pattern` and any substring of `text` (Sellers' algorithm). */
function measureSubstringDistance(pattern: string, text: string): number {
  let distances = Array<number>(text.length + 1).fill(0);
  for (let row = 0; row < pattern.length; row++) {
    const nextDistances = [row + 1];
    for (let column = 0; column < text.length; column++) {
      const substitution = (distances[column] ?? 0) + Number(pattern[row] !== text[column]);
      const gap = Math.min(distances[column + 1] ?? 0, nextDistances[column] ?? 0) + 1;
      nextDistances.push(Math.min(substitution, gap));
    }
    distances = nextDistances;
  }
  return Math.min(...distances);
}

/** A key's length in kana, counting only what distinguishes it from other shops of its trade. */
function measureDistinctiveness(key: string): number {
  const weights = Array.from(key.split(TRADE_WORD).join(''), character =>
    /\p{sc=Han}/u.test(character) ? KANJI_WEIGHT : /\w/.test(character) ? LATIN_WEIGHT : 1,
  );
  return weights.reduce((sum, weight) => sum + weight, 0);
}

function getAllowedErrorCount(key: string, text: string, isHeader: boolean): number {
  const isWholeText = text.length <= key.length + 2;
  const errorRate = sumWeights([
    [true, 0.15],
    [isWholeText, 0.17],
    [isHeader, 0.04],
  ]);
  return Math.min(
    Math.floor(measureDistinctiveness(key) * errorRate),
    Math.floor((key.length - 1) / 2),
    key.length - MIN_KEY_LENGTH,
  );
}

/** A clearly printed name is not corrected into a chain that it resembles: 山本交通, 日本交通. */
function countPlausibleErrors({text, confidences}: RecognizedText): number {
  const unclearCount = confidences.filter(
    (confidence, index) => confidence < CLEAR_CHARACTER_CONFIDENCE && text[index] !== ' ',
  ).length;
  return 2 * unclearCount;
}

/** Finds a chain in OCR text. A header is matched more tolerantly, since logos read poorly. */
export function matchChain(phrase: RecognizedText, isHeader: boolean): ChainMatch | undefined {
  const exact = findChainSpelling(phrase.text);
  const matches: ChainMatch[] = exact
    ? [{chain: exact.chain, length: exact.key.length, errorCount: 0}]
    : [];
  const foldedText = foldGlyphs(phrase.text).replace(/株式会社|^株|株?t?\d{9,}$|株$/g, '');
  const entries = listBigrams(foldedText).flatMap(bigram => SPELLINGS_BY_BIGRAM.get(bigram) ?? []);
  // A correctly read パーキング is not a misread バーガーキング.
  const [tradeWord = ''] = TRADE_WORD.exec(foldedText) ?? [];
  const plausibleErrorCount = countPlausibleErrors(phrase);
  for (const {chain, key} of new Set(entries.map(({spelling}) => spelling))) {
    if (SHORT_KEY.test(key) && foldedText.length !== key.length) continue;
    const errorCount = measureSubstringDistance(
      key,
      key.includes(tradeWord) ? foldedText : foldedText.replace(tradeWord, ' '),
    );
    const maxErrorCount = Math.min(
      plausibleErrorCount + Math.floor(key.length / CHARACTERS_PER_SILENT_ERROR),
      getAllowedErrorCount(key, foldedText, isHeader),
    );
    if (errorCount <= maxErrorCount)
      matches.push({chain, length: key.length - errorCount, errorCount});
  }
  return matches.sort(
    (left, right) => right.length - right.errorCount - (left.length - left.errorCount),
  )[0];
}
