import fc from 'fast-check';

import { ROMANIZATION_MODES } from '@/domain/progress/settings';
import { GRADES } from '@/domain/scheduling/card';
import { HOUR_MS } from '@/domain/time/studyDay';
import { TOPIK_LEVELS } from '@/domain/words/word';
import { WORD_COUNT } from '@/domain/words/wordIds';
import { MAX_PROGRESS_FILE_BYTES } from '@/storage/progressFile';

import { createFakeServices, type FakeServices } from '../../test/fakes/createFakeServices';
import { createPickedFile, VERSION_1_TEXT } from '../../test/progressFiles';
import {
  getCurrentWordId,
  getProgress,
  gradeCurrentCard,
  grantLifetime,
  launchStores,
  listCards,
  readSnapshot,
} from '../../test/stores';
import { createBackup, readBackup } from './backup';
import type { AppStores } from './createStores';

type Action = (stores: AppStores, services: FakeServices) => void;

function exportBackup({ storageStore, progressStore }: AppStores) {
  return createBackup(storageStore.getState().repository, progressStore.getState().getNow());
}

function createAction<Value>(
  name: string,
  arbitrary: fc.Arbitrary<Value>,
  run: (value: Value, stores: AppStores, services: FakeServices) => void,
) {
  return arbitrary.map((value) => {
    const action: Action = (stores, services) => run(value, stores, services);
    return Object.assign(action, { toString: () => `${name}(${JSON.stringify(value)})` });
  });
}

const gradeCards = createAction(
  'gradeCards',
  fc.array(fc.constantFrom(...GRADES), { minLength: 1, maxLength: 25, size: 'max' }),
  (grades, stores, { clock }) => {
    stores.sessionStore.getState().startSession(false);
    for (const grade of grades) {
      clock.advanceTime(4321);
      if (getCurrentWordId(stores)) {
        gradeCurrentCard(stores, grade);
      }
    }
  },
);

const actionArbitrary = fc.oneof(
  { weight: 4, arbitrary: gradeCards },
  createAction('undo', fc.constant(null), (_, { sessionStore }) =>
    sessionStore.getState().undoLastAction(),
  ),
  createAction('markKnown', fc.integer({ min: 1, max: WORD_COUNT }), (id, { progressStore }) =>
    progressStore.getState().markWordsKnown([String(id)]),
  ),
  createAction('resetWord', fc.nat(), (index, stores) => {
    const cards = listCards(stores);
    stores.progressStore.getState().resetWord(cards[index % cards.length]?.wordId ?? '1');
  }),
  createAction(
    'saveLesson',
    fc.record({
      lessonId: fc.integer({ min: 1, max: 6 }),
      score: fc.double({ min: 0, max: 1, noNaN: true }),
      isPassed: fc.boolean(),
      durationMs: fc.nat(HOUR_MS),
    }),
    (attempt, { progressStore }) => progressStore.getState().saveLessonAttempt(attempt),
  ),
  createAction('missLetter', fc.constantFrom(...'ㄱㅎㅏㅣ'), (letter, { progressStore }) =>
    progressStore.getState().adjustLetterMisses([letter], 1),
  ),
  createAction(
    'updateSettings',
    fc.record({
      newPerDay: fc.nat(50),
      romanizationMode: fc.constantFrom(...ROMANIZATION_MODES),
      startLevel: fc.constantFrom(...TOPIK_LEVELS),
      autoplay: fc.boolean(),
      reminderMinuteOfDay: fc.option(fc.nat(1439)),
    }),
    (settings, { progressStore }) => progressStore.getState().updateSettings(settings),
  ),
  createAction('advanceHours', fc.integer({ min: -48, max: 2400 }), (hourCount, _, { clock }) =>
    clock.advanceTime(hourCount * HOUR_MS),
  ),
);

/** An id that an undo left unused may be used again after an import, so counters are omitted. */
async function readState(stores: AppStores) {
  const { dailyTotals, course, settings } = getProgress(stores);
  const storedCards = listCards(stores);
  return { storedCards, dailyTotals, course, settings, snapshot: await readSnapshot(stores) };
}

it('restores any history after export, erase and import', async () => {
  const historyArbitrary = fc.array(actionArbitrary, { maxLength: 40, size: 'max' });
  await fc.assert(
    fc.asyncProperty(historyArbitrary, async (actions) => {
      const services = createFakeServices();
      const stores = await launchStores(services);
      const { eraseProgress, importProgress, updateSettings } = stores.progressStore.getState();
      await grantLifetime(stores);
      actions.forEach((action) => action(stores, services));
      const expectedState = await readState(stores);

      const { text } = await exportBackup(stores);
      await eraseProgress();
      updateSettings({ autoplay: !expectedState.settings.autoplay });
      const { snapshot } = await readBackup(createPickedFile(text), MAX_PROGRESS_FILE_BYTES);
      await importProgress(snapshot);

      expect(await readState(await launchStores(services))).toEqual(expectedState);
    }),
    { numRuns: 40 },
  );
});

describe('createBackup', () => {
  it('names the file by the local date', async () => {
    const services = createFakeServices();
    services.clock.setTime('2027-03-02T01:00+09:00');

    const { fileName } = await exportBackup(await launchStores(services));

    expect(fileName).toBe('moasori-progress-2027-03-02.json');
  });

  it('leaves out the entitlement', async () => {
    const stores = await launchStores(createFakeServices());
    await grantLifetime(stores);

    expect((await exportBackup(stores)).text).not.toMatch(/entitlement|lifetime|token/i);
  });
});

describe('readBackup', () => {
  const sizeBytes = Buffer.byteLength(VERSION_1_TEXT);

  it('accepts a file of exactly maxSizeBytes, under any name', async () => {
    const { snapshot } = await readBackup(createPickedFile(VERSION_1_TEXT, 'a.bin'), sizeBytes);

    expect(snapshot.cards).toHaveLength(7);
  });

  it('rejects a larger file without reading it', async () => {
    const file = createPickedFile(VERSION_1_TEXT);

    await expect(readBackup(file, sizeBytes - 1)).rejects.toHaveProperty(
      'problem.kind',
      'tooLarge',
    );
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('rejects a larger file whose size is reported as 0', async () => {
    const file = { ...createPickedFile(VERSION_1_TEXT), sizeBytes: 0 };

    await expect(readBackup(file, 100)).rejects.toHaveProperty('problem.kind', 'tooLarge');
  });

  it('rejects a file that cannot be decoded', async () => {
    const file = createPickedFile('');
    file.readText.mockRejectedValue(new Error('The text encoding cannot be determined.'));

    await expect(readBackup(file, 100)).rejects.toHaveProperty('problem.kind', 'unreadable');
  });
});
