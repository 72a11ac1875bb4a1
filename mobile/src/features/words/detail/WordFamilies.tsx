import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { TextButton } from '@/components/TextButton';
import { getWordState, type CardTable } from '@/domain/progress/progress';
import { searchWords } from '@/domain/search/searchWords';
import type { Word } from '@/domain/words/word';
import { findWordFamilies, type WordFamily } from '@/domain/words/wordFamilies';
import { formatCount } from '@/features/formatting/formatText';

import { Spinner } from '../Spinner';
import { useSearchIndexes } from '../useSearchIndexes';
import { WordRow } from '../WordRow';
import { HanjaText } from './HanjaText';
import { Section } from './Section';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 10;

interface FamilyPanelProps {
  family: WordFamily;
  cards: CardTable;
}

function FamilyPanel({ family, cards }: FamilyPanelProps): ReactElement {
  const { hanja, syllable, words } = family;
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  return (
    <Panel className="overflow-hidden">
      <View className="flex-row items-center gap-3 px-4 py-3">
        <View className="h-target w-target items-center justify-center rounded-2xl bg-vowel-tint">
          <HanjaText allowFontScaling={false} size={26} color="vowel-text">
            {hanja}
          </HanjaText>
        </View>
        <View className="flex-1">
          <AppText isCompact role="heading" variant="label" weight="heavy">
            The root {syllable}
          </AppText>
          <AppText isCompact variant="caption" color="muted">
            In {formatCount(words.length, 'other word')}
          </AppText>
        </View>
      </View>
      {words.slice(0, rowLimit).map((word) => (
        <View key={word.id} className="border-t border-border">
          <WordRow word={word} state={getWordState(cards, word.id)} />
        </View>
      ))}
      {words.length > rowLimit && (
        <TextButton
          icon="chevron-down"
          label={`More words with ${syllable}`}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
          className="border-t border-border px-4"
        />
      )}
    </Panel>
  );
}

interface WordFamiliesProps {
  word: Word;
  cards: CardTable;
}

/** Renders nothing if no other word shares a Sino-Korean root with `word`. */
export function WordFamilies({ word, cards }: WordFamiliesProps): ReactElement | null {
  const { indexes, isLoading } = useSearchIndexes();
  const families = useMemo(() => {
    const allWords = isLoading ? [] : searchWords(indexes, '');
    return findWordFamilies(word, allWords).filter(({ words }) => words.length > 0);
  }, [word, indexes, isLoading]);

  if (!isLoading && families.length === 0) {
    return null;
  }
  return (
    <Section title="Word families">
      {isLoading && <Spinner accessibilityLabel="Loading word families" />}
      {families.map((family) => (
        <FamilyPanel key={family.hanja} family={family} cards={cards} />
      ))}
    </Section>
  );
}
