import { getControl, launchApp, pressButton, pressPanelButton } from '../support/appActions';
import { createNewLearner } from '../support/learners';
import { stateTest as test } from '../support/test';

const REMINDER_SETTINGS = { reminderMinuteOfDay: 19 * 60 };

/** The picker itself is native, so a browser shows only the iOS sheet around it. */
test('the time picker', async ({ page, inspectState }) => {
  await launchApp(page, '/settings', { learner: createNewLearner(REMINDER_SETTINGS) });
  await pressButton(page, 'Reminder time');
  await inspectState('reminder-time', /^Remind me at/);
});

test('a refused permission', async ({ page, inspectState }) => {
  await launchApp(page, '/settings', { learner: createNewLearner() });
  await pressPanelButton(page, 'Deny notifications');
  await getControl(page, 'switch', 'Daily reminder').click();
  await inspectState('reminder-refused', 'Open Settings');
});

test('a revoked permission', async ({ page, inspectState }) => {
  await launchApp(page, '/', { learner: createNewLearner(REMINDER_SETTINGS) });
  await pressPanelButton(page, 'Deny notifications');
  await pressButton(page, 'Settings');
  await inspectState('reminder-revoked', 'Allow notifications');
});
