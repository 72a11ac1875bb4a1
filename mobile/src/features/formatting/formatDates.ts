import {
  DAY_MS,
  MINUTE_MS,
  type Moment,
  type StudyDay,
  type TimeZone,
} from '@/domain/time/studyDay';

const FORMAT_OPTIONS = {
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  monthAndDay: { month: 'short', day: 'numeric' },
  monthAndYear: { year: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormat = keyof typeof FORMAT_OPTIONS;

// Constructing a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** `localTime` is a timestamp to which the zone's offset is already added. */
function formatLocalTime(localTime: number, format: DateFormat, locale: string): string {
  const cacheKey = `${locale} ${format}`;
  const formatter =
    formatters.get(cacheKey) ??
    new Intl.DateTimeFormat(locale, {
      ...FORMAT_OPTIONS[format],
      calendar: 'gregory',
      timeZone: 'UTC',
    });
  formatters.set(cacheKey, formatter);
  return formatter.format(localTime);
}

export function formatStudyDay(studyDay: StudyDay, format: DateFormat, locale: string): string {
  return formatLocalTime(studyDay * DAY_MS, format, locale);
}

export function formatTimestamp(
  timestamp: number,
  timeZone: TimeZone,
  format: DateFormat,
  locale: string,
): string {
  return formatLocalTime(timestamp + timeZone(timestamp), format, locale);
}

export function formatMinuteOfDay(minuteOfDay: number, locale: string): string {
  return formatLocalTime(minuteOfDay * MINUTE_MS, 'time', locale);
}

/** Completes the sentence "The next review is …". */
export function formatDueTime(due: number, now: Moment, locale: string): string {
  if (due <= now.timestamp) {
    return 'now';
  }
  const getCalendarDay = (timestamp: number): number =>
    Math.floor((timestamp + now.timeZone(timestamp)) / DAY_MS);
  const dayName = ['today', 'tomorrow'][getCalendarDay(due) - getCalendarDay(now.timestamp)];
  return dayName
    ? `${dayName} at ${formatTimestamp(due, now.timeZone, 'time', locale)}`
    : `on ${formatTimestamp(due, now.timeZone, 'date', locale)}`;
}
