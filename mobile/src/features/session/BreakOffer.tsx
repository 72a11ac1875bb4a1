import { useRef, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useStores } from '@/stores/AppContext';

import { formatCount } from '../formatting/formatText';
import { useSessionAccess } from './useSessionAccess';

interface BreakOfferProps {
  remainingCount: number;
  onFinish(): void;
}

export function BreakOffer({ remainingCount, onFinish }: BreakOfferProps): ReactElement {
  const { sessionStore } = useStores();
  const isVisible = useStore(sessionStore, (state) => state.breakOffer === 'visible');
  const { dismissBreakOffer } = sessionStore.getState();
  const shouldFinish = useRef(false);
  const consequence =
    useSessionAccess() === 'locked'
      ? 'If you stop now, your next session needs an upgrade.'
      : 'Stop now and they will wait for you.';

  return (
    <Dialog
      isVisible={isVisible}
      icon="mug-hot"
      tone="success"
      title="That’s your ten minutes"
      message={`${formatCount(remainingCount, 'card')} to go. ${consequence}`}
      onDismiss={dismissBreakOffer}
      onHidden={() => shouldFinish.current && onFinish()}
    >
      <Button
        label="Finish for today"
        onPress={() => {
          shouldFinish.current = true;
          dismissBreakOffer();
        }}
      />
      <Button label="Keep going" variant="secondary" onPress={dismissBreakOffer} />
    </Dialog>
  );
}
