import { loadLevel } from '@/content/words';
import { GRADES } from '@/domain/scheduling/card';
import { HOUR_MS } from '@/domain/time/studyDay';

import { getCurrentWordId, getProgress, getWordCard, gradeCurrentCard } from '../stores';
import { DurabilityModel, NEW_PER_DAY } from './DurabilityModel';

const ACTION_COUNT = 1500;
const TIME_ZONES = ['Asia/Seoul', 'Europe/Berlin', 'America/Los_Angeles', 'Pacific/Kiritimati'];

function getSession({ stores }: DurabilityModel) {
  return stores.sessionStore.getState().session;
}

function isSessionRunning(model: DurabilityModel) {
  return getSession(model)?.record.endedAt === null;
}

function pickEarlyWordId(model: DurabilityModel) {
  return model.pickItem(loadLevel(1).slice(0, 100)).id;
}

function gradeCard(model: DurabilityModel) {
  const { stores, clock } = model;
  if (!isSessionRunning(model)) {
    stores.sessionStore.getState().startSession(false);
    return;
  }
  clock.advanceTime(5000);
  const { studyDay, timestamp } = stores.progressStore.getState().getNow();
  const previousReviewCount = getSession(model)!.record.reviews;
  const wasNew = getWordCard(stores, getCurrentWordId(stores)!).state === 'new';
  const grade = model.pickItem(GRADES);
  const wordId = gradeCurrentCard(stores, grade);
  if (getSession(model)!.record.reviews > previousReviewCount) {
    model.reviews = [...model.reviews, { wordId, grade, reviewedAt: timestamp, studyDay, wasNew }];
  }
  const newReviews = model.reviews.filter(
    (review) => review.wasNew && review.studyDay === studyDay,
  );
  expect(newReviews.length).toBeLessThanOrEqual(NEW_PER_DAY);
}

function undoAction(model: DurabilityModel) {
  const isUndoingGrade = getSession(model)?.undo?.change.removedReviewId !== undefined;
  model.stores.sessionStore.getState().undoLastAction();
  model.reviews = isUndoingGrade ? model.reviews.slice(0, -1) : model.reviews;
}

function markCurrentKnown({ stores }: DurabilityModel) {
  const { markCurrentKnown, presentationId } = stores.sessionStore.getState();
  markCurrentKnown(presentationId);
}

function markWordsKnown(model: DurabilityModel) {
  const wordIds = [pickEarlyWordId(model), pickEarlyWordId(model)];
  model.stores.progressStore.getState().markWordsKnown(wordIds);
}

function resetWord(model: DurabilityModel) {
  model.stores.progressStore.getState().resetWord(pickEarlyWordId(model));
}

async function importBackup(model: DurabilityModel) {
  if (model.backup) {
    const { snapshot, reviews } = model.backup;
    const { importProgress } = model.stores.progressStore.getState();
    model.reviews = await importProgress(snapshot).then(
      () => reviews,
      () => model.reviews,
    );
  }
}

async function eraseProgress(model: DurabilityModel) {
  const erase = model.stores.progressStore.getState().eraseProgress();
  model.reviews = await erase.then(
    () => [],
    () => model.reviews,
  );
}

const WEIGHTED_ACTIONS: [weight: number, action: (model: DurabilityModel) => unknown][] = [
  [130, gradeCard],
  [14, undoAction],
  [5, markCurrentKnown],
  [3, markWordsKnown],
  [5, resetWord],
  [4, (model) => model.saveBackup()],
  [2, importBackup],
  [1, eraseProgress],
  [10, (model) => model.clock.advanceTime(model.pickItem([-50, -9, 3, 11, 24, 90]) * HOUR_MS)],
  [3, (model) => model.clock.setTimeZone(model.pickItem(TIME_ZONES))],
  [3, (model) => model.restart()],
];
const ACTIONS = WEIGHTED_ACTIONS.flatMap(([weight, action]) => Array(weight).fill(action));

it.each([1, 2, 3, 4])(
  'loses no acknowledged change and holds the daily limit, with seed %d',
  async (seed) => {
    const model = new DurabilityModel(seed);
    await model.install();
    let maxReviewCount = 0;

    for (let index = 0; index < ACTION_COUNT; index += 1) {
      await model.runAction(model.pickItem(ACTIONS));
      maxReviewCount = Math.max(maxReviewCount, getProgress(model.stores).counters.nextReviewId);
    }
    await model.restart();

    // The run must have filled more than one chunk of reviews to be meaningful.
    expect(maxReviewCount).toBeGreaterThan(100);
  },
);
