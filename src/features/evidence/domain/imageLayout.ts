import type {FieldBox} from '@aotoji/books/records/receiptReading';

export interface Size {
  width: number;
  height: number;
}

export const WHOLE_IMAGE: FieldBox = {x: 0, y: 0, width: 1, height: 1};
const REGION_MARGIN = 0.03;

/** The part of the image that holds all the boxes, with a margin. */
export function getEnclosingRegion(boxes: readonly FieldBox[]): FieldBox {
  if (boxes.length === 0) return WHOLE_IMAGE;
  const x = Math.min(...boxes.map(box => box.x)) - REGION_MARGIN;
  const y = Math.min(...boxes.map(box => box.y)) - REGION_MARGIN;
  const right = Math.max(...boxes.map(box => box.x + box.width)) + REGION_MARGIN;
  const bottom = Math.max(...boxes.map(box => box.y + box.height)) + REGION_MARGIN;
  return {x, y, width: right - x, height: bottom - y};
}

/** Positions the image so that `region` is centred in the frame, never wider than the frame. */
export function fitRegion(
  image: Size,
  region: FieldBox,
  frame: Size,
): Size & {left: number; top: number} {
  const scale = Math.min(frame.width / image.width, frame.height / (image.height * region.height));
  const width = image.width * scale;
  const height = image.height * scale;
  return {
    width,
    height,
    left: (frame.width - width) / 2,
    top: frame.height / 2 - (region.y + region.height / 2) * height,
  };
}
