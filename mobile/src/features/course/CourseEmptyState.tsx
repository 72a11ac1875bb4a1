import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { Screen } from '@/components/Screen';

import { navigateToCourse } from './navigateToCourse';

/** Explains why a lesson or a drill cannot start, and links to the course. */
export function CourseEmptyState(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <Screen
      footer={
        <Footer>
          <Button label="Go to the course" onPress={navigateToCourse} />
        </Footer>
      }
    >
      <EmptyState {...props} />
    </Screen>
  );
}
