/**
 * Compiles whitespace-separated regular expressions, written in lower case and full-width kana,
 * into one that matches Transaction.searchText. Bank files have no small kana and write ー as a
 * hyphen, so both spellings match. Do not put ー or a small kana inside a character class.
 */
export function compileKeywords(keywords: string): RegExp {
  return new RegExp(
    keywords
      .trim()
      .replace(/\s+/g, '|')
      .replace(/ー/g, '[-ー‐−]')
      // In Unicode each of these is followed by its full-size form.
      .replace(
        /[ァィゥェォッャュョ]/g,
        kana => `[${kana}${String.fromCharCode(kana.charCodeAt(0) + 1)}]`,
      ),
  );
}
