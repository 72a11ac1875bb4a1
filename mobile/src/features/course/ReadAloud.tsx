import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { FittedText } from '@/components/FittedText';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useContentWidth } from '@/components/useContentWidth';
import type { ReadStep } from '@/domain/course/lesson';
import { DURATIONS_MS } from '@/theme/tokens';

import { PlayButton } from '../audio/PlayButton';
import { SpokenForm } from '../wordCard/SpokenForm';
import { getItemUtterance } from './getItemUtterance';
import { StepFooter } from './StepFooter';
import { StepLayout } from './StepLayout';
import type { StepProps } from './stepProps';

const MAX_FONT_SIZE = 88;
/** The panel's horizontal padding and borders. */
const PANEL_INSET = 36;

function Reading({ step }: { step: ReadStep }): ReactElement {
  const { glyph, spokenForm, romanization, meaning } = step;
  useAnnouncement(`${romanization}. ${meaning ?? ''}`);
  return (
    <Animated.View entering={FadeIn.duration(DURATIONS_MS.normal)}>
      <View className="items-center gap-1">
        {spokenForm !== glyph && <SpokenForm word={{ spelling: glyph, spokenForm }} size={24} />}
        <FittedText variant="title" color="brand-text" className="text-center">
          {romanization}
        </FittedText>
        <AppText color="muted" className="mb-2 text-center">
          {meaning}
        </AppText>
        <PlayButton utterance={getItemUtterance(step)} size={56} />
      </View>
    </Animated.View>
  );
}

export function ReadAloud({ header, step, onContinue }: StepProps<ReadStep>): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const textWidth = useContentWidth() - PANEL_INSET;
  const fontSize = Math.min(MAX_FONT_SIZE, Math.floor(textWidth / step.glyph.length));
  const footer = isRevealed ? (
    <StepFooter label="Continue" onPress={onContinue} />
  ) : (
    <StepFooter label="Check my reading" onPress={() => setIsRevealed(true)} />
  );
  return (
    <StepLayout
      header={header}
      title="Read this out loud"
      item={step}
      isAudioRevealed={isRevealed}
      footer={footer}
    >
      <Panel className="grow items-center justify-center gap-2 p-4">
        <AppText isKorean weight="bold" size={fontSize}>
          {step.glyph}
        </AppText>
        {/* The minimum height keeps the word still when the reading appears. */}
        <View className="min-h-40 justify-center self-stretch">
          {isRevealed ? (
            <Reading step={step} />
          ) : (
            <View className="items-center gap-2">
              <Icon name="comment-dots" size={26} />
              <AppText color="muted" className="text-center">
                Say it first, one block at a time. Then listen and compare.
              </AppText>
            </View>
          )}
        </View>
      </Panel>
      {isRevealed && step.note !== undefined && (
        <Notice icon="lightbulb" title="Good to know" message={step.note} />
      )}
    </StepLayout>
  );
}
