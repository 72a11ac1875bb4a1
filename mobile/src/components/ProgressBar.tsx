import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme/tokens';
import { TONES, type Tone } from '@/theme/tones';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  tone?: Tone;
}

const BAR_HEIGHT = 14;

export function ProgressBar({
  fraction,
  accessibilityLabel,
  tone = 'success',
}: ProgressBarProps): ReactElement {
  const percent = Math.min(100, fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: DURATIONS_MS.normal }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="overflow-hidden rounded-full bg-border"
    >
      <Animated.View style={[{ minWidth: percent > 0 ? BAR_HEIGHT : 0 }, fillStyle]}>
        <View
          className={`rounded-full ${TONES[tone].fillClassName}`}
          style={{ height: BAR_HEIGHT }}
        />
      </Animated.View>
    </View>
  );
}
