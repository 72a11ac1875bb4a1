import { Platform } from 'react-native';

import { phoneReminders } from './reminders';

// Only the native modules are replaced, so the library's own JavaScript checks each call.
jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getRegistrationInfoAsync: async () => null,
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
  };
  return {
    ...core,
    requireNativeModule(name: string) {
      // Its presence makes the library assume that it runs in Expo Go.
      if (name === 'ExpoGo') {
        return null;
      }
      return /Notification|PushToken|Badge/.test(name)
        ? nativeModule
        : core.requireNativeModule(name);
    },
  };
});

const native = jest
  .requireMock('expo-modules-core')
  .requireNativeModule('ExpoNotificationScheduler');
let scheduledTimestamps: number[] = [];

const createReminders = (...timestamps: number[]) =>
  timestamps.map((timestamp) => ({ timestamp, title: 'Title', body: 'Body' }));

beforeEach(() => {
  scheduledTimestamps = [];
  native.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledTimestamps = [];
  });
  native.scheduleNotificationAsync.mockImplementation(
    async (_id: string, _content: object, trigger: { timestamp: number }) =>
      scheduledTimestamps.push(trigger.timestamp),
  );
});

it.each([
  [{ status: 'granted', granted: true }, true],
  [{ status: 'undetermined', granted: false }, false],
  [{ status: 'denied', granted: true }, false],
])('reads the permission %j as %s', async (response, expectedResult) => {
  native.getPermissionsAsync.mockResolvedValue(response);

  expect(await phoneReminders.hasPermission()).toBe(expectedResult);
});

it('reports a refused request', async () => {
  native.requestPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

  expect(await phoneReminders.requestPermission()).toBe(false);
});

it('creates the channel before the prompt, on Android only', async () => {
  let channelCountAtPrompt;
  native.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = native.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted', granted: true };
  });

  await phoneReminders.requestPermission();

  expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
});

it('schedules a dated notification in the reminder channel', async () => {
  await phoneReminders.replaceReminders(createReminders(1000));

  expect(native.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.anything(),
    { title: 'Title', body: 'Body', sound: true },
    { type: 'date', timestamp: 1000, channelId: 'daily-reminder' },
  );
});

it('clears scheduled and delivered reminders for an empty list', async () => {
  await phoneReminders.replaceReminders(createReminders(1000));
  native.dismissAllNotificationsAsync.mockClear();

  await phoneReminders.replaceReminders([]);

  expect(scheduledTimestamps).toEqual([]);
  expect(native.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('leaves only the last list scheduled after overlapping calls', async () => {
  await Promise.all([
    phoneReminders.replaceReminders(createReminders(1, 2, 3)),
    phoneReminders.replaceReminders(createReminders(4, 5)),
  ]);

  expect(scheduledTimestamps).toEqual([4, 5]);
});

it('still schedules after an earlier call failed', async () => {
  native.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed.'));
  await expect(phoneReminders.replaceReminders(createReminders(1))).rejects.toThrow(
    'Scheduling failed.',
  );

  await phoneReminders.replaceReminders(createReminders(2));

  expect(scheduledTimestamps).toEqual([2]);
});
