import { getWordState, type Progress } from '../progress/progress';
import type { ReviewKind } from '../scheduling/card';
import { filterDueCards } from '../scheduling/dueCards';
import { iterateOpenLevels } from '../scheduling/newCards';
import { getDueTime, getListNumber } from '../scheduling/packedCard';
import type { TopikLevel, Word } from '../words/word';
import { findWordLevel } from '../words/wordIds';
import { isBuildEligible } from './buildExercise';

/** Every third position of a level's teaching order is a Build, if its word is eligible. */
const BUILD_PERIOD = 3;

/** Returns the words of `level` in teaching order. */
export type LevelLoader = (level: TopikLevel) => readonly Word[];

export interface QueueItem {
  wordId: string;
  kind: ReviewKind;
}

export interface SessionQueue {
  /** Undefined when the queue is exhausted. */
  current: QueueItem | undefined;
  /** Due reviews, then new cards. */
  upcoming: readonly QueueItem[];
  /** Cards graded into a learning step in this session, ascending by `due`. */
  learning: readonly (QueueItem & { due: number })[];
}

export function listDueItems(progress: Progress, timestamp: number): QueueItem[] {
  return filterDueCards(progress.cards, timestamp)
    .sort((first, second) => getDueTime(first) - getDueTime(second))
    .map((card) => ({ wordId: String(getListNumber(card)), kind: 'flip' }));
}

/** Returns the next `count` new cards that are not in `queuedItems`, loading only the levels needed. */
export function listNewItems(
  progress: Progress,
  loadLevel: LevelLoader,
  count: number,
  queuedItems: readonly QueueItem[] = [],
): QueueItem[] {
  const items: QueueItem[] = [];
  if (count === 0) {
    return items;
  }
  const queuedWordIds = new Set(queuedItems.map((item) => item.wordId));
  for (const { level } of iterateOpenLevels(progress)) {
    for (const [index, word] of loadLevel(level).entries()) {
      if (getWordState(progress.cards, word.id) === 'new' && !queuedWordIds.has(word.id)) {
        const isBuild = isBuildEligible(word) && (index + 1) % BUILD_PERIOD === 0;
        items.push({ wordId: word.id, kind: isBuild ? 'build' : 'flip' });
        if (items.length === count) {
          return items;
        }
      }
    }
  }
  return items;
}

/** Returns the levels that opening a session loads: those of its first review and new card. */
export function listOpeningLevels(progress: Progress, timestamp: number): TopikLevel[] {
  const [firstDueItem] = listDueItems(progress, timestamp);
  const [firstOpenLevel] = iterateOpenLevels(progress);
  const levels = [firstDueItem && findWordLevel(firstDueItem.wordId), firstOpenLevel?.level];
  return levels.filter((level) => level !== undefined);
}

export function addLearningItem(queue: SessionQueue, wordId: string, due: number): SessionQueue {
  const learning = [...queue.learning, { wordId, kind: 'flip' as const, due }];
  return { ...queue, learning: learning.sort((first, second) => first.due - second.due) };
}

/** A learning card comes next once its step has passed, or when nothing else is left. */
export function advanceQueue(
  { upcoming, learning }: Omit<SessionQueue, 'current'>,
  timestamp: number,
): SessionQueue {
  const [learningItem] = learning;
  if (learningItem && (learningItem.due <= timestamp || upcoming.length === 0)) {
    return { current: learningItem, upcoming, learning: learning.slice(1) };
  }
  return { current: upcoming[0], upcoming: upcoming.slice(1), learning };
}

export function countRemainingItems(queue: SessionQueue): number {
  return Number(queue.current !== undefined) + queue.upcoming.length + queue.learning.length;
}
