import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { advanceTimers, pressButton, setAppState } from '../../../test/renderApp';
import { EVENING_MINUTE_OF_DAY, renderReminder } from '../../../test/renderReminder';

const NOTICE_TITLE = 'Notifications are off for Moasori';
const EVENING_TIME = Date.parse('2027-03-01T19:00+09:00');

const openAndroidPicker = jest.mocked(DateTimePickerAndroid.open);

async function toggleReminder() {
  fireEvent.press(screen.getByRole('switch', { name: 'Daily reminder' }));
  await advanceTimers();
}

/** Opens the platform's picker, moves it to `time`, then confirms or cancels. */
async function pickTime(time: string, action: 'Save' | 'Cancel') {
  const date = new Date(`2026-01-01T${time}Z`);
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  await pressButton('Reminder time');
  if (Platform.OS === 'android') {
    const { onValueChange, onDismiss } = openAndroidPicker.mock.lastCall![0];
    act(() => (action === 'Save' ? onValueChange?.(event, date) : onDismiss?.()));
  } else {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', event, date);
    await pressButton(action);
  }
  await advanceTimers(1000);
}

async function renderAfterRefusal() {
  const app = await renderReminder(null, false);
  app.reminders.requestPermission.mockResolvedValue(false);
  await toggleReminder();
  return app;
}

it('neither prompts nor warns while the reminder is off', async () => {
  const { reminders } = await renderReminder(null, false);

  expect(reminders.requestPermission).not.toHaveBeenCalled();
  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

it('asks for permission and schedules 19:00 when turned on', async () => {
  const { reminders, getNextReminderTime } = await renderReminder(null);

  await toggleReminder();

  expect(reminders.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/^7:00\sPM$/)).toBeOnTheScreen();
  expect(getNextReminderTime()).toBe(EVENING_TIME);
});

it('cancels every reminder when turned off', async () => {
  const { getNextReminderTime } = await renderReminder(EVENING_MINUTE_OF_DAY);

  await toggleReminder();

  expect(getNextReminderTime()).toBeUndefined();
});

it('shows and schedules a picked time, also midnight', async () => {
  const { getNextReminderTime } = await renderReminder(EVENING_MINUTE_OF_DAY);

  await pickTime('00:00', 'Save');

  expect(screen.getByText(/^12:00\sAM$/)).toBeOnTheScreen();
  expect(getNextReminderTime()).toBe(Date.parse('2027-03-02T00:00+09:00'));
});

it('keeps the time when the picker is cancelled', async () => {
  const { getNextReminderTime } = await renderReminder(EVENING_MINUTE_OF_DAY);

  await pickTime('10:30', 'Cancel');

  expect(getNextReminderTime()).toBe(EVENING_TIME);
});

it('stays off after a refusal and says why', async () => {
  await renderAfterRefusal();

  expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
});

it("opens the phone's settings from the notice", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderAfterRefusal();

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('keeps the notice when closing the prompt returns the app to the foreground', async () => {
  await renderAfterRefusal();

  await setAppState('active');

  expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
});

it('warns when the permission is revoked later', async () => {
  const { reminders } = await renderReminder(EVENING_MINUTE_OF_DAY);
  reminders.hasPermission.mockResolvedValue(false);

  await setAppState('active');

  expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
});

it("resumes when the permission is granted in the phone's settings", async () => {
  const { reminders, getNextReminderTime } = await renderReminder(EVENING_MINUTE_OF_DAY, false);
  expect(getNextReminderTime()).toBeUndefined();
  reminders.hasPermission.mockResolvedValue(true);

  await setAppState('active');

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  expect(getNextReminderTime()).toBe(EVENING_TIME);
});

it('offers the prompt for a reminder that was imported on a new phone', async () => {
  const { reminders, getNextReminderTime } = await renderReminder(EVENING_MINUTE_OF_DAY, false);
  reminders.hasPermission.mockResolvedValue(true);

  await pressButton('Allow notifications');

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  expect(getNextReminderTime()).toBe(EVENING_TIME);
});
