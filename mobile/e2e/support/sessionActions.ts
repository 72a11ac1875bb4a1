import { expect, type Page } from '@playwright/test';

import { loadLevel } from '@/content/words';
import type { Word } from '@/domain/words/word';

import { getButton, getControl, pressButton, pressTiles } from './appActions';

/** The words of the free session, in teaching order. */
export const FIRST_WORDS = loadLevel(1).slice(0, 10);

export async function expectCard(page: Page, word: Word) {
  await expect(getControl(page, 'heading', word.spelling)).toBeVisible();
}

export async function gradeFlipCard(page: Page, gradeLabel: string) {
  await pressButton(page, 'Show answer');
  await pressButton(page, new RegExp(`^${gradeLabel}, next in`));
}

/** Expects the card of `word`, and returns its grade: Good for a Build, else `flipGradeLabel`. */
export async function passCard(page: Page, word: Word, flipGradeLabel = 'Good') {
  await expectCard(page, word);
  if (await getButton(page, 'Show answer').isVisible()) {
    await gradeFlipCard(page, flipGradeLabel);
    return flipGradeLabel;
  }
  await pressButton(page, 'Build it from memory');
  await pressTiles(page, word.syllables);
  await pressButton(page, 'Check');
  await pressButton(page, 'Continue');
  return 'Good';
}
