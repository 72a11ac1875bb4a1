import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FeedbackPanel } from '@/components/FeedbackPanel';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import { Shake } from '@/components/Shake';
import { useAnnouncement } from '@/components/useAnnouncement';
import { loadLevel } from '@/content/words';
import { isRomanizationVisible } from '@/domain/progress/settings';
import { createBuildBlocks, isBuildCorrect } from '@/domain/session/buildExercise';
import { useServices } from '@/stores/AppContext';
import { useSettings } from '@/stores/useProgress';

import { getWordUtterance } from '../audio/audioHooks';
import { PlayButton } from '../audio/PlayButton';
import { formatMeanings } from '../wordCard/WordAnswer';
import { BlockBoard } from './BlockBoard';
import { CardFooter } from './CardFooter';
import type { CardProps } from './cardProps';

const OUTCOME_TONES = { unchecked: 'brand', correct: 'success', wrong: 'danger' } as const;

export interface BuildProps extends CardProps {
  /** The learner has read the feedback that follows `onGrade`. */
  onContinue(): void;
}

export function BuildExercise({
  header,
  word,
  card,
  onGrade,
  onKnown,
  onContinue,
}: BuildProps): ReactElement {
  const { haptics, random } = useServices();
  const { romanizationMode } = useSettings();
  const [blocks] = useState(() => createBuildBlocks(word, loadLevel(word.topikLevel), random));
  const [placedIndexes, setPlacedIndexes] = useState<number[]>([]);
  const [outcome, setOutcome] = useState<keyof typeof OUTCOME_TONES>('unchecked');
  const isComplete = placedIndexes.length === word.syllables.length;
  useAnnouncement(`Put ${word.syllables.length} blocks in order: ${formatMeanings(word)}`);

  function toggleBlock(blockIndex: number): void {
    haptics.playHaptic('selection');
    if (placedIndexes.includes(blockIndex)) {
      setPlacedIndexes(placedIndexes.filter((index) => index !== blockIndex));
    } else if (!isComplete) {
      setPlacedIndexes([...placedIndexes, blockIndex]);
    }
  }

  function checkBuild(): void {
    const placedBlocks = placedIndexes.map((index) => blocks[index] ?? '');
    const isCorrect = isBuildCorrect(word, placedBlocks);
    haptics.playHaptic(isCorrect ? 'success' : 'error');
    setOutcome(isCorrect ? 'correct' : 'wrong');
    onGrade(isCorrect ? 'good' : 'again');
  }

  const footer =
    outcome === 'unchecked' ? (
      <CardFooter card={card} onKnown={onKnown}>
        <Button label="Check" isDisabled={!isComplete} onPress={checkBuild} />
      </CardFooter>
    ) : (
      <FeedbackPanel
        isCorrect={outcome === 'correct'}
        message={
          outcome === 'correct'
            ? `${word.spelling} is said [${word.spokenForm}].`
            : `The right order is ${word.syllables.join(' · ')}.`
        }
        onContinue={onContinue}
      />
    );

  return (
    <Screen header={header} footer={footer}>
      <AppText isCompact role="heading" variant="heading">
        Put the blocks in order
      </AppText>
      <Panel className="flex-row items-center gap-3 p-4">
        <PlayButton utterance={getWordUtterance(word)} size={56} />
        <View className="flex-1">
          <AppText isCompact variant="label" weight="heavy" size={18}>
            {formatMeanings(word)}
          </AppText>
          <AppText isCompact color="muted">
            {isRomanizationVisible(card, romanizationMode) && `${word.romanization} · `}
            {word.pos}
          </AppText>
        </View>
      </Panel>
      <View className="grow justify-center">
        <Shake isActive={outcome === 'wrong'}>
          <BlockBoard
            blocks={blocks}
            slotCount={word.syllables.length}
            placedIndexes={placedIndexes}
            placedTone={OUTCOME_TONES[outcome]}
            isDisabled={outcome !== 'unchecked'}
            onBlockPress={toggleBlock}
          />
        </Shake>
      </View>
    </Screen>
  );
}
