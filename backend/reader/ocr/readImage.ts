import {fitBox, getMedian, isLine, listCorners, type OrientedBox} from '../geometry';
import {getMeanConfidence, type PageText, type TextBox} from '../rows';
import type {RunTask} from '../workerPool';
import type {DetectionRequest} from './detection';
import type {GrayImage} from './image';
import type {LineFormat} from './recognition';

/** Detected lines, turned the right way up by reading a sample of them. */
interface Survey {
  angle: number;
  scale: number;
  samples: TextBox[];
  unreadBoxes: OrientedBox[];
  /** The samples' mean. */
  confidence: number;
}

/** Detector input sizes in pixels. Time and memory are proportional to them. */
export const DETECTION_AREAS = {quick: 300_000, thorough: 700_000};
const MAX_DETECTION_AREA = 1_000_000;
const MAX_DETECTION_SCALE = 2;
/** Line heights in detector pixels. Below the minimum, lines merge and short words are missed. */
const MIN_LINE_HEIGHT = 17;
const TARGET_LINE_HEIGHT = 23;
const MAX_SKEW_RADIANS = 0.15;
const REGION_MARGIN_LINES = 6;

/** Short boxes hold the amounts, whose repeated digits merge in a narrower format. */
const SHORT_BOX_FORMAT: LineFormat = {height: 32, stretch: 1.35};
const LONG_BOX_FORMAT: LineFormat = {height: 32, stretch: 1.1};
const MAX_SHORT_BOX_ASPECT = 4.5;

const SAMPLE_COUNT = 6;
const SAMPLE_ASPECT = 7;
const UPRIGHT_CONFIDENCE = 0.9;
const LEGIBLE_CONFIDENCE = 0.8;
const MIN_LINE_AREA_FRACTION = 0.6;

function getScaleForArea({width, height}: OrientedBox, area: number): number {
  return Math.min(MAX_DETECTION_SCALE, Math.sqrt(area / (width * height)));
}

function recognizeBoxes(
  runTask: RunTask,
  image: GrayImage,
  boxes: readonly OrientedBox[],
): Promise<TextBox[]> {
  return Promise.all(
    boxes.map(box => {
      const isShort = box.width <= MAX_SHORT_BOX_ASPECT * box.height;
      const format = isShort ? SHORT_BOX_FORMAT : LONG_BOX_FORMAT;
      return runTask('recognizeText', {image, box, format});
    }),
  );
}

function listBoxes({samples, unreadBoxes}: Survey): OrientedBox[] {
  return [...samples.map(({box}) => box), ...unreadBoxes];
}

/** Sideways print is detected in fragments, or as columns that can pass for legible lines. */
function isPossiblySideways(survey: Survey): boolean {
  const sumAreas = (boxes: OrientedBox[]) =>
    boxes.reduce((sum, box) => sum + box.width * box.height, 0);
  const boxes = listBoxes(survey);
  return (
    survey.confidence < LEGIBLE_CONFIDENCE ||
    sumAreas(boxes.filter(isLine)) < MIN_LINE_AREA_FRACTION * sumAreas(boxes)
  );
}

/** Counts the lines' length too, so that a few clear words do not outrank a page of text. */
function measureLegibility(survey: Survey): number {
  const lines = listBoxes(survey).filter(isLine);
  return survey.confidence * lines.reduce((sum, line) => sum + line.width, 1);
}

function pickMoreLegible(first: Survey, second: Survey): Survey {
  return measureLegibility(second) > measureLegibility(first) ? second : first;
}

async function surveyRegion(runTask: RunTask, request: DetectionRequest): Promise<Survey> {
  const {boxes, angle} = await runTask('detectText', request);
  const getAspectError = (box: OrientedBox) => Math.abs(box.width / box.height - SAMPLE_ASPECT);
  boxes.sort((left, right) => getAspectError(left) - getAspectError(right));

  async function sampleRotation(rotation: number): Promise<Survey> {
    const rotatedBoxes = boxes.map(box => ({...box, angle: box.angle + rotation}));
    const samples = await recognizeBoxes(
      runTask,
      request.image,
      rotatedBoxes.slice(0, SAMPLE_COUNT),
    );
    return {
      angle: angle + rotation,
      scale: request.scale,
      samples,
      unreadBoxes: rotatedBoxes.slice(SAMPLE_COUNT),
      confidence: samples.reduce(
        (sum, sample) => sum + getMeanConfidence(sample) / samples.length,
        0,
      ),
    };
  }

  const survey = await sampleRotation(0);
  if (survey.confidence >= UPRIGHT_CONFIDENCE) return survey;
  return pickMoreLegible(survey, await sampleRotation(Math.PI));
}

/** Detects again on the upright text alone, if it is small, skewed, sideways or upside down. */
async function refineSurvey(runTask: RunTask, image: GrayImage, survey: Survey): Promise<Survey> {
  const boxes = listBoxes(survey);
  const lineHeight = getMedian(boxes.map(box => box.height));
  const isAdequate =
    lineHeight * survey.scale >= MIN_LINE_HEIGHT && Math.abs(survey.angle) <= MAX_SKEW_RADIANS;
  if (isAdequate || boxes.length === 0) return survey;

  const textArea = fitBox(boxes.flatMap(listCorners), survey.angle);
  const margin = REGION_MARGIN_LINES * lineHeight;
  const region = {...textArea, width: textArea.width + margin, height: textArea.height + margin};
  const scale = Math.min(
    Math.max(TARGET_LINE_HEIGHT / lineHeight, getScaleForArea(region, DETECTION_AREAS.quick)),
    getScaleForArea(region, MAX_DETECTION_AREA),
  );
  return surveyRegion(runTask, {image, region, scale});
}

/** Finds and reads the text at any rotation. `triesBothAxes` distrusts even a legible first survey. */
export async function readImage(
  runTask: RunTask,
  image: GrayImage,
  detectionArea: number,
  {triesBothAxes = false} = {},
): Promise<PageText> {
  const {width, height} = image;
  const surveyImage = (angle: number, area: number) => {
    const region = fitBox(
      listCorners({x: width / 2, y: height / 2, width, height, angle: 0}),
      angle,
    );
    return surveyRegion(runTask, {image, region, scale: getScaleForArea(region, area)});
  };

  let survey = await surveyImage(0, detectionArea);
  if (triesBothAxes || isPossiblySideways(survey))
    survey = pickMoreLegible(survey, await surveyImage(Math.PI / 2, DETECTION_AREAS.thorough));
  const {angle, samples, unreadBoxes} = await refineSurvey(runTask, image, survey);
  const textBoxes = [...samples, ...(await recognizeBoxes(runTask, image, unreadBoxes))];
  return {width, height, angle, textBoxes};
}
