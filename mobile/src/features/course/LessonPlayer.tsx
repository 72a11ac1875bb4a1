import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { findLesson } from '@/content/lessons';
import type { Lesson } from '@/domain/course/lesson';
import { getScore, isRunPassed } from '@/domain/course/lessonRun';
import { useStores } from '@/stores/AppContext';

import { formatPercent } from '../formatting/formatText';
import { getSessionHref } from '../session/sessionRoutes';
import { RunPlayer } from './RunPlayer';
import { RunResults } from './RunResults';
import { useLessonRun, type RunController } from './useLessonRun';

type Outcome = Omit<ComponentProps<typeof RunResults>, 'controller'>;

function getOutcome(lesson: Lesson, { run, startRetryRound }: RunController): Outcome {
  if (!isRunPassed(run)) {
    return {
      isSuccess: false,
      title: 'Not there yet',
      message: `You need ${formatPercent(lesson.passThreshold)} to pass. Each mistake you fix adds to your score.`,
      action: { label: 'Retry mistakes', onPress: startRetryRound },
    };
  }
  const nextLesson = findLesson(lesson.id + 1);
  if (!nextLesson) {
    return {
      isSuccess: true,
      title: 'You can read Korean!',
      message: 'That was the whole alphabet. Now put it to work on real words.',
      action: { label: 'Learn words', onPress: () => router.replace(getSessionHref('all')) },
    };
  }
  return {
    isSuccess: true,
    title: `Lesson ${lesson.id} complete!`,
    message: `Next up: ${nextLesson.title}.`,
    action: { label: 'Next lesson', onPress: () => router.replace(`/lesson/${nextLesson.id}`) },
  };
}

export function LessonPlayer({ lesson }: { lesson: Lesson }): ReactElement {
  const { progressStore } = useStores();
  const controller = useLessonRun(lesson, {
    onRoundEnd: (run, durationMs) =>
      progressStore.getState().saveLessonAttempt({
        lessonId: lesson.id,
        score: getScore(run),
        isPassed: isRunPassed(run),
        durationMs,
      }),
  });
  return (
    <RunPlayer kind="lesson" controller={controller}>
      <RunResults controller={controller} {...getOutcome(lesson, controller)} />
    </RunPlayer>
  );
}
