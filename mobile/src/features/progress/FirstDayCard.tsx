import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Panel } from '@/components/Panel';

import { getSessionHref } from '../session/sessionRoutes';

export function FirstDayCard({ isCourseNext }: { isCourseNext: boolean }): ReactElement {
  return (
    <Panel className="px-3">
      <EmptyState
        icon="seedling"
        tone="success"
        title="Day one starts here"
        message={`${isCourseNext ? 'Finish a lesson' : 'Study one word'} to start your streak and put today on the calendar.`}
      >
        <Button
          label={isCourseNext ? 'Start a lesson' : 'Learn words'}
          onPress={() => router.navigate(isCourseNext ? '/course' : getSessionHref('all'))}
        />
      </EmptyState>
    </Panel>
  );
}
