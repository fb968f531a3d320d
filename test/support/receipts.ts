import sharp from 'sharp';
import {buildReading} from './books';

export function createBlankJpeg(width = 64, height = 64) {
  return sharp({create: {width, height, channels: 3, background: 'white'}})
    .jpeg()
    .toBuffer();
}

/** A reader that needs no OCR. Replace its readReceipt to script a failure. */
export function createScriptedReader() {
  return {
    readReceipt: async () => buildReading(),
    readPages: async () => [],
    close: async () => {},
  };
}
