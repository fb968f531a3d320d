import {fitBox, isLine, type OrientedBox, type Point, rotatePoint} from '../geometry';
import {cropBox} from './crop';
import type {GrayImage} from './image';
import {runModel} from './models';
import {findOutlines} from './outlines';

export interface DetectionRequest {
  image: GrayImage;
  region: OrientedBox;
  /** Detector pixels per image pixel. */
  scale: number;
}

export interface Detection {
  /** In the image's coordinates. */
  boxes: OrientedBox[];
  /** The direction of the text lines, or its opposite. */
  angle: number;
}

const INPUT_SIZE_STEP = 32;
const MAX_STRIP_AREA = 190_000;
const MIN_STRIP_STEP_COUNT = 4;
/** The detector was trained on inputs with ImageNet's mean and deviation. */
const INPUT_MEAN = 114;
const INPUT_DEVIATION = 58;
/** The detector marks only a line's core, which is expanded by this ratio of area to perimeter. */
const EXPANSION_RATIO = 1.6;
const MAX_LINE_DEVIATION_RADIANS = 0.5;
const DEGREE = Math.PI / 180;

function expandBox(box: OrientedBox): OrientedBox {
  const [width, height] = [box.width + 1, box.height + 1];
  const margin = (width * height * EXPANSION_RATIO) / (width + height);
  return {...box, width: width + margin, height: height + margin};
}

/** The minimum-area box, found by a coarse-to-fine search over angles. Its width is the long side. */
function fitSmallestBox(outline: readonly Point[]): OrientedBox {
  let smallest = fitBox(outline, 0);
  for (const stepDegrees of [15, 4, 1, 0.25]) {
    const centerAngle = smallest.angle;
    for (const stepCount of [-3, -2, -1, 1, 2, 3]) {
      const box = fitBox(outline, centerAngle + stepCount * stepDegrees * DEGREE);
      if (box.width * box.height < smallest.width * smallest.height) smallest = box;
    }
  }
  return smallest.width >= smallest.height
    ? smallest
    : fitBox(outline, smallest.angle + Math.PI / 2);
}

/** Angles are doubled before averaging, so that opposite directions agree. */
function getDominantAngle(lines: readonly OrientedBox[]): number {
  const sumComponents = (project: (angle: number) => number) =>
    lines.reduce((sum, line) => sum + project(2 * line.angle) * line.width, 0);
  return Math.atan2(sumComponents(Math.sin), sumComponents(Math.cos)) / 2;
}

function fitTextBoxes(outlines: readonly Point[][]): Detection {
  const shapes = outlines.map(outline => ({outline, box: expandBox(fitSmallestBox(outline))}));
  const angle = getDominantAngle(shapes.map(({box}) => box).filter(isLine));
  const boxes = shapes.map(({outline, box}) => {
    const deviation = Math.atan(Math.tan(box.angle - angle));
    const hasOwnAngle = isLine(box) && Math.abs(deviation) < MAX_LINE_DEVIATION_RADIANS;
    return expandBox(fitBox(outline, hasOwnAngle ? angle + deviation : angle));
  });
  return {boxes, angle};
}

/** Runs on overlapping strips, since the model needs about 150 bytes of memory per input pixel. */
async function runDetector(input: Float32Array, width: number): Promise<Float32Array> {
  const stepArea = INPUT_SIZE_STEP * width;
  const stripArea =
    Math.max(MIN_STRIP_STEP_COUNT, Math.floor(MAX_STRIP_AREA / stepArea)) * stepArea;
  const output = new Float32Array(input.length);
  for (let start = 0; ; start += stripArea - 2 * stepArea) {
    const {probabilities} = await runModel(
      'detector',
      input.slice(start, start + stripArea),
      width,
    );
    const overlap = start === 0 ? 0 : stepArea;
    output.set((probabilities?.data as Float32Array).subarray(overlap), start + overlap);
    if (start + stripArea >= input.length) return output;
  }
}

export async function detectText({image, region, scale}: DetectionRequest): Promise<Detection> {
  const getInputSize = (size: number) =>
    Math.ceil((size * scale) / INPUT_SIZE_STEP) * INPUT_SIZE_STEP;
  const [width, height] = [getInputSize(region.width), getInputSize(region.height)];
  const crop = cropBox(
    image,
    {...region, width: width / scale, height: height / scale},
    width,
    height,
  );
  for (let index = 0; index < crop.length; index++)
    crop[index] = ((crop[index] ?? 0) - INPUT_MEAN) / INPUT_DEVIATION;
  const {boxes, angle} = fitTextBoxes(findOutlines(await runDetector(crop, width), width));
  return {
    angle: angle + region.angle,
    boxes: boxes.map(box => {
      const offset = rotatePoint({x: box.x - width / 2, y: box.y - height / 2}, region.angle);
      return {
        x: region.x + offset.x / scale,
        y: region.y + offset.y / scale,
        width: box.width / scale,
        height: box.height / scale,
        angle: box.angle + region.angle,
      };
    }),
  };
}
