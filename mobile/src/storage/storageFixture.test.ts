import { createFakeServices } from '../../test/fakes/createFakeServices';
import { MemoryStorage } from '../../test/fakes/MemoryStorage';
import storageV1 from '../../test/fixtures/storage-v1.json';
import { getProgress, getWordCard, launchStores, readSnapshot } from '../../test/stores';

function launchVersionOne() {
  const storage = new MemoryStorage(Object.entries(storageV1));
  return launchStores(createFakeServices({ storage }));
}

describe('storage of version 1', () => {
  it('opens every table without corruption', async () => {
    const stores = await launchVersionOne();

    const { cards, reviews, dailyTotals, sessions } = await readSnapshot(stores);

    expect([cards, reviews, dailyTotals, sessions].map((rows) => rows.length)).toEqual([
      5, 6, 2, 2,
    ]);
    expect(stores.storageStore.getState().hasCorruptData).toBe(false);
  });

  it('recovers the grade that was left in the journal', async () => {
    expect(getWordCard(await launchVersionOne(), '98')).toMatchObject({
      state: 'relearning',
      reps: 2,
      lapses: 1,
      due: Date.parse('2027-03-03T09:10:10+09:00'),
    });
  });

  it('links a word’s history, newest first', async () => {
    const stores = await launchVersionOne();
    const { repository } = stores.storageStore.getState();

    expect(await repository.readReviewHistory(getWordCard(stores, '98'), 10)).toMatchObject([
      { grade: 'again', kind: 'flip', elapsedDays: 2, durationMs: 6000 },
      { grade: 'good', kind: 'build', scheduledDays: 2 },
    ]);
  });

  it('keeps the settings and the course', async () => {
    expect(getProgress(await launchVersionOne())).toMatchObject({
      settings: { newPerDay: 4, romanizationMode: 'always', reminderMinuteOfDay: 1170 },
      course: {
        lessonResults: [{ bestScore: 0.9 }, { bestScore: 0.5, completedAt: null }],
        letterMissCounts: { ㅓ: 2, ㄹ: 1 },
      },
    });
  });

  it('keeps the entitlement', async () => {
    const { entitlement } = (await launchVersionOne()).entitlementStore.getState();
    expect(entitlement).toMatchObject({ product: 'lifetime', active: true });
  });

  it('keeps cached definitions', async () => {
    const { repository } = (await launchVersionOne()).storageStore.getState();
    const entry = await repository.readDefinitions('317');
    expect(entry?.definitions).toEqual([{ pos: 'noun', text: 'Deep affection.' }]);
  });
});
