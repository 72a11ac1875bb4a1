import { getWord, loadLevel } from '@/content/words';
import { MINUTE_MS } from '@/domain/time/studyDay';

import {
  completeSession,
  getCurrentWordId,
  getProgress,
  getToday,
  getWordCard,
  gradeCurrentCard,
  launchPaidLearner,
  listCards,
  readReviews,
  readSnapshot,
  waitForWrites,
} from '../../test/stores';

const getLevelIds = (level: 1 | 2 | 6) => loadLevel(level).map((word) => word.id);

async function startPaidSession(settings = {}) {
  const learner = await launchPaidLearner(settings);
  learner.sessionActions.startSession(false);
  return { ...learner, getState: learner.stores.sessionStore.getState };
}

describe('queue', () => {
  it('shows due reviews before new cards', async () => {
    const { stores, clock } = await launchPaidLearner({ newPerDay: 2 });
    const firstWordIds = completeSession(stores);
    clock.advanceDays(2);

    const wordIds = completeSession(stores);

    expect(wordIds.slice(0, 2).sort()).toEqual(firstWordIds.sort());
    expect(wordIds.slice(2)).toEqual(getLevelIds(1).slice(2, 4));
  });

  it('draws new cards from the starting level', async () => {
    const { stores } = await launchPaidLearner({ startLevel: 2 });
    expect(completeSession(stores)).toEqual(getLevelIds(2).slice(0, 10));
  });

  it('continues into the next level', async () => {
    const { stores } = await launchPaidLearner({ newPerDay: 2 });
    stores.progressStore.getState().markWordsKnown(getLevelIds(1).slice(0, -1));
    expect(completeSession(stores)).toEqual([getLevelIds(1).at(-1), getLevelIds(2)[0]]);
  });

  it('stops at the end of level 6', async () => {
    const { stores } = await launchPaidLearner({ startLevel: 6 });
    stores.progressStore.getState().markWordsKnown(getLevelIds(6).slice(0, -1));
    expect(completeSession(stores)).toEqual(getLevelIds(6).slice(-1));
  });

  it('makes about one in three eligible new cards a Build', async () => {
    const { stores } = await launchPaidLearner({ newPerDay: 50 });
    completeSession(stores);

    const reviews = await readReviews(stores);

    const eligibleReviews = reviews.filter(({ wordId }) => getWord(wordId).syllables.length > 1);
    const buildReviews = reviews.filter(({ kind }) => kind === 'build');
    expect(eligibleReviews).toEqual(expect.arrayContaining(buildReviews));
    expect(buildReviews.length / eligibleReviews.length).toBeCloseTo(1 / 3, 1);
  });

  it('returns a learning card once its step has passed', async () => {
    const { stores, clock } = await startPaidSession();
    const wordId = gradeCurrentCard(stores, 'again');

    clock.advanceTime(10 * MINUTE_MS);
    gradeCurrentCard(stores, 'good');

    expect(getCurrentWordId(stores)).toBe(wordId);
  });

  it('returns a learning card early when nothing else is left', async () => {
    const { stores } = await startPaidSession({ newPerDay: 2 });
    const wordId = gradeCurrentCard(stores, 'again');

    gradeCurrentCard(stores, 'good');

    expect(getCurrentWordId(stores)).toBe(wordId);
  });

  it('leaves out new cards in a reviews-only session', async () => {
    const { stores, sessionActions } = await launchPaidLearner();
    sessionActions.startSession(true);
    expect(getCurrentWordId(stores)).toBeUndefined();
  });

  it('opens a backlog of 600 oldest first, and finishes at any card', async () => {
    const { stores, clock, sessionActions } = await launchPaidLearner({ newPerDay: 50 });
    for (let dayIndex = 0; dayIndex < 12; dayIndex += 1) {
      completeSession(stores);
      clock.advanceDays(1);
    }
    clock.advanceDays(30);
    expect(getToday(stores).dueCount).toBe(600);
    const dueTimes = new Map(listCards(stores).map((card) => [card.wordId, card.due]));

    sessionActions.startSession(false);
    const wordIds = Array.from({ length: 123 }, () => gradeCurrentCard(stores, 'good'));
    sessionActions.finishSession();

    const allDueTimes = [...dueTimes.values()].sort((a, b) => a - b);
    expect(wordIds.map((wordId) => dueTimes.get(wordId))).toEqual(allDueTimes.slice(0, 123));
    expect(getToday(stores).dueCount).toBe(477);
  });

  it('skips a queued card that another screen marked known', async () => {
    const { stores } = await startPaidSession();
    stores.progressStore.getState().markWordsKnown([getLevelIds(1)[1]!]);

    gradeCurrentCard(stores, 'good');

    expect(getCurrentWordId(stores)).toBe(getLevelIds(1)[2]);
  });

  it('replaces a queued new word that another screen marked known', async () => {
    const { stores } = await startPaidSession({ newPerDay: 2 });
    stores.progressStore.getState().markWordsKnown([getLevelIds(1)[1]!]);

    gradeCurrentCard(stores, 'good');

    expect(getCurrentWordId(stores)).toBe(getLevelIds(1)[2]);
  });
});

describe('grading', () => {
  it('records one grade for a double tap on slow storage', async () => {
    const { stores, storage, getState } = await startPaidSession();
    storage.beforeCall = () => new Promise((resolve) => setTimeout(resolve, 5));
    const { answerCard, presentationId } = getState();

    answerCard(presentationId, 'good');
    answerCard(presentationId, 'good');

    expect(await readReviews(stores)).toHaveLength(1);
  });

  it('leaves background time out of the duration', async () => {
    const { stores, clock } = await startPaidSession();
    const { setForeground } = stores.clockStore.getState();
    clock.advanceTime(3000);
    setForeground(false);
    clock.advanceTime(MINUTE_MS);
    setForeground(true);
    clock.advanceTime(2000);

    gradeCurrentCard(stores, 'good');

    expect(await readReviews(stores)).toMatchObject([{ durationMs: 5000 }]);
  });

  it('offers a break after ten minutes, once', async () => {
    const { stores, clock, getState } = await startPaidSession();
    const offers = Array.from({ length: 8 }, () => {
      clock.advanceTime(2 * MINUTE_MS);
      gradeCurrentCard(stores, 'good');
      const isVisible = getState().breakOffer === 'visible';
      if (isVisible) {
        getState().dismissBreakOffer();
      }
      return isVisible;
    });
    expect(offers).toEqual([false, false, false, false, true, false, false, false]);
  });

  it('does not return the allowance when a word is reset', async () => {
    const { stores } = await startPaidSession();
    stores.progressStore.getState().resetWord(gradeCurrentCard(stores, 'good'));
    expect(getToday(stores).newCount).toBe(9);
  });

  it('stores a grade from a clock with fractional milliseconds', async () => {
    const { stores, clock } = await startPaidSession();
    clock.advanceTime(0.5);
    gradeCurrentCard(stores, 'good');
    expect(await readReviews(stores)).toHaveLength(1);
  });
});

describe('undo', () => {
  it('leaves one log and one used allowance after grade, undo, grade', async () => {
    const { stores, sessionActions } = await startPaidSession();
    gradeCurrentCard(stores, 'again');
    sessionActions.undoLastAction();
    gradeCurrentCard(stores, 'good');

    expect(await readReviews(stores)).toMatchObject([{ grade: 'good' }]);
    expect(getToday(stores).newCount).toBe(9);
  });

  it('restores memory and storage exactly', async () => {
    const { stores, clock, sessionActions } = await launchPaidLearner();
    completeSession(stores);
    clock.advanceDays(2);
    sessionActions.startSession(false);
    const expected = [getProgress(stores), await readSnapshot(stores)];

    gradeCurrentCard(stores, 'again');
    gradeCurrentCard(stores, 'easy');
    sessionActions.undoLastAction();
    sessionActions.undoLastAction();

    expect([getProgress(stores), await readSnapshot(stores)]).toEqual(expected);
  });

  it('reverts "Already know this" and its replacement card', async () => {
    const { stores, getState } = await startPaidSession();
    const { queue } = getState().session!;

    getState().markCurrentKnown(getState().presentationId);
    getState().undoLastAction();

    expect(getState().session!.queue).toEqual(queue);
    expect(getWordCard(stores, queue.current!.wordId).state).toBe('new');
  });

  it('reopens the last card from the summary', async () => {
    const { stores, getState } = await startPaidSession({ newPerDay: 1 });
    const wordId = gradeCurrentCard(stores, 'good');

    getState().undoLastAction();

    expect(getState().session).toMatchObject({
      record: { endedAt: null },
      queue: { current: { wordId } },
    });
  });

  it('keeps a lesson completed since the grade', async () => {
    const { stores, sessionActions } = await startPaidSession();
    gradeCurrentCard(stores, 'good');
    const attempt = { lessonId: 1, score: 1, isPassed: true, durationMs: 0 };
    stores.progressStore.getState().saveLessonAttempt(attempt);

    sessionActions.undoLastAction();
    await waitForWrites(stores);

    expect(getProgress(stores).dailyTotals).toMatchObject([{ lessonCount: 1 }]);
  });
});
