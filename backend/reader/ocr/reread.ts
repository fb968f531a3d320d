import {clamp} from '../geometry';
import {getMeanConfidence, type TextBox} from '../rows';
import type {RunTask} from '../workerPool';
import type {GrayImage} from './image';

const LINE_HEIGHT = 48;
/** The width per character, in line heights, at which repeated digits stay apart and kanji whole. */
const NARROW_CHARACTER_WIDTH = 0.45;
const WIDE_CHARACTER_WIDTH = 0.8;
const MIN_STRETCH = 0.5;
const MAX_STRETCH = 1.8;
/** The larger format is the more accurate, so it wins unless it is clearly less confident. */
const SECOND_READING_BONUS = 0.03;
const DISPUTED_CONFIDENCE = 0.85;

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
  const isDisputed =
    getDigits(better) !== getDigits(worse) && getDigits(better).length <= getDigits(worse).length;
  if (!isDisputed) return better;
  const confidences = better.confidences.map((confidence, index) =>
    /\d/.test(better.text.charAt(index)) ? Math.min(confidence, DISPUTED_CONFIDENCE) : confidence,
  );
  return {...better, confidences};
}
