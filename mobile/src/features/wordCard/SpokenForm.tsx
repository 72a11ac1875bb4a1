import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/AppText';
import { getChangedBlockIndexes } from '@/domain/pronunciation/getChangedBlockIndexes';
import type { Word } from '@/domain/words/word';

interface SpokenFormProps {
  word: Pick<Word, 'spelling' | 'spokenForm'>;
  size?: number;
}

/** The spoken form in brackets. Blocks that differ from the spelling are coloured and underlined. */
export function SpokenForm({ word, size = 30 }: SpokenFormProps): ReactElement {
  const changedIndexes = getChangedBlockIndexes(word);
  return (
    <AppText isKorean weight="bold" size={size} className="shrink">
      [
      {[...word.spokenForm].map((block, index) =>
        changedIndexes.includes(index) ? (
          <Text key={index} className="text-brand-text underline">
            {block}
          </Text>
        ) : (
          block
        ),
      )}
      ]
    </AppText>
  );
}
