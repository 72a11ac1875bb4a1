import { act } from '@testing-library/react-native';

import { advanceTimers, setAppState } from '../../../test/renderApp';
import { EVENING_MINUTE_OF_DAY, renderReminder } from '../../../test/renderReminder';
import { gradeCurrentCard, readSnapshot } from '../../../test/stores';

const TODAY_TIME = Date.parse('2027-03-01T19:00+09:00');
const TOMORROW_TIME = Date.parse('2027-03-02T19:00+09:00');

async function renderAfterFirstGrade() {
  const app = await renderReminder(EVENING_MINUTE_OF_DAY);
  act(() => {
    app.stores.sessionStore.getState().startSession(false);
    gradeCurrentCard(app.stores, 'good');
  });
  await advanceTimers();
  return app;
}

it('schedules today and the next 14 days at launch, with no prompt', async () => {
  const { reminders, getNextReminderTime } = await renderReminder(EVENING_MINUTE_OF_DAY);

  expect(getNextReminderTime()).toBe(TODAY_TIME);
  expect(reminders.replaceReminders.mock.lastCall[0]).toHaveLength(15);
  expect(reminders.requestPermission).not.toHaveBeenCalled();
});

it("drops today's reminder at the first grade", async () => {
  const { getNextReminderTime } = await renderAfterFirstGrade();

  expect(getNextReminderTime()).toBe(TOMORROW_TIME);
});

it('does not sync for later grades or other settings', async () => {
  const { stores, reminders } = await renderAfterFirstGrade();
  reminders.replaceReminders.mockClear();

  act(() => {
    gradeCurrentCard(stores, 'good');
    stores.progressStore.getState().updateSettings({ newPerDay: 5 });
  });
  await advanceTimers();

  expect(reminders.replaceReminders).not.toHaveBeenCalled();
});

it("restores today's reminder when the first grade is undone", async () => {
  const { stores, getNextReminderTime } = await renderAfterFirstGrade();

  await act(async () => stores.sessionStore.getState().undoLastAction());

  expect(getNextReminderTime()).toBe(TODAY_TIME);
});

it("restores today's reminder after an erase", async () => {
  const { stores, getNextReminderTime } = await renderAfterFirstGrade();

  await act(() => stores.progressStore.getState().eraseProgress());

  expect(getNextReminderTime()).toBe(TODAY_TIME);
});

it('syncs after an import that has the same time and number of study days', async () => {
  const { stores, reminders } = await renderAfterFirstGrade();
  const snapshot = await readSnapshot(stores);
  reminders.replaceReminders.mockClear();

  await act(() => stores.progressStore.getState().importProgress(snapshot));

  expect(reminders.replaceReminders).toHaveBeenCalledTimes(1);
});

it('follows a new time zone on return to the foreground', async () => {
  const { clock, getNextReminderTime } = await renderReminder(EVENING_MINUTE_OF_DAY);
  clock.setTimeZone('Asia/Bangkok');

  await setAppState('active');

  expect(getNextReminderTime()).toBe(Date.parse('2027-03-01T19:00+07:00'));
});

it('ends on the latest setting when an earlier sync finishes last', async () => {
  const { stores, reminders, getNextReminderTime } = await renderReminder(null);
  const { updateSettings } = stores.progressStore.getState();
  reminders.hasPermission.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(resolve, 500, true)),
  );

  act(() => {
    updateSettings({ reminderMinuteOfDay: EVENING_MINUTE_OF_DAY });
    updateSettings({ reminderMinuteOfDay: null });
  });
  await advanceTimers(500);

  expect(getNextReminderTime()).toBeUndefined();
});

it('reports a scheduling failure', async () => {
  const { reminders, crashReporter } = await renderReminder(EVENING_MINUTE_OF_DAY);
  const error = new Error('Scheduling failed.');
  reminders.replaceReminders.mockRejectedValueOnce(error);

  await setAppState('active');

  expect(crashReporter.reportError).toHaveBeenCalledWith(error);
});
