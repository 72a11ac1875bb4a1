import { getRecordKey } from '@/storage/keys';
import { STORAGE_VERSION } from '@/storage/storedValue';

import {
  expectText,
  launchApp,
  openTab,
  pressButton,
  pressPanelButton,
} from '../support/appActions';
import { failStorageReads } from '../support/failStorageReads';
import { createSampleLearner } from '../support/learners';
import { gradeFlipCard } from '../support/sessionActions';
import { stateTest as test } from '../support/test';

/** A seeded learner is imported, which writes generation 1. */
const COURSE_KEY = getRecordKey(1, 'course');

const learner = createSampleLearner('firstWeek');

test('a failed save @large-text', async ({ page, inspectState }) => {
  await launchApp(page, '/', { learner });
  await pressPanelButton(page, 'Fail storage writes');
  await pressButton(page, 'Start session');
  await gradeFlipCard(page, 'Good');
  await inspectState('failure-save', 'Your progress isn’t saved yet');
});

test('damaged data @large-text', async ({ page, inspectState }) => {
  await launchApp(page, '/', { learner, storageOverrides: { [COURSE_KEY]: '{' } });
  await inspectState('failure-damaged-data', 'Some saved data was damaged');
});

test('data from a newer version', async ({ page, inspectState }) => {
  const value = JSON.stringify({ version: STORAGE_VERSION + 1 });
  await launchApp(page, '/', { learner, storageOverrides: { [COURSE_KEY]: value } });
  await inspectState('failure-newer-version', 'Update Moasori');
});

test('unreadable storage', async ({ page, inspectState }) => {
  await page.addInitScript(failStorageReads, COURSE_KEY);
  await launchApp(page, '/', { learner });
  await inspectState('failure-load', 'Couldn’t open your progress');
});

test('a rendering error', async ({ page, inspectState }) => {
  await launchApp(page, '/course', { learner });
  await expectText(page, 'You can read Korean');
  await page.evaluate(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      get() {
        throw new Error('Simulated failure: dates cannot be formatted.');
      },
    });
  });
  await openTab(page, 'Progress');
  await inspectState('failure-crash', 'Something went wrong');
});

test('an unknown link', async ({ page, inspectState }) => {
  await launchApp(page, '/missing', { learner });
  await inspectState('not-found', 'Nothing here');
});
