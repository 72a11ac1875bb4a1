import {
  getDistance,
  getPointAtFraction,
  getStrokeAngle,
  offsetPoint,
  resampleStroke,
} from './stroke';
import type { Point, Stroke } from './stroke';

/** The distance from the start of a stroke to the centre of its label, in units of the square. */
const LABEL_DISTANCE = 0.085;
/** Any larger distance from the strokes and the other labels is equally good. */
const SUFFICIENT_CLEARANCE = 0.08;
const SAMPLE_COUNT = 32;
/** In degrees from the direction opposite to the stroke, by preference. */
const CANDIDATE_ANGLES = [0, -45, 45, -90, 90, -135, 135];

function findLabelPoint(stroke: Stroke, obstacles: readonly Point[]): Point {
  const start = getPointAtFraction(stroke, 0);
  const backwardAngle = getStrokeAngle(stroke, 0) + 180;
  const candidates = CANDIDATE_ANGLES.map((angle) => {
    const point = offsetPoint(start, backwardAngle + angle, LABEL_DISTANCE);
    const distances = obstacles.map((obstacle) => getDistance(obstacle, point));
    return { point, clearance: Math.min(SUFFICIENT_CLEARANCE, ...distances) };
  });
  return candidates.reduce((best, next) => (next.clearance > best.clearance ? next : best)).point;
}

/** Returns the position of each stroke's number: beside its start, clear of strokes and labels. */
export function getLabelPoints(strokes: readonly Stroke[]): Point[] {
  const strokePoints = strokes.flatMap((stroke) => resampleStroke(stroke, SAMPLE_COUNT));
  const labelPoints: Point[] = [];
  for (const stroke of strokes) {
    labelPoints.push(findLabelPoint(stroke, [...strokePoints, ...labelPoints]));
  }
  return labelPoints;
}
