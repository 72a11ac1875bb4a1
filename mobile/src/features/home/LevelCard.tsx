import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { ProgressBar } from '@/components/ProgressBar';
import { TextButton } from '@/components/TextButton';
import type { TodaySummary } from '@/domain/statistics/todaySummary';
import type { TopikLevel } from '@/domain/words/word';
import { getLevelWordCount } from '@/domain/words/wordIds';

import { formatNumber } from '../formatting/formatText';

interface LevelCardProps {
  summary: TodaySummary;
  startLevel: TopikLevel;
}

export function LevelCard({ summary, startLevel }: LevelCardProps): ReactElement {
  const { currentLevel, startedWordCount, isListFinished } = summary;
  const wordCount = getLevelWordCount(currentLevel);
  return (
    <Panel className="gap-2.5 px-4 pb-1 pt-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" variant="label" weight="heavy">
          Level {currentLevel}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatNumber(startedWordCount)} of {formatNumber(wordCount)} words
        </AppText>
      </View>
      <ProgressBar
        fraction={startedWordCount / wordCount}
        accessibilityLabel={`Level ${currentLevel} words started`}
      />
      {isListFinished && (
        <AppText variant="caption" color="muted">
          {startLevel === 1
            ? 'You have met every word on the list. Reviews keep them fresh.'
            : 'You have reached the end of the list. Lower your starting level in Settings to pick up earlier words.'}
        </AppText>
      )}
      <TextButton
        label="Browse words"
        icon="book"
        className="-mt-1.5 self-start"
        onPress={() => router.navigate('/words')}
      />
    </Panel>
  );
}
