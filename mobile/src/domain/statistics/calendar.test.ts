import fc from 'fast-check';

import { createDailyTotals } from '../progress/dailyTotals';
import { DAY_MS, getWeekday } from '../time/studyDay';
import { getCalendarMonth, getCalendarWeek, getMonthIndex } from './calendar';

const parseDay = (isoDate: string) => Date.parse(isoDate) / DAY_MS;
const createHistory = (studyDays: number[]) =>
  studyDays.map((studyDay) => ({ ...createDailyTotals(studyDay), reviewCount: 1 }));

it('gives each day from Monday to Sunday its status', () => {
  const history = createHistory(['2027-02-28', '2027-03-01', '2027-03-03'].map(parseDay));

  const week = getCalendarWeek(history, parseDay('2027-03-04'));

  expect(week.map((day) => day.status).join(' ')).toBe(
    'studied missed studied pending future future future',
  );
});

it('keeps Sunday in the week of the Monday before it', () => {
  const week = getCalendarWeek([], parseDay('2027-01-03'));

  expect(week.map((day) => day.dayOfMonth)).toEqual([28, 29, 30, 31, 1, 2, 3]);
});

it.each([
  ['2027-02-10', 28, 4],
  ['2028-02-10', 29, 5],
  ['2027-05-31', 31, 6],
])('lays out the month of %s as %i days in %i rows', (isoDate, dayCount, rowCount) => {
  const today = parseDay(isoDate);

  const { weeks } = getCalendarMonth([], getMonthIndex(today), today);

  expect([weeks.flat().filter(Boolean).length, weeks.length]).toEqual([dayCount, rowCount]);
});

it('steps from January back to December', () => {
  const today = parseDay('2027-01-31');

  expect(getCalendarMonth([], getMonthIndex(today) - 1, today).firstDay).toBe(
    parseDay('2026-12-01'),
  );
});

it('places every day in the column of its weekday', () => {
  fc.assert(
    fc.property(fc.integer({ min: 18_000, max: 40_000 }), (today) => {
      const { weeks } = getCalendarMonth([], getMonthIndex(today), today);
      const columnIndex = weeks.flat().findIndex((day) => day?.studyDay === today) % 7;
      expect((columnIndex + 1) % 7).toBe(getWeekday(today));
    }),
  );
});

it('marks every study day in exactly one month', () => {
  const today = parseDay('2027-03-15');
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(100), { maxLength: 100, size: 'max' }), (dayOffsets) => {
      const studyDays = dayOffsets.map((offset) => today - offset).sort((a, b) => a - b);
      const markedDays = [3, 2, 1, 0]
        .map((offset) =>
          getCalendarMonth(createHistory(studyDays), getMonthIndex(today) - offset, today),
        )
        .flatMap((month) => month.weeks.flat())
        .filter((day) => day?.status === 'studied');
      expect(markedDays.map((day) => day!.studyDay)).toEqual(studyDays);
    }),
  );
});
