import { createMoment } from '../../../test/moments';
import { formatDueTime, formatStudyDay } from './formatDates';

it.each([
  ['03-01T09:00', '03-01T08:00', 'now'],
  ['03-01T09:00', '03-01T09:10', 'today at 9:10'],
  ['03-01T23:55', '03-02T00:05', 'tomorrow at 0:05'],
  ['03-01T21:00', '03-02T04:00', 'tomorrow at 4:00'],
  ['03-02T01:00', '03-02T04:00', 'today at 4:00'],
  ['03-01T09:00', '03-03T04:00', 'on 3 Mar 2027'],
])('at %s, describes %s as "%s"', (now, due, expected) => {
  const dueTime = Date.parse(`2027-${due}+09:00`);
  expect(formatDueTime(dueTime, createMoment(`2027-${now}+09:00`), 'en-GB')).toBe(expected);
});

it('names the Gregorian month in a locale with another calendar', () => {
  const { studyDay } = createMoment('2027-01-10T09:00+09:00');
  expect(formatStudyDay(studyDay, 'monthAndYear', 'th-TH')).toBe('มกราคม 2027');
});
