import { getReminderTimes } from '@/domain/reminder/getReminderTimes';
import type { AppServices } from '@/stores/AppServices';
import type { ProgressStore } from '@/stores/progressStore';

const REMINDER_TEXT = {
  title: 'Time for a little Korean',
  body: 'A few minutes today keeps it fresh.',
};

/**
 * Makes the phone's scheduled notifications match the progress. It never prompts for permission
 * and never rejects: the next return to the foreground retries a failure.
 */
export async function syncReminders(
  { reminders, crashReporter }: AppServices,
  progressStore: ProgressStore,
): Promise<void> {
  try {
    const hasPermission = await reminders.hasPermission();
    // Read after the await, so that the last of several overlapping calls has the latest state.
    const { progress, getNow } = progressStore.getState();
    const timestamps = hasPermission ? getReminderTimes(progress, getNow()) : [];
    await reminders.replaceReminders(
      timestamps.map((timestamp) => ({ timestamp, ...REMINDER_TEXT })),
    );
  } catch (error) {
    crashReporter.reportError(error);
  }
}
