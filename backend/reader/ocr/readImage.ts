import {fitBox, getMedian, listCorners, type OrientedBox} from '../geometry';
import {getMeanConfidence, type PageText, type TextBox} from '../rows';
import type {RunTask} from '../workerPool';
import type {Detection} from './detection';
import type {GrayImage} from './image';
import type {LineFormat} from './recognition';

const FIRST_DETECTION_PIXELS = 300_000;
const MAX_DETECTION_PIXELS = 1_000_000;
const MAX_DETECTION_SCALE = 2;
/** Line heights in detector pixels. Below the minimum, lines merge and short words are missed. */
const MIN_LINE_HEIGHT = 17;
const TARGET_LINE_HEIGHT = 22;
const MAX_SKEW_RADIANS = 0.15;
const REGION_MARGIN_LINES = 6;

/** Short boxes hold the amounts, whose repeated digits merge in a narrower format. */
const SHORT_BOX_FORMAT: LineFormat = {height: 32, stretch: 1.35};
const LONG_BOX_FORMAT: LineFormat = {height: 32, stretch: 1.1};
const MAX_SHORT_BOX_ASPECT = 4.5;

const ORIENTATION_SAMPLE_COUNT = 6;
const ORIENTATION_SAMPLE_ASPECT = 7;
const UPRIGHT_CONFIDENCE = 0.9;

function getScaleForArea({width, height}: OrientedBox, pixelCount: number): number {
  return Math.min(MAX_DETECTION_SCALE, Math.sqrt(pixelCount / (width * height)));
}

/** Detects on a small copy first, and again on the text alone if it is small, skewed or sideways. */
async function detectLines(runTask: RunTask, image: GrayImage): Promise<Detection> {
  const {width, height} = image;
  const frame = {x: width / 2, y: height / 2, width, height, angle: 0};
  const firstScale = getScaleForArea(frame, FIRST_DETECTION_PIXELS);
  const detection = await runTask('detectText', {image, region: frame, scale: firstScale});
  const {boxes, angle} = detection;
  const lineHeight = getMedian(boxes.map(box => box.height));
  if (lineHeight * firstScale >= MIN_LINE_HEIGHT && Math.abs(angle) <= MAX_SKEW_RADIANS)
    return detection;

  const textArea = boxes.length > 0 ? fitBox(boxes.flatMap(listCorners), angle) : frame;
  const margin = REGION_MARGIN_LINES * lineHeight;
  const region = {...textArea, width: textArea.width + margin, height: textArea.height + margin};
  const scale = Math.min(
    TARGET_LINE_HEIGHT / lineHeight,
    getScaleForArea(region, MAX_DETECTION_PIXELS),
  );
  return runTask('detectText', {image, region, scale});
}

function chooseFormat({width, height}: OrientedBox): LineFormat {
  return width <= MAX_SHORT_BOX_ASPECT * height ? SHORT_BOX_FORMAT : LONG_BOX_FORMAT;
}

function flipBox(box: OrientedBox): OrientedBox {
  return {...box, angle: box.angle + Math.PI};
}

function getOverallConfidence(textBoxes: readonly TextBox[]): number {
  return textBoxes.reduce((sum, textBox) => sum + getMeanConfidence(textBox), 0) / textBoxes.length;
}

/** Finds and reads the text at any rotation. */
export async function readImage(runTask: RunTask, image: GrayImage): Promise<PageText> {
  const recognizeAll = (boxes: readonly OrientedBox[]) =>
    Promise.all(
      boxes.map(box => runTask('recognizeText', {image, box, format: chooseFormat(box)})),
    );
  const {boxes, angle} = await detectLines(runTask, image);
  const size = {width: image.width, height: image.height};

  const getAspectError = (box: OrientedBox) =>
    Math.abs(box.width / box.height - ORIENTATION_SAMPLE_ASPECT);
  const otherBoxes = boxes.toSorted((left, right) => getAspectError(left) - getAspectError(right));
  const sampleBoxes = otherBoxes.splice(0, ORIENTATION_SAMPLE_COUNT);
  const samples = await recognizeAll(sampleBoxes);
  if (getOverallConfidence(samples) < UPRIGHT_CONFIDENCE) {
    const flippedSamples = await recognizeAll(sampleBoxes.map(flipBox));
    if (getOverallConfidence(flippedSamples) > getOverallConfidence(samples)) {
      const textBoxes = [...flippedSamples, ...(await recognizeAll(otherBoxes.map(flipBox)))];
      return {...size, angle: angle + Math.PI, textBoxes};
    }
  }
  return {...size, angle, textBoxes: [...samples, ...(await recognizeAll(otherBoxes))]};
}
