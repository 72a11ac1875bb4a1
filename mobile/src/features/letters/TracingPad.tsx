import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import type { Stroke } from '@/domain/strokes/stroke';
import { DURATIONS_MS } from '@/theme/tokens';
import { TONES } from '@/theme/tones';
import { useColors } from '@/theme/useColors';

import { getLetterTone } from './getLetterTone';
import { CANVAS_VIEW_BOX, formatStrokePath, PEN_PROPS } from './strokeDrawing';
import { StrokeHint } from './StrokeHint';
import { StrokePaths } from './StrokePaths';
import type { Tracing } from './useTracing';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const INK_WIDTH = 5;
/** Bounds the work per frame. It is 15 seconds of movement at 120 Hz; later points are dropped. */
const MAX_POINT_COUNT = 1800;
const CENTER_LINES_PATH = 'M50 3V97M3 50H97';

interface TracingPadProps {
  glyph: string;
  tracing: Tracing;
  size: number;
}

/** The ink stays on the UI thread. React receives a stroke only when the finger lifts. */
export function TracingPad({ glyph, tracing, size }: TracingPadProps): ReactElement {
  const { strokes, strokeIndex, isFinished, submitStroke } = tracing;
  const colors = useColors();
  const tone = getLetterTone(glyph);
  const touchPoints = useSharedValue<Stroke>([]);
  const inkOpacity = useSharedValue(0);

  function appendPoint({ x, y }: { x: number; y: number }): void {
    'worklet';
    if (touchPoints.get().length < MAX_POINT_COUNT) {
      touchPoints.set([...touchPoints.get(), { x: x / size, y: y / size }]);
    }
  }

  // With no minimum distance, the pan activates before the scroll view's gesture and cancels it.
  const panGesture = Gesture.Pan()
    .withTestId('tracing-pad')
    .enabled(!isFinished)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => {
      touchPoints.set([]);
      inkOpacity.set(1);
      appendPoint(event);
    })
    .onUpdate(appendPoint)
    .onEnd((event, isCompleted) => {
      if (isCompleted) {
        appendPoint(event);
        scheduleOnRN(submitStroke, touchPoints.get());
      }
    })
    .onFinalize(() => {
      inkOpacity.set(withTiming(0, { duration: DURATIONS_MS.slow }));
    });

  const inkProps = useAnimatedProps(() => ({
    d: formatStrokePath(touchPoints.get()),
    strokeOpacity: inkOpacity.get(),
  }));
  const expectedStroke = strokes[strokeIndex];

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        collapsable={false}
        role="img"
        accessibilityLabel={`Tracing pad for ${glyph}`}
      >
        <Svg aria-hidden pointerEvents="none" width={size} height={size} viewBox={CANVAS_VIEW_BOX}>
          <Path
            d={CENTER_LINES_PATH}
            stroke={colors.border}
            strokeWidth={0.5}
            strokeDasharray={[2, 2]}
          />
          <StrokePaths isOutline strokes={strokes} color={tone} />
          <StrokePaths
            strokes={strokes.slice(0, strokeIndex)}
            color={TONES[isFinished ? 'success' : tone].textColor}
          />
          {expectedStroke && <StrokeHint stroke={expectedStroke} />}
          <AnimatedPath
            {...PEN_PROPS}
            stroke={colors[tone]}
            strokeWidth={INK_WIDTH}
            animatedProps={inkProps}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
