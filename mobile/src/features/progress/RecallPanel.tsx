import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressRing } from '@/components/ProgressRing';
import { RECALL_DAY_COUNT, type Recall } from '@/domain/statistics/summarizeHistory';

import { formatCount, formatNumber, formatPercent } from '../formatting/formatText';
import { ChartPanel } from './ChartPanel';

function RecallRing({ attemptCount, successCount }: Recall): ReactElement {
  const fraction = successCount / attemptCount;
  const percentText = formatPercent(fraction);
  const countText = `${formatNumber(successCount)} of ${formatCount(attemptCount, 'review')} remembered`;
  return (
    <View className="flex-row items-center gap-4">
      <View accessible role="img" accessibilityLabel={`Recall: ${percentText}`}>
        <ProgressRing size={96} fraction={fraction} label={percentText} labelVariant="heading" />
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
