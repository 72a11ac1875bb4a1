import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { closeDialog, expectText, launchApp, pressButton } from '../support/appActions';
import { createSampleLearner } from '../support/learners';
import {
  chooseImportFile,
  exportProgress,
  typeEraseConfirmation,
} from '../support/settingsActions';
import { test } from '../support/test';

function readProgressFile(filePath: string) {
  return { ...JSON.parse(readFileSync(filePath, 'utf8')), exportedAt: undefined };
}

test('restores erased progress exactly from an export', async ({ page }) => {
  await launchApp(page, '/', { learner: createSampleLearner('firstWeek') });
  await expectText(page, '70 of 735 words');
  await pressButton(page, 'Settings');
  const backupPath = await exportProgress(page);

  await pressButton(page, 'Erase all progress');
  await typeEraseConfirmation(page);
  await closeDialog(page, 'Erase');
  await expectText(page, '0 of 735 words');

  await pressButton(page, 'Settings');
  await pressButton(page, 'Import progress');
  await chooseImportFile(page, backupPath);
  await expect(page.getByLabel(/^The file: 70 words, .* 6 of 6 lessons/)).toBeVisible();
  await pressButton(page, 'Replace progress');
  await closeDialog(page, 'Done');

  await page.reload();
  expect(readProgressFile(await exportProgress(page))).toEqual(readProgressFile(backupPath));
  await pressButton(page, 'Back');
  await expectText(page, '70 of 735 words');
});
