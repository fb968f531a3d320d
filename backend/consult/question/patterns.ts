import type {Language} from '@aotoji/books/language';
import {LIMITS} from '@aotoji/books/limits';

/** NFKC can expand one character into 18. */
const MAX_NORMALIZED_LENGTH = LIMITS.questionLength * 2;

/** Every pattern in this directory is written for text in this form. */
export function normalizeQuestion(text: string): string {
  return text
    .normalize('NFKC')
    .slice(0, MAX_NORMALIZED_LENGTH)
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/\s+/g, ' ')
    .trim();
}

export function matchesAny(text: string, patterns: readonly RegExp[]): boolean {
  return patterns.some(pattern => pattern.test(text));
}

export function detectLanguage(text: string): Language {
  return /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}]/u.test(text) ? 'ja' : 'en';
}
