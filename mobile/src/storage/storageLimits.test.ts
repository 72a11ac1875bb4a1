import { simulateLearner } from '../../dev/simulateLearner';
import { isWrite } from '../../test/fakes/MemoryStorage';
import {
  getCurrentWordId,
  getWordCard,
  gradeCurrentCard,
  launchPaidLearner,
  launchStores,
  waitForWrites,
} from '../../test/stores';

const KILOBYTE = 1024;

let learner: Awaited<ReturnType<typeof launchPaidLearner>>;

beforeAll(async () => {
  learner = await launchPaidLearner();
  const snapshot = simulateLearner({ dayCount: 3650, endTime: learner.clock.getTime() });
  await learner.stores.progressStore.getState().importProgress(snapshot);
  learner.clock.advanceDays(30);
  learner.sessionActions.startSession(false);
});

function listValueSizes() {
  return [...learner.storage.values.values()].map((value) => value.length);
}

describe('after ten years of daily study', () => {
  it('stores under 30 MB', () => {
    expect(listValueSizes().reduce((sum, size) => sum + size)).toBeLessThan(30 * 1024 * KILOBYTE);
  });

  it('has no value over 256 KB', () => {
    expect(Math.max(...listValueSizes())).toBeLessThan(256 * KILOBYTE);
  });

  it('writes at most 32 KB for a grade', async () => {
    // More than one chunk of reviews, so that a full chunk is among those written.
    for (let index = 0; index < 120; index += 1) {
      const calls = learner.storage.recordCalls();
      gradeCurrentCard(learner.stores, 'good');
      await waitForWrites(learner.stores);

      const writtenSize = calls.filter(isWrite).reduce((sum, call) => sum + call.size, 0);
      expect(writtenSize).toBeGreaterThan(0);
      expect(writtenSize).toBeLessThanOrEqual(32 * KILOBYTE);
    }
  });

  it('reads no review log at start-up', async () => {
    const calls = learner.storage.recordCalls();

    await launchStores(learner.services);

    const readKeys = calls.flatMap((call) => call.keys);
    expect(readKeys.filter((key) => key.includes(':reviews:'))).toEqual([]);
  });

  it('reads one key for each review of a word’s history', async () => {
    const { stores, storage } = learner;
    const card = getWordCard(stores, getCurrentWordId(stores)!);
    const calls = storage.recordCalls();

    const reviews = await stores.storageStore.getState().repository.readReviewHistory(card, 5);

    expect(reviews.map((review) => review.wordId)).toEqual(Array(5).fill(card.wordId));
    expect(calls.flatMap((call) => call.keys)).toHaveLength(5);
  });
});
