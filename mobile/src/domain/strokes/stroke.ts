import type { Frame } from '../course/getBlockLayout';

/** A position in the unit square: the origin is at the top left and y grows downward. */
export interface Point {
  x: number;
  y: number;
}

/** A polyline of two or more points, in drawing direction. */
export type Stroke = readonly Point[];

const TANGENT_FRACTION = 0.01;
const MAX_CLOSED_STROKE_GAP = 0.001;

export function getDistance(first: Point, second: Point): number {
  return ((first.x - second.x) ** 2 + (first.y - second.y) ** 2) ** 0.5;
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** `angle` is in degrees clockwise from the x axis. */
export function offsetPoint({ x, y }: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: x + distance * Math.cos(radians), y: y + distance * Math.sin(radians) };
}

export function getStrokeLength(stroke: Stroke): number {
  return stroke.reduce(
    (sum, point, index) => sum + getDistance(stroke[index - 1] ?? point, point),
    0,
  );
}

/** Returns the point at `fraction` (0 to 1) of the length of `stroke`. */
export function getPointAtFraction(stroke: Stroke, fraction: number): Point {
  let [previous] = stroke;
  if (!previous) throw new RangeError('stroke must contain at least one point');

  let remainingLength = getStrokeLength(stroke) * fraction;
  for (const point of stroke) {
    const segmentLength = getDistance(previous, point);
    if (remainingLength < segmentLength) {
      return interpolatePoint(previous, point, remainingLength / segmentLength);
    }
    remainingLength -= segmentLength;
    previous = point;
  }
  return previous;
}

/** Returns `pointCount` points at equal distances along `stroke`, including both ends. */
export function resampleStroke(stroke: Stroke, pointCount: number): Stroke {
  return Array.from({ length: pointCount }, (_, index) =>
    getPointAtFraction(stroke, index / (pointCount - 1)),
  );
}

/** Returns the direction at `fraction` of the length, in degrees clockwise from the x axis. */
export function getStrokeAngle(stroke: Stroke, fraction: number): number {
  const start = getPointAtFraction(stroke, Math.max(0, fraction - TANGENT_FRACTION));
  const end = getPointAtFraction(stroke, fraction + TANGENT_FRACTION);
  return (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
}

export function isClosedStroke(stroke: Stroke): boolean {
  const [first] = stroke;
  const last = stroke.at(-1);
  return !!first && !!last && getDistance(first, last) <= MAX_CLOSED_STROKE_GAP;
}

/** Returns the smallest rectangle that contains every point of `strokes`. */
export function getBounds(strokes: readonly Stroke[]): Frame {
  const xValues = strokes.flat().map(({ x }) => x);
  const yValues = strokes.flat().map(({ y }) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}
