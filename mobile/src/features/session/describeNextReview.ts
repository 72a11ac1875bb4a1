import type { CardTable } from '@/domain/progress/progress';
import { findNextDueTime } from '@/domain/scheduling/dueCards';
import type { Moment } from '@/domain/time/studyDay';

import { formatDueTime } from '../formatting/formatDates';

export function describeNextReview(cards: CardTable, now: Moment, locale: string): string {
  const due = findNextDueTime(cards);
  if (due === null) {
    return 'No reviews are scheduled yet.';
  }
  return due <= now.timestamp
    ? 'More reviews are ready whenever you are.'
    : `Your next review is ${formatDueTime(due, now, locale)}.`;
}
