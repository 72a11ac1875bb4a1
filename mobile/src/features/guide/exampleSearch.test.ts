import { SOUND_RULE_IDS } from '@/domain/pronunciation/soundChange';
import { SOUND_GUIDE } from '@/domain/pronunciation/soundGuide';

import { advanceExampleSearch, startExampleSearch, type ExampleSearch } from './exampleSearch';

function completeSearch(search: ExampleSearch): ExampleSearch {
  return search.pendingLevels.length > 0 ? completeSearch(advanceExampleSearch(search)) : search;
}

describe('example search', () => {
  it('orders the levels by distance, the lower first', () => {
    expect(startExampleSearch('aspiration', 3).pendingLevels).toEqual([3, 2, 4, 1, 5, 6]);
  });

  it('ends after the current level when that has enough examples', () => {
    const search = advanceExampleSearch(startExampleSearch('tensification', 3));
    expect(search.words.map(({ topikLevel }) => topikLevel)).toEqual([3, 3, 3, 3, 3]);
    expect(search.pendingLevels).toEqual([]);
  });

  it('scans one level a step when the current level has too few examples', () => {
    const search = advanceExampleSearch(startExampleSearch('palatalization', 1));
    expect(search.pendingLevels).toEqual([2, 3, 4, 5, 6]);
  });

  it.each(SOUND_RULE_IDS)('finds 3 or more distinct further examples of %s', (ruleId) => {
    const { words } = completeSearch(startExampleSearch(ruleId, 1));
    const spellings = [SOUND_GUIDE[ruleId].example, ...words].map(({ spelling }) => spelling);
    expect(words.length).toBeGreaterThanOrEqual(3);
    expect(spellings).toEqual([...new Set(spellings)]);
  });
});
