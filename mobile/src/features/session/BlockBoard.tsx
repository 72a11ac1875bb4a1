import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { TILE_GAP, TileBoard } from '@/components/TileBoard';
import { useContentWidth } from '@/components/useContentWidth';
import type { Tone } from '@/theme/tones';

const MAX_SLOT_SIZE = 92;
/** Shares of the window's height, which keep the bank in view on a short phone. */
const SLOT_HEIGHT_RATIO = 0.11;
const BANK_GAP_RATIO = 0.035;

interface BlockBoardProps {
  blocks: readonly string[];
  slotCount: number;
  /** Indexes into `blocks`, in the order placed. */
  placedIndexes: readonly number[];
  placedTone: Tone;
  isDisabled: boolean;
  onBlockPress(blockIndex: number): void;
}

export function BlockBoard({
  blocks,
  slotCount,
  placedIndexes,
  placedTone,
  isDisabled,
  onBlockPress,
}: BlockBoardProps): ReactElement {
  const boardWidth = useContentWidth();
  const { height: windowHeight } = useWindowDimensions();
  const size = Math.min(
    MAX_SLOT_SIZE,
    windowHeight * SLOT_HEIGHT_RATIO,
    (boardWidth + TILE_GAP) / slotCount - TILE_GAP,
  );
  const rowLeft = (boardWidth - slotCount * (size + TILE_GAP) + TILE_GAP) / 2;
  const slotFrames = Array.from({ length: slotCount }, (_, index) => ({
    left: rowLeft + index * (size + TILE_GAP),
    top: 0,
    width: size,
    height: size,
  }));
  const tiles = blocks.map((glyph, index) => {
    const slotIndex = placedIndexes.indexOf(index);
    const frame = slotFrames[slotIndex];
    return {
      glyph,
      frame,
      tone: frame ? placedTone : 'neutral',
      accessibilityLabel: frame ? `${glyph}, placed ${slotIndex + 1} of ${slotCount}` : glyph,
    };
  });
  return (
    <TileBoard
      slotFrames={slotFrames}
      bankTop={size + windowHeight * BANK_GAP_RATIO}
      tiles={tiles}
      isDisabled={isDisabled}
      onTilePress={onBlockPress}
    />
  );
}
