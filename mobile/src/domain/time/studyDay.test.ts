import fc from 'fast-check';

import { createTimeZone } from '../../../test/fakes/FakeClock';
import { createMoment } from '../../../test/moments';
import { getStudyDay, getStudyDayStart, getWeekday } from './studyDay';

const TIME_ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
];

it('keeps the hours after midnight in the previous study day', () => {
  expect(createMoment('2027-03-02T03:59+09:00').studyDay).toBe(
    createMoment('2027-03-01T04:00+09:00').studyDay,
  );
});

it.each([
  ['2027-03-28', '+02:00'],
  ['2027-10-31', '+01:00'],
])('starts the study day at 04:00 in Berlin on the clock change of %s', (date, offset) => {
  const { timestamp, studyDay, timeZone } = createMoment(`${date}T04:00${offset}`, 'Europe/Berlin');
  expect(getStudyDayStart(studyDay, timeZone)).toBe(timestamp);
});

it('starts each study day at the first instant that belongs to it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 20_000, max: 24_000 }),
      fc.constantFrom(...TIME_ZONES.map(createTimeZone)),
      (studyDay, timeZone) => {
        const start = getStudyDayStart(studyDay, timeZone);
        expect(getStudyDay(start, timeZone)).toBe(studyDay);
        expect(getStudyDay(start - 1, timeZone)).toBe(studyDay - 1);
      },
    ),
    { numRuns: 1000 },
  );
});

it('numbers Monday as 1', () => {
  expect(getWeekday(createMoment('2027-03-01T09:00+09:00').studyDay)).toBe(1);
});
