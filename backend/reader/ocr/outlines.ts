import type {Point} from '../geometry';

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_PIXEL_COUNT = 10;

/** The border pixels of each connected text region in the detector's probability map. */
export function findOutlines(probabilities: Float32Array, width: number): Point[][] {
  const isVisited = new Uint8Array(probabilities.length);
  const isText = (index: number) => (probabilities[index] ?? 0) >= MIN_PIXEL_PROBABILITY;
  const outlines: Point[][] = [];
  for (let seedIndex = 0; seedIndex < probabilities.length; seedIndex++) {
    if (isVisited[seedIndex] || !isText(seedIndex)) continue;
    isVisited[seedIndex] = 1;
    const region = [seedIndex];
    const outline: Point[] = [];
    let probabilitySum = 0;
    // Breadth-first search: `region` grows during the iteration.
    for (const index of region) {
      const x = index % width;
      const neighbors = [
        index - width,
        index + width,
        x > 0 ? index - 1 : -1,
        x < width - 1 ? index + 1 : -1,
      ];
      let isBorder = false;
      for (const neighbor of neighbors) {
        if (!isText(neighbor)) isBorder = true;
        else if (!isVisited[neighbor]) {
          isVisited[neighbor] = 1;
          region.push(neighbor);
        }
      }
      if (isBorder) outline.push({x: x + 0.5, y: Math.floor(index / width) + 0.5});
      probabilitySum += probabilities[index] ?? 0;
    }
    if (region.length >= MIN_PIXEL_COUNT && probabilitySum / region.length >= MIN_MEAN_PROBABILITY)
      outlines.push(outline);
  }
  return outlines;
}
