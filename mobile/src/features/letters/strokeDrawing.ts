import type { Stroke } from '@/domain/strokes/stroke';

/** Drawings use 100 units a side, because Android rasterizes sub-unit SVG text poorly. */
export const CANVAS_UNITS = 100;
export const CANVAS_VIEW_BOX = `0 0 ${CANVAS_UNITS} ${CANVAS_UNITS}`;

export const PEN_PROPS = {
  fill: 'none',
  strokeWidth: 8,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** Returns SVG path data in canvas units. An empty stroke is a lone move, which draws nothing. */
export function formatStrokePath(stroke: Stroke): string {
  'worklet';
  const pairs = stroke.map(
    ({ x, y }) => `${(x * CANVAS_UNITS).toFixed(1)} ${(y * CANVAS_UNITS).toFixed(1)}`,
  );
  return `M${pairs.join('L') || '0 0'}`;
}
