import fc from 'fast-check';

import { MAX_NEW_PER_DAY } from '../progress/settings';
import { estimateDailyLimitCost } from './dailyLimitCost';

it('grows 10 new cards a day to 120 reviews a day within a year', () => {
  expect(estimateDailyLimitCost(10, 8000)).toEqual({
    dayCount: 365,
    dailyReviewCount: 120,
    dailyMinutes: 16,
    firstDayMinutes: 3,
  });
});

it('takes half the minutes at twice the pace', () => {
  expect(estimateDailyLimitCost(10, 4000).dailyMinutes).toBe(8);
});

it('peaks when the word list ends, if that is within a year', () => {
  expect(estimateDailyLimitCost(50, 8000)).toMatchObject({ dayCount: 213, dailyReviewCount: 484 });
});

it('costs nothing at a limit of 0', () => {
  expect(estimateDailyLimitCost(0, 8000)).toMatchObject({ dailyMinutes: 0, firstDayMinutes: 0 });
});

it('gives more reviews for each higher limit', () => {
  const getReviewCount = (limit: number) => estimateDailyLimitCost(limit, 8000).dailyReviewCount;
  fc.assert(
    fc.property(fc.nat(MAX_NEW_PER_DAY - 1), (limit) => {
      expect(getReviewCount(limit + 1)).toBeGreaterThan(getReviewCount(limit));
    }),
  );
});
