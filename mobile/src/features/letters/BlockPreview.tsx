import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { useChangeAnnouncement } from '@/components/useAnnouncement';
import { getBlockStrokes } from '@/domain/strokes/getBlockStrokes';
import type { Utterance } from '@/stores/audioStore';
import { LETTER_ROLE_TONES } from '@/theme/tones';

import { PlayButton } from '../audio/PlayButton';
import { pronounceBlock } from './pronounceBlock';
import { CANVAS_VIEW_BOX } from './strokeDrawing';
import { StrokePaths } from './StrokePaths';

const DRAWING_HEIGHT_RATIO = 0.2;
const BLOCK_PEN_WIDTH = 5.5;

export function getBlockUtterance(block: string): Utterance {
  return { spokenText: pronounceBlock(block).spokenForm, isCourseItem: true };
}

interface BlockPreviewProps {
  block: string;
}

export function BlockPreview({ block }: BlockPreviewProps): ReactElement {
  const size = useWindowDimensions().height * DRAWING_HEIGHT_RATIO;
  const { spokenForm, romanization } = pronounceBlock(block);
  useChangeAnnouncement(romanization);
  return (
    <Panel className="flex-row items-center gap-2 p-3">
      <Svg aria-hidden width={size} height={size} viewBox={CANVAS_VIEW_BOX}>
        {getBlockStrokes(block).map(({ role, strokes }) => (
          <StrokePaths
            key={role}
            strokes={strokes}
            color={`${LETTER_ROLE_TONES[role]}-edge`}
            penWidth={BLOCK_PEN_WIDTH}
          />
        ))}
      </Svg>
      {/* The minimum height keeps the letters below still when the play button is hidden. */}
      <View className="min-h-36 flex-1 items-center justify-center gap-1.5">
        <View accessible className="items-center">
          <AppText isKorean variant="display" weight="bold">
            {spokenForm === block ? block : `${block} [${spokenForm}]`}
          </AppText>
          <AppText variant="label" color="muted" isCompact>
            {romanization}
          </AppText>
        </View>
        <PlayButton utterance={getBlockUtterance(block)} />
      </View>
    </Panel>
  );
}
