import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { TextButton } from '@/components/TextButton';
import type { Card } from '@/domain/scheduling/card';
import { useStores } from '@/stores/AppContext';

interface ResetProgressProps {
  card: Card;
}

/** The dialog stays mounted after a reset hides the button, so that it can finish closing. */
export function ResetProgress({ card }: ResetProgressProps): ReactElement {
  const { progressStore } = useStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  function resetWord(): void {
    progressStore.getState().resetWord(card.wordId);
    closeDialog();
  }

  return (
    <>
      {card.reps > 0 && (
        <TextButton
          icon="rotate-left"
          label="Reset progress"
          color="danger-text"
          onPress={() => setIsConfirming(true)}
          className="border-t border-border px-4"
        />
      )}
      <Dialog
        isVisible={isConfirming}
        icon="rotate-left"
        tone="danger"
        title="Start this word over?"
        message="It becomes a new word again and leaves your review schedule. Its history is kept."
        onDismiss={closeDialog}
      >
        <Button variant="danger" label="Reset this word" onPress={resetWord} />
        <Button variant="secondary" label="Keep my progress" onPress={closeDialog} />
      </Dialog>
    </>
  );
}
