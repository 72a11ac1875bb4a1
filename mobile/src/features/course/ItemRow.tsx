import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import type { CourseItem } from '@/domain/course/lesson';

import { PlayButton } from '../audio/PlayButton';
import { getItemUtterance } from './getItemUtterance';

/** A playable block or word with its sound and meaning. */
export function ItemRow({ item }: { item: CourseItem }): ReactElement {
  const { glyph, spokenForm, romanization, meaning } = item;
  return (
    <Panel className="flex-row items-center gap-3.5 py-2.5 pl-4 pr-3">
      {/* The sound and meaning wrap under a long word. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3.5">
        <AppText isKorean weight="bold" size={34}>
          {glyph}
        </AppText>
        <View className="shrink">
          <AppText isCompact variant="label">
            {spokenForm !== glyph && `[${spokenForm}] `}
            {romanization}
          </AppText>
          {meaning !== undefined && (
            <AppText isCompact variant="caption" color="muted">
              {meaning}
            </AppText>
          )}
        </View>
      </View>
      <PlayButton utterance={getItemUtterance(item)} accessibilityLabel={`Play ${romanization}`} />
    </Panel>
  );
}
