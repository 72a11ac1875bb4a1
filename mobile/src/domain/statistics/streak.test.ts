import { createDailyTotals } from '../progress/dailyTotals';
import { getBestStreak, getCurrentStreak } from './streak';

const HISTORY = [1, 2, 3, 7, 8].map((day) => ({ ...createDailyTotals(day), reviewCount: 1 }));

it.each([
  ['counts today once it is studied', 8, 2],
  ['survives a today that has not ended', 9, 2],
  ['ends after a whole day without study', 10, 0],
  ['ignores days after today', 3, 3],
  ['is zero before the first day', 0, 0],
])('%s', (_name, today, expectedDayCount) => {
  expect(getCurrentStreak(HISTORY, today)).toBe(expectedDayCount);
});

it('finds the longest run as the best streak', () => {
  expect(getBestStreak(HISTORY)).toBe(3);
});
