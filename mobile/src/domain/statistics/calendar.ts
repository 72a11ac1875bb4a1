import { findInsertionIndex, type DailyTotals } from '../progress/dailyTotals';
import { DAY_MS, getWeekday, type StudyDay } from '../time/studyDay';

export const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

/** `pending` is today before its first grade or lesson. */
export type DayStatus = 'studied' | 'missed' | 'pending' | 'future';

export interface CalendarDay {
  studyDay: StudyDay;
  dayOfMonth: number;
  status: DayStatus;
}

/** A month, counted from January of year 0, so that the next month is `monthIndex + 1`. */
export type MonthIndex = number;

export interface CalendarMonth {
  firstDay: StudyDay;
  /** Rows from Monday to Sunday. A cell outside the month is undefined. */
  weeks: (CalendarDay | undefined)[][];
  studiedDayCount: number;
}

export function getMonthIndex(studyDay: StudyDay): MonthIndex {
  const date = new Date(studyDay * DAY_MS);
  return date.getUTCFullYear() * MONTHS_PER_YEAR + date.getUTCMonth();
}

function getMonthStart(monthIndex: MonthIndex): StudyDay {
  return Date.UTC(Math.floor(monthIndex / MONTHS_PER_YEAR), monthIndex % MONTHS_PER_YEAR) / DAY_MS;
}

/** Returns the Monday on or before `studyDay`. */
export function getWeekStart(studyDay: StudyDay): StudyDay {
  return studyDay - ((getWeekday(studyDay) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK);
}

export function listStudyDays(firstDay: StudyDay, dayCount: number): StudyDay[] {
  return Array.from({ length: dayCount }, (_, dayOffset) => firstDay + dayOffset);
}

function getUnstudiedStatus(studyDay: StudyDay, today: StudyDay): DayStatus {
  if (studyDay === today) {
    return 'pending';
  }
  return studyDay < today ? 'missed' : 'future';
}

function listCalendarDays(
  history: readonly DailyTotals[],
  firstDay: StudyDay,
  dayCount: number,
  today: StudyDay,
): CalendarDay[] {
  const startIndex = findInsertionIndex(history, firstDay);
  const studiedDays = new Set(
    history.slice(startIndex, startIndex + dayCount).map((totals) => totals.studyDay),
  );
  return listStudyDays(firstDay, dayCount).map((studyDay) => ({
    studyDay,
    dayOfMonth: new Date(studyDay * DAY_MS).getUTCDate(),
    status: studiedDays.has(studyDay) ? 'studied' : getUnstudiedStatus(studyDay, today),
  }));
}

/** Returns Monday to Sunday of the week that contains `today`. */
export function getCalendarWeek(history: readonly DailyTotals[], today: StudyDay): CalendarDay[] {
  return listCalendarDays(history, getWeekStart(today), DAYS_PER_WEEK, today);
}

export function getCalendarMonth(
  history: readonly DailyTotals[],
  monthIndex: MonthIndex,
  today: StudyDay,
): CalendarMonth {
  const firstDay = getMonthStart(monthIndex);
  const nextMonthStart = getMonthStart(monthIndex + 1);
  const days = listCalendarDays(history, firstDay, nextMonthStart - firstDay, today);
  const weeks: CalendarMonth['weeks'] = [];
  for (let monday = getWeekStart(firstDay); monday < nextMonthStart; monday += DAYS_PER_WEEK) {
    weeks.push(listStudyDays(monday, DAYS_PER_WEEK).map((studyDay) => days[studyDay - firstDay]));
  }
  const studiedDayCount = days.filter((day) => day.status === 'studied').length;
  return { firstDay, weeks, studiedDayCount };
}
