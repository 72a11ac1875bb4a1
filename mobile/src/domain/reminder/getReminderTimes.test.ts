import fc from 'fast-check';

import { createMoment } from '../../../test/moments';
import { createDailyTotals } from '../progress/dailyTotals';
import { createEmptyProgress, getMoment } from '../progress/progress';
import { getStudyDay } from '../time/studyDay';
import { getReminderTimes } from './getReminderTimes';

const EVENING = 19 * 60;

function createProgress(reminderMinuteOfDay: number | null, studyDays: number[] = []) {
  const progress = createEmptyProgress();
  return {
    ...progress,
    settings: { ...progress.settings, reminderMinuteOfDay },
    dailyTotals: studyDays.map((studyDay) => ({ ...createDailyTotals(studyDay), reviewCount: 1 })),
  };
}

it('returns no time while the reminder is off', () => {
  expect(getReminderTimes(createProgress(null), createMoment('2027-03-01T09:00+09:00'))).toEqual(
    [],
  );
});

it.each([
  ['today, before the time', EVENING, '03-01T09:00', false, '03-01T19:00'],
  ['tomorrow, after the time', EVENING, '03-01T19:01', false, '03-02T19:00'],
  ['tomorrow, a second before the time', EVENING, '03-01T18:59:59', false, '03-02T19:00'],
  ['tomorrow, once today is studied', EVENING, '03-01T09:00', true, '03-02T19:00'],
  ['this evening, after study at 02:00', EVENING, '03-02T02:00', true, '03-02T19:00'],
  ['tonight, for midnight', 0, '03-01T22:00', false, '03-02T00:00'],
  ['tonight, for 01:00 at 00:30', 60, '03-02T00:30', false, '03-02T01:00'],
  ['tomorrow night, for 01:00 after a studied evening', 60, '03-01T22:00', true, '03-03T01:00'],
  ['the next morning, for 04:00 after a studied evening', 240, '03-01T22:00', true, '03-02T04:00'],
])('first reminds %s', (_name, minuteOfDay, time, isStudied, expectedTime) => {
  const now = createMoment(`2027-${time}+09:00`);

  const [firstTime] = getReminderTimes(
    createProgress(minuteOfDay, isStudied ? [now.studyDay] : []),
    now,
  );

  expect(firstTime).toBe(Date.parse(`2027-${expectedTime}+09:00`));
});

it.each([
  ['starts', '2027-03-27T19:00+01:00', '2027-03-28T19:00+02:00'],
  ['ends', '2027-10-30T19:00+02:00', '2027-10-31T19:00+01:00'],
])('keeps the local time when daylight saving %s', (_name, firstTime, secondTime) => {
  const now = createMoment(firstTime.replace('T19', 'T09'), 'Europe/Berlin');

  expect(getReminderTimes(createProgress(EVENING), now).slice(0, 2)).toEqual(
    [firstTime, secondTime].map(Date.parse),
  );
});

it('keeps a time that daylight saving skips inside its study day', () => {
  const now = createMoment('2027-03-27T12:00+02:00', 'Europe/Helsinki');

  const [firstTime] = getReminderTimes(createProgress(3 * 60 + 30), now);

  expect(firstTime).toBe(Date.parse('2027-03-28T02:59+02:00'));
});

it('skips the repeated date and the studied one after westward travel', () => {
  const departure = createMoment('2027-03-02T09:00+09:00');
  const progress = createProgress(EVENING, [departure.studyDay]);
  const { timestamp, timeZone } = createMoment('2027-03-01T18:00-08:00', 'America/Los_Angeles');

  const [firstTime] = getReminderTimes(progress, getMoment(progress, timestamp, timeZone));

  expect(firstTime).toBe(Date.parse('2027-03-03T19:00-08:00'));
});

it('reminds once on each of the next 14 study days, in any zone and at any time', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(
        'Asia/Seoul',
        'Europe/Helsinki',
        'America/Santiago',
        'America/New_York',
        'Australia/Lord_Howe',
      ),
      fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true }),
      fc.nat(24 * 60 - 1),
      (zoneName, date, minuteOfDay) => {
        const now = createMoment(date.toISOString(), zoneName);
        const timestamps = getReminderTimes(createProgress(minuteOfDay, [now.studyDay]), now);
        expect(timestamps.map((time) => getStudyDay(time, now.timeZone) - now.studyDay)).toEqual(
          Array.from({ length: 14 }, (_, index) => index + 1),
        );
      },
    ),
  );
});
