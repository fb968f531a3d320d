import {compileKeywords} from './keywords';
import type {Line} from './lines';

export const REGISTRATION_LABEL = compileKeywords(
  /登.{0,2}番|録番|(?<!会員|伝票|端末|取引|注文|決済|承認)番号:?1\d{13}(?!\d)|登録no/,
  /事業者|適格|インボイス/,
);
/** A leading ☎ is read as 8. */
export const PHONE_NUMBER =
  /(?<![\d-])8?\(?(0\d{1,4})[-() ]{1,3}(\d{1,4})[-) ]{1,3}(\d{3,4})(?![\d-])/;
const LABELED_PHONE_NUMBER = /(?:tel|電話)\D{0,4}(0\d{9,10})(?!\d)/i;
const DIGIT_COUNT = 13;

/** The first digit is 9 minus the others' sum, weighted 2, 1, 2, 1…, modulo 9. */
function hasValidCheckDigit(digits: string): boolean {
  const [checkDigit, ...body] = Array.from(digits, Number);
  const sum = body.reduce((total, digit, index) => total + digit * (index % 2 === 0 ? 2 : 1), 0);
  return digits.length === DIGIT_COUNT && checkDigit === 9 - (sum % 9);
}

function compactDigits(line: Line | undefined): string {
  return line?.numericText.replace(/[\s.ー-]/g, '') ?? '';
}

function listRegistrationCandidates(lines: readonly Line[]): string[] {
  const prefixed = lines.flatMap(line =>
    [line.numericText, compactDigits(line)].flatMap(
      text => text.match(/(?<=(?<![A-Z])[TI¥]:?)\d{13}(?!\d)/g) ?? [],
    ),
  );
  // Beside its label, the number may wrap onto the next line, and its T may be read as 1 or 7.
  const labeled = lines
    .filter(line => REGISTRATION_LABEL.test(line.keywordText))
    .flatMap(line => {
      const [text, nextText] = [compactDigits(line), compactDigits(lines[line.index + 1])];
      return /\d{11}/.test(text) ? [line.numericText, text] : [text + nextText];
    })
    .flatMap(text => /(?<!\d)[17]?(\d{13})(?!\d)/.exec(text)?.[1] ?? []);
  return [...prefixed, ...labeled];
}

/** The qualified invoice issuer's number: T and 13 digits. */
export function findRegistrationNumber(lines: readonly Line[]): string | null {
  const digits = listRegistrationCandidates(lines).find(hasValidCheckDigit);
  return digits ? `T${digits}` : null;
}

/** The first phone number, as digits. */
export function findPhoneNumber(lines: readonly Line[]): string | null {
  for (const {numericText, keywordText} of lines) {
    if (/^fax|(?<!電話)番号|no\./i.test(keywordText) && !/tel|電話/i.test(keywordText)) continue;
    const match = PHONE_NUMBER.exec(numericText) ?? LABELED_PHONE_NUMBER.exec(keywordText);
    const digits = match?.slice(1).join('') ?? '';
    if (/^0(?:[1-9]\d{8}|[5789]0\d{8})$/.test(digits)) return digits;
  }
  return null;
}
