import { TOPIK_LEVELS } from '@/domain/words/word';

let subject: typeof import('./searchIndexes');

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetModules();
  subject = jest.requireActual('./searchIndexes');
});

function listIndexedLevels() {
  return subject.getSearchIndexes().map(({ words }) => words[0]!.topikLevel);
}

it('adds one level for every three tasks, and none in the call itself', () => {
  subject.preloadSearchIndexes(jest.fn());

  const levelCounts = [0, 1, 2, 3, 4, 5, 6].map(() => {
    const levelCount = listIndexedLevels().length;
    jest.runOnlyPendingTimers();
    return levelCount;
  });

  expect(levelCounts).toEqual([0, 0, 0, 1, 1, 1, 2]);
});

it('indexes each level once for two concurrent callers', () => {
  subject.preloadSearchIndexes(jest.fn());
  subject.preloadSearchIndexes(jest.fn());

  jest.runAllTimers();

  expect(listIndexedLevels()).toEqual(TOPIK_LEVELS);
});

it('stops when cancelled', () => {
  const cancelPreload = subject.preloadSearchIndexes(jest.fn());
  jest.runOnlyPendingTimers();
  jest.runOnlyPendingTimers();
  jest.runOnlyPendingTimers();

  cancelPreload();
  jest.runAllTimers();

  expect(listIndexedLevels()).toEqual([1]);
});
