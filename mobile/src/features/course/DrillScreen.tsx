import { useState, type ReactElement } from 'react';

import { getLessons } from '@/content/lessons';
import { buildDrill, type Drill } from '@/domain/course/buildDrill';
import { getLessonProgress, type CourseProgress } from '@/domain/course/lessonProgress';
import { getTestedLetters } from '@/domain/course/missedLetters';
import type { RandomSource } from '@/domain/random';
import { useServices, useStores } from '@/stores/AppContext';

import { CourseFallbackScreen } from './CourseFallbackScreen';
import { RunPlayer } from './RunPlayer';
import { RunResults } from './RunResults';
import { useLessonRun } from './useLessonRun';

function buildCourseDrill(course: CourseProgress, random: RandomSource): Drill {
  const lessons = getLessons();
  const completedLessonIds = lessons
    .map(({ id }) => id)
    .filter((id) => getLessonProgress(course, id).state === 'completed');
  return buildDrill({ missCounts: course.letterMissCounts, lessons, completedLessonIds }, random);
}

function DrillPlayer({ drill }: { drill: Drill }): ReactElement {
  const { progressStore } = useStores();
  const controller = useLessonRun(drill, {
    onCorrectAnswer(step) {
      const letters = getTestedLetters(step).filter((letter) => drill.letters.includes(letter));
      progressStore.getState().adjustLetterMisses(letters, -1);
    },
  });
  const hasMistakes = controller.run.missedSteps.length > 0;
  return (
    <RunPlayer kind="drill" controller={controller}>
      <RunResults
        controller={controller}
        isSuccess={!hasMistakes}
        title={hasMistakes ? 'Keep at it!' : 'Drill complete!'}
        message={`You practised ${drill.letters.join(' ')}.`}
        action={
          hasMistakes ? { label: 'Retry mistakes', onPress: controller.startRetryRound } : undefined
        }
      />
    </RunPlayer>
  );
}

export function DrillScreen(): ReactElement {
  const { random } = useServices();
  const { progressStore } = useStores();
  // Built once, because each answer changes the miss counts.
  const [drill] = useState(() =>
    buildCourseDrill(progressStore.getState().progress.course, random),
  );

  if (drill.steps.length === 0) {
    return (
      <CourseFallbackScreen
        icon="bullseye"
        tone="success"
        title="No tricky letters"
        message="Letters you miss in a lesson collect here, ready for a quick drill."
      />
    );
  }
  return <DrillPlayer drill={drill} />;
}
