import {memoizeByIdentity} from '../collections';
import type {ComparableText, EntryText} from './entryText';

const MIN_NAME_LENGTH = 2;
const MIN_BIGRAM_OVERLAP = 0.75;
const MIN_CONSONANT_COUNT = 3;
const HONORIFIC = /様|さま|さん|くん|君|ちゃん|氏|殿/;
const KANA_BY_CONSONANT = {
  k: 'カキクケコ',
  g: 'ガギグゲゴ',
  s: 'サシスセソ',
  z: 'ザジズゼゾヂヅ',
  t: 'タチツテト',
  d: 'ダデド',
  n: 'ナニヌネノン',
  h: 'ハヒフヘホ',
  b: 'バビブベボヴ',
  p: 'パピプペポ',
  m: 'マミムメモ',
  r: 'ラリルレロ',
};
const CONSONANTS = new Map([
  ...Object.entries(KANA_BY_CONSONANT).flatMap(([consonant, row]) =>
    [...row, consonant].map(letter => [letter, consonant] as const),
  ),
  ...Object.entries({sh: 's', ch: 't', ts: 't', c: 'k', q: 'k', j: 'z', f: 'h', v: 'b', l: 'r'}),
]);

const listWords = memoizeByIdentity((text: ComparableText) => text.listWords());

const getBigrams = memoizeByIdentity(
  ({folded}: ComparableText) =>
    new Set(Array.from({length: folded.length - 1}, (_, index) => folded.slice(index, index + 2))),
);

/** "ツルカメ" and "TSURUKAME" both give "trkm". */
const getFirstWordConsonants = memoizeByIdentity((text: ComparableText) =>
  (listWords(text)[0] ?? '').replace(/sh|ch|ts|./g, letters => CONSONANTS.get(letters) ?? ''),
);

function containsAllWords(text: ComparableText, part: ComparableText): boolean {
  return (
    part.folded.length >= MIN_NAME_LENGTH &&
    part.folded.length <= text.folded.length &&
    text.folded.includes(part.folded.charAt(0)) &&
    listWords(part).every(word => text.folded.includes(word))
  );
}

function isEitherContained(left: ComparableText | null, right: ComparableText | null): boolean {
  if (!left || !right) return false;
  return containsAllWords(left, right) || containsAllWords(right, left);
}

/** The Sørensen–Dice coefficient of the two texts' character pairs. */
function computeBigramOverlap(left: ComparableText, right: ComparableText): number {
  const leftBigrams = getBigrams(left);
  const rightBigrams = getBigrams(right);
  let sharedCount = 0;
  for (const bigram of leftBigrams) if (rightBigrams.has(bigram)) sharedCount++;
  return (2 * sharedCount) / Math.max(1, leftBigrams.size + rightBigrams.size);
}

/** A one-character difference in a person's name is another person, not a typing slip. */
function isNearlyEqual(left: ComparableText, right: ComparableText): boolean {
  return (
    left.folded.charAt(0) === right.folded.charAt(0) &&
    !HONORIFIC.test(left.normalized) &&
    computeBigramOverlap(left, right) >= MIN_BIGRAM_OVERLAP
  );
}

export function getChainName({counterparty, description}: EntryText): string | null {
  return counterparty?.getChainName() ?? description.getChainName();
}

/** "different" means that the texts name two payees; "unknown", that they only fail to match. */
export function compareEntryTexts(
  left: EntryText,
  right: EntryText,
): 'similar' | 'different' | 'unknown' {
  if (left.counterparty && left.counterparty === right.counterparty) return 'similar';
  const leftChain = getChainName(left);
  const rightChain = getChainName(right);
  if (leftChain && rightChain) return leftChain === rightChain ? 'similar' : 'different';
  if (left.counterparty && right.counterparty) {
    return isEitherContained(left.counterparty, right.counterparty) ? 'similar' : 'different';
  }
  const isSimilar =
    (left.description.folded !== '' && left.description.folded === right.description.folded) ||
    isEitherContained(left.description, right.description) ||
    isEitherContained(left.counterparty, right.description) ||
    isEitherContained(left.description, right.counterparty) ||
    isNearlyEqual(left.description, right.description);
  return isSimilar ? 'similar' : 'unknown';
}

/** True if both texts begin with one name, spelt in kana or in Latin letters. */
export function haveSamePronunciation(left: EntryText, right: EntryText): boolean {
  const leftConsonants = getFirstWordConsonants(left.counterparty ?? left.description);
  const rightConsonants = getFirstWordConsonants(right.counterparty ?? right.description);
  return (
    Math.min(leftConsonants.length, rightConsonants.length) >= MIN_CONSONANT_COUNT &&
    (leftConsonants.startsWith(rightConsonants) || rightConsonants.startsWith(leftConsonants))
  );
}
