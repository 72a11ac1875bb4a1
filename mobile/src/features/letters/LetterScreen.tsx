import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { Footer } from '@/components/Footer';
import { Icon } from '@/components/Icon';
import { RaisedPressable } from '@/components/RaisedPressable';
import { Screen } from '@/components/Screen';
import { TitleHeader } from '@/components/TitleHeader';
import { useChangeAnnouncement } from '@/components/useAnnouncement';
import { findLetter, getLetters } from '@/content/letters';
import type { Letter } from '@/domain/course/letter';

import { useStopAudioOnBlur } from '../audio/audioHooks';
import { navigateBack } from '../shell/navigation';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { LetterDetails } from './LetterDetails';
import { TracingExercise } from './TracingExercise';
import { useTracing } from './useTracing';

const DIRECTIONS = {
  previous: {
    offset: -1,
    label: 'Previous letter',
    icon: 'chevron-left',
    rowClassName: 'flex-row',
  },
  next: {
    offset: 1,
    label: 'Next letter',
    icon: 'chevron-right',
    rowClassName: 'flex-row-reverse',
  },
};

interface AdjacentLetterButtonProps {
  letter: Letter;
  direction: keyof typeof DIRECTIONS;
}

/** Wraps around at both ends of the chart. It replaces the page, so Back returns to the chart. */
function AdjacentLetterButton({ letter, direction }: AdjacentLetterButtonProps): ReactElement {
  const { offset, label, icon, rowClassName } = DIRECTIONS[direction];
  const letters = getLetters();
  const { glyph } = letters.at((letters.indexOf(letter) + offset) % letters.length) ?? letter;
  return (
    <RaisedPressable
      accessibilityLabel={`${label}, ${glyph}`}
      onPress={() => router.setParams({ letter: glyph })}
      className="min-h-14 w-[54px]"
      faceClassName={`items-center justify-center gap-0.5 rounded-tile border-border bg-surface ${rowClassName}`}
    >
      <Icon name={icon} size={13} />
      <AppText isKorean allowFontScaling={false} weight="bold" size={26}>
        {glyph}
      </AppText>
    </RaisedPressable>
  );
}

interface LetterPageProps {
  letter: Letter;
  isTracing: boolean;
  onTracingChange(isTracing: boolean): void;
}

function LetterPage({ letter, isTracing, onTracingChange }: LetterPageProps): ReactElement {
  const tracing = useTracing(letter.glyph);
  useStopAudioOnBlur();

  const modeSelector = (
    <View role="radiogroup" className="flex-row gap-1.5">
      <Choice
        label="Learn"
        isSelected={!isTracing}
        onPress={() => onTracingChange(false)}
        className="min-w-[68px]"
      />
      <Choice
        label="Trace"
        isSelected={isTracing}
        onPress={() => onTracingChange(true)}
        className="min-w-[68px]"
      />
    </View>
  );
  const mainButton = isTracing ? (
    <Button
      label={tracing.isFinished ? 'Trace again' : 'Start over'}
      variant={tracing.isFinished ? 'primary' : 'secondary'}
      isDisabled={tracing.strokeIndex === 0}
      onPress={tracing.restartTracing}
      className="flex-1"
    />
  ) : (
    <Button label="Trace it" onPress={() => onTracingChange(true)} className="flex-1" />
  );

  return (
    <Screen
      header={
        <TitleHeader title={`Letter ${letter.glyph}`} onBack={navigateBack} action={modeSelector} />
      }
      footer={
        <Footer>
          <View className="flex-row gap-2">
            <AdjacentLetterButton letter={letter} direction="previous" />
            {mainButton}
            <AdjacentLetterButton letter={letter} direction="next" />
          </View>
        </Footer>
      }
    >
      {isTracing ? (
        <TracingExercise glyph={letter.glyph} tracing={tracing} />
      ) : (
        <LetterDetails letter={letter} />
      )}
    </Screen>
  );
}

export function LetterScreen(): ReactElement {
  const glyph = useLocalSearchParams<{ letter: string }>().letter;
  const letter = findLetter(glyph);
  const [isTracing, setIsTracing] = useState(false);
  useChangeAnnouncement(`Letter ${glyph}`);
  if (!letter) {
    return <NotFoundScreen />;
  }
  return (
    <>
      {/* From iOS 26 the back swipe starts anywhere on the screen, as a rightward stroke does. */}
      <Stack.Screen options={{ gestureEnabled: !isTracing }} />
      <LetterPage
        key={letter.glyph}
        letter={letter}
        isTracing={isTracing}
        onTracingChange={setIsTracing}
      />
    </>
  );
}
