import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { useContentWidth } from '@/components/useContentWidth';
import type { Letter } from '@/domain/course/letter';

import { PlayButton } from '../audio/PlayButton';
import { VoiceHint } from '../audio/VoiceHint';
import { describeLetterSound } from './letterText';
import { LetterTips } from './LetterTips';
import { StrokeAnimation } from './StrokeAnimation';

const ANIMATION_WIDTH_RATIO = 0.6;
const MAX_ANIMATION_SIZE = 260;

interface LetterDetailsProps {
  letter: Letter;
}

export function LetterDetails({ letter }: LetterDetailsProps): ReactElement {
  const { glyph, name, nameRomanization, syllable, syllableRomanization, example } = letter;
  const animationSize = Math.min(MAX_ANIMATION_SIZE, useContentWidth() * ANIMATION_WIDTH_RATIO);
  const utterance = { spokenText: syllable, isCourseItem: true };
  return (
    <>
      <Panel className="items-center px-4 pt-3">
        <StrokeAnimation letter={glyph} size={animationSize} />
        <AppText variant="caption" color="muted" className="text-center">
          Named {name} ({nameRomanization})
        </AppText>
        <View className="mt-3 flex-row items-center gap-3 self-stretch border-t border-border py-3">
          <AppText
            variant="title"
            accessibilityLabel={`Sound: ${describeLetterSound(letter)}`}
            className="flex-1"
          >
            {letter.sound}
          </AppText>
          <View className="items-center">
            <AppText isKorean variant="heading" weight="bold">
              {syllable}
            </AppText>
            <AppText variant="small" color="muted">
              {syllableRomanization}
            </AppText>
          </View>
          <PlayButton utterance={utterance} accessibilityLabel={`Play ${syllable}`} />
        </View>
      </Panel>
      <VoiceHint utterance={utterance} />
      <LetterTips letter={letter} />
      <Panel className="flex-row items-center gap-3 px-4 py-3">
        <View className="flex-1">
          <AppText isCompact variant="caption" weight="heavy" color="muted">
            In a word
          </AppText>
          <View className="flex-row flex-wrap items-center gap-x-3">
            <AppText isKorean weight="bold" size={30}>
              {example.spelling}
            </AppText>
            <AppText isCompact color="muted">
              {example.romanization} · {example.meaning}
            </AppText>
          </View>
        </View>
        <PlayButton
          variant="secondary"
          utterance={{ spokenText: example.spokenForm, isCourseItem: true }}
          accessibilityLabel={`Play ${example.spelling}`}
        />
      </Panel>
    </>
  );
}
