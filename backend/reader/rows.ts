import {getMedian, type OrientedBox, rotatePoint} from './geometry';

export interface RecognizedText {
  text: string;
  /** One probability per UTF-16 code unit of `text`. */
  confidences: number[];
}

export interface TextBox extends RecognizedText {
  box: OrientedBox;
}

export interface PageText {
  width: number;
  height: number;
  /** The direction of the text: 0 on an upright page. */
  angle: number;
  textBoxes: TextBox[];
}

/** One printed line: its boxes from left to right, with their texts joined by spaces. */
export interface Row extends RecognizedText {
  cells: TextBox[];
}

interface UprightBox extends OrientedBox {
  cell: TextBox;
  slope: number;
}

const SLOPE_NEIGHBOR_COUNT = 5;
const MIN_SLOPE_ASPECT = 4;
/** In line heights. */
const MAX_VERTICAL_OFFSET = 0.6;
const GAP_COST = 0.05;

/** The mean over the characters other than spaces; 0 if there are none. */
export function getMeanConfidence({text, confidences}: RecognizedText): number {
  const values = confidences.filter((_, index) => text[index] !== ' ');
  return values.reduce((sum, value) => sum + value, 0) / (values.length || 1);
}

export function joinCells(cells: TextBox[]): Row {
  return {
    cells,
    text: cells.map(cell => cell.text).join(' '),
    confidences: cells.flatMap(cell => [1, ...cell.confidences]).slice(1),
  };
}

/** Paper curls, so each box takes the slope of the long lines nearest to it. */
function placeUpright(cells: readonly TextBox[], angle: number): UprightBox[] {
  const boxes = cells.map(cell => ({...cell.box, ...rotatePoint(cell.box, -angle), cell}));
  const longBoxes = boxes.filter(box => box.width > MIN_SLOPE_ASPECT * box.height);
  return boxes.map(box => {
    const slopes = longBoxes
      .toSorted((left, right) => Math.abs(left.y - box.y) - Math.abs(right.y - box.y))
      .slice(0, SLOPE_NEIGHBOR_COUNT)
      .map(neighbor => Math.tan(neighbor.angle - angle));
    return {...box, slope: getMedian(slopes)};
  });
}

/** Greedy matching of each box to the next on its line, best-aligned pairs first. */
function linkNeighbors(boxes: readonly UprightBox[]): Map<UprightBox, UprightBox> {
  const links = [];
  for (const left of boxes) {
    for (const right of boxes) {
      const height = (left.height + right.height) / 2;
      const distance = right.x - left.x;
      const gap = (distance - (left.width + right.width) / 2) / height;
      const offset =
        Math.abs(right.y - left.y - (distance * (left.slope + right.slope)) / 2) / height;
      if (distance > 0 && gap > -1 && offset < MAX_VERTICAL_OFFSET)
        links.push({left, right, cost: offset + Math.max(0, gap) * GAP_COST});
    }
  }
  const nextBoxes = new Map<UprightBox, UprightBox>();
  const linkedBoxes = new Set<UprightBox>();
  for (const {left, right} of links.sort((first, second) => first.cost - second.cost)) {
    if (nextBoxes.has(left) || linkedBoxes.has(right)) continue;
    nextBoxes.set(left, right);
    linkedBoxes.add(right);
  }
  return nextBoxes;
}

/** Joins boxes into printed lines, top to bottom. */
export function groupRows({textBoxes, angle}: PageText): Row[] {
  const boxes = placeUpright(
    textBoxes.filter(({text}) => text.trim() !== ''),
    angle,
  );
  const nextBoxes = linkNeighbors(boxes);
  const linkedBoxes = new Set(nextBoxes.values());
  const centerX = getMedian(boxes.map(box => box.x));
  const getCenterY = (box: UprightBox) => box.y + (centerX - box.x) * box.slope;
  return boxes
    .filter(box => !linkedBoxes.has(box))
    .sort((upper, lower) => getCenterY(upper) - getCenterY(lower))
    .map(firstBox => {
      const cells = [];
      for (let box: UprightBox | undefined = firstBox; box; box = nextBoxes.get(box))
        cells.push(box.cell);
      return joinCells(cells);
    });
}
