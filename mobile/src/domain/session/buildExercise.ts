import { shuffleItems, type RandomSource } from '../random';
import type { Word } from '../words/word';

const DISTRACTOR_COUNT = 2;

export function isBuildEligible(word: Word): boolean {
  return word.syllables.length >= 2;
}

function pickDistractors(word: Word, levelWords: readonly Word[], random: RandomSource): string[] {
  const distractors: string[] = [];
  const startIndex = Math.floor(random() * levelWords.length);
  for (let offset = 0; offset < levelWords.length; offset += 1) {
    const syllables = levelWords[(startIndex + offset) % levelWords.length]?.syllables ?? [];
    const block = syllables[Math.floor(random() * syllables.length)];
    if (block !== undefined && !word.syllables.includes(block) && !distractors.includes(block)) {
      distractors.push(block);
    }
    if (distractors.length === DISTRACTOR_COUNT) {
      break;
    }
  }
  return distractors;
}

/** Returns the blocks of `word` shuffled with two blocks of other words in `levelWords`. */
export function createBuildBlocks(
  word: Word,
  levelWords: readonly Word[],
  random: RandomSource,
): string[] {
  return shuffleItems([...word.syllables, ...pickDistractors(word, levelWords, random)], random);
}

/** Compares text, not tiles, so equal blocks are interchangeable. */
export function isBuildCorrect(word: Word, placedBlocks: readonly string[]): boolean {
  return placedBlocks.join('') === word.syllables.join('');
}
