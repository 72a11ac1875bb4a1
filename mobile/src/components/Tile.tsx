import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { RaisedPressable } from './RaisedPressable';

const BLOCK_FONT_RATIO = 0.5;
/** The font draws a lone letter smaller than a block. */
const LETTER_FONT_RATIO = 0.68;
const LETTER_PATTERN = /^[ㄱ-ㅣ]$/;

interface TileProps {
  /** One letter or one block. */
  glyph: string;
  /** The height in points, and the width unless `width` is given. */
  size: number;
  width?: number;
  tone?: Tone;
  /** Makes the tile a button. */
  onPress?(): void;
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export function Tile({
  glyph,
  size,
  width = size,
  tone = 'neutral',
  onPress,
  accessibilityLabel = glyph,
  isDisabled = false,
}: TileProps): ReactElement {
  const { outlineClassName, textColor } = TONES[tone];
  const faceClassName = `items-center justify-center rounded-tile ${outlineClassName}`;
  const fontRatio = LETTER_PATTERN.test(glyph) ? LETTER_FONT_RATIO : BLOCK_FONT_RATIO;
  const label = (
    <AppText
      isKorean
      allowFontScaling={false}
      weight="bold"
      color={textColor}
      size={Math.round(Math.min(size, width) * fontRatio)}
    >
      {glyph}
    </AppText>
  );

  if (!onPress) {
    return (
      <View
        className={`border-x-2 border-b-edge border-t-2 ${faceClassName}`}
        style={{ width, height: size }}
      >
        {label}
      </View>
    );
  }
  return (
    <RaisedPressable
      accessibilityLabel={accessibilityLabel}
      accessibilityLanguage={accessibilityLabel === glyph ? 'ko-KR' : undefined}
      disabled={isDisabled}
      onPress={onPress}
      faceClassName={`shrink ${faceClassName}`}
      style={{ width, height: size }}
    >
      {label}
    </RaisedPressable>
  );
}
