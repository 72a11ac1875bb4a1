import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { IconButton } from '@/components/IconButton';
import { StudyHeader } from '@/components/StudyHeader';
import { getWord } from '@/content/words';
import { getCard } from '@/domain/progress/progress';
import type { Card, Grade } from '@/domain/scheduling/card';
import type { Session } from '@/domain/session/session';
import { countRemainingItems, type QueueItem } from '@/domain/session/sessionQueue';
import { useStores } from '@/stores/AppContext';

import { navigateBack } from '../shell/navigation';
import { AllDone } from './AllDone';
import { BreakOffer } from './BreakOffer';
import { BuildCard } from './BuildCard';
import { FlipCard } from './FlipCard';
import { SessionSummary } from './SessionSummary';

interface Presentation {
  id: number;
  item: QueueItem;
  card: Card;
}

function useCurrentPresentation(session: Session): Presentation | undefined {
  const { sessionStore, progressStore } = useStores();
  const id = useStore(sessionStore, (state) => state.presentationId);
  const item = session.queue.current;
  if (!item || session.record.endedAt !== null) {
    return undefined;
  }
  return { id, item, card: getCard(progressStore.getState().progress.cards, item.wordId) };
}

export function SessionCards({ session }: { session: Session }): ReactElement {
  const { answerCard, markCurrentKnown, undoLastAction, finishSession } =
    useStores().sessionStore.getState();
  // A Build is graded at Check, and stays on screen with its feedback until Continue.
  const [checkedBuild, setCheckedBuild] = useState<Presentation>();
  const currentPresentation = useCurrentPresentation(session);
  const presentation = checkedBuild ?? currentPresentation;
  const hasActivity = session.record.reviews > 0 || session.knownCount > 0;

  if (!presentation) {
    return hasActivity ? <SessionSummary session={session} onUndo={undoLastAction} /> : <AllDone />;
  }

  function stopSession(): void {
    setCheckedBuild(undefined);
    finishSession();
  }

  function undoAction(): void {
    setCheckedBuild(undefined);
    undoLastAction();
  }

  const remainingCount = countRemainingItems(session.queue);
  const { reviews } = session.record;
  const cardProps = {
    header: (
      <StudyHeader
        fraction={reviews / (reviews + remainingCount)}
        closeLabel="End session"
        onClose={hasActivity ? stopSession : navigateBack}
        action={
          <DoubleTapGuard>
            <IconButton
              icon="rotate-left"
              accessibilityLabel="Undo"
              isDisabled={!session.undo}
              onPress={undoAction}
            />
          </DoubleTapGuard>
        }
      />
    ),
    word: getWord(presentation.item.wordId),
    card: presentation.card,
    onGrade: (grade: Grade) => answerCard(presentation.id, grade),
    onKnown: () => markCurrentKnown(presentation.id),
  };

  return (
    <>
      {presentation.item.kind === 'flip' ? (
        <FlipCard key={presentation.id} {...cardProps} />
      ) : (
        <BuildCard
          key={presentation.id}
          {...cardProps}
          onGrade={(grade) => {
            setCheckedBuild(presentation);
            cardProps.onGrade(grade);
          }}
          onContinue={() => setCheckedBuild(undefined)}
        />
      )}
      {!checkedBuild && <BreakOffer remainingCount={remainingCount} onFinish={stopSession} />}
    </>
  );
}
