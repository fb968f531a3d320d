export interface Point {
  x: number;
  y: number;
}

/** A rectangle centered on (x, y), whose width runs along `angle` (radians, clockwise). */
export interface OrientedBox extends Point {
  width: number;
  height: number;
  angle: number;
}

const MIN_LINE_ASPECT = 2.5;

/** Whether a box is elongated enough to have a reliable angle. */
export function isLine(box: OrientedBox): boolean {
  return box.width > MIN_LINE_ASPECT * box.height;
}

/** Rotates about the origin. */
export function rotatePoint({x, y}: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return {x: x * cos - y * sin, y: x * sin + y * cos};
}

export function listCorners(box: OrientedBox): Point[] {
  return [-0.5, 0.5].flatMap(column =>
    [-0.5, 0.5].map(row => {
      const offset = rotatePoint({x: column * box.width, y: row * box.height}, box.angle);
      return {x: box.x + offset.x, y: box.y + offset.y};
    }),
  );
}

/** The smallest box at this angle that contains the points. */
export function fitBox(points: readonly Point[], angle: number): OrientedBox {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const point of points) {
    const x = point.x * cos + point.y * sin;
    const y = point.y * cos - point.x * sin;
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  const {x, y} = rotatePoint({x: (left + right) / 2, y: (top + bottom) / 2}, angle);
  return {x, y, width: right - left, height: bottom - top, angle};
}

/** Returns 0 for an empty list. */
export function getMedian(values: readonly number[]): number {
  return values.toSorted((left, right) => left - right)[values.length >> 1] ?? 0;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
