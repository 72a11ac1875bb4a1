import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Panel } from '@/components/Panel';
import type { Word } from '@/domain/words/word';
import { getWordUtterance } from '@/features/audio/audioHooks';
import { VoiceHint } from '@/features/audio/VoiceHint';
import { ExampleSentence } from '@/features/wordCard/ExampleSentence';
import { Headword } from '@/features/wordCard/Headword';
import { SoundExplanation } from '@/features/wordCard/SoundExplanation';
import { WordAnswer } from '@/features/wordCard/WordAnswer';

import { HanjaText } from './HanjaText';

interface WordPanelProps {
  word: Word;
}

export function WordPanel({ word }: WordPanelProps): ReactElement {
  return (
    <Panel className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Badge tone="vowel" label={`TOPIK level ${word.topikLevel}`} />
        <AppText isCompact variant="caption" color="muted" className="shrink">
          {word.pos}
        </AppText>
      </View>
      <View className="items-center">
        <Headword spelling={word.spelling} />
        <View className="flex-row flex-wrap items-center justify-center gap-x-3">
          <AppText size={18} color="muted" className="shrink text-center">
            {word.romanization}
          </AppText>
          {word.hanja !== undefined && (
            <HanjaText size={18} color="muted">
              {word.hanja}
            </HanjaText>
          )}
        </View>
      </View>
      <WordAnswer word={word} />
      <VoiceHint utterance={getWordUtterance(word)} />
      <SoundExplanation word={word} />
      <ExampleSentence word={word} />
    </Panel>
  );
}
