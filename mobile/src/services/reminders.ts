import * as Notifications from 'expo-notifications';

export interface Reminder {
  timestamp: number;
  title: string;
  body: string;
}

export interface Reminders {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Cancels every scheduled reminder, then schedules `reminders`. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
}

export const phoneReminders: Reminders = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
  async replaceReminders(reminders) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { timestamp, title, body } of reminders) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: timestamp },
      });
    }
  },
};
