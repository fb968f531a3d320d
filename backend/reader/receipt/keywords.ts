import {foldText} from '@aotoji/books/text';

const HOMOGLYPHS = '口力夕卜工二八才千ソ壷';
const HOMOGLYPH_TARGETS = 'ロカタトエニハオチン壺';
const HOMOGLYPH = new RegExp(`[${HOMOGLYPHS}]`, 'g');

/** A kanji printed at double width is sometimes read as its two halves. */
const SPLIT_KANJI: readonly [RegExp, string][] = [
  [/言[計十ナtf+]|計[計十]|(?<=[合小現信掛])十/g, '計'],
  [/令[領頁真]/g, '領'],
  [/客[額頁真]/g, '額'],
  [/言[証正]/g, '証'],
  [/金[釣勺]/g, '釣'],
  [/馬[駐主]/g, '駐'],
  [/糸[納内]/g, '納'],
  [/禾[税兑]/g, '税'],
];

/** foldText, which also drops the differences that OCR confuses: voicing marks and homoglyphs. */
export function foldGlyphs(text: string): string {
  return foldText(text)
    .normalize('NFD')
    .replace(/\p{Mn}|一/gu, '')
    .replace(HOMOGLYPH, glyph => HOMOGLYPH_TARGETS.charAt(HOMOGLYPHS.indexOf(glyph)));
}

function foldJapaneseRuns(text: string): string {
  return text.replace(/[ぁ-ヶー一-龥]+/g, foldGlyphs);
}

/** The form of a text that keyword patterns are tested against. It keeps ASCII punctuation. */
export function toKeywordText(text: string): string {
  return foldJapaneseRuns(
    SPLIT_KANJI.reduce(
      (result, [halves, kanji]) => result.replace(halves, kanji),
      text.replace(/\s/g, ''),
    ),
  );
}

/** Joins patterns written in ordinary spelling into one that matches toKeywordText's output. */
export function compileKeywords(...patterns: RegExp[]): RegExp {
  return new RegExp(foldJapaneseRuns(patterns.map(({source}) => source).join('|')), 'iu');
}
