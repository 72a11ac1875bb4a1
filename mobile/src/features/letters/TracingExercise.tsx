import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { useContentWidth } from '@/components/useContentWidth';
import { BORDER_WIDTHS } from '@/theme/tokens';
import { TONES, type Tone } from '@/theme/tones';

import { TracingPad } from './TracingPad';
import type { Tracing } from './useTracing';

/** Leaves room for the header, the feedback and the footer without scrolling. */
const MAX_PAD_HEIGHT_RATIO = 0.45;

interface TracingFeedback {
  tone: Tone;
  icon: string;
  title: string;
  message: string;
}

function getFeedback(glyph: string, tracing: Tracing): TracingFeedback {
  const { strokes, strokeIndex, lastMatch, isFinished } = tracing;
  if (isFinished) {
    const message = 'Trace it again, or try the next letter.';
    return { tone: 'success', icon: 'circle-check', title: `You wrote ${glyph}!`, message };
  }
  const strokeNumber = strokeIndex + 1;
  const instruction = 'Start at the dot and follow the arrow.';
  switch (lastMatch) {
    case 'reversed':
      return {
        tone: 'danger',
        icon: 'right-left',
        title: 'Go the other way',
        message: instruction,
      };
    case 'wrongOrder': {
      const message = `Stroke ${strokeNumber} is next. Start at the dot.`;
      return { tone: 'danger', icon: 'list-ol', title: 'Out of order', message };
    }
    case 'mismatch': {
      const message = 'Follow the whole line without lifting your finger.';
      return { tone: 'danger', icon: 'circle-xmark', title: 'Not quite', message };
    }
    default: {
      const title = `Stroke ${strokeNumber} of ${strokes.length}`;
      return { tone: 'neutral', icon: 'pen', title, message: instruction };
    }
  }
}

interface TracingExerciseProps {
  glyph: string;
  tracing: Tracing;
}

export function TracingExercise({ glyph, tracing }: TracingExerciseProps): ReactElement {
  const maxPadHeight = useWindowDimensions().height * MAX_PAD_HEIGHT_RATIO;
  const padSize = Math.min(useContentWidth() - 2 * BORDER_WIDTHS.side, maxPadHeight);
  const { tone, icon, title, message } = getFeedback(glyph, tracing);
  const { textColor } = TONES[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message, tracing.attemptCount]);

  return (
    <View className="grow justify-center gap-4">
      <Panel tone={tracing.isFinished ? 'success' : 'neutral'} className="self-center">
        <TracingPad glyph={glyph} tracing={tracing} size={padSize} />
      </Panel>
      {/* The minimum height keeps the pad still when the message wraps. */}
      <View className="min-h-24 items-center gap-0.5">
        <View className="flex-row items-center gap-2">
          <Icon name={icon} color={textColor} />
          <AppText isCompact variant="heading" color={textColor} className="shrink">
            {title}
          </AppText>
        </View>
        <AppText isCompact color="muted" className="text-center">
          {message}
        </AppText>
      </View>
    </View>
  );
}
