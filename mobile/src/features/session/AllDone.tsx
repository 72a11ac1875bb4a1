import type { ReactElement } from 'react';

import { useServices } from '@/stores/AppContext';
import { useProgress } from '@/stores/useProgress';

import { FallbackScreen } from '../shell/FallbackScreen';
import { navigateHome } from '../shell/navigation';
import { describeNextReview } from './describeNextReview';

export function AllDone(): ReactElement {
  const { locale } = useServices();
  const { progress, now } = useProgress();
  const limitNote = progress.settings.newPerDay === 0 ? ' New words are off in Settings.' : '';
  return (
    <FallbackScreen
      icon="mug-hot"
      tone="success"
      title="All done for today"
      message={describeNextReview(progress.cards, now, locale) + limitNote}
      actionLabel="Back to Home"
      onAction={navigateHome}
    />
  );
}
