import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { loadLevel } from '@/content/words';
import type { SoundRuleId } from '@/domain/pronunciation/soundChange';
import { getTodaySummary } from '@/domain/statistics/todaySummary';
import type { Word } from '@/domain/words/word';
import { useProgress } from '@/stores/useProgress';

import { getWordUtterance } from '../audio/audioHooks';
import { PlayButton } from '../audio/PlayButton';
import { SpokenForm } from '../wordCard/SpokenForm';
import { formatMeanings } from '../wordCard/WordAnswer';
import { Spinner } from '../words/Spinner';
import { advanceExampleSearch, startExampleSearch, type ExampleSearch } from './exampleSearch';

const WORD_SIZE = 20;
/** Lets a frame be drawn, and a touch be handled, before each level. */
const LEVEL_DELAY_MS = 20;

/** Searches one level per task, never during a render. Key the calling component by `ruleId`. */
function useExampleSearch(ruleId: SoundRuleId): ExampleSearch {
  const { progress, now } = useProgress();
  const [search, setSearch] = useState(() =>
    startExampleSearch(ruleId, getTodaySummary(progress, now).currentLevel),
  );
  useEffect(() => {
    const [level] = search.pendingLevels;
    if (level === undefined) {
      return undefined;
    }
    // Loading a level and scanning it would together exceed a frame.
    const timeoutIds = [
      setTimeout(() => loadLevel(level)),
      setTimeout(() => setSearch(advanceExampleSearch(search)), LEVEL_DELAY_MS),
    ];
    return () => timeoutIds.forEach(clearTimeout);
  }, [search]);
  return search;
}

interface ExampleRowProps {
  word: Word;
}

function ExampleRow({ word }: ExampleRowProps): ReactElement {
  const meanings = formatMeanings(word);
  return (
    <View className="flex-row items-center border-t border-border pr-3">
      <Pressable
        role="button"
        accessibilityLabel={`${word.spelling}, said ${word.spokenForm}, ${meanings}, level ${word.topikLevel}`}
        onPress={() => router.navigate(`/word/${word.id}`)}
        className="flex-1 flex-row items-center gap-2 px-4 py-3 active:opacity-60"
      >
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText isKorean weight="bold" size={WORD_SIZE}>
              {word.spelling}
            </AppText>
            <SpokenForm word={word} size={WORD_SIZE} />
          </View>
          <AppText isCompact variant="caption" color="muted">
            {meanings} · Level {word.topikLevel}
          </AppText>
        </View>
        <Icon name="chevron-right" size={14} />
      </Pressable>
      <PlayButton
        variant="secondary"
        utterance={getWordUtterance(word)}
        accessibilityLabel={`Play ${word.spelling}`}
      />
    </View>
  );
}

interface ExampleWordsProps {
  ruleId: SoundRuleId;
}

export function ExampleWords({ ruleId }: ExampleWordsProps): ReactElement {
  const { words, pendingLevels } = useExampleSearch(ruleId);
  return (
    <RowGroup title="More words like this">
      {words.map((word) => (
        <ExampleRow key={word.id} word={word} />
      ))}
      {pendingLevels.length > 0 && <Spinner accessibilityLabel="Finding words" />}
    </RowGroup>
  );
}
