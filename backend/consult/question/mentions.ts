import {groupBy} from '@aotoji/books/collections';
import MiniSearch from 'minisearch';
import {getTopic, listTerms, TOPICS} from '../guide/guide';
import type {Topic} from '../guide/topic';
import {normalizeQuestion} from './patterns';

interface Span {
  startIndex: number;
  endIndex: number;
}

/** An occurrence of one of a topic's terms in a question. */
export interface Mention extends Span {
  topic: Topic;
}

const MAX_TERM_LENGTH = 34;
/** A shorter run of kana occurs by chance inside other words, as バス does in アドバイス. */
const MIN_EMBEDDED_KANA_LENGTH = 4;
/** Words this long are also found with one mistyped character. */
const FUZZY_WORD = /[ァ-ー]{7,}|[a-z]{9,}/g;
const SEPARATORS = " ・'-";
const PHRASE = /^[\p{L}\d][\p{L}\d ・'-]*/u;
const KANJI_OR_DIGIT = /[\p{sc=Han}\d]/u;

const segmenter = new Intl.Segmenter('ja', {granularity: 'word'});

/** Ignores separators, English plurals and the optional final ー of a long katakana word. */
export function toSearchKey(term: string): string {
  return term
    .replace(/(?<=[a-z]{3})ies\b/g, 'y')
    .replace(/(?<=[a-z]{2}[a-rt-z])s\b/g, '')
    .replace(/[ ・'-]/g, '')
    .replace(/(?<=[ァ-ー]{3})ー$/, '');
}

const documents = TOPICS.map(topic => ({
  id: topic.id,
  keys: listTerms(topic).map(normalizeQuestion).map(toSearchKey).join(' '),
}));
const searchIndex = new MiniSearch({fields: ['keys'], tokenize: keys => keys.split(' ')});
searchIndex.addAll(documents);

/** Ends a scan as soon as no term can follow, which keeps a long question's query small. */
const keyPrefixes = new Set(
  documents
    .flatMap(({keys}) => keys.split(' '))
    .flatMap(key => Array.from(key, (_, index) => key.slice(0, index + 1))),
);

/** Whether a term of `termLength` may start or end at `index`. */
function isTermEdge(
  text: string,
  index: number,
  termLength: number,
  wordBoundaries: ReadonlySet<number>,
): boolean {
  const characterPair = text.slice(Math.max(0, index - 1), index + 1);
  // The last case is an amount: 25万引き出す holds no 万引き.
  if (/^[a-z]{2}$|.ー$|^[\d十百千]万$/.test(characterPair)) return false;
  if (/^[ァ-ー]{2}$/.test(characterPair)) {
    return (
      termLength >= MIN_EMBEDDED_KANA_LENGTH || (termLength === 3 && wordBoundaries.has(index))
    );
  }
  if (/^[ぁ-ん]{2}$/.test(characterPair)) return termLength > 1;
  // The segmenter splits kanji compounds unreliably (駐車|場代), so any other position may be an edge.
  return termLength > 1 || wordBoundaries.has(index);
}

/** A one-kanji term such as 本 must not be a counter (3本) or part of a compound (本業). */
function isStandaloneCharacter(text: string, index: number): boolean {
  const neighbors =
    text.charAt(index - 1).replace('用', '') + text.charAt(index + 1).replace(/[代\d]/, '');
  return !KANJI_OR_DIGIT.test(neighbors);
}

/** The spans from `startIndex` that could be a term. */
function listSpansFrom(
  text: string,
  startIndex: number,
  wordBoundaries: ReadonlySet<number>,
): Span[] {
  const [phrase = ''] = PHRASE.exec(text.slice(startIndex, startIndex + MAX_TERM_LENGTH)) ?? [];
  const spans: Span[] = [];
  for (let length = 1; length <= phrase.length; length++) {
    const endIndex = startIndex + length;
    const hasTermEdges =
      !SEPARATORS.includes(phrase.charAt(length - 1)) &&
      isTermEdge(text, startIndex, length, wordBoundaries) &&
      isTermEdge(text, endIndex, length, wordBoundaries);
    if (!hasTermEdges) continue;
    if (!keyPrefixes.has(toSearchKey(phrase.slice(0, length)))) break;
    if (length > 1 || isStandaloneCharacter(text, startIndex)) spans.push({startIndex, endIndex});
  }
  return spans;
}

function listCandidateSpans(text: string): Span[] {
  const wordBoundaries = new Set(Array.from(segmenter.segment(text), ({index}) => index)).add(
    text.length,
  );
  return text.split('').flatMap((_, index) => listSpansFrom(text, index, wordBoundaries));
}

function findExactMentions(text: string): Mention[] {
  const spansByKey = groupBy(listCandidateSpans(text), ({startIndex, endIndex}) =>
    toSearchKey(text.slice(startIndex, endIndex)),
  );
  return searchIndex
    .search([...spansByKey.keys()].join(' '))
    .flatMap(({id, queryTerms}) =>
      queryTerms
        .flatMap(key => spansByKey.get(key) ?? [])
        .map(span => ({...span, topic: getTopic(id)})),
    );
}

function containsSpan(outer: Span, inner: Span): boolean {
  return outer.startIndex <= inner.startIndex && outer.endIndex >= inner.endIndex;
}

function findMistypedMentions(text: string, exactMentions: readonly Mention[]): Mention[] {
  return [...text.matchAll(FUZZY_WORD)].flatMap(({0: word, index}) => {
    const span = {startIndex: index, endIndex: index + word.length};
    if (exactMentions.some(mention => containsSpan(mention, span))) return [];
    const [result] = searchIndex.search(toSearchKey(word), {fuzzy: 1});
    return result ? [{...span, topic: getTopic(result.id)}] : [];
  });
}

/** The terms in a normalized question, without those that are part of a longer term. */
export function findMentions(text: string): Mention[] {
  const exactMentions = findExactMentions(text);
  const mentions = [...exactMentions, ...findMistypedMentions(text, exactMentions)];
  return mentions.filter(mention => {
    // A final 代 does not count, so that ホテル代 is part of ペットホテル in ペットホテル代.
    const suffixLength = text.charAt(mention.endIndex - 1) === '代' ? 1 : 0;
    const stem = {...mention, endIndex: mention.endIndex - suffixLength};
    return !mentions.some(other => containsSpan(other, stem) && !containsSpan(mention, other));
  });
}
