import {clamp} from '../geometry';
import {getMeanConfidence, type TextBox} from '../rows';
import type {RunTask} from '../workerPool';
import type {GrayImage} from './image';
import type {LineFormat} from './recognition';

/** A way to crop and scale a box. Its `stretch` multiplies the one that suits the text. */
interface CropVariant extends LineFormat {
  /** The fraction of the box's height that is kept. */
  heightRatio: number;
}

/**
 * Most accurate first. Boxes of small text take in parts of the neighboring lines, so these are
 * lower; they are also wider, since blur merges repeated digits.
 */
export const CROP_VARIANTS: readonly CropVariant[] = [
  {height: 32, stretch: 1.25, heightRatio: 0.85},
  {height: 32, stretch: 1.55, heightRatio: 0.95},
  {height: 32, stretch: 1.4, heightRatio: 0.72},
  {height: 48, stretch: 1.15, heightRatio: 0.82},
];

const LINE_HEIGHT = 48;
/** The width per character, in line heights, at which repeated digits stay apart and kanji whole. */
const NARROW_CHARACTER_WIDTH = 0.45;
const WIDE_CHARACTER_WIDTH = 0.8;
const MIN_STRETCH = 0.5;
const MAX_STRETCH = 1.8;
/** The larger format is the more accurate, so it wins unless it is clearly less confident. */
const SECOND_READING_BONUS = 0.03;
const DOUBTFUL_DIGIT_CONFIDENCE = 0.85;
/** In image pixels. In a lower box, 0, 6 and 8 are confused with full confidence. */
const MIN_RELIABLE_HEIGHT = 14;

function chooseStretch({box, text}: TextBox): number {
  if (text.trim() === '') return 1;
  const narrowCount = text.match(/[ -~¥]/g)?.length ?? 0;
  const idealAspect =
    narrowCount * NARROW_CHARACTER_WIDTH + (text.length - narrowCount) * WIDE_CHARACTER_WIDTH;
  return clamp(
    (idealAspect + NARROW_CHARACTER_WIDTH) / (box.width / box.height),
    MIN_STRETCH,
    MAX_STRETCH,
  );
}

function getDigits({text}: TextBox): string {
  return text.replace(/\D/g, '');
}

/** The range of `digits` that the other reading gives differently. Digits that it dropped do not count. */
function findDisputedRange(digits: string, otherDigits: string): [start: number, end: number] {
  if (digits === otherDigits || digits.length > otherDigits.length) return [0, 0];
  const start = [...digits].findIndex((digit, index) => digit !== otherDigits[index]);
  const last = [...digits].findLastIndex(
    (digit, index) => digit !== otherDigits.at(index - digits.length),
  );
  // An insertion has no extent in `digits`, so the digit next to it is marked.
  const first = start < 0 ? digits.length - 1 : start;
  return [Math.min(first, last + 1), Math.max(first, last) + 1];
}

/** Reads a box again, larger and at the proportions that suit its text, and keeps the better reading. */
export async function rereadBox(
  runTask: RunTask,
  image: GrayImage,
  first: TextBox,
): Promise<TextBox> {
  const format = {height: LINE_HEIGHT, stretch: chooseStretch(first)} as const;
  const second = await runTask('recognizeText', {image, box: first.box, format});
  const [better, worse] =
    getMeanConfidence(second) + SECOND_READING_BONUS >= getMeanConfidence(first)
      ? [second, first]
      : [first, second];
  const [start, end] =
    first.box.height < MIN_RELIABLE_HEIGHT
      ? [0, Infinity]
      : findDisputedRange(getDigits(better), getDigits(worse));
  const doubtfulOffsets = Array.from(better.text.matchAll(/\d/g), match => match.index).slice(
    start,
    end,
  );
  const confidences = better.confidences.map((confidence, offset) =>
    doubtfulOffsets.includes(offset) ? Math.min(confidence, DOUBTFUL_DIGIT_CONFIDENCE) : confidence,
  );
  return {...better, confidences};
}

/** Reads a box again as `variant`. The result keeps the original box. */
export async function readCropVariant(
  runTask: RunTask,
  image: GrayImage,
  first: TextBox,
  {height, stretch, heightRatio}: CropVariant,
): Promise<TextBox> {
  const box = {...first.box, height: heightRatio * first.box.height};
  const format = {height, stretch: stretch * chooseStretch({...first, box})};
  return {...(await runTask('recognizeText', {image, box, format})), box: first.box};
}
