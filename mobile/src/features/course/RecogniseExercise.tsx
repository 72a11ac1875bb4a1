import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RaisedPressable } from '@/components/RaisedPressable';
import { Shake } from '@/components/Shake';
import { useContentWidth } from '@/components/useContentWidth';
import type { RecogniseStep } from '@/domain/course/lesson';
import { shuffleOptions } from '@/domain/course/shuffleOptions';
import { useServices } from '@/stores/AppContext';
import { TONES } from '@/theme/tones';

import { AnswerFooter } from './AnswerFooter';
import { PromptPanel } from './PromptPanel';
import { StepLayout } from './StepLayout';
import type { GradedStepProps } from './stepProps';
import { useExerciseSize } from './useExerciseSize';

const OPTION_GAP = 12;
const OPTION_INSET = 20;
const OPTION_HEIGHT_RATIO = 0.55;
const OPTION_FONT_RATIO = 0.46;

const OPTION_STYLES = {
  idle: { tone: 'neutral', icon: undefined },
  selected: { tone: 'brand', icon: 'circle-dot' },
  correct: { tone: 'success', icon: 'circle-check' },
  wrong: { tone: 'danger', icon: 'circle-xmark' },
} as const;

type OptionState = keyof typeof OPTION_STYLES;

interface OptionProps {
  glyph: string;
  state: OptionState;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function Option({ glyph, state, isSelected, isDisabled, onPress }: OptionProps): ReactElement {
  const width = Math.floor((useContentWidth() - OPTION_GAP) / 2);
  const height = Math.round(useExerciseSize() * OPTION_HEIGHT_RATIO);
  const fontSize = Math.min(height * OPTION_FONT_RATIO, (width - OPTION_INSET) / glyph.length);
  const { tone, icon } = OPTION_STYLES[state];
  const { outlineClassName, textColor } = TONES[tone];
  return (
    <Shake isActive={state === 'wrong'}>
      <RaisedPressable
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={glyph}
        accessibilityLanguage="ko-KR"
        disabled={isDisabled}
        onPress={onPress}
        style={{ width, height }}
        faceClassName={`items-center justify-center rounded-tile ${outlineClassName}`}
      >
        <AppText allowFontScaling={false} weight="bold" color={textColor} size={fontSize}>
          {glyph}
        </AppText>
        <View className="absolute right-2 top-2">
          {icon && <Icon name={icon} size={16} color={textColor} />}
        </View>
      </RaisedPressable>
    </Shake>
  );
}

export function RecogniseExercise({
  header,
  ...answerProps
}: GradedStepProps<RecogniseStep>): ReactElement {
  const { step, result } = answerProps;
  const { haptics, random } = useServices();
  const [options] = useState(() => shuffleOptions(step, random));
  const [selectedOption, setSelectedOption] = useState<string>();

  function getOptionState(option: string): OptionState {
    if (!result) return option === selectedOption ? 'selected' : 'idle';
    if (option === step.glyph) return 'correct';
    return option === result.answer ? 'wrong' : 'idle';
  }

  function selectOption(option: string): void {
    haptics.playHaptic('selection');
    setSelectedOption(option);
  }

  return (
    <StepLayout
      header={header}
      title="Which one sounds like this?"
      item={step}
      footer={<AnswerFooter {...answerProps} answer={selectedOption} />}
    >
      <PromptPanel item={step}>
        <AppText variant="display">{step.romanization}</AppText>
      </PromptPanel>
      <View role="radiogroup" className="flex-row flex-wrap" style={{ gap: OPTION_GAP }}>
        {options.map((option) => (
          <Option
            key={option}
            glyph={option}
            state={getOptionState(option)}
            isSelected={option === selectedOption}
            isDisabled={result !== null}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </StepLayout>
  );
}
