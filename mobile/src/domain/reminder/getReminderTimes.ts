import { getDailyTotals, hasActivity } from '../progress/dailyTotals';
import type { Progress } from '../progress/progress';
import { listStudyDays } from '../statistics/calendar';
import {
  getLocalTimestamp,
  getStudyDay,
  getStudyDayStart,
  MINUTE_MS,
  type Moment,
  type StudyDay,
  type TimeZone,
} from '../time/studyDay';

/** Today and the next 14 days. After that long without opening the app, the reminders stop. */
const REMINDER_DAY_COUNT = 15;
/** iOS rejects a time that has passed by the moment it is scheduled. */
const MIN_LEAD_TIME_MS = 5_000;

const UTC: TimeZone = () => 0;

function getReminderTime(studyDay: StudyDay, minuteOfDay: number, timeZone: TimeZone): number {
  const timeOfDayMs = minuteOfDay * MINUTE_MS;
  // A time before 04:00 belongs to the previous study day, so it falls on the next calendar date.
  const isBeforeRollover = getStudyDay(timeOfDayMs, UTC) < 0;
  const date = isBeforeRollover ? studyDay + 1 : studyDay;
  // Where daylight saving skips 03:00 to 04:00, a skipped time would move into the next study day.
  const lastMinute = getStudyDayStart(studyDay + 1, timeZone) - MINUTE_MS;
  return Math.min(getLocalTimestamp(date, timeOfDayMs, timeZone), lastMinute);
}

/** Returns one future timestamp for each upcoming study day that is not yet studied, ascending. */
export function getReminderTimes({ settings, dailyTotals }: Progress, now: Moment): number[] {
  const minuteOfDay = settings.reminderMinuteOfDay;
  if (minuteOfDay === null) {
    return [];
  }
  return listStudyDays(now.studyDay, REMINDER_DAY_COUNT)
    .filter((studyDay) => !hasActivity(getDailyTotals(dailyTotals, studyDay)))
    .map((studyDay) => getReminderTime(studyDay, minuteOfDay, now.timeZone))
    .filter((timestamp) => timestamp >= now.timestamp + MIN_LEAD_TIME_MS);
}
