import { systemClock } from './clock';

afterEach(() => jest.restoreAllMocks());

it('returns a positive offset east of UTC', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-540);

  expect(systemClock.timeZone(0)).toBe(9 * 60 * 60 * 1000);
});
