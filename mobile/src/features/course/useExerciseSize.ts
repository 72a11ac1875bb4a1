import { useWindowDimensions } from 'react-native';

/** At this size the smallest slot, a third of a block, is still a 48 pt target. */
const MIN_SIZE = 164;
const MAX_SIZE = 240;
const WINDOW_HEIGHT_RATIO = 0.27;

/** Returns the base size of an answer area in points, leaving room for feedback on a short phone. */
export function useExerciseSize(): number {
  const size = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  return Math.min(MAX_SIZE, Math.max(MIN_SIZE, size));
}
