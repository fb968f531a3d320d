import {clamp} from '../geometry';
import {cropBox} from './crop';
import {allocateImage, type GrayImage} from './image';

const TILES_PER_SHORT_SIDE = 16;
const MIN_TILE_SIZE = 24;
const SAMPLES_PER_TILE_SIDE = 16;
/** The quantile of a tile's gray levels that is taken for its paper. */
const PAPER_QUANTILE = 0.6;
/** Fractions of the paper's level that become black and white. */
const BLACK_POINT = 0.3;
const WHITE_POINT = 0.88;

function measurePaperLevels(image: GrayImage, tileSize: number): GrayImage {
  const tiles = allocateImage(
    Math.ceil(image.width / tileSize),
    Math.ceil(image.height / tileSize),
  );
  tiles.pixels.forEach((_, index) => {
    const x = ((index % tiles.width) + 0.5) * tileSize;
    const y = (Math.floor(index / tiles.width) + 0.5) * tileSize;
    const tile = {x, y, width: tileSize, height: tileSize, angle: 0};
    const levels = cropBox(image, tile, SAMPLES_PER_TILE_SIDE, SAMPLES_PER_TILE_SIDE).sort();
    tiles.pixels[index] = levels[Math.floor(PAPER_QUANTILE * levels.length)] ?? 0;
  });
  return tiles;
}

/** Divides by the paper's local brightness, which removes shadows and printed security patterns. */
export function whitenPaper(image: GrayImage): GrayImage {
  const {width, height} = image;
  const tileSize = Math.max(MIN_TILE_SIZE, Math.min(width, height) / TILES_PER_SHORT_SIDE);
  const [columnCount, rowCount] = [width / tileSize, height / tileSize];
  const tileFrame = {
    x: columnCount / 2,
    y: rowCount / 2,
    width: columnCount,
    height: rowCount,
    angle: 0,
  };
  const paperLevels = cropBox(measurePaperLevels(image, tileSize), tileFrame, width, height);
  const whitened = allocateImage(width, height);
  for (let index = 0; index < paperLevels.length; index++) {
    const brightness = (image.pixels[index] ?? 0) / ((paperLevels[index] ?? 0) + 1);
    whitened.pixels[index] =
      255 * clamp((brightness - BLACK_POINT) / (WHITE_POINT - BLACK_POINT), 0, 1);
  }
  return whitened;
}
