import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { SerialQueue } from '@/domain/SerialQueue';

export interface Reminder {
  timestamp: number;
  title: string;
  body: string;
}

export interface Reminders {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Cancels every scheduled reminder, then schedules `reminders`. Overlapping calls run in order. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
}

const CHANNEL_ID = 'daily-reminder';

/** Creating a channel that exists keeps the learner's own settings for it. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Daily reminder',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

/** On Android 13 and later, `granted` ignores whether the app's notifications are disabled. */
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
}

async function scheduleReminders(reminders: readonly Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  // The app is open, so a reminder that was already delivered is obsolete.
  await Notifications.dismissAllNotificationsAsync();
  if (reminders.length > 0) {
    await createAndroidChannel();
  }
  for (const { timestamp, title, body } of reminders) {
    // Without the exact-alarm permission, Android 12 and later can deliver this late.
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: timestamp,
        channelId: CHANNEL_ID,
      },
    });
  }
}

const replacementQueue = new SerialQueue();

export const phoneReminders: Reminders = {
  hasPermission: async () => isGranted(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows its prompt only after the app has a channel.
    await createAndroidChannel();
    const ios = { allowAlert: true, allowSound: true };
    return isGranted(await Notifications.requestPermissionsAsync({ ios }));
  },

  replaceReminders: (reminders) => replacementQueue.runInOrder(() => scheduleReminders(reminders)),
};
