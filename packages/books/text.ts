const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;
const SMALL_KANA = 'ァィゥェォッャュョヮヵヶ';
const LARGE_KANA = 'アイウエオツヤユヨワカケ';
// Explicit ranges: ASCII and Latin-1 symbols, general and CJK punctuation, ・ and ー.
const SEPARATORS = /[\s!-/:-@[-`{-¿\u2010-\u2bff、-〄〈-〿・ー]/g;

/**
 * Normalizes text for comparison across width, kana script, case and punctuation.
 * Bank files have no small kana and write ー as a hyphen, so "ｲﾝﾀ-ﾈﾂﾄ" equals "インターネット".
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ぁ-ゖ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
    )
    .replace(/[ァィゥェォッャュョヮヵヶ]/g, kana => LARGE_KANA.charAt(SMALL_KANA.indexOf(kana)))
    .replace(SEPARATORS, '');
}

/** Orders strings by code unit, which is the same on every JavaScript engine and locale. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
