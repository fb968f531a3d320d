import {getMedian, type OrientedBox} from '../geometry';
import {toKeywordText} from './keywords';
import {type Field, type Line, locateDigits} from './lines';
import {classifyLabel, type Role} from './roles';

export type TaxRate = 8 | 10;

/** A printed amount of yen, without its sign. */
export interface Figure extends Field<number> {
  line: Line;
  /** Keyword text. */
  label: string;
  role: Role;
  rate: TaxRate | undefined;
  /** Printed with ¥ or 円. */
  hasCurrency: boolean;
  isNegative: boolean;
  isLarge: boolean;
}

/** A smaller number without a currency sign is usually a count. */
export const MIN_BARE_AMOUNT_YEN = 50;

const GROUPED_DIGITS = String.raw`\d{1,3}(?: ?[,.]{1,2} ?\d ?\d ?\d){1,2}`;
const SPACED_DIGITS = String.raw`(?<=¥ ?)\d{1,3}(?: \d{3}){1,2}|(?<=¥ ?)\d{1,2}(?: \d{1,2}){1,4}(?= ?[-)円]|$)|\d(?: \d){2,7}`;
const AMOUNT = new RegExp(
  String.raw`(?<minus>(?<![-ー] ?)[-▲△])?(?<prefix>¥[ *]*-?)?(?<![\d,.])` +
    String.raw`(?<digits>${GROUPED_DIGITS}|${SPACED_DIGITS}|\d{1,8})` +
    String.raw`(?![,.:/-]?\d| ?[%点個名枚通件年月日時分])(?<suffix> ?円)?`,
  'g',
);
/** Unit prices, foreign currencies, and the last part of a time, date or code. */
const NON_AMOUNT_PREFIX = /(?:[@$€£#単]|USD|EUR) ?$|\d[:/-]?$|[A-Za-z]$/;
/** An amount without a currency sign ends its line, or precedes a tax note. */
const BARE_AMOUNT_SUFFIX = /^[^\dA-Za-z]{0,3}$|^[ (]*(?:内|うち|消|税)/;
/** Formal receipts close the amount so that digits cannot be added: ¥5,000- or 金5,000円也. */
const CLOSING_MARK = /^ ?(?:\.?[-ー―—~]|也|\((?:消費)?税等?込)/;
const LEADING_COUNT = /^.*\d点(?=.?計)/;
const LARGE_HEIGHT_RATIO = 1.3;

export function findTaxRate(keywordText: string): TaxRate | undefined {
  const digits = /(10|8)(?:\.0*)?%/.exec(keywordText)?.[1];
  return digits === undefined ? undefined : (Number(digits) as TaxRate);
}

function listAmountMatches({numericText}: Line): RegExpExecArray[] {
  return [...numericText.matchAll(AMOUNT)].filter(match => {
    const {prefix, digits = '', suffix} = match.groups ?? {};
    const textBefore = numericText.slice(0, match.index);
    if (/^0./.test(digits) || /[@単] ?$/.test(textBefore)) return false;
    if (prefix ?? suffix) return true;
    const textAfter = numericText.slice(match.index + match[0].length);
    return !NON_AMOUNT_PREFIX.test(textBefore) && BARE_AMOUNT_SUFFIX.test(textAfter);
  });
}

/** The label of an amount that has none on its own line: the nearest text in the line above. */
function findHeading(lineAbove: Line | undefined, box: OrientedBox | undefined): string {
  if (!lineAbove || !box || listAmountMatches(lineAbove).length > 0) return '';
  const getDistance = (other: OrientedBox) => Math.hypot(other.x - box.x, other.y - box.y);
  const [nearestCell] = lineAbove.cells
    .filter(cell => cell.text.length > 1)
    .sort((left, right) => getDistance(left.box) - getDistance(right.box));
  const heading = toKeywordText((nearestCell ?? lineAbove).text);
  return classifyLabel(heading) === 'ignored' ? '' : heading;
}

export function listFigures(lines: readonly Line[]): Figure[] {
  const usualHeight = getMedian(lines.flatMap(line => line.cells.map(cell => cell.box.height)));
  const figures: Figure[] = [];
  for (const line of lines) {
    let labelOffset = 0;
    for (const match of listAmountMatches(line)) {
      const {minus, prefix, digits = '', suffix} = match.groups ?? {};
      const location = locateDigits(line, match);
      let label = toKeywordText(line.numericText.slice(labelOffset, match.index)).replace(
        LEADING_COUNT,
        '',
      );
      if (!/[\p{L}%]/u.test(label)) label = findHeading(lines[line.index - 1], location.boxes[0]);
      labelOffset = match.index + match[0].length;

      const hasCurrency = Boolean(prefix ?? suffix);
      const isNegative = Boolean(minus ?? prefix?.endsWith('-'));
      let role = classifyLabel(label);
      if (role === 'item' && hasCurrency && CLOSING_MARK.test(line.text.slice(labelOffset)))
        role = 'charge';
      if (isNegative && (role === 'item' || role === 'taxBase')) role = 'discount';

      // A tax line without a rate belongs to the taxable amount just before it.
      const previous = figures.at(-1);
      const inheritedRate =
        role === 'tax' && previous?.role === 'taxBase' ? previous.rate : undefined;
      figures.push({
        ...location,
        value: Number(digits.replace(/\D/g, '')),
        line,
        label,
        role,
        rate: findTaxRate(label) ?? inheritedRate,
        hasCurrency,
        isNegative,
        isLarge: location.boxes.some(box => box.height > LARGE_HEIGHT_RATIO * usualHeight),
      });
    }
  }
  return figures;
}

export function listValues(figures: readonly Figure[], ...roles: Role[]): number[] {
  return figures.filter(figure => roles.includes(figure.role)).map(figure => figure.value);
}
