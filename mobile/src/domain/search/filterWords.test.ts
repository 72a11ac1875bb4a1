import fc from 'fast-check';

import { loadLevel } from '@/content/words';

import { createCardTable, getWordState } from '../progress/progress';
import { CARD_STATES, createNewCard } from '../scheduling/card';
import { packCard } from '../scheduling/packedCard';
import { createSearchIndex } from './createSearchIndex';
import { EMPTY_FILTER, filterWords } from './filterWords';

const LEVELS = [1, 2] as const;
const indexes = LEVELS.map((level) => createSearchIndex(loadLevel(level)));
const allWords = LEVELS.flatMap((level) => loadLevel(level));

it('lists every word in teaching order for the empty filter', () => {
  expect(filterWords(indexes, createCardTable(), EMPTY_FILTER)).toEqual(allWords);
});

it('counts a word with no record as new', () => {
  const words = filterWords(indexes, createCardTable(), { ...EMPTY_FILTER, state: 'new' });

  expect(words).toHaveLength(allWords.length);
});

it('lists nothing for a level that has no index yet', () => {
  expect(filterWords(indexes, createCardTable(), { ...EMPTY_FILTER, level: 3 })).toEqual([]);
});

it('keeps exactly the matches of the level and the state, in their ranked order', () => {
  const stateArbitrary = fc.constantFrom(...CARD_STATES);
  const filterArbitrary = fc.record({
    query: fc.constantFrom('', '하', 'ㄱ', 's', 'ga'),
    level: fc.constantFrom(...LEVELS),
    state: stateArbitrary,
  });
  fc.assert(
    fc.property(fc.array(stateArbitrary, { minLength: 1 }), filterArbitrary, (states, filter) => {
      const cards = createCardTable().map((_card, listNumber) =>
        packCard({
          ...createNewCard(String(listNumber)),
          state: states[listNumber % states.length]!,
        }),
      );
      const matches = filterWords(indexes, cards, { ...EMPTY_FILTER, query: filter.query });

      expect(filterWords(indexes, cards, filter)).toEqual(
        matches.filter(
          (word) =>
            word.topikLevel === filter.level && getWordState(cards, word.id) === filter.state,
        ),
      );
    }),
    { numRuns: 30 },
  );
});
