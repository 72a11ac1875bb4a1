import { DAY_MS, MINUTE_MS } from '@/domain/time/studyDay';

import { formatCount, formatDuration, formatInterval, formatMinutes } from './formatText';

it.each([
  [10 * MINUTE_MS, '10 min'],
  [DAY_MS, '1 day'],
  [60 * DAY_MS, '60 days'],
  [120 * DAY_MS, '4 mo'],
  [365 * DAY_MS, '1 year'],
])('formats an interval of %d ms as %s', (intervalMs, expected) => {
  expect(formatInterval(intervalMs)).toBe(expected);
});

it.each([
  [1, '1 minute', '1\u00a0min'],
  [119, '119 minutes', '119\u00a0min'],
  [120, '2 hours', '2\u00a0h'],
  [861, '14 hours', '14\u00a0h'],
])('formats %d minutes as %s', (minuteCount, expected, expectedShort) => {
  expect(formatMinutes(minuteCount)).toBe(expected);
  expect(formatMinutes(minuteCount, { isShort: true })).toBe(expectedShort);
});

it('groups thousands in a count', () => {
  expect(formatCount(1_234_567, 'review')).toBe('1,234,567 reviews');
});

it('carries rounded seconds into minutes', () => {
  expect(formatDuration(119_600)).toBe('2:00');
});
