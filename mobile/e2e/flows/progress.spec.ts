import { expect } from '@playwright/test';

import { expectText, getControl, launchApp, openTab, pressButton } from '../support/appActions';
import { createSampleLearner } from '../support/learners';
import { gradeFlipCard } from '../support/sessionActions';
import { test } from '../support/test';

test("adds today's review to a week of statistics", async ({ page }) => {
  await launchApp(page, '/progress', { learner: createSampleLearner('firstWeek') });
  await expect(page.getByLabel('Best streak: 7')).toBeVisible();
  await expect(getControl(page, 'img', 'Today: not studied yet')).toBeVisible();
  await expect(getControl(page, 'img', /^Level 1: .*, New 665$/)).toBeVisible();
  await expect(getControl(page, 'img', /^Recall: \d+%$/)).toBeVisible();

  await openTab(page, 'Home');
  await pressButton(page, 'Start session');
  await gradeFlipCard(page, 'Good');
  await pressButton(page, 'End session');
  await pressButton(page, 'Back to Home');
  await openTab(page, 'Progress');

  await expect(page.getByLabel('Best streak: 8')).toBeVisible();
  await expect(getControl(page, 'img', 'Today: studied')).toBeVisible();
  await expectText(page, '8 days studied');
});
