import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/Row';

export function DrillRow({ subtitle }: { subtitle: string }): ReactElement {
  return (
    <Row
      icon="bullseye"
      tone="warning"
      title="Drill tricky letters"
      subtitle={subtitle}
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
