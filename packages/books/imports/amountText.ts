import {parseYen} from '../yen';

const MAX_AMOUNT_TEXT_LENGTH = 40;
const NEGATIVE_FORMS = [/^[-ー△▲Δ](.+)$/, /^\((.+)\)$/, /^(.+)-$/];

/**
 * Parses a normalized cell such as "△1,200円", "+3,000" or "(500)" into signed yen. Returns null
 * for other text, and for a fraction or "1.200", which is no whole number of yen for certain.
 */
export function parseAmountText(cell: string): number | null {
  if (cell.length > MAX_AMOUNT_TEXT_LENGTH || !/\d/.test(cell)) return null;
  const text = cell
    // In "¥1,200-" and "金1,200円也" the ending closes the figure; it is no minus sign.
    .replace(/^([¥\\].*\d)\.?[-ー]$/, '$1')
    .replace(/(\d)[ '](?=\d)/g, '$1,')
    .replace(/[¥\\円金也\s'"=]|JPY|yen/gi, '');
  const negatedText = NEGATIVE_FORMS.map(form => form.exec(text)?.[1]).find(Boolean);
  const magnitudeYen = parseYen(
    (negatedText ?? text.replace(/^\+/, ''))
      .replace(/^(\d{1,3}(?:\.\d{3})+),00$/, (_, digits: string) => digits.replace(/\./g, ''))
      .replace(/\.00?$|,00$/, ''),
  );
  if (magnitudeYen === null) return null;
  return negatedText && magnitudeYen > 0 ? -magnitudeYen : magnitudeYen;
}
