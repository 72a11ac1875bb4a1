import { DAY_MS, MINUTE_MS } from '@/domain/time/studyDay';

const MINUTES_PER_HOUR = 60;
const DAYS_PER_MONTH = 30.4;
const DAYS_PER_YEAR = 365;

/** Groups thousands as the English interface does, without the cost of `Intl` on Hermes. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `formatCount(2, 'day')` is "2 days". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** 0.9 is "90%". */
export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** Uses whole hours from two hours on. `isShort` gives "61 min", which never wraps. */
export function formatMinutes(minuteCount: number, { isShort = false } = {}): string {
  const isLong = minuteCount >= 2 * MINUTES_PER_HOUR;
  const count = isLong ? Math.round(minuteCount / MINUTES_PER_HOUR) : minuteCount;
  const [unit, shortUnit] = isLong ? ['hour', 'h'] : ['minute', 'min'];
  return isShort ? `${count}\u00a0${shortUnit}` : formatCount(count, unit);
}

export function formatInterval(intervalMs: number): string {
  const dayCount = Math.round(intervalMs / DAY_MS);
  if (dayCount < 1) {
    return `${Math.round(intervalMs / MINUTE_MS)} min`;
  }
  if (dayCount < 2 * DAYS_PER_MONTH) {
    return formatCount(dayCount, 'day');
  }
  return dayCount < DAYS_PER_YEAR ? `${Math.round(dayCount / DAYS_PER_MONTH)} mo` : '1 year';
}

/** 125,000 is "2:05". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
