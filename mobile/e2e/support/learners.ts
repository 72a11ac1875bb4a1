import { getWord, loadLevel } from '@/content/words';
import { NO_ENTITLEMENT, type Entitlement } from '@/domain/entitlement/entitlement';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/progress/settings';
import { createNewCard, type Card } from '@/domain/scheduling/card';
import { DAY_MS } from '@/domain/time/studyDay';
import { Repository } from '@/storage/Repository';
import { createEmptySnapshot, type ProgressSnapshot } from '@/storage/snapshot';
import { cardTable } from '@/storage/tables';

import { SAMPLE_LEARNERS } from '../../dev/sampleLearners';
import { simulateLearner } from '../../dev/simulateLearner';
import { MemoryStorage } from '../../test/fakes/MemoryStorage';

/** The app's clock starts here in every test: a Thursday morning. */
export const START_TIME = Date.parse('2027-03-18T09:00Z');

export const LIFETIME_PLAN: Entitlement = { ...NO_ENTITLEMENT, product: 'lifetime', active: true };

export interface Learner {
  snapshot: ProgressSnapshot;
  entitlement?: Entitlement;
}

/** `remainingDayCount` is negative for a plan that has expired. */
export function createYearlyPlan(remainingDayCount: number): Entitlement {
  const expiresAt = START_TIME + remainingDayCount * DAY_MS;
  return { ...NO_ENTITLEMENT, product: 'yearly', active: true, expiresAt };
}

/** Has left Welcome, with no progress and no plan. */
export function createNewLearner(settings: Partial<Settings> = {}): Learner {
  return {
    snapshot: createEmptySnapshot({ ...DEFAULT_SETTINGS, hasSeenWelcome: true, ...settings }),
  };
}

/** Has finished the course and used the free session. */
export function createSampleLearner(
  name: keyof typeof SAMPLE_LEARNERS,
  entitlement = createYearlyPlan(200),
): Learner {
  const snapshot = simulateLearner({ ...SAMPLE_LEARNERS[name].options, endTime: START_TIME });
  return { snapshot, entitlement };
}

function createLearnerWithCards(cards: Card[], settings: Partial<Settings>): Learner {
  const { snapshot } = createNewLearner({ courseSkipped: true, ...settings });
  snapshot.cards = cards.map(cardTable.encodeRow).sort((first, second) => first[0] - second[0]);
  return { snapshot, entitlement: LIFETIME_PLAN };
}

/** The next session holds only a review of `wordId`. */
export function createLearnerWithDueWord(wordId: string): Learner {
  const card: Card = { ...createNewCard(wordId), state: 'review', stability: 2, reps: 1 };
  return createLearnerWithCards([card], { newPerDay: 0 });
}

/** The next session opens on `wordId` as a new word, because the words before it are known. */
export function createLearnerWithNextWord(wordId: string): Learner {
  const word = getWord(wordId);
  const levelWords = loadLevel(word.topikLevel);
  const knownCards = levelWords
    .slice(0, levelWords.indexOf(word))
    .map(({ id }): Card => ({ ...createNewCard(id), state: 'known' }));
  return createLearnerWithCards(knownCards, { startLevel: word.topikLevel });
}

/** Returns the keys and values that the app's own repository stores for a learner. */
export async function serializeLearner({ snapshot, entitlement = NO_ENTITLEMENT }: Learner) {
  const storage = new MemoryStorage();
  const repository = new Repository(storage, {
    getTime: () => START_TIME,
    onCorruptValue() {
      throw new Error('snapshot holds a value that fails validation.');
    },
  });
  await repository.replaceProgress(snapshot);
  await repository.saveEntitlement(entitlement);
  return Object.fromEntries(storage.values);
}
