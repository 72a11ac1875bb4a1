import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { Screen } from '@/components/Screen';
import { useServices } from '@/stores/AppContext';
import { useProgress } from '@/stores/useProgress';

import { navigateHome } from '../shell/navigation';
import { describeNextReview } from './describeNextReview';

export function AllDone(): ReactElement {
  const { locale } = useServices();
  const { progress, now } = useProgress();
  const limitNote = progress.settings.newPerDay === 0 ? ' New words are off in Settings.' : '';
  return (
    <Screen
      footer={
        <Footer>
          <Button label="Back to Home" onPress={navigateHome} />
        </Footer>
      }
    >
      <EmptyState
        icon="mug-hot"
        tone="success"
        title="All done for today"
        message={describeNextReview(progress.cards, now, locale) + limitNote}
      />
    </Screen>
  );
}
