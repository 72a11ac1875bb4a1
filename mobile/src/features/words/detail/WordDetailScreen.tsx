import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { Footer } from '@/components/Footer';
import { Screen } from '@/components/Screen';
import { TitleHeader } from '@/components/TitleHeader';
import { useChangeAnnouncement } from '@/components/useAnnouncement';
import { findWord } from '@/content/words';
import { getCard } from '@/domain/progress/progress';
import { isScheduled } from '@/domain/scheduling/card';
import type { Word } from '@/domain/words/word';
import { useStopAudioOnBlur } from '@/features/audio/audioHooks';
import { navigateBack } from '@/features/shell/navigation';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useStores } from '@/stores/AppContext';
import { useProgress } from '@/stores/useProgress';

import { STATE_STYLES } from '../stateStyles';
import { UndoBar } from '../UndoBar';
import { useKnownMarking } from '../useKnownMarking';
import { MoreDefinitions } from './MoreDefinitions';
import { WordFamilies } from './WordFamilies';
import { WordPanel } from './WordPanel';
import { WordProgress } from './WordProgress';
import { useWordQueryReset } from './wordQueries';

function WordDetail({ word }: { word: Word }): ReactElement {
  const { progressStore } = useStores();
  const { progress, now } = useProgress();
  const card = getCard(progress.cards, word.id);
  const { restorableWordIds, previousCards, markKnown, undoMarking, dismissMarking } =
    useKnownMarking(progress.cards);
  useStopAudioOnBlur();
  useWordQueryReset();
  useChangeAnnouncement(`${word.spelling}: ${STATE_STYLES[card.state].label}`);

  // Unmarking makes a card new, so a second tap would discard its schedule; an undo restores it.
  const canUndo = restorableWordIds.length > 0 && isScheduled(getCard(previousCards, word.id));

  function renderAction(): ReactElement {
    if (card.state !== 'known') {
      return (
        <Button icon="check-double" label="Mark as known" onPress={() => markKnown([word.id])} />
      );
    }
    if (canUndo) {
      return <UndoBar wordCount={1} onUndo={undoMarking} onDismiss={dismissMarking} />;
    }
    const unmarkWord = (): void => progressStore.getState().resetWord(word.id);
    return <Button variant="secondary" label="Unmark as known" onPress={unmarkWord} />;
  }

  const stateBadge = <Badge {...STATE_STYLES[card.state]} />;
  return (
    <Screen
      header={<TitleHeader title="Word" onBack={navigateBack} action={stateBadge} />}
      footer={
        <DoubleTapGuard key={`${card.state} ${canUndo}`}>
          <Footer>{renderAction()}</Footer>
        </DoubleTapGuard>
      }
    >
      <WordPanel word={word} />
      <MoreDefinitions wordId={word.id} />
      <WordProgress card={card} now={now} />
      {word.hanja !== undefined && <WordFamilies word={word} cards={progress.cards} />}
    </Screen>
  );
}

export function WordDetailScreen(): ReactElement {
  const word = findWord(useLocalSearchParams<{ id: string }>().id);
  return word ? <WordDetail key={word.id} word={word} /> : <NotFoundScreen />;
}
