import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { getLessons } from '@/content/lessons';
import { findDrillIntroSteps } from '@/domain/course/buildDrill';
import { useProgress } from '@/stores/useProgress';

/** Returns the letters that a drill would cover, most missed first. */
export function useDrillLetters(): string[] {
  const { letterMissCounts } = useProgress().progress.course;
  return findDrillIntroSteps(letterMissCounts, getLessons()).map(({ glyph }) => glyph);
}

export function DrillRow({ letters }: { letters: readonly string[] }): ReactElement {
  return (
    <Row
      icon="bullseye"
      tone="warning"
      title="Drill tricky letters"
      subtitle={`Practise ${letters.join(' ')}`}
      onPress={() => router.navigate('/drill')}
    />
  );
}

export function PlaygroundRow(): ReactElement {
  return (
    <Row
      icon="cubes"
      tone="vowel"
      title="Block playground"
      subtitle="Build any block and hear it"
      onPress={() => router.navigate('/playground')}
    />
  );
}
