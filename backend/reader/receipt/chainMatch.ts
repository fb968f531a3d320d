import {groupBy} from '@aotoji/books/collections';
import {type Chain, findChainSpelling, listChainSpellings} from '@aotoji/books/shops/chains';
import {foldGlyphs} from './keywords';

export interface ChainMatch {
  chain: Chain;
  /** The number of characters that agree. */
  length: number;
  errorCount: number;
}

/** A shorter spelling must match the whole text. */
const MIN_SUBSTRING_LENGTH = 5;

function listBigrams(text: string): string[] {
  return Array.from({length: text.length - 1}, (_, index) => text.slice(index, index + 2));
}

const SPELLINGS_BY_BIGRAM = groupBy(
  listChainSpellings()
    .filter(({isAmbiguous}) => !isAmbiguous)
    .map(({chain, key}) => ({chain, key: foldGlyphs(key)}))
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

/** Latin letters carry less information than kana, and names in kanji often differ by just one. */
function getAllowedErrorCount(key: string, text: string): number {
  const isWholeText = text.length <= key.length + 1;
  const charactersPerError = (/^[a-z\d]+$/.test(key) ? 7 : 6) - (isWholeText ? 2.5 : 0);
  return Math.floor(key.length / charactersPerError);
}

/**
 * Finds a chain in OCR text. `maxErrorCount` is the number of characters that may be misread, so
 * that a clearly printed name is not corrected into a chain that it resembles.
 */
export function matchChain(text: string, maxErrorCount: number): ChainMatch | undefined {
  const exact = findChainSpelling(text);
  const matches: ChainMatch[] = exact
    ? [{chain: exact.chain, length: exact.key.length, errorCount: 0}]
    : [];
  const foldedText = foldGlyphs(text);
  const entries = listBigrams(foldedText).flatMap(bigram => SPELLINGS_BY_BIGRAM.get(bigram) ?? []);
  for (const {chain, key} of new Set(entries.map(({spelling}) => spelling))) {
    if (key.length < MIN_SUBSTRING_LENGTH && (key.length < 3 || foldedText.length !== key.length))
      continue;
    const errorCount = measureSubstringDistance(key, foldedText);
    if (errorCount <= Math.min(maxErrorCount, getAllowedErrorCount(key, foldedText)))
      matches.push({chain, length: key.length - errorCount, errorCount});
  }
  return matches.sort(
    (left, right) => right.length - right.errorCount - (left.length - left.errorCount),
  )[0];
}
