import { expect, type Page } from '@playwright/test';

import { getLessons } from '@/content/lessons';

import {
  expectText,
  getButton,
  launchApp,
  openTab,
  pressButton,
  pressPanelButton,
} from '../support/appActions';
import { playSteps } from '../support/lessonActions';
import { FIRST_WORDS, passCard } from '../support/sessionActions';
import { test } from '../support/test';

async function expectToday(page: Page, dueCount: number, newCount: number) {
  await expect(page.getByLabel(`${dueCount} due for review`, { exact: true })).toBeVisible();
  await expect(page.getByLabel(`${newCount} new words left`, { exact: true })).toBeVisible();
}

test('takes a beginner from Welcome through the course to the reviews of a later day', async ({
  page,
}) => {
  test.setTimeout(300_000);
  // Without a Korean voice, every lesson step plays its bundled clip.
  await launchApp(page, '/', { voiceLanguage: 'en-US' });

  await test.step('pass all six lessons', async () => {
    await pressButton(page, 'Start from the alphabet');
    await expect(getButton(page, /^Lesson 2, .*, locked$/)).toBeDisabled();
    await pressButton(page, /^Lesson 1, .*, available$/);
    for (const { id, steps } of getLessons()) {
      await playSteps(page, steps);
      await expectText(page, id < 6 ? `Lesson ${id} complete!` : 'You can read Korean!');
      await pressButton(page, id < 6 ? 'Next lesson' : 'Learn words');
    }
  });

  // A first Good is due in 2 days and a first Easy in 8.
  const goodWords = await test.step('finish the free session', async () => {
    const words = [];
    await pressButton(page, 'Start my free session');
    for (const [index, word] of FIRST_WORDS.entries()) {
      if ((await passCard(page, word, index < 2 ? 'Good' : 'Easy')) === 'Good') {
        words.push(word);
      }
    }
    await expect(page.getByLabel('Cards: 10')).toBeVisible();
    await expect(page.getByLabel('New: 10')).toBeVisible();
    await pressButton(page, 'Back to Home');
    return words;
  });

  await test.step('find the progress after a reload', async () => {
    await page.reload();
    await expectToday(page, 0, 0);
    await expect(getButton(page, 'Streak: 1 day, studied today')).toBeVisible();
    await openTab(page, 'Course');
    await expect(getButton(page, /, completed, best score 100%$/)).toHaveCount(6);
    await openTab(page, 'Home');
  });

  await test.step('review only the words graded Good, two days later', async () => {
    await pressPanelButton(page, '+1 day');
    await expectToday(page, 0, 10);
    await pressPanelButton(page, '+1 day');
    await page.reload();
    await expectToday(page, goodWords.length, 10);
    await pressPanelButton(page, 'Lifetime');
    await pressButton(page, 'Start session');
    // Cards with one due time come in the order of the word list.
    for (const word of goodWords.sort((first, second) => Number(first.id) - Number(second.id))) {
      await expectText(page, 'Review');
      await passCard(page, word);
    }
    await expectText(page, 'New word');
  });
});
