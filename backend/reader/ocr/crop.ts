import {clamp, type OrientedBox, rotatePoint} from '../geometry';
import type {GrayImage} from './image';

/** A bilinear sample averages about this many source pixels per axis. */
const SAMPLE_SPACING = 1.6;
const MIN_CONTRAST = 40;

/** Resamples the box's content to width × height gray levels. Edge pixels repeat outside the image. */
export function cropBox(
  image: GrayImage,
  box: OrientedBox,
  width: number,
  height: number,
): Float32Array {
  const {pixels, width: stride} = image;
  const maxX = Math.max(0, image.width - 1.001);
  const maxY = Math.max(0, image.height - 1.001);
  const columnSampleCount = Math.ceil(box.width / width / SAMPLE_SPACING);
  const rowSampleCount = Math.ceil(box.height / height / SAMPLE_SPACING);
  const sampleWidth = box.width / width / columnSampleCount;
  const sampleHeight = box.height / height / rowSampleCount;
  const sampleWeight = 1 / (columnSampleCount * rowSampleCount);
  const {x: stepX, y: stepY} = rotatePoint({x: sampleWidth, y: 0}, box.angle);
  const crop = new Float32Array(width * height);

  for (let sampleRow = 0; sampleRow < height * rowSampleCount; sampleRow++) {
    const start = rotatePoint(
      {x: (sampleWidth - box.width) / 2, y: (sampleRow + 0.5) * sampleHeight - box.height / 2},
      box.angle,
    );
    let x = box.x + start.x - 0.5;
    let y = box.y + start.y - 0.5;
    const rowOffset = Math.floor(sampleRow / rowSampleCount) * width;
    for (let cropIndex = rowOffset; cropIndex < rowOffset + width; cropIndex++) {
      let sum = 0;
      for (let sample = 0; sample < columnSampleCount; sample++, x += stepX, y += stepY) {
        const sourceX = x < 0 ? 0 : x > maxX ? maxX : x;
        const sourceY = y < 0 ? 0 : y > maxY ? maxY : y;
        const fractionX = sourceX - (sourceX | 0);
        const index = (sourceY | 0) * stride + (sourceX | 0);
        const topLeft = pixels[index] ?? 0;
        const bottomLeft = pixels[index + stride] ?? 0;
        const top = topLeft + ((pixels[index + 1] ?? 0) - topLeft) * fractionX;
        const bottom = bottomLeft + ((pixels[index + stride + 1] ?? 0) - bottomLeft) * fractionX;
        sum += top + (bottom - top) * (sourceY - (sourceY | 0));
      }
      crop[cropIndex] = (crop[cropIndex] ?? 0) + sum * sampleWeight;
    }
  }
  return crop;
}

/** Maps ink to -1 and paper to 1, in place. Must match stretch_contrast in tools/ocr-models. */
export function stretchContrast(crop: Float32Array): Float32Array {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < crop.length; index++) {
    const level = (crop[index] ?? 0) | 0;
    histogram[level] = (histogram[level] ?? 0) + 1;
  }
  const findQuantile = (fraction: number) => {
    let pixelCount = 0;
    return histogram.findIndex(count => (pixelCount += count) >= fraction * crop.length);
  };
  const light = findQuantile(0.9);
  const dark = Math.min(findQuantile(0.01), light - MIN_CONTRAST);
  const scale = 2 / (light - dark);
  for (let index = 0; index < crop.length; index++)
    crop[index] = clamp(((crop[index] ?? 0) - dark) * scale - 1, -1, 1);
  return crop;
}
