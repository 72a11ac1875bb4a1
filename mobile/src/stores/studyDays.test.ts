import { HOUR_MS, MINUTE_MS } from '@/domain/time/studyDay';

import {
  completeSession,
  getCurrentWordId,
  getToday,
  gradeCurrentCard,
  launchPaidLearner,
  readReviews,
} from '../../test/stores';

it.each([
  ['2027-03-27T12:00+01:00', '2027-03-28T03:59+02:00'],
  ['2027-10-30T12:00+02:00', '2027-10-31T03:59+01:00'],
])('resets the allowance once, at 04:00, across the clock change after %s', async (noon, night) => {
  const { stores, clock } = await launchPaidLearner();
  clock.setTimeZone('Europe/Berlin');
  clock.setTime(noon);
  completeSession(stores);

  clock.setTime(night);
  expect(getToday(stores).newCount).toBe(0);
  clock.advanceTime(MINUTE_MS);
  expect(completeSession(stores)).toHaveLength(10);
  clock.advanceTime(HOUR_MS);
  expect(getToday(stores).newCount).toBe(0);
});

it('keeps the streak and gives no second allowance after a move to Los Angeles', async () => {
  const { stores, clock } = await launchPaidLearner();
  for (let dayIndex = 0; dayIndex < 10; dayIndex += 1) {
    clock.advanceDays(1);
    completeSession(stores);
  }

  clock.setTimeZone('America/Los_Angeles');

  expect(getToday(stores)).toMatchObject({ streakDayCount: 10, newCount: 0 });
  clock.advanceDays(1);
  expect(getToday(stores)).toMatchObject({ streakDayCount: 10, newCount: 0 });
  clock.advanceDays(1);
  expect(getToday(stores)).toMatchObject({ streakDayCount: 10, newCount: 10 });
});

it('logs no elapsed day for a grade after the clock is set back two days', async () => {
  const { stores, clock, sessionActions } = await launchPaidLearner({ newPerDay: 1 });
  sessionActions.startSession(false);
  gradeCurrentCard(stores, 'again');

  clock.advanceDays(-2);
  gradeCurrentCard(stores, 'good');

  expect((await readReviews(stores)).map((review) => review.elapsedDays)).toEqual([0, 0]);
});

it('recovers the real day after a session on a clock set years ahead', async () => {
  const { stores, clock } = await launchPaidLearner();
  clock.advanceDays(1000);
  completeSession(stores);

  clock.advanceDays(-1000);

  expect(getToday(stores).newCount).toBe(10);
});

it('drops queued new cards when the clock returns to a day with no allowance', async () => {
  const { stores, clock, sessionActions } = await launchPaidLearner();
  completeSession(stores, 'easy');
  clock.advanceDays(3);
  sessionActions.startSession(false);

  clock.advanceDays(-3);
  gradeCurrentCard(stores, 'good');

  expect(getCurrentWordId(stores)).toBeUndefined();
  expect(await readReviews(stores)).toHaveLength(10);
});

it('counts a completed lesson toward the streak', async () => {
  const { stores } = await launchPaidLearner();

  const attempt = { lessonId: 1, score: 1, isPassed: true, durationMs: 1000 };
  stores.progressStore.getState().saveLessonAttempt(attempt);

  expect(getToday(stores).streakDayCount).toBe(1);
});
