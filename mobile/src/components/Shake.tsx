import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme/tokens';

const OFFSETS = [-10, 10, -6, 6, 0];

interface ShakeProps extends PropsWithChildren {
  /** The children shake each time this becomes true. */
  isActive: boolean;
}

export function Shake({ isActive, children }: ShakeProps): ReactElement {
  const offset = useSharedValue(0);
  useEffect(() => {
    if (isActive) {
      const duration = DURATIONS_MS.slow / OFFSETS.length;
      offset.set(withSequence(...OFFSETS.map((target) => withTiming(target, { duration }))));
    }
  }, [isActive, offset]);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
