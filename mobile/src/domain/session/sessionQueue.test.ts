import { applyProgressChange, createEmptyProgress } from '../progress/progress';
import { createNewCard, type Card } from '../scheduling/card';
import { packCard } from '../scheduling/packedCard';
import { listOpeningLevels } from './sessionQueue';

function createReviewCard(wordId: string, due: number): Card {
  return { ...createNewCard(wordId), state: 'review', due };
}

it('opens with the levels of the oldest due card and of the next new card', () => {
  const cards = [createReviewCard('2000', 20), createReviewCard('9000', 10)];
  const progress = applyProgressChange(createEmptyProgress(), { cards: cards.map(packCard) });

  expect(listOpeningLevels(progress, 30)).toEqual([6, 1]);
});
