import { createMoment } from '../../../test/moments';
import { createDailyTotals } from '../progress/dailyTotals';
import { applyProgressChange, createEmptyProgress } from '../progress/progress';
import { createNewCard, type Card, type CardState } from '../scheduling/card';
import { packCard } from '../scheduling/packedCard';
import { WORD_COUNT } from '../words/wordIds';
import { getTodaySummary } from './todaySummary';

const NOW = createMoment('2027-03-01T09:00+09:00');

function createProgress(state: CardState, cardCount: number) {
  const cards = Array.from({ length: cardCount }, (_, index): Card => ({
    ...createNewCard(String(index + 1)),
    state,
  }));
  return applyProgressChange(createEmptyProgress(), { cards: cards.map(packCard) });
}

it('takes the current level from the next new card', () => {
  expect(getTodaySummary(createProgress('known', 735), NOW).currentLevel).toBe(2);
});

it('fills the allowance from the next level', () => {
  expect(getTodaySummary(createProgress('known', 732), NOW)).toMatchObject({
    currentLevel: 1,
    newCount: 10,
  });
});

it('offers only the words that remain at the end of level 6', () => {
  expect(getTodaySummary(createProgress('known', WORD_COUNT - 3), NOW).newCount).toBe(3);
});

it('reports a finished list', () => {
  expect(getTodaySummary(createProgress('known', WORD_COUNT), NOW)).toMatchObject({
    currentLevel: 6,
    isListFinished: true,
    estimatedMinutes: 0,
  });
});

it('estimates minutes from the pace of recent days', () => {
  const dailyTotals = {
    ...createDailyTotals(NOW.studyDay - 1),
    reviewCount: 2000,
    reviewDurationMs: 2000 * 4000,
  };
  const progress = applyProgressChange(createProgress('review', 150), { dailyTotals });
  expect(getTodaySummary(progress, NOW).reviewsOnlyMinutes).toBe(10);
});

it.each([
  [50, false],
  [120, true],
])('with %d due, offering reviews only is %s', (dueCount, expected) => {
  const summary = getTodaySummary(createProgress('review', dueCount), NOW);
  expect(summary.shouldOfferReviewsOnly).toBe(expected);
});
