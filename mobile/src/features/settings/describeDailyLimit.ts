import { estimateDailyLimitCost } from '@/domain/statistics/dailyLimitCost';

import { formatCount } from '../formatting/formatText';

const DAYS_PER_MONTH = 30.4;
const MONTHS_PER_YEAR = 12;

export interface DailyLimitDescription {
  title: string;
  detail: string;
}

export function describeDailyLimit(newPerDay: number, paceMs: number): DailyLimitDescription {
  if (newPerDay === 0) {
    return {
      title: 'Reviews only',
      detail:
        'No new words are added. The words you have started keep coming back, so your sessions get shorter over time.',
    };
  }
  const cost = estimateDailyLimitCost(newPerDay, paceMs);
  const monthCount = Math.round(cost.dayCount / DAYS_PER_MONTH);
  const period = monthCount < MONTHS_PER_YEAR ? formatCount(monthCount, 'month') : 'a year';
  return {
    title: `About ${cost.dailyMinutes} min a day after ${period}`,
    detail: `At your pace the new words take about ${cost.firstDayMinutes} min. They come back, and build up to about ${cost.dailyReviewCount} reviews a day.`,
  };
}
