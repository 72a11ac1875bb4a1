import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import type { LevelSummary, StartedState } from '@/domain/statistics/summarizeCards';
import { WORD_COUNT } from '@/domain/words/wordIds';
import { TONES, type Tone } from '@/theme/tones';

import { formatNumber } from '../formatting/formatText';
import { ChartPanel } from './ChartPanel';

/** A single word still draws a visible segment. */
const MIN_SEGMENT_WIDTH = 6;

const SEGMENTS: { state: StartedState; label: string; tone: Tone }[] = [
  { state: 'known', label: 'known', tone: 'brand' },
  { state: 'review', label: 'in review', tone: 'success' },
  { state: 'learning', label: 'learning', tone: 'warning' },
];

function LevelBar({ level, wordCount, startedWordCount, stateCounts }: LevelSummary): ReactElement {
  const segments = SEGMENTS.filter(({ state }) => stateCounts[state] > 0).map(
    ({ state, label, tone }) => ({
      state,
      tone,
      count: stateCounts[state],
      text: `${formatNumber(stateCounts[state])} ${label}`,
    }),
  );
  const newWordCount = wordCount - startedWordCount;
  const stateTexts = [...segments.map(({ text }) => text), `${formatNumber(newWordCount)} new`];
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
        {segments.map(({ state, tone, count }) => (
          <View
            key={state}
            className={TONES[tone].fillClassName}
            style={{ flex: count, minWidth: MIN_SEGMENT_WIDTH }}
          />
        ))}
        <View style={{ flex: newWordCount }} />
      </View>
      {segments.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5 pt-0.5">
          {segments.map(({ state, tone, text }) => (
            <Badge key={state} tone={tone} label={text} />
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
