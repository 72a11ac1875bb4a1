import { getCurrentStreak } from '@/domain/statistics/streak';
import { dailyTotalsTable, TABLE_NAMES, TABLES } from '@/storage/tables';

import { createFakeServices } from '../test/fakes/createFakeServices';
import { FakeClock } from '../test/fakes/FakeClock';
import { getProgress, getToday, launchStores, readSnapshot } from '../test/stores';
import { SAMPLE_LEARNERS, type SampleLearner } from './sampleLearners';
import { simulateLearner } from './simulateLearner';

const { getTime, timeZone } = new FakeClock();
const endTime = getTime();

async function importSample({ options }: SampleLearner) {
  const stores = await launchStores(createFakeServices());
  const snapshot = simulateLearner({ ...options, endTime, timeZone });
  await stores.progressStore.getState().importProgress(snapshot);
  return { stores, snapshot };
}

it('returns the same history for one seed and another for the next', () => {
  const simulateWeek = (seed: number) => simulateLearner({ dayCount: 7, endTime, seed });

  expect(simulateWeek(1)).toEqual(simulateWeek(1));
  expect(simulateWeek(1)).not.toEqual(simulateWeek(2));
});

it('recalls about 90% of reviews', () => {
  const days = simulateLearner({ dayCount: 90, endTime }).dailyTotals.map(
    dailyTotalsTable.decodeRow,
  );
  const sumField = (field: 'lapseCount' | 'recallAttemptCount') =>
    days.reduce((sum, totals) => sum + totals[field], 0);

  expect(1 - sumField('lapseCount') / sumField('recallAttemptCount')).toBeCloseTo(0.9, 1);
});

it.each([0, 10])('returns only valid rows with %i new words a day', (newPerDay) => {
  const snapshot = simulateLearner({ dayCount: 30, newPerDay, endTime });

  const errors = TABLE_NAMES.flatMap((name) =>
    snapshot[name].flatMap((row) => TABLES[name].findRowsError([row]) ?? []),
  );
  expect(errors).toEqual([]);
  expect(snapshot.cards).toHaveLength(30 * newPerDay);
});

it('stores the first week unchanged, with a 7-day streak and today still open', async () => {
  const { stores, snapshot } = await importSample(SAMPLE_LEARNERS.firstWeek);
  const { studyDay } = stores.progressStore.getState().getNow();

  expect(await readSnapshot(stores)).toEqual(snapshot);
  expect(getCurrentStreak(getProgress(stores).dailyTotals, studyDay)).toBe(7);
  expect(getToday(stores).newCount).toBe(10);
});

it('leaves 600 cards due in the backlog sample', async () => {
  const { stores } = await importSample(SAMPLE_LEARNERS.backlog);

  expect(getToday(stores).dueCount).toBe(600);
});
