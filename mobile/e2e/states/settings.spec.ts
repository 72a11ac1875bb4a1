import path from 'node:path';

import {
  closeDialog,
  getControl,
  launchApp,
  pressButton,
  pressPanelButton,
} from '../support/appActions';
import { createSampleLearner } from '../support/learners';
import { chooseImportFile, typeEraseConfirmation } from '../support/settingsActions';
import { stateTest as test } from '../support/test';

const PROGRESS_FILE_PATH = path.join(__dirname, '../../test/fixtures/progress-v1.json');
const OTHER_FILE = { name: 'notes.json', mimeType: 'application/json', buffer: Buffer.from('{}') };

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
