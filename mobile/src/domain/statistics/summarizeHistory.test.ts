import fc from 'fast-check';

import { createDailyTotals, type DailyTotals } from '../progress/dailyTotals';
import { MINUTE_MS } from '../time/studyDay';
import { summarizeHistory } from './summarizeHistory';

const TODAY = 100;

function createTotals(studyDay: number, fields: Partial<DailyTotals>) {
  return { ...createDailyTotals(studyDay), reviewCount: 1, ...fields };
}

it('measures recall over today and the 29 days before it', () => {
  const history = [
    createTotals(TODAY - 30, { recallAttemptCount: 100, lapseCount: 100 }),
    createTotals(TODAY - 29, { recallAttemptCount: 10, lapseCount: 1 }),
    createTotals(TODAY, { recallAttemptCount: 5, lapseCount: 2 }),
    createTotals(TODAY + 1, { recallAttemptCount: 100 }),
  ];

  expect(summarizeHistory(history, TODAY).recall).toEqual({ attemptCount: 15, successCount: 12 });
});

it('adds lesson time to review time', () => {
  const totals = createTotals(TODAY, {
    reviewDurationMs: 2 * MINUTE_MS,
    lessonDurationMs: 3 * MINUTE_MS,
  });

  expect(summarizeHistory([totals], TODAY).totalMinutes).toBe(5);
});

it('shows a few seconds of study as one minute, on its own day', () => {
  const { recentMinutes } = summarizeHistory(
    [createTotals(TODAY - 1, { reviewDurationMs: 4000 })],
    TODAY,
  );

  expect(recentMinutes.map((day) => day.value)).toEqual([0, 0, 0, 0, 0, 1, 0]);
});

it('has a total equal to the sum of the chart during the first week', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(60 * MINUTE_MS), { maxLength: 7 }), (durationsMs) => {
      const history = durationsMs.map((reviewDurationMs, index) =>
        createTotals(TODAY - 6 + index, { reviewDurationMs }),
      );
      const { totalMinutes, recentMinutes } = summarizeHistory(history, TODAY);
      expect(recentMinutes.reduce((sum, day) => sum + day.value, 0)).toBe(totalMinutes);
    }),
  );
});
