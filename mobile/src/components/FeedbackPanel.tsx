import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme/tokens';
import { TONES } from '@/theme/tones';

import { AppText } from './AppText';
import { Button } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Icon } from './Icon';
import { LetterText } from './LetterText';
import { useBottomPadding } from './Screen';
import { useAnnouncement } from './useAnnouncement';

const OUTCOMES = {
  correct: { tone: 'success', icon: 'circle-check', variant: 'primary', title: 'That’s it!' },
  wrong: { tone: 'danger', icon: 'circle-xmark', variant: 'danger', title: 'Not quite' },
} as const;

interface FeedbackPanelProps {
  isCorrect: boolean;
  message: string;
  onContinue(): void;
}

/** Slides up in place of the footer after a graded answer. */
export function FeedbackPanel({
  isCorrect,
  message,
  onContinue,
}: FeedbackPanelProps): ReactElement {
  const { tone, icon, variant, title } = OUTCOMES[isCorrect ? 'correct' : 'wrong'];
  const { tintClassName, textColor } = TONES[tone];
  const bottomPadding = useBottomPadding();

  useAnnouncement(`${title} ${message}`);

  return (
    <Animated.View entering={FadeInDown.duration(DURATIONS_MS.normal)}>
      <View
        className={`gap-1 rounded-t-card px-5 pt-4 ${tintClassName}`}
        style={{ paddingBottom: bottomPadding }}
      >
        <View className="flex-row items-center gap-2">
          <Icon name={icon} size={22} color={textColor} />
          <AppText isCompact variant="heading" color={textColor}>
            {title}
          </AppText>
        </View>
        <LetterText color={textColor} isCompact>
          {message}
        </LetterText>
        <DoubleTapGuard>
          <Button label="Continue" variant={variant} onPress={onContinue} className="mt-3" />
        </DoubleTapGuard>
      </View>
    </Animated.View>
  );
}
