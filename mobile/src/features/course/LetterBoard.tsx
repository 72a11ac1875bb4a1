import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Tile } from '@/components/Tile';
import { TILE_GAP, TileBoard, type BoardFrame } from '@/components/TileBoard';
import { useContentWidth } from '@/components/useContentWidth';
import type { Assembly } from '@/domain/course/assembly';
import { getBlockLayout, type SlotRole } from '@/domain/course/getBlockLayout';
import type { AnswerResult } from '@/domain/course/lessonRun';
import { DURATIONS_MS } from '@/theme/tokens';
import { LETTER_ROLE_TONES, TONES } from '@/theme/tones';

import { getBoardFrame } from './getBoardFrame';
import { getLetterTiles, SLOT_NAMES } from './getLetterTiles';
import { useExerciseSize } from './useExerciseSize';

const BANK_GAP = 2 * TILE_GAP;

interface SlotLabelProps {
  role: SlotRole;
  frame: BoardFrame;
  /** The second frame of a wrapped vowel, which a screen reader skips. */
  isSecondPart: boolean;
}

function SlotLabel({ role, frame, isSecondPart }: SlotLabelProps): ReactElement {
  return (
    <View aria-hidden={isSecondPart} className="absolute items-center justify-center" style={frame}>
      <AppText
        accessibilityLabel={`Empty ${SLOT_NAMES[role]} slot`}
        variant="small"
        weight="bold"
        allowFontScaling={false}
        color={TONES[LETTER_ROLE_TONES[role]].textColor}
      >
        {SLOT_NAMES[role]}
      </AppText>
    </View>
  );
}

interface LetterBoardProps {
  /** The expected block, which gives the slots their shape. */
  block: string;
  assembly: Assembly;
  result: AnswerResult | null;
  onTilePress(tileId: number): void;
}

export function LetterBoard({
  block,
  assembly,
  result,
  onTilePress,
}: LetterBoardProps): ReactElement {
  const size = useExerciseSize();
  const blockFrame = { left: (useContentWidth() - size) / 2, top: 0, width: size, height: size };
  const emptySlots = getBlockLayout(block)
    .slots.filter(({ role }) => !assembly.tileByRole[role])
    .flatMap(({ role, frames }) =>
      frames.map((frame, index) => ({
        role,
        frame: getBoardFrame(frame, blockFrame),
        isSecondPart: index > 0,
      })),
    );
  return (
    <TileBoard
      slotFrames={emptySlots.map(({ frame }) => frame)}
      bankTop={size + BANK_GAP}
      tiles={getLetterTiles(block, assembly, result, blockFrame)}
      isDisabled={result !== null}
      onTilePress={onTilePress}
    >
      {emptySlots.map((slot, index) => (
        <SlotLabel key={index} {...slot} />
      ))}
      {result?.isCorrect && (
        <Animated.View
          entering={ZoomIn.duration(DURATIONS_MS.normal).delay(DURATIONS_MS.fast)}
          style={[{ position: 'absolute' }, blockFrame]}
        >
          <Tile glyph={block} size={size} tone="success" />
        </Animated.View>
      )}
    </TileBoard>
  );
}
