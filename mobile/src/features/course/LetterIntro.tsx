import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { findLetter } from '@/content/letters';
import type { LetterIntroStep } from '@/domain/course/lesson';
import { TONES } from '@/theme/tones';

import { PlayButton } from '../audio/PlayButton';
import { getLetterTone } from '../letters/getLetterTone';
import { describeLetterSound } from '../letters/letterText';
import { LetterTips } from '../letters/LetterTips';
import { StrokeAnimation } from '../letters/StrokeAnimation';
import { getItemUtterance } from './getItemUtterance';
import { StepFooter } from './StepFooter';
import { StepLayout } from './StepLayout';
import type { StepProps } from './stepProps';

const MIN_DRAWING_SIZE = 136;
const MAX_DRAWING_SIZE = 260;
/** The height of everything else on the screen, at the default text size. */
const RESERVED_HEIGHT = 580;

export function LetterIntro({
  header,
  step,
  onContinue,
}: StepProps<LetterIntroStep>): ReactElement {
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const drawingSize = Math.min(MAX_DRAWING_SIZE, Math.max(MIN_DRAWING_SIZE, freeHeight));
  const letter = findLetter(step.glyph);
  if (!letter) {
    throw new Error(`letters.json has no entry for the intro step with glyph "${step.glyph}".`);
  }
  const tone = getLetterTone(step.glyph);
  return (
    <StepLayout
      header={header}
      title={`Meet the ${tone === 'vowel' ? 'vowel' : 'consonant'} ${step.glyph}`}
      item={step}
      footer={<StepFooter label="Continue" onPress={onContinue} />}
    >
      <Panel className="grow items-center justify-center gap-2 p-3">
        <StrokeAnimation letter={step.glyph} size={drawingSize} />
        <View className="flex-row items-center gap-4">
          <PlayButton utterance={getItemUtterance(step)} size={56} />
          <View className="shrink">
            <AppText
              variant="title"
              color={TONES[tone].textColor}
              accessibilityLabel={describeLetterSound(letter)}
            >
              {letter.sound}
            </AppText>
            <AppText color="muted">
              as in{' '}
              <AppText isKorean weight="bold">
                {step.spokenForm}
              </AppText>{' '}
              ({step.romanization})
            </AppText>
          </View>
        </View>
      </Panel>
      <LetterTips letter={letter} />
    </StepLayout>
  );
}
