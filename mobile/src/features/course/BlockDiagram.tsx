import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tile } from '@/components/Tile';
import { getBlockLayout, getFrameLetters } from '@/domain/course/getBlockLayout';
import { decomposeSyllable } from '@/domain/hangul/syllable';
import { LETTER_ROLE_TONES } from '@/theme/tones';

import { getBoardFrame } from './getBoardFrame';

const BLOCK_FRAME = { left: 0, top: 0, width: 136, height: 136 };
const RESULT_SIZE = 100;

/** The letters of `block` in their positions and role colours, beside the block itself. */
export function BlockDiagram({ block }: { block: string }): ReactElement {
  const parts = decomposeSyllable(block);
  const { slots } = getBlockLayout(block);
  const letters = slots.map(({ role }) => parts[role]);
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`${letters.join(' and ')} make ${block}`}
      className="flex-row items-center justify-center gap-3"
    >
      <View style={BLOCK_FRAME}>
        {slots.flatMap((slot) =>
          slot.frames.map((frame, index) => {
            const { left, top, width, height } = getBoardFrame(frame, BLOCK_FRAME);
            return (
              <View key={`${slot.role}-${index}`} className="absolute" style={{ left, top }}>
                <Tile
                  glyph={getFrameLetters(slot, parts[slot.role])[index] ?? ''}
                  size={height}
                  width={width}
                  tone={LETTER_ROLE_TONES[slot.role]}
                />
              </View>
            );
          }),
        )}
      </View>
      <Icon name="arrow-right" size={16} />
      <Tile glyph={block} size={RESULT_SIZE} />
    </View>
  );
}
