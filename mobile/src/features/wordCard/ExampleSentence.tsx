import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Word } from '@/domain/words/word';

import { PlayButton } from '../audio/PlayButton';

interface ExampleSentenceProps {
  word: Word;
}

/** The Korean sentence, with the word in bold where it appears as spelled or in its polite form. */
export function KoreanExample({ word }: ExampleSentenceProps): ReactElement {
  const { korean } = word.example;
  const form = [word.politeForm, word.syllables.join('')].find(
    (candidate) => candidate !== undefined && korean.includes(candidate),
  );
  const startIndex = form ? korean.indexOf(form) : 0;
  return (
    <AppText isKorean size={18}>
      {korean.slice(0, startIndex)}
      <AppText size={18} weight="heavy">
        {form}
      </AppText>
      {korean.slice(startIndex + (form?.length ?? 0))}
    </AppText>
  );
}

export function ExampleSentence({ word }: ExampleSentenceProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 pl-1">
      <View className="flex-1">
        <KoreanExample word={word} />
        <AppText variant="caption" color="muted">
          {word.example.english}
        </AppText>
      </View>
      <PlayButton
        variant="secondary"
        accessibilityLabel="Play the example"
        utterance={{ spokenText: word.example.korean }}
      />
    </View>
  );
}
