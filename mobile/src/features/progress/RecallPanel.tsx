import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { AppText } from '@/components/AppText';
import { RECALL_DAY_COUNT, type Recall } from '@/domain/statistics/summarizeHistory';
import { useColors } from '@/theme/useColors';

import { formatCount, formatNumber } from '../formatting/formatText';
import { ChartPanel } from './ChartPanel';

function RecallRing({ attemptCount, successCount }: Recall): ReactElement {
  const colors = useColors();
  const percent = Math.round((100 * successCount) / attemptCount);
  const countText = `${formatNumber(successCount)} of ${formatCount(attemptCount, 'review')} remembered`;
  return (
    <View className="flex-row items-center gap-4">
      <View accessible role="img" accessibilityLabel={`Recall: ${percent}%`}>
        <CircularProgress
          size={96}
          width={12}
          rotation={0}
          lineCap={percent > 0 ? 'round' : 'butt'}
          fill={percent}
          tintColor={colors.success}
          backgroundColor={colors.border}
        >
          {() => (
            <AppText variant="heading" allowFontScaling={false}>
              {percent}%
            </AppText>
          )}
        </CircularProgress>
      </View>
      <AppText isCompact weight="bold" className="flex-1">
        {countText}
      </AppText>
    </View>
  );
}

export function RecallPanel({ recall }: { recall: Recall }): ReactElement {
  const hasAttempts = recall.attemptCount > 0;
  return (
    <ChartPanel
      icon="bullseye"
      tone="success"
      title="Recall"
      subtitle={
        hasAttempts
          ? `Last ${RECALL_DAY_COUNT} days`
          : 'Review a word from an earlier day to see how much you remember.'
      }
    >
      {hasAttempts && (
        <>
          <RecallRing {...recall} />
          <AppText variant="caption" color="muted">
            Reviews are timed for about 90%, so forgetting a few is part of the plan.
          </AppText>
        </>
      )}
    </ChartPanel>
  );
}
