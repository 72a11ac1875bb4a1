import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { FONT_FAMILIES, FONT_SIZES, LINE_HEIGHT_RATIO, type ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

type Variant = keyof typeof FONT_SIZES;
type Weight = keyof typeof FONT_FAMILIES;

const DEFAULT_WEIGHTS: Record<Variant, Weight> = {
  display: 'heavy',
  title: 'heavy',
  heading: 'heavy',
  label: 'bold',
  body: 'medium',
  caption: 'medium',
  small: 'medium',
};

/** Text in a bar, a control or a narrow column grows less, to leave room for the content. */
export const COMPACT_FONT_SCALE = 1.35;
const MAX_FONT_SCALE = 2;

/** Body text follows the system setting up to 200%. The larger a text already is, the less it grows. */
function getMaxFontScale(size: number, isCompact: boolean): number {
  const maxSize = FONT_SIZES.body * MAX_FONT_SCALE + (size - FONT_SIZES.body) / 4;
  return Math.max(1, Math.min(maxSize / size, isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE));
}

export interface AppTextProps extends TextProps {
  variant?: Variant;
  weight?: Weight;
  color?: ColorName;
  /** Overrides the size of `variant`, for Korean set as a figure. */
  size?: number;
  /** Makes a screen reader use its Korean voice. */
  isKorean?: boolean;
  /** Limits growth to `COMPACT_FONT_SCALE`. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  weight = DEFAULT_WEIGHTS[variant],
  color = 'ink',
  size = FONT_SIZES[variant],
  isKorean = false,
  isCompact = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const textStyle = {
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight],
    fontSize: size,
    lineHeight: Math.ceil(size * LINE_HEIGHT_RATIO),
  };
  return (
    <Text
      accessibilityLanguage={isKorean ? 'ko-KR' : undefined}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={getMaxFontScale(size, isCompact)}
      style={[textStyle, style]}
      {...textProps}
    />
  );
}
