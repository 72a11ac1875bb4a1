import { Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, ZoomIn } from 'react-native-reanimated';

import { DURATIONS_MS, MIN_TARGET_SIZE } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';

import { Tile } from './Tile';
import { useContentWidth } from './useContentWidth';

export const TILE_GAP = 8;
const MAX_BANK_TILE_SIZE = 64;
const SPRING = { duration: DURATIONS_MS.normal, dampingRatio: 0.8 };

/** In points, from the top left of the board, which is as wide as the screen's content. */
export interface BoardFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface BoardTile {
  glyph: string;
  accessibilityLabel: string;
  tone: Tone;
  /** The slot that holds the tile. Undefined while it is in the bank. */
  frame: BoardFrame | undefined;
  /** The rest of a tile that spans two slots, such as a wrapped vowel. */
  secondPart?: { glyph: string; frame: BoardFrame };
}

interface TileBoardProps extends PropsWithChildren {
  slotFrames: readonly BoardFrame[];
  bankTop: number;
  tiles: readonly BoardTile[];
  isDisabled: boolean;
  onTilePress(tileIndex: number): void;
}

function getBankFrames(tileCount: number, boardWidth: number, bankTop: number): BoardFrame[] {
  const maxColumnCount = Math.floor((boardWidth + TILE_GAP) / (MIN_TARGET_SIZE + TILE_GAP));
  const columnCount = Math.ceil(tileCount / Math.ceil(tileCount / maxColumnCount));
  const size = Math.min(MAX_BANK_TILE_SIZE, (boardWidth + TILE_GAP) / columnCount - TILE_GAP);
  const pitch = size + TILE_GAP;
  return Array.from({ length: tileCount }, (_, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, tileCount - rowIndex * columnCount);
    const rowLeft = (boardWidth - rowLength * pitch + TILE_GAP) / 2;
    const left = rowLeft + (index % columnCount) * pitch;
    return { left, top: bankTop + rowIndex * pitch, width: size, height: size };
  });
}

interface MovingTileProps extends PropsWithChildren {
  frame: BoardFrame;
}

/** Springs its centre to that of `frame`. */
function MovingTile({ frame, children }: MovingTileProps): ReactElement {
  const centerX = frame.left + frame.width / 2;
  const centerY = frame.top + frame.height / 2;
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(centerX, SPRING) },
      { translateY: withSpring(centerY, SPRING) },
    ],
  }));
  const origin: ViewStyle = {
    position: 'absolute',
    left: -frame.width / 2,
    top: -frame.height / 2,
  };
  return <Animated.View style={[origin, motionStyle]}>{children}</Animated.View>;
}

/** Empty slots above a bank of tiles. The children are drawn over the slots. */
export function TileBoard({
  slotFrames,
  bankTop,
  tiles,
  isDisabled,
  onTilePress,
  children,
}: TileBoardProps): ReactElement {
  const width = useContentWidth();
  const bankFrames = getBankFrames(tiles.length, width, bankTop);
  const height = Math.max(...bankFrames.map((frame) => frame.top + frame.height));
  return (
    <View style={{ width, height }}>
      {slotFrames.map((frame, index) => (
        <View
          key={`slot-${index}`}
          className="absolute rounded-tile border-2 border-dashed border-muted opacity-60"
          style={frame}
        />
      ))}
      {bankFrames.map((frame, index) => (
        <View key={`bank-${index}`} className="absolute rounded-tile bg-border" style={frame} />
      ))}
      {tiles.map(({ glyph, frame, secondPart, ...tile }, index) => {
        const renderPart = (partGlyph: string, partFrame: BoardFrame): ReactElement => (
          <Tile
            {...tile}
            glyph={partGlyph}
            size={partFrame.height}
            width={partFrame.width}
            isDisabled={isDisabled}
            onPress={() => onTilePress(index)}
          />
        );
        const firstFrame = frame ?? (bankFrames[index] as BoardFrame);
        return (
          <Fragment key={index}>
            <MovingTile frame={firstFrame}>{renderPart(glyph, firstFrame)}</MovingTile>
            {secondPart && (
              <MovingTile frame={secondPart.frame}>
                <Animated.View aria-hidden entering={ZoomIn.duration(DURATIONS_MS.normal)}>
                  {renderPart(secondPart.glyph, secondPart.frame)}
                </Animated.View>
              </MovingTile>
            )}
          </Fragment>
        );
      })}
      {children}
    </View>
  );
}
