import { DAY_MS, MINUTE_MS } from '@/domain/time/studyDay';

import { formatCount, formatDuration, formatInterval } from './formatText';

it.each([
  [10 * MINUTE_MS, '10 min'],
  [DAY_MS, '1 day'],
  [60 * DAY_MS, '60 days'],
  [120 * DAY_MS, '4 mo'],
  [365 * DAY_MS, '1 year'],
])('formats an interval of %d ms as %s', (intervalMs, expected) => {
  expect(formatInterval(intervalMs)).toBe(expected);
});

it('groups thousands in a count', () => {
  expect(formatCount(1_234_567, 'review')).toBe('1,234,567 reviews');
});

it('carries rounded seconds into minutes', () => {
  expect(formatDuration(119_600)).toBe('2:00');
});
