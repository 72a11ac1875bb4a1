import type { PropsWithChildren, ReactElement } from 'react';

import { Panel } from '@/components/Panel';
import type { CourseItem } from '@/domain/course/lesson';

import { PlayButton } from '../audio/PlayButton';
import { getItemUtterance } from './getItemUtterance';
import { useExerciseSize } from './useExerciseSize';

const HEIGHT_RATIO = 0.6;

/** The question of a graded step: a play button for `item`, then the children. */
export function PromptPanel({
  item,
  children,
}: PropsWithChildren<{ item: CourseItem }>): ReactElement {
  const minHeight = Math.round(useExerciseSize() * HEIGHT_RATIO);
  return (
    <Panel
      className="flex-row flex-wrap content-center items-center justify-center gap-x-5 px-3 py-1"
      style={{ minHeight }}
    >
      <PlayButton utterance={getItemUtterance(item)} size={56} />
      {children}
    </Panel>
  );
}
