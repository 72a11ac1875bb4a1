import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { TitleHeader } from '@/components/TitleHeader';
import { getLessons } from '@/content/lessons';
import {
  countCompletedLessons,
  getLessonProgress,
  LESSON_COUNT,
} from '@/domain/course/lessonProgress';
import { useProgress } from '@/stores/useProgress';

import { DrillRow, PlaygroundRow, useDrillLetters } from '../letters/PracticeRows';
import { getSessionHref } from '../session/sessionRoutes';
import { LessonRow } from './LessonRow';

function LetterChartButton(): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityLabel="Letter chart"
      onPress={() => router.navigate('/letters')}
      className="min-h-target max-w-36 justify-center active:opacity-60"
    >
      <Badge icon="table-cells" label="Letter chart" />
    </Pressable>
  );
}

function CourseCompleteCard(): ReactElement {
  return (
    <Panel tone="success" className="gap-1 p-4">
      <AppText role="heading" variant="heading">
        You can read Korean
      </AppText>
      <AppText variant="caption">Put it to work on real words, or replay any lesson below.</AppText>
      <Button
        label="Learn words"
        className="mt-2"
        onPress={() => router.navigate(getSessionHref('all'))}
      />
    </Panel>
  );
}

export function CourseScreen(): ReactElement {
  const { course } = useProgress().progress;
  const drillLetters = useDrillLetters();
  return (
    <Screen isTab header={<TitleHeader title="Alphabet" action={<LetterChartButton />} />}>
      {countCompletedLessons(course) === LESSON_COUNT && <CourseCompleteCard />}
      {drillLetters.length > 0 && (
        <RowGroup>
          <DrillRow letters={drillLetters} />
        </RowGroup>
      )}
      {getLessons().map((lesson) => (
        <LessonRow
          key={lesson.id}
          lesson={lesson}
          progress={getLessonProgress(course, lesson.id)}
        />
      ))}
      <RowGroup title="Explore">
        <PlaygroundRow />
        <Row
          icon="ear-listen"
          title="Sound guide"
          subtitle="Why words sound the way they do"
          onPress={() => router.navigate('/guide')}
        />
      </RowGroup>
    </Screen>
  );
}
