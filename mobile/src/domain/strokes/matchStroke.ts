import { getDistance, isClosedStroke, resampleStroke, type Point, type Stroke } from './stroke';

/**
 * `reversed` is the expected stroke drawn backwards, `wrongOrder` is another stroke of the letter,
 * and `mismatch` is none of its strokes.
 */
export type StrokeMatch = 'match' | 'reversed' | 'wrongOrder' | 'mismatch';

/** A stroke split into position, size and shape, which have separate tolerances. */
interface StrokeFeatures {
  centroid: Point;
  /** The root mean square distance of the points from `centroid`. */
  radius: number;
  /** The resampled points relative to `centroid`, divided by `radius`. */
  shape: Stroke;
}

const SAMPLE_COUNT = 24;
/** Closer touch points are dropped, so that a trembling finger adds no length. */
const MIN_POINT_DISTANCE = 0.04;
const MAX_CENTROID_DISTANCE = 0.18;
const MAX_SIZE_RATIO = 1.8;
/** In radii. On a long straight stroke, the two tolerances add up to a tilt of about 25 degrees. */
const SHAPE_TOLERANCE = 0.33;
/** In units of the square: a finger is no more precise on a short stroke than on a long one. */
const FINGER_TOLERANCE = 0.022;

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function getRootMeanSquare(values: number[]): number {
  return Math.hypot(...values) / Math.sqrt(values.length);
}

function removeJitter(points: Stroke): Stroke {
  const keptPoints: Point[] = [];
  points.forEach((point, index) => {
    const previous = keptPoints.at(-1);
    const isLast = index === points.length - 1;
    if (!previous || isLast || getDistance(previous, point) >= MIN_POINT_DISTANCE)
      keptPoints.push(point);
  });
  return keptPoints;
}

function getFeatures(stroke: Stroke): StrokeFeatures {
  const points = resampleStroke(stroke, SAMPLE_COUNT);
  const centroid = { x: getMean(points.map(({ x }) => x)), y: getMean(points.map(({ y }) => y)) };
  const radius = getRootMeanSquare(points.map((point) => getDistance(point, centroid)));
  const shape = points.map(({ x, y }) => ({
    x: (x - centroid.x) / radius,
    y: (y - centroid.y) / radius,
  }));
  return { centroid, radius, shape };
}

/** Returns `shape`, or for a closed shape one variant for each start point. */
function getShapeVariants(shape: Stroke): Stroke[] {
  if (!isClosedStroke(shape)) return [shape];
  return shape.map((_, index) => [...shape.slice(index, -1), ...shape.slice(0, index + 1)]);
}

function getShapeError(drawnShape: Stroke, modelShape: Stroke): number {
  const errors = getShapeVariants(modelShape).map((variant) =>
    getRootMeanSquare(
      variant.map((point, index) => getDistance(point, drawnShape[index] ?? point)),
    ),
  );
  return Math.min(...errors);
}

/** Returns the deviation of `drawn` from `modelStroke`, or Infinity outside the tolerances. */
function getDeviation(drawn: StrokeFeatures, modelStroke: Stroke): number {
  const model = getFeatures(modelStroke);
  const centroidDistance = getDistance(drawn.centroid, model.centroid);
  const sizeRatio = Math.max(drawn.radius / model.radius, model.radius / drawn.radius);
  const shapeError = getShapeError(drawn.shape, model.shape);
  const isWithinTolerance =
    centroidDistance <= MAX_CENTROID_DISTANCE &&
    sizeRatio <= MAX_SIZE_RATIO &&
    shapeError <= SHAPE_TOLERANCE + FINGER_TOLERANCE / model.radius;
  return isWithinTolerance ? centroidDistance + shapeError * model.radius : Infinity;
}

/**
 * Compares the touch points of one gesture, in unit-square coordinates, with
 * `letterStrokes[strokeIndex]`. A circle may start anywhere but must run counterclockwise.
 */
export function matchStroke(
  touchPoints: Stroke,
  letterStrokes: readonly Stroke[],
  strokeIndex: number,
): StrokeMatch {
  const expectedStroke = letterStrokes[strokeIndex];
  if (!expectedStroke) {
    throw new RangeError(`strokeIndex must be below ${letterStrokes.length}, got ${strokeIndex}`);
  }
  if (touchPoints.length < 2) return 'mismatch';

  const drawn = getFeatures(removeJitter(touchPoints));
  // Parallel strokes (ㅑ, ㅌ) lie within each other's tolerance, so the nearest one decides.
  const deviations = letterStrokes.map((stroke) => getDeviation(drawn, stroke));
  const minDeviation = Math.min(...deviations);
  const reversedDeviation = getDeviation(drawn, [...expectedStroke].reverse());
  if (reversedDeviation < minDeviation) return 'reversed';
  if (minDeviation === Infinity) return 'mismatch';
  return deviations[strokeIndex] === minDeviation ? 'match' : 'wrongOrder';
}
