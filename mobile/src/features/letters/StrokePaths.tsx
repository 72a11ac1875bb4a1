import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Stroke } from '@/domain/strokes/stroke';
import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { formatStrokePath, PEN_PROPS } from './strokeDrawing';

const OUTLINE_OPACITY = 0.22;

interface StrokePathsProps {
  strokes: readonly Stroke[];
  color: ColorName;
  isOutline?: boolean;
  /** In canvas units. */
  penWidth?: number;
}

/** One path for all strokes, so that a translucent outline is no darker where they cross. */
export function StrokePaths({
  strokes,
  color,
  isOutline = false,
  penWidth = PEN_PROPS.strokeWidth,
}: StrokePathsProps): ReactElement | null {
  const colors = useColors();
  if (strokes.length === 0) {
    return null;
  }
  return (
    <Path
      {...PEN_PROPS}
      d={strokes.map(formatStrokePath).join('')}
      stroke={colors[color]}
      strokeWidth={penWidth}
      strokeOpacity={isOutline ? OUTLINE_OPACITY : 1}
    />
  );
}
