import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TextButton } from '@/components/TextButton';

import { formatCount } from '../formatting/formatText';

export function StreakButton({ dayCount }: { dayCount: number }): ReactElement {
  return (
    <TextButton
      icon="fire"
      color="warning-text"
      label={formatCount(dayCount, 'day')}
      onPress={() => router.navigate('/progress')}
    />
  );
}
