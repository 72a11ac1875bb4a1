import type { ReactElement } from 'react';

import { FallbackScreen, type FallbackContent } from '../shell/FallbackScreen';
import { navigateToCourse } from './navigateToCourse';

/** Explains why a lesson or a drill cannot start, and links to the course. */
export function CourseFallbackScreen(content: FallbackContent): ReactElement {
  return <FallbackScreen {...content} actionLabel="Go to the course" onAction={navigateToCourse} />;
}
