import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Panel } from '@/components/Panel';
import { useAnnouncement } from '@/components/useAnnouncement';
import { isHomograph } from '@/content/words';
import type { Card } from '@/domain/scheduling/card';
import type { Word } from '@/domain/words/word';
import { DURATIONS_MS } from '@/theme/tokens';

import { getWordUtterance, useAutoplay } from '../audio/audioHooks';
import { VoiceHint } from '../audio/VoiceHint';
import { ExampleSentence, KoreanExample } from '../wordCard/ExampleSentence';
import { Headword } from '../wordCard/Headword';
import { SoundExplanation } from '../wordCard/SoundExplanation';
import { formatMeanings, WordAnswer } from '../wordCard/WordAnswer';
import { Romanization } from './Romanization';

const BADGES = {
  new: { label: 'New word', tone: 'warning' },
  learning: { label: 'Once more', tone: 'vowel' },
  relearning: { label: 'Once more', tone: 'vowel' },
  review: { label: 'Review', tone: 'success' },
  known: { label: 'Known', tone: 'brand' },
} as const;

interface WordFaceProps {
  word: Word;
  card: Card;
  isRevealed: boolean;
}

export function WordFace({ word, card, isRevealed }: WordFaceProps): ReactElement {
  useAutoplay(getWordUtterance(word), isRevealed);
  useAnnouncement(isRevealed ? `${word.spelling}. ${formatMeanings(word)}` : word.spelling);
  // The spelling alone would not say which word is being asked.
  const needsContext = !isRevealed && isHomograph(word);

  return (
    <Panel className="grow gap-3 p-4">
      <View className="flex-row items-center justify-between gap-3">
        <Badge {...BADGES[card.state]} />
        {(isRevealed || needsContext) && (
          <AppText isCompact variant="caption" color="muted">
            {word.pos}
          </AppText>
        )}
      </View>
      <View className="grow items-center justify-center gap-2">
        <View className="items-center">
          <Headword spelling={word.spelling} />
          <Romanization word={word} card={card} />
        </View>
        {needsContext && (
          <View className="mt-2 rounded-tile bg-background px-4 py-3">
            <KoreanExample word={word} />
          </View>
        )}
        {isRevealed && (
          <Animated.View entering={FadeIn.duration(DURATIONS_MS.normal)} style={{ width: '100%' }}>
            <WordAnswer word={word} />
          </Animated.View>
        )}
      </View>
      {isRevealed ? (
        <>
          <VoiceHint utterance={getWordUtterance(word)} />
          <SoundExplanation word={word} />
          <ExampleSentence word={word} />
        </>
      ) : (
        <AppText isCompact variant="caption" color="muted" className="text-center">
          {card.state === 'new' ? 'Try reading it aloud.' : 'Say it aloud. What does it mean?'}
        </AppText>
      )}
    </Panel>
  );
}
