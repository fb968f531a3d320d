import {readFileSync} from 'node:fs';
import {clamp, type OrientedBox} from '../geometry';
import type {TextBox} from '../rows';
import {cropBox, stretchContrast} from './crop';
import type {GrayImage} from './image';
import {runModel} from './models';

/** How a box is scaled for the recognizer. */
export interface LineFormat {
  /** The heights that the model was trained on. Time is proportional to the line's area. */
  height: 32 | 48;
  /** 1 keeps the box's aspect ratio. */
  stretch: number;
}

export interface RecognitionRequest {
  image: GrayImage;
  box: OrientedBox;
  format: LineFormat;
}

const BLANK_CLASS = 0;
/** Class n is the character at index n - 1. */
const CHARACTERS = readFileSync(new URL('../models/characters.txt', import.meta.url), 'utf8');
const PIXELS_PER_FRAME = 8;
const MIN_FRAME_COUNT = 3;
const MAX_FRAME_COUNT = 200;

export async function recognizeText({image, box, format}: RecognitionRequest): Promise<TextBox> {
  const idealWidth = (box.width / box.height) * format.height * format.stretch;
  const frameCount = clamp(
    Math.round(idealWidth / PIXELS_PER_FRAME),
    MIN_FRAME_COUNT,
    MAX_FRAME_COUNT,
  );
  const width = frameCount * PIXELS_PER_FRAME;
  const crop = stretchContrast(cropBox(image, box, width, format.height));
  const outputs = await runModel('recognizer', crop, width);
  const classes = Array.from(outputs.classes?.data as BigInt64Array, Number);
  const probabilities = outputs.probabilities?.data as Float32Array;

  // Greedy CTC decoding: consecutive frames of one class are one character.
  let text = '';
  const confidences: number[] = [];
  classes.forEach((classIndex, frameIndex) => {
    if (classIndex === BLANK_CLASS) return;
    const probability = probabilities[frameIndex] ?? 0;
    if (classIndex === classes[frameIndex - 1]) {
      confidences.push(Math.max(probability, confidences.pop() ?? 0));
    } else {
      text += CHARACTERS.charAt(classIndex - 1);
      confidences.push(probability);
    }
  });
  return {box, text, confidences};
}
