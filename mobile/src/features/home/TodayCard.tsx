import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FittedText } from '@/components/FittedText';
import { TextButton } from '@/components/TextButton';
import type { TodaySummary } from '@/domain/statistics/todaySummary';

import { formatMinutes, formatNumber } from '../formatting/formatText';
import { getSessionHref, getUpgradeHref, type SessionMode } from '../session/sessionRoutes';
import { useSessionAccess } from '../session/useSessionAccess';

const ACCESS_CAPTIONS = {
  paid: 'Today',
  free: 'Today · your first session is free',
  locked: 'Today · upgrade to continue',
};

interface TodayCardProps {
  summary: TodaySummary;
  /** Shown when nothing is left for today. */
  nextReviewText: string | undefined;
}

function Figure({ count, label }: { count: number; label: string }): ReactElement {
  return (
    <View
      accessible
      accessibilityLabel={`${count} ${label}`}
      className="flex-1 rounded-tile bg-brand-raised px-3.5 py-2.5"
    >
      <FittedText variant="title" color="on-fill">
        {formatNumber(count)}
      </FittedText>
      <AppText variant="caption" color="on-fill" isCompact>
        {label}
      </AppText>
    </View>
  );
}

export function TodayCard({ summary, nextReviewText }: TodayCardProps): ReactElement {
  const access = useSessionAccess();
  const { dueCount, newCount, estimatedMinutes, reviewsOnlyMinutes } = summary;
  const note = summary.isLongDay
    ? 'Ten minutes is enough. Stop at any card; the rest will wait.'
    : nextReviewText;

  function openSession(mode: SessionMode): void {
    router.navigate(access === 'locked' ? getUpgradeHref(mode) : getSessionHref(mode));
  }

  return (
    <View className="gap-3 rounded-card border-x-2 border-b-edge border-t-2 border-brand border-b-brand-edge bg-brand p-5">
      <View>
        <AppText isCompact variant="caption" weight="bold" color="on-fill">
          {ACCESS_CAPTIONS[access]}
        </AppText>
        <AppText role="heading" variant="title" color="on-fill">
          {estimatedMinutes > 0 ? `About ${formatMinutes(estimatedMinutes)}` : 'All caught up'}
        </AppText>
        {note !== undefined && (
          <AppText variant="caption" color="on-fill">
            {note}
          </AppText>
        )}
      </View>
      <View className="flex-row gap-3">
        <Figure count={dueCount} label="due for review" />
        <Figure count={newCount} label={newCount === 1 ? 'new word left' : 'new words left'} />
      </View>
      <Button
        label="Start session"
        variant="onBrand"
        icon={access === 'locked' ? 'lock' : 'play'}
        onPress={() => openSession('all')}
      />
      {summary.shouldOfferReviewsOnly && (
        <TextButton
          label={`Reviews only today · ${formatMinutes(reviewsOnlyMinutes, { isShort: true })}`}
          color="on-fill"
          className="-mb-3 -mt-2 py-2"
          onPress={() => openSession('reviews')}
        />
      )}
    </View>
  );
}
