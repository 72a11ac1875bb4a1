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

/** Text scales with the system setting up to 200%, but large text stops at this size. */
const MAX_SCALED_FONT_SIZE = 40;
const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: Variant;
  weight?: Weight;
  color?: ColorName;
  /** Overrides the size of `variant`, for Korean set as a figure. */
  size?: number;
  /** Makes a screen reader use its Korean voice. */
  isKorean?: boolean;
}

export function AppText({
  variant = 'body',
  weight = DEFAULT_WEIGHTS[variant],
  color = 'ink',
  size = FONT_SIZES[variant],
  isKorean = false,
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
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, Math.max(1, MAX_SCALED_FONT_SIZE / size))}
      style={[textStyle, style]}
      {...textProps}
    />
  );
}
