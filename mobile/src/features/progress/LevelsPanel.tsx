import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import type { CardState } from '@/domain/scheduling/card';
import type { LevelSummary } from '@/domain/statistics/summarizeCards';
import { WORD_COUNT } from '@/domain/words/wordIds';
import { TONES } from '@/theme/tones';

import { formatNumber } from '../formatting/formatText';
import { STATE_STYLES } from '../words/stateStyles';
import { ChartPanel } from './ChartPanel';

/** A single word still draws a visible segment. */
const MIN_SEGMENT_WIDTH = 6;

const SEGMENT_STATES = ['known', 'review', 'relearning', 'learning'] as const;

function LevelBar({ level, wordCount, startedWordCount, stateCounts }: LevelSummary): ReactElement {
  const describeState = (state: CardState): string =>
    `${STATE_STYLES[state].label} ${formatNumber(stateCounts[state])}`;
  const segmentStates = SEGMENT_STATES.filter((state) => stateCounts[state] > 0);
  const stateTexts = [...segmentStates, 'new' as const].map(describeState);
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Level ${level}: ${stateTexts.join(', ')}`}
      className="gap-1.5"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="caption" weight="heavy" color={startedWordCount > 0 ? 'ink' : 'muted'}>
          Level {level}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatNumber(startedWordCount)} of {formatNumber(wordCount)}
        </AppText>
      </View>
      <View
        className={`flex-row overflow-hidden rounded-full bg-border ${startedWordCount > 0 ? 'h-3.5' : 'h-1.5'}`}
      >
        {segmentStates.map((state) => (
          <View
            key={state}
            className={TONES[STATE_STYLES[state].tone].fillClassName}
            style={{ flex: stateCounts[state], minWidth: MIN_SEGMENT_WIDTH }}
          />
        ))}
        <View style={{ flex: stateCounts.new }} />
      </View>
      {segmentStates.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5 pt-0.5">
          {segmentStates.map((state) => (
            <Badge key={state} tone={STATE_STYLES[state].tone} label={describeState(state)} />
          ))}
        </View>
      )}
    </View>
  );
}

interface LevelsPanelProps {
  levels: readonly LevelSummary[];
  startedWordCount: number;
}

export function LevelsPanel({ levels, startedWordCount }: LevelsPanelProps): ReactElement {
  return (
    <ChartPanel
      icon="layer-group"
      tone="success"
      title="Words by level"
      subtitle={`${formatNumber(startedWordCount)} of ${formatNumber(WORD_COUNT)} started`}
    >
      <View className="gap-3">
        {levels.map((summary) => (
          <LevelBar key={summary.level} {...summary} />
        ))}
      </View>
    </ChartPanel>
  );
}
