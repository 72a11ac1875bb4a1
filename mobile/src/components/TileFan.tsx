import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';

import { Tile } from './Tile';

const POSITIONS: { tone: Tone; rotation: string; offset: number }[] = [
  { tone: 'brand', rotation: '-8deg', offset: 10 },
  { tone: 'vowel', rotation: '0deg', offset: 0 },
  { tone: 'warning', rotation: '8deg', offset: 10 },
];

interface TileFanProps {
  /** Three letters or blocks. */
  glyphs: string;
  size?: number;
}

/** The app's motif, as a decoration. */
export function TileFan({ glyphs, size = 72 }: TileFanProps): ReactElement {
  return (
    <View aria-hidden className="flex-row justify-center gap-2.5 pb-1">
      {POSITIONS.map(({ tone, rotation, offset }, index) => (
        <Animated.View
          key={tone}
          entering={ZoomIn.duration(DURATIONS_MS.slow).delay(index * DURATIONS_MS.fast)}
        >
          <View style={{ marginTop: offset, transform: [{ rotate: rotation }] }}>
            <Tile glyph={glyphs.charAt(index)} size={size} tone={tone} />
          </View>
        </Animated.View>
      ))}
    </View>
  );
}
