import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { SLOW_STORAGE_DELAY_MS } from '../../dev/createDevEnvironment';
import {
  closeDialog,
  getControl,
  launchApp,
  pressButton,
  pressPanelButton,
} from '../support/appActions';
import { createSampleLearner } from '../support/learners';
import { chooseImportFile, typeEraseConfirmation } from '../support/settingsActions';
import { suspendLongTimeouts } from '../support/suspendLongTimeouts';
import { stateTest as test } from '../support/test';

const PROGRESS_FILE_PATH = path.join(__dirname, '../../test/fixtures/progress-v1.json');
const OTHER_FILE = { name: 'notes.json', mimeType: 'application/json', buffer: Buffer.from('{}') };

/** Needs "Slow storage". Stops the task at the storage call after its first progress report. */
async function suspendTask(page: Page) {
  await expect(page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  await suspendLongTimeouts(page, SLOW_STORAGE_DELAY_MS);
}

async function chooseProgressFile(page: Page) {
  await pressButton(page, 'Import progress');
  await chooseImportFile(page, PROGRESS_FILE_PATH);
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, '/settings', { learner: createSampleLearner('firstWeek') });
});

test('Settings and About @large-text', async ({ page, inspectState }) => {
  await inspectState('settings', 'Yearly plan');
  await getControl(page, 'switch', 'Daily reminder').click();
  await inspectState('settings-reminder-on', 'Reminder time');
  await pressButton(page, 'About Moasori');
  await inspectState('about', 'Word list');
});

test('the study settings @large-text', async ({ page, inspectState }) => {
  await pressButton(page, 'New words a day');
  await inspectState('settings-daily-limit', 'No new words');
  await closeDialog(page, 'Done');
  await pressButton(page, 'Starting level');
  await inspectState('settings-starting-level', 'TOPIK 6');
  await closeDialog(page, 'Cancel');
  await pressButton(page, 'Romanization');
  await inspectState('settings-romanization', 'Cancel');
});

test('export and import @large-text', async ({ page, inspectState }) => {
  await pressButton(page, 'Export progress');
  await inspectState('settings-export', 'Save or share file');
  await closeDialog(page, 'Cancel');
  await pressButton(page, 'Import progress');
  await inspectState('settings-import', 'Choose file');
  await chooseImportFile(page, OTHER_FILE);
  await inspectState('settings-import-rejected', 'File not recognised');
  await chooseImportFile(page, PROGRESS_FILE_PATH);
  await inspectState('settings-import-confirm', 'Replace your progress?');
  await pressButton(page, 'Replace progress');
  await inspectState('settings-import-done', 'Progress imported');
});

test('an erase that fails @large-text', async ({ page, inspectState }) => {
  await pressPanelButton(page, 'Fail storage writes');
  await pressButton(page, 'Erase all progress');
  await inspectState('settings-erase', 'Erase all progress?');
  await typeEraseConfirmation(page);
  await pressButton(page, 'Erase');
  await inspectState('settings-erase-failed', 'Couldn’t erase');
});

test('an erase in progress', async ({ page, inspectState }) => {
  await pressPanelButton(page, 'Slow storage');
  await suspendLongTimeouts(page, SLOW_STORAGE_DELAY_MS);
  await pressButton(page, 'Erase all progress');
  await typeEraseConfirmation(page);
  await pressButton(page, 'Erase');
  await inspectState('settings-erasing', 'Erase all progress?');
});

test('an export in progress', async ({ page, inspectState }) => {
  await pressPanelButton(page, 'Slow storage');
  await pressButton(page, 'Export progress');
  await pressButton(page, 'Save or share file');
  await suspendTask(page);
  await inspectState('settings-exporting', 'Preparing your file…');
});

test('an export that fails', async ({ page, inspectState }) => {
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Simulated failure: the file cannot be written.');
    };
  });
  await pressButton(page, 'Export progress');
  await pressButton(page, 'Save or share file');
  await inspectState('settings-export-failed', 'Couldn’t export');
});

test('a file picker that fails', async ({ page, inspectState }) => {
  await page.evaluate(() => {
    HTMLInputElement.prototype.click = () => {
      throw new Error('Simulated failure: the picker cannot open.');
    };
  });
  await pressButton(page, 'Import progress');
  await pressButton(page, 'Choose file');
  await inspectState('settings-import-picker-failed', 'Couldn’t open your files');
});

test('a file that is being checked', async ({ page, inspectState }) => {
  await page.evaluate(() => {
    Blob.prototype.text = () => new Promise(() => undefined);
  });
  await chooseProgressFile(page);
  await inspectState('settings-import-checking', 'Checking the file…');
});

test('an import in progress', async ({ page, inspectState }) => {
  await pressPanelButton(page, 'Slow storage');
  await chooseProgressFile(page);
  await pressButton(page, 'Replace progress');
  await suspendTask(page);
  await inspectState('settings-importing', 'Importing…');
});

test('an import that fails', async ({ page, inspectState }) => {
  await pressPanelButton(page, 'Fail storage writes');
  await chooseProgressFile(page);
  await pressButton(page, 'Replace progress');
  await inspectState('settings-import-failed', 'Couldn’t import');
});
