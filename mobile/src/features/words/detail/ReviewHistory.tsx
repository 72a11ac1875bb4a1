import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import type { Card, ReviewLog } from '@/domain/scheduling/card';
import { formatTimestamp } from '@/features/formatting/formatDates';
import { formatCount } from '@/features/formatting/formatText';
import { GRADE_STYLES } from '@/features/wordCard/gradeStyles';
import { useServices, useStores } from '@/stores/AppContext';

import { Spinner } from '../Spinner';
import { WORD_QUERY_KEY, WORD_QUERY_OPTIONS } from './wordQueries';

const PAGE_SIZE = 5;

const KIND_LABELS = { flip: 'Flashcard', build: 'Built from blocks' };

function ReviewRow({ review }: { review: ReviewLog }): ReactElement {
  const { clock, locale } = useServices();
  const { reviewedAt, kind, scheduledDays, grade } = review;
  const interval = scheduledDays === 0 ? 'minutes' : formatCount(scheduledDays, 'day');
  return (
    <View accessible className="flex-row items-center gap-3 py-1.5">
      <View className="flex-1">
        <AppText isCompact weight="bold">
          {formatTimestamp(reviewedAt, clock.timeZone, 'date', locale)}
        </AppText>
        <AppText isCompact variant="caption" color="muted">
          {KIND_LABELS[kind]} · next in {interval}
        </AppText>
      </View>
      <Badge {...GRADE_STYLES[grade]} />
    </View>
  );
}

interface ReviewHistoryProps {
  card: Card;
}

/** The reviews of `card`, newest first. A page reads only the chunks that hold its reviews. */
export function ReviewHistory({ card }: ReviewHistoryProps): ReactElement {
  const { crashReporter } = useServices();
  const { repository } = useStores().storageStore.getState();
  const history = useInfiniteQuery({
    ...WORD_QUERY_OPTIONS,
    enabled: card.lastReviewId !== null,
    // `lastReview` tells two reviews apart when an undo has freed an id for reuse.
    queryKey: [WORD_QUERY_KEY, card.wordId, 'history', card.lastReviewId, card.lastReview],
    initialPageParam: card.lastReviewId,
    async queryFn({ pageParam: lastReviewId }) {
      try {
        return await repository.readReviewHistory({ ...card, lastReviewId }, PAGE_SIZE);
      } catch (error) {
        // The message of `error` can name a storage key.
        crashReporter.reportError(new Error('Reading the review history failed.'));
        throw error;
      }
    },
    getNextPageParam: (page) => page[PAGE_SIZE - 1]?.previousReviewId,
  });
  const reviews = history.data?.pages.flat() ?? [];

  function renderStatus(): ReactElement | null {
    if (history.isFetching) {
      return <Spinner accessibilityLabel="Loading review history" />;
    }
    // With no page loaded, this loads the first.
    const loadPage = (): void => void history.fetchNextPage();
    if (history.isError) {
      return (
        <Notice
          isAnnounced
          tone="danger"
          icon="triangle-exclamation"
          title="Couldn’t open the history"
        >
          <TextButton
            label="Try again"
            color="danger-text"
            className="-mb-2 self-start"
            onPress={loadPage}
          />
        </Notice>
      );
    }
    if (history.hasNextPage) {
      return <TextButton icon="chevron-down" label="Show earlier" onPress={loadPage} />;
    }
    return reviews.length === 0 ? (
      <AppText variant="caption" color="muted">
        No reviews yet. Each answer you give in a session will appear here.
      </AppText>
    ) : null;
  }

  return (
    <View className="gap-1 border-t border-border px-4 py-3">
      <AppText role="heading" variant="caption" weight="heavy" color="muted">
        Review history
      </AppText>
      {reviews.map((review) => (
        <ReviewRow key={review.id} review={review} />
      ))}
      {renderStatus()}
    </View>
  );
}
