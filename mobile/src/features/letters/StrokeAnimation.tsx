import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path, Text } from 'react-native-svg';

import { getLabelPoints } from '@/domain/strokes/getLabelPoints';
import { getLetterStrokes } from '@/domain/strokes/getLetterStrokes';
import { getStrokeLength, type Stroke } from '@/domain/strokes/stroke';
import { DURATIONS_MS, FONT_FAMILIES } from '@/theme/tokens';
import { TONES } from '@/theme/tones';
import { useColors } from '@/theme/useColors';

import { formatCount } from '../formatting/formatText';
import { getLetterTone } from './getLetterTone';
import { CANVAS_UNITS, CANVAS_VIEW_BOX, formatStrokePath, PEN_PROPS } from './strokeDrawing';
import { StrokePaths } from './StrokePaths';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The time to draw a stroke as long as the side of the square, beyond the minimum. */
const UNIT_LENGTH_DURATION_MS = 380;
const LABEL_FONT_SIZE = 8;
/** From the centre of a digit to its baseline. */
const LABEL_BASELINE_OFFSET = LABEL_FONT_SIZE * 0.36;

interface AnimatedStrokeProps {
  stroke: Stroke;
  strokeIndex: number;
  /** Fractional: 1.5 is halfway through the second stroke. */
  drawnCount: SharedValue<number>;
  color: string;
}

function AnimatedStroke({
  stroke,
  strokeIndex,
  drawnCount,
  color,
}: AnimatedStrokeProps): ReactElement {
  const length = Math.ceil(getStrokeLength(stroke) * CANVAS_UNITS);
  const animatedProps = useAnimatedProps(() => {
    const fraction = Math.min(1, Math.max(0, drawnCount.get() - strokeIndex));
    // A dash of length 0 would still draw its round cap.
    return { strokeDashoffset: length * (1 - fraction), strokeOpacity: fraction > 0 ? 1 : 0 };
  });
  return (
    <AnimatedPath
      {...PEN_PROPS}
      d={formatStrokePath(stroke)}
      stroke={color}
      strokeDasharray={[length, 2 * length]}
      animatedProps={animatedProps}
    />
  );
}

interface StrokeAnimationProps {
  /** The glyph of one of the 40 letters. */
  letter: string;
  size: number;
}

/** Draws the strokes in order on mount and on a press. Under Reduce Motion it is a static image. */
export function StrokeAnimation({ letter, size }: StrokeAnimationProps): ReactElement {
  const colors = useColors();
  const isStatic = useReducedMotion();
  const tone = getLetterTone(letter);
  const strokes = useMemo(() => getLetterStrokes(letter), [letter]);
  const labelPoints = useMemo(() => getLabelPoints(strokes), [strokes]);
  const drawnCount = useSharedValue(isStatic ? strokes.length : 0);

  // Under Reduce Motion, Reanimated skips to the end of the sequence.
  const playAnimation = useCallback(() => {
    const steps = strokes.map((stroke, index) => {
      const duration = DURATIONS_MS.normal + getStrokeLength(stroke) * UNIT_LENGTH_DURATION_MS;
      return withDelay(DURATIONS_MS.normal, withTiming(index + 1, { duration }));
    });
    drawnCount.set(withSequence(withTiming(0, { duration: 0 }), ...steps));
  }, [drawnCount, strokes]);
  useEffect(playAnimation, [playAnimation]);

  const label = `Stroke order of ${letter}, ${formatCount(strokes.length, 'stroke')}`;
  const drawing = (
    <Svg aria-hidden width={size} height={size} viewBox={CANVAS_VIEW_BOX}>
      <StrokePaths isOutline strokes={strokes} color={tone} />
      {strokes.map((stroke, index) => (
        <AnimatedStroke
          key={`${letter}-${index}`}
          stroke={stroke}
          strokeIndex={index}
          drawnCount={drawnCount}
          color={colors[TONES[tone].textColor]}
        />
      ))}
      {labelPoints.map(({ x, y }, index) => (
        <Text
          key={index}
          x={x * CANVAS_UNITS}
          y={y * CANVAS_UNITS + LABEL_BASELINE_OFFSET}
          fill={colors.muted}
          fontFamily={FONT_FAMILIES.heavy}
          fontSize={LABEL_FONT_SIZE}
          textAnchor="middle"
        >
          {index + 1}
        </Text>
      ))}
    </Svg>
  );

  return isStatic ? (
    <View accessible role="img" accessibilityLabel={label}>
      {drawing}
    </View>
  ) : (
    <Pressable
      role="button"
      accessibilityLabel={label}
      accessibilityHint="Draws the letter again"
      onPress={playAnimation}
      className="active:opacity-60"
    >
      {drawing}
    </Pressable>
  );
}
