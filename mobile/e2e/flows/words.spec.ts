import { expect } from '@playwright/test';

import {
  expectText,
  getButton,
  launchApp,
  openTab,
  pressButton,
  pressRadio,
} from '../support/appActions';
import { createNewLearner } from '../support/learners';
import { SCHOOL } from '../support/school';
import { expectCard } from '../support/sessionActions';
import { test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await launchApp(page, '/words', { learner: createNewLearner() });
  await expectText(page, '10,635 words');
});

test('finds a word by spelling, spoken form, romanization or English', async ({ page }) => {
  const firstRow = getButton(page, /, level \d, New$/).first();
  for (const query of ['학교', '학꾜', 'hakgyo', ' SCHOOL ']) {
    await page.getByRole('searchbox').fill('(');
    await expect(getButton(page, /^학교, /)).toHaveCount(0);
    await page.getByRole('searchbox').fill(query);
    await expect(firstRow).toHaveAccessibleName('학교, school, level 1, New');
  }

  await firstRow.click();
  await expectCard(page, SCHOOL);
});

test('marks a whole level as known, with undo', async ({ page }) => {
  async function markResultsKnown() {
    await pressButton(page, 'Select');
    await pressButton(page, 'Select all results');
    await pressButton(page, 'Mark 735 as known');
    await expectText(page, '735 words marked as known');
  }
  await pressRadio(page, 'Level 1');

  await markResultsKnown();
  await pressButton(page, 'Undo');
  await expect(getButton(page, '사랑, love, level 1, New')).toBeVisible();

  await markResultsKnown();
  await openTab(page, 'Home');
  await page.reload();
  await expectText(page, 'TOPIK 2');
  await openTab(page, 'Words');
  await pressRadio(page, 'Known');
  await expectText(page, '735 words');
});
