import { createNewCard } from './card';
import { filterDueCards } from './dueCards';
import { packCard } from './packedCard';

it('returns only scheduled cards for an infinite timestamp', () => {
  const reviewCard = packCard({ ...createNewCard('1'), state: 'review' });
  const knownCard = packCard({ ...createNewCard('2'), state: 'known' });

  expect(filterDueCards([undefined, reviewCard, knownCard], Infinity)).toEqual([reviewCard]);
});
