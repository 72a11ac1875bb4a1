import { useWindowDimensions } from 'react-native';

/** These match `max-w-2xl` and `px-5` in `Screen`. */
const MAX_SCREEN_WIDTH = 672;
const SCREEN_PADDING = 20;

/** Returns the width available to the children of a `Screen`, without waiting for a layout pass. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_SCREEN_WIDTH) - 2 * SCREEN_PADDING;
}
