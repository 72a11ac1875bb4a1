import { WORD_COUNT } from '@/domain/words/wordIds';
import { createStores, hydrateStores, type AppStores } from '@/stores/createStores';

import { isWrite } from '../../test/fakes/MemoryStorage';
import {
  completeSession,
  getProgress,
  getWordCard,
  gradeCurrentCard,
  launchPaidLearner,
  launchStores,
  readReviews,
  readSnapshot,
  waitForWrites,
} from '../../test/stores';
import { JOURNAL_KEY, POINTER_KEY } from './keys';
import { NewerVersionError } from './storedValue';

/** A learner with two sessions stored, and a third running. */
async function launchLearnerWithHistory() {
  const learner = await launchPaidLearner();
  const { stores, clock, sessionActions } = learner;
  completeSession(stores);
  const earlierSnapshot = await readSnapshot(stores);
  clock.advanceDays(2);
  completeSession(stores);
  clock.advanceDays(2);
  sessionActions.startSession(false);
  await waitForWrites(stores);
  return { ...learner, earlierSnapshot };
}

type Learner = Awaited<ReturnType<typeof launchLearnerWithHistory>>;

async function readState(stores: AppStores) {
  return JSON.stringify([getProgress(stores), await readSnapshot(stores)]);
}

const OPERATIONS: Record<string, (learner: Learner) => Promise<unknown>> = {
  grade: async ({ stores }) => {
    gradeCurrentCard(stores, 'good');
    await waitForWrites(stores);
  },
  import: ({ stores, earlierSnapshot }) =>
    stores.progressStore.getState().importProgress(earlierSnapshot),
  erase: ({ stores }) => stores.progressStore.getState().eraseProgress(),
};

describe('a failed write', () => {
  it.each(Object.entries(OPERATIONS))(
    'leaves the old or the new state at each write of a %s',
    async (_name, runOperation) => {
      const reference = await launchLearnerWithHistory();
      const oldState = await readState(reference.stores);
      const calls = reference.storage.recordCalls();
      await runOperation(reference);
      const newState = await readState(reference.stores);

      const states = new Set<string>();
      for (let writeIndex = 0; writeIndex < calls.filter(isWrite).length; writeIndex += 1) {
        const learner = await launchLearnerWithHistory();
        learner.storage.failWritesAfter(writeIndex);
        await runOperation(learner).catch(() => undefined);
        learner.storage.restoreWrites();
        states.add(await readState(await launchStores(learner.services)));
      }

      expect(states).toEqual(new Set([oldState, newState]));
    },
  );

  it('is stored once by a retry', async () => {
    const { stores, storage, services } = await launchLearnerWithHistory();
    const reviewCount = (await readReviews(stores)).length;
    storage.failWritesAfter(0);
    gradeCurrentCard(stores, 'good');
    expect(await waitForWrites(stores)).toBe(false);

    storage.restoreWrites();
    await waitForWrites(stores);

    expect(await readReviews(await launchStores(services))).toHaveLength(reviewCount + 1);
  });

  it('does not keep the app from opening on a full disk', async () => {
    const { stores, storage, services } = await launchLearnerWithHistory();
    storage.failWritesAfter(1);
    gradeCurrentCard(stores, 'good');
    await waitForWrites(stores);

    expect(getProgress(await launchStores(services))).toEqual(getProgress(stores));
  });
});

describe('hydration', () => {
  it('applies an early change on top of the saved progress', async () => {
    const { stores: previousStores, services, storage } = await launchLearnerWithHistory();
    storage.beforeCall = () => new Promise((resolve) => setTimeout(resolve, 50));
    const stores = createStores(services);

    const hydration = hydrateStores(stores);
    stores.progressStore.getState().updateSettings({ autoplay: false });
    await hydration;
    storage.restoreWrites();
    await waitForWrites(stores);

    const expected = getProgress(previousStores);
    expect(getProgress(await launchStores(services))).toEqual({
      ...expected,
      settings: { ...expected.settings, autoplay: false },
    });
  });

  it('lists the keys once', async () => {
    const { services, storage } = await launchLearnerWithHistory();
    const calls = storage.recordCalls();

    await launchStores(services);

    expect(calls.filter(({ method }) => method === 'getAllKeys')).toHaveLength(1);
  });

  it('writes nothing after a failed read', async () => {
    const { services, storage } = await launchLearnerWithHistory();
    const expectedValues = new Map(storage.values);
    storage.beforeCall = ({ method }) => {
      if (method === 'multiGet') throw new Error('Row too big');
    };
    const stores = createStores(services);

    await expect(hydrateStores(stores)).rejects.toThrow('Row too big');
    stores.progressStore.getState().updateSettings({ autoplay: false });
    await waitForWrites(stores);

    expect(storage.values).toEqual(expectedValues);
  });

  it('leaves the data of a later release untouched', async () => {
    const { services, storage } = await launchLearnerWithHistory();
    storage.values.set('moasori:0:settings', '{"version":2,"data":{}}');
    const expectedValues = new Map(storage.values);

    await expect(launchStores(services)).rejects.toThrow(NewerVersionError);

    expect(storage.values).toEqual(expectedValues);
  });
});

describe('a corrupt value', () => {
  it.each(['{"version":1,"data":[[317,2,', '', 'null', '{"version":1,"data":[[317,9]]}'])(
    'is kept aside and reported while the rest loads: %j',
    async (corruptText) => {
      const { stores: previousStores, services, storage } = await launchLearnerWithHistory();
      storage.values.set('moasori:0:cards:9', corruptText);

      const stores = await launchStores(services);

      expect(getWordCard(stores, '655')).toEqual(getWordCard(previousStores, '655'));
      expect(stores.storageStore.getState().hasCorruptData).toBe(true);
      const quarantineKey = `moasori:0:quarantine:${services.clock.getTime()}:cards:9`;
      expect(storage.values.get(quarantineKey)).toBe(corruptText);
    },
  );

  it.each([POINTER_KEY, JOURNAL_KEY])('loses no progress in %s', async (key) => {
    const { stores, services, storage, earlierSnapshot } = await launchLearnerWithHistory();
    await stores.progressStore.getState().importProgress(earlierSnapshot);
    storage.values.set(key, '?');

    expect(await readSnapshot(await launchStores(services))).toEqual(earlierSnapshot);
  });

  it('overwrites no review when it is the id counters', async () => {
    const { stores: previousStores, services, storage } = await launchLearnerWithHistory();
    const previousReviews = await readReviews(previousStores);
    storage.values.set('moasori:0:counters', '?');
    const stores = await launchStores(services);

    completeSession(stores);

    expect(await readReviews(stores)).toEqual(expect.arrayContaining(previousReviews));
  });
});

describe('erase', () => {
  it('deletes every key of the old progress, including cached definitions', async () => {
    const { stores, storage } = await launchLearnerWithHistory();
    const entry = { wordId: '1', fetchedAt: 0, definitions: [] };
    await stores.storageStore.getState().repository.saveDefinitions(entry);

    await stores.progressStore.getState().eraseProgress();

    expect([...storage.values.keys()].sort()).toEqual([
      'moasori:1:counters',
      'moasori:1:course',
      'moasori:1:settings',
      'moasori:entitlement',
      'moasori:generation',
    ]);
  });
});

it('marks every word known without a value over 256 KB', async () => {
  const { stores, storage, services } = await launchPaidLearner();
  const calls = storage.recordCalls();

  const wordIds = Array.from({ length: WORD_COUNT }, (_, index) => String(index + 1));
  stores.progressStore.getState().markWordsKnown(wordIds);
  await waitForWrites(stores);

  expect(Math.max(...calls.map((call) => call.size))).toBeLessThan(256 * 1024);
  expect(getProgress(await launchStores(services))).toEqual(getProgress(stores));
});
