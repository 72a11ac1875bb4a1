import { DEFAULT_SETTINGS } from '@/domain/progress/settings';
import { WORD_COUNT } from '@/domain/words/wordIds';

import { VERSION_1_TEXT } from '../../test/progressFiles';
import { serializeProgressFile } from './progressFile';
import { parseProgressFile } from './progressFileParser';
import { createEmptySnapshot } from './snapshot';
import type { Row } from './table';

const TIMESTAMP = Date.parse('2032-01-01');

function createRows(rowCount: number, createRow: (id: number) => Row) {
  return Array.from({ length: rowCount }, (_, index) => createRow(index + 1));
}

/** Most values have as many digits as five years of study can give them. */
function createProgressFile(cardCount: number, reviewCount: number, dayCount: number) {
  const snapshot = {
    ...createEmptySnapshot(DEFAULT_SETTINGS),
    cards: createRows(cardCount, (id) => [
      id,
      2,
      1234.12345678,
      5.12345678,
      TIMESTAMP,
      TIMESTAMP,
      22_645,
      30,
      10,
      0,
      0,
      10,
      219_999,
    ]),
    reviews: createRows(reviewCount, (id) => [
      id,
      WORD_COUNT,
      2,
      0,
      TIMESTAMP,
      22_645,
      365,
      365,
      12_000,
      44_000,
    ]),
    dailyTotals: createRows(dayCount, (id) => [20_000 + id, 150, 10, 120, 12, 1_200_000, 0, 0]),
    sessions: createRows(dayCount, (id) => [id, TIMESTAMP, TIMESTAMP, 150, 10, 0]),
  };
  return { exportedAt: TIMESTAMP, snapshot };
}

it('writes the version 1 fixture back byte for byte', async () => {
  expect(await serializeProgressFile(await parseProgressFile(VERSION_1_TEXT))).toBe(VERSION_1_TEXT);
});

it.each([0, 1, 1999, 2000, 2001, 4000])('round-trips a table of %d rows', async (reviewCount) => {
  const file = createProgressFile(0, reviewCount, 0);

  expect(await parseProgressFile(await serializeProgressFile(file))).toEqual(file);
});

it('holds every card and 220,000 reviews in 15 MB', async () => {
  const text = await serializeProgressFile(createProgressFile(WORD_COUNT, 220_000, 1826));

  expect(Buffer.byteLength(text)).toBeLessThanOrEqual(15_000_000);
});

it('lets timers run between progress reports', async () => {
  const events: (number | string)[] = [];

  await serializeProgressFile(createProgressFile(0, 4000, 0), (fraction) => {
    events.push(fraction);
    setTimeout(() => events.push('timer'), 0);
  });

  expect(events).toEqual([0.5, 'timer', 1, 'timer']);
});
