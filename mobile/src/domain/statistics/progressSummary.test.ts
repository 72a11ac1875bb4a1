import fc from 'fast-check';

import type { AppStores } from '@/stores/createStores';

import {
  completeSession,
  getCurrentWordId,
  getProgress,
  gradeCurrentCard,
  launchPaidLearner,
  readReviews,
  readSnapshot,
} from '../../../test/stores';
import { GRADES } from '../scheduling/card';
import { HOUR_MS, MINUTE_MS } from '../time/studyDay';
import { getProgressSummary } from './progressSummary';

function getSummary(stores: AppStores) {
  return getProgressSummary(getProgress(stores), stores.progressStore.getState().getNow());
}

/** Two words are in review, and both are due. */
async function launchReturningLearner() {
  const learner = await launchPaidLearner({ newPerDay: 2 });
  completeSession(learner.stores, 'easy');
  learner.clock.advanceDays(20);
  learner.sessionActions.startSession(false);
  return learner;
}

it.each([
  ['one day for 23:00 and 03:59', '2027-03-02T03:59+09:00', 1],
  ['two days for 23:00 and 04:00', '2027-03-02T04:00+09:00', 2],
])('counts %s', async (_name, secondGradeTime, expectedDayCount) => {
  const { stores, clock, sessionActions } = await launchPaidLearner();
  clock.setTime('2027-03-01T23:00+09:00');
  sessionActions.startSession(false);
  gradeCurrentCard(stores, 'good');

  clock.setTime(secondGradeTime);
  gradeCurrentCard(stores, 'good');

  expect(getSummary(stores)).toMatchObject({
    studiedDayCount: expectedDayCount,
    bestStreakDayCount: expectedDayCount,
  });
});

it("moves today's minutes to yesterday at 04:00", async () => {
  const { stores, clock, sessionActions } = await launchPaidLearner();
  clock.setTime('2027-03-02T03:57+09:00');
  sessionActions.startSession(false);
  clock.advanceTime(2 * MINUTE_MS);
  gradeCurrentCard(stores, 'good');
  const getLastTwoDays = () =>
    getSummary(stores)
      .recentMinutes.slice(-2)
      .map((day) => day.value);
  expect(getLastTwoDays()).toEqual([0, 2]);

  clock.advanceTime(MINUTE_MS);

  expect(getLastTwoDays()).toEqual([2, 0]);
});

it('counts a forgotten review, but not a new word, against recall', async () => {
  const { stores } = await launchReturningLearner();

  gradeCurrentCard(stores, 'good');
  gradeCurrentCard(stores, 'again');
  gradeCurrentCard(stores, 'again');

  expect(getSummary(stores).recall).toEqual({ attemptCount: 2, successCount: 1 });
});

it.each(GRADES)("restores every figure when a day's first grade, %s, is undone", async (grade) => {
  const { stores, clock, sessionActions } = await launchReturningLearner();
  const expectedSummary = getSummary(stores);
  clock.advanceTime(MINUTE_MS);
  gradeCurrentCard(stores, grade);
  expect(getSummary(stores).studiedDayCount).toBe(2);

  sessionActions.undoLastAction();

  expect(getSummary(stores)).toEqual(expectedSummary);
});

it('removes a grade from its own day when it is undone after 04:00', async () => {
  const { stores, clock, sessionActions } = await launchPaidLearner();
  clock.setTime('2027-03-02T03:59+09:00');
  sessionActions.startSession(false);
  gradeCurrentCard(stores, 'good');
  clock.advanceTime(MINUTE_MS);

  sessionActions.undoLastAction();

  expect(getSummary(stores)).toMatchObject({ studiedDayCount: 0, startedWordCount: 0 });
});

it('replaces every figure with those of an imported file', async () => {
  const source = await launchReturningLearner();
  source.clock.advanceTime(MINUTE_MS);
  gradeCurrentCard(source.stores, 'again');
  const target = await launchPaidLearner();
  target.clock.advanceDays(20);
  completeSession(target.stores);

  await target.stores.progressStore.getState().importProgress(await readSnapshot(source.stores));

  expect(getSummary(target.stores)).toEqual(getSummary(source.stores));
});

it('returns to the first-day figures after an erase', async () => {
  const { stores } = await launchPaidLearner();
  const expectedSummary = getSummary(stores);
  completeSession(stores);

  await stores.progressStore.getState().eraseProgress();

  expect(getSummary(stores)).toEqual(expectedSummary);
});

it('agrees with the review log after any series of grades and undos', async () => {
  const stepArbitrary = fc.record({
    delayHours: fc.nat(60),
    grade: fc.constantFrom(...GRADES),
    isUndone: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
      const { stores, clock, sessionActions } = await launchPaidLearner();
      for (const { delayHours, grade, isUndone } of steps) {
        clock.advanceTime(delayHours * HOUR_MS);
        sessionActions.startSession(false);
        if (getCurrentWordId(stores)) {
          gradeCurrentCard(stores, grade);
        }
        if (isUndone) {
          sessionActions.undoLastAction();
        }
        sessionActions.closeSession();
      }
      const reviews = await readReviews(stores);
      expect(getSummary(stores)).toMatchObject({
        studiedDayCount: new Set(reviews.map((review) => review.studyDay)).size,
        startedWordCount: new Set(reviews.map((review) => review.wordId)).size,
      });
    }),
    { numRuns: 25 },
  );
});
