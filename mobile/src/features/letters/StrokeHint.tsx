import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import {
  getPointAtFraction,
  getStrokeAngle,
  isClosedStroke,
  offsetPoint,
  type Stroke,
} from '@/domain/strokes/stroke';
import { useColors } from '@/theme/useColors';

import { CANVAS_UNITS, formatStrokePath, PEN_PROPS } from './strokeDrawing';

/** In units of the square. */
const ARROWHEAD_RADIUS = 0.028;
/** The corners of the arrowhead, in degrees from the direction of the stroke. */
const ARROWHEAD_ANGLES = [0, 125, -125];
/** The arrow of a closed stroke ends here, clear of the start dot. */
const CLOSED_ARROW_FRACTION = 0.25;
const DOT_RADIUS = 4;

interface StrokeHintProps {
  stroke: Stroke;
}

/** A dot at the start of `stroke`, and a dotted arrow along it. */
export function StrokeHint({ stroke }: StrokeHintProps): ReactElement {
  const colors = useColors();
  const arrowFraction = isClosedStroke(stroke) ? CLOSED_ARROW_FRACTION : 1;
  const start = getPointAtFraction(stroke, 0);
  const tip = getPointAtFraction(stroke, arrowFraction);
  const direction = getStrokeAngle(stroke, arrowFraction);
  const arrowhead = ARROWHEAD_ANGLES.map((angle) =>
    offsetPoint(tip, direction + angle, ARROWHEAD_RADIUS),
  );
  return (
    <>
      <Path
        {...PEN_PROPS}
        d={formatStrokePath(stroke)}
        stroke={colors.ink}
        strokeWidth={0.9}
        strokeDasharray={[1, 2.4]}
      />
      <Path d={formatStrokePath(arrowhead)} fill={colors.ink} />
      <Circle
        cx={start.x * CANVAS_UNITS}
        cy={start.y * CANVAS_UNITS}
        r={DOT_RADIUS}
        fill={colors.success}
        stroke={colors.ink}
        strokeWidth={0.9}
      />
    </>
  );
}
