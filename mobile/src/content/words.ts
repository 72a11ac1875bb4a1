import { resolveWordEntry, type TopikLevel, type Word, type WordEntry } from '@/domain/words/word';
import { findWordLevel } from '@/domain/words/wordIds';

import homographs from '../../assets/content/homographs.json';

/** `require` inside a function defers evaluating a level until it is first used. */
const LEVEL_LOADERS: Record<TopikLevel, () => WordEntry[]> = {
  1: () => require('../../assets/content/words/level-1.json'),
  2: () => require('../../assets/content/words/level-2.json'),
  3: () => require('../../assets/content/words/level-3.json'),
  4: () => require('../../assets/content/words/level-4.json'),
  5: () => require('../../assets/content/words/level-5.json'),
  6: () => require('../../assets/content/words/level-6.json'),
};

const wordsByLevel = new Map<TopikLevel, readonly Word[]>();
const wordsById = new Map<string, Word>();

/** Returns the words of `level` in teaching order. */
export function loadLevel(level: TopikLevel): readonly Word[] {
  let words = wordsByLevel.get(level);
  if (!words) {
    words = LEVEL_LOADERS[level]().map(resolveWordEntry);
    wordsByLevel.set(level, words);
    words.forEach((word) => wordsById.set(word.id, word));
  }
  return words;
}

/** Loads only the level that holds `wordId`. */
export function findWord(wordId: string): Word | undefined {
  const level = findWordLevel(wordId);
  if (level !== undefined) {
    loadLevel(level);
  }
  return wordsById.get(wordId);
}

export function getWord(wordId: string): Word {
  const word = findWord(wordId);
  if (!word) {
    throw new RangeError('wordId is not in the bundled list.');
  }
  return word;
}

/** True if another word, at any level, has the same spelling. */
export function isHomograph(word: Word): boolean {
  return homographs.includes(word.spelling);
}
