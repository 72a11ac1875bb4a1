import { DAY_MS, MINUTE_MS, type TimeZone } from '@/domain/time/studyDay';
import type { Clock } from '@/services/clock';

export function createTimeZone(name: string): TimeZone {
  const format = new Intl.DateTimeFormat('en', { timeZone: name, timeZoneName: 'longOffset' });
  return (timestamp) => {
    const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d+):(\d+))?/.exec(
      format.format(timestamp),
    )!;
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
  };
}

/** Stands still until a test moves it. It starts on a Monday morning in Seoul. */
export class FakeClock implements Clock {
  private timestamp = Date.parse('2027-03-01T09:00+09:00');
  private zone = createTimeZone('Asia/Seoul');

  getTime = () => this.timestamp;
  timeZone: TimeZone = (timestamp) => this.zone(timestamp);

  setTime(isoDateTime: string) {
    this.timestamp = Date.parse(isoDateTime);
  }

  setTimeZone(name: string) {
    this.zone = createTimeZone(name);
  }

  advanceTime(durationMs: number) {
    this.timestamp += durationMs;
  }

  advanceDays(dayCount: number) {
    this.advanceTime(dayCount * DAY_MS);
  }
}
