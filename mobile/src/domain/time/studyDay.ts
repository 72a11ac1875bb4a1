export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const ROLLOVER_MS = 4 * HOUR_MS;

/** Returns the local offset from UTC, in milliseconds, at an epoch timestamp. */
export type TimeZone = (timestamp: number) => number;

/** The local date, counted in days from 1970-01-01, of a day that runs from 04:00 to 04:00. */
export type StudyDay = number;

/** One reading of the clock. */
export interface Moment {
  timestamp: number;
  studyDay: StudyDay;
  timeZone: TimeZone;
}

export function getStudyDay(timestamp: number, timeZone: TimeZone): StudyDay {
  return Math.floor((timestamp + timeZone(timestamp) - ROLLOVER_MS) / DAY_MS);
}

/** Returns the timestamp at which the local clock shows `timeOfDayMs` on the date of `studyDay`. */
export function getLocalTimestamp(
  studyDay: StudyDay,
  timeOfDayMs: number,
  timeZone: TimeZone,
): number {
  const localTime = studyDay * DAY_MS + timeOfDayMs;
  // The second lookup corrects an estimate that fell on the other side of an offset change.
  return localTime - timeZone(localTime - timeZone(localTime));
}

export function getStudyDayStart(studyDay: StudyDay, timeZone: TimeZone): number {
  return getLocalTimestamp(studyDay, ROLLOVER_MS, timeZone);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(studyDay: StudyDay): number {
  return new Date(studyDay * DAY_MS).getUTCDay();
}
