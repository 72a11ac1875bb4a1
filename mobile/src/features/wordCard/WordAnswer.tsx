import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Word } from '@/domain/words/word';

import { getWordUtterance } from '../audio/audioHooks';
import { PlayButton } from '../audio/PlayButton';
import { SpokenForm } from './SpokenForm';

interface WordAnswerProps {
  word: Word;
}

/** A semicolon, because one meaning can contain a comma. */
export function formatMeanings(word: Word): string {
  return word.meaningsEn.join('; ');
}

/** What follows the headword: spoken form, audio, meanings and polite form. */
export function WordAnswer({ word }: WordAnswerProps): ReactElement {
  return (
    <View className="items-center gap-2">
      <View className="flex-row flex-wrap items-center justify-center gap-x-3 gap-y-1">
        <SpokenForm word={word} />
        <PlayButton utterance={getWordUtterance(word)} />
      </View>
      <AppText variant="heading" size={22} className="text-center">
        {formatMeanings(word)}
      </AppText>
      {word.politeForm !== undefined && (
        <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
          <AppText variant="caption" color="muted">
            Polite form
          </AppText>
          <AppText isKorean variant="label">
            {word.politeForm}
          </AppText>
        </View>
      )}
    </View>
  );
}
