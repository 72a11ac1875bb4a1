import fc from 'fast-check';

import { editFixture, VERSION_1_TEXT } from '../../test/progressFiles';
import { ProgressFileError } from './progressFileError';
import { parseProgressFile } from './progressFileParser';
import { cardTable, reviewTable, sessionTable, TABLE_NAMES } from './tables';

const fixture = JSON.parse(VERSION_1_TEXT);

function editCell(tableName: string, rowIndex: number, columnIndex: number, value: unknown) {
  const rows = JSON.parse(VERSION_1_TEXT)[tableName];
  rows[rowIndex][columnIndex] = value;
  return editFixture({ [tableName]: rows });
}

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function getRejection(text: string) {
  return parseProgressFile(text).then(
    () => undefined,
    (error: ProgressFileError) => error,
  );
}

describe('the version 1 fixture', () => {
  it('has its settings and lessons', async () => {
    const { exportedAt, snapshot } = await parseProgressFile(VERSION_1_TEXT);

    expect(exportedAt).toBe(Date.parse('2027-03-04T09:00:54+09:00'));
    expect(snapshot.settings).toMatchObject({
      newPerDay: 3,
      romanizationMode: 'always',
      autoplay: false,
      reminderMinuteOfDay: 1170,
    });
    expect(snapshot.course).toEqual({
      lessonResults: [
        { lessonId: 1, bestScore: 0.9, completedAt: Date.parse('2027-03-01T09:00+09:00') },
        { lessonId: 2, bestScore: 0.7, completedAt: null },
      ],
      letterMissCounts: { ㅓ: 1, ㄹ: 2 },
    });
  });

  it('has a card in every state', async () => {
    const cards = (await parseProgressFile(VERSION_1_TEXT)).snapshot.cards.map(cardTable.decodeRow);

    expect(cards.map((card) => `${card.wordId} ${card.state}`)).toEqual([
      '45 new',
      '98 relearning',
      '317 review',
      '655 review',
      '666 learning',
      '735 known',
      '10635 known',
    ]);
    expect(cards[2]).toMatchObject({
      stability: 9.23487052,
      difficulty: 4.75285849,
      due: Date.parse('2027-03-13T04:00+09:00'),
      reps: 2,
      lapses: 0,
      romanizationVisible: false,
      lastReviewId: '6',
    });
  });

  it('has its reviews and sessions', async () => {
    const { reviews, sessions } = (await parseProgressFile(VERSION_1_TEXT)).snapshot;

    expect(reviews).toHaveLength(9);
    expect(reviewTable.decodeRow(reviews[6]!)).toMatchObject({
      wordId: '317',
      grade: 'hard',
      kind: 'flip',
      elapsedDays: 3,
      scheduledDays: 9,
      durationMs: 6000,
      previousReviewId: '0',
    });
    expect(sessions.map(sessionTable.decodeRow)).toMatchObject([
      { reviews: 4, newCards: 3, isFree: true },
      { reviews: 5, newCards: 2, isFree: false, endedAt: null },
    ]);
  });
});

it.each([
  ['a byte order mark', `\uFEFF${VERSION_1_TEXT}`],
  ['CRLF line endings', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
  ['indentation', JSON.stringify(fixture, null, '\t')],
  ['reordered keys', JSON.stringify(fixture, reverseKeys)],
  ['escaped Korean', VERSION_1_TEXT.replace('ㅓ', '\\u3153')],
  ['an unknown key', editFixture({ entitlement: { product: 'lifetime', active: true } })],
])('reads a file with %s like the clean file', async (_name, text) => {
  expect(await parseProgressFile(text)).toEqual(await parseProgressFile(VERSION_1_TEXT));
});

it.each([
  ['no text', '', 'empty'],
  ['only white space', '\uFEFF \r\n', 'empty'],
  ['half of the text', VERSION_1_TEXT.slice(0, VERSION_1_TEXT.length / 2), 'malformed'],
  ['other JSON', '{"version":1,"cards":[]}', 'otherFormat'],
  ['JSON null', 'null', 'otherFormat'],
  ['binary data', '\uFFFDPNG\r\n\u001a\n\0', 'otherFormat'],
  ['version 2', editFixture({ version: 2, cards: 'changed' }), 'newerVersion'],
  ['version 0', editFixture({ version: 0 }), 'unknownVersion'],
  ['no version', editFixture({ version: undefined }), 'unknownVersion'],
])('rejects a file with %s', async (_name, text, kind) => {
  expect((await getRejection(text))?.problem).toEqual({ kind });
});

it.each([
  ['settings', { ...fixture.settings, newPerDay: 51 }],
  ['course', { ...fixture.course, letterMissCounts: { '?': 1 } }],
  ['exportedAt', -1],
  ['cards', {}],
  ['sessions', undefined],
])('names the section when %s is invalid', async (section, value) => {
  const error = await getRejection(editFixture({ [section]: value }));

  expect(error?.problem).toEqual({ kind: 'invalidData', section });
});

it.each([
  ['a word id outside the list', 'cards', 6, 0, 10_636],
  ['a difficulty above 10', 'cards', 1, 3, 11],
  ['a scheduled card with no stability', 'cards', 2, 2, 0],
  ['a number as text', 'reviews', 0, 2, '2'],
  ['a repeated id', 'reviews', 4, 0, 3],
  ['a descending id', 'dailyTotals', 1, 0, 20_000],
  ['an extra column', 'sessions', 1, 6, 0],
])('names the row that has %s', async (_name, section, rowIndex, columnIndex, value) => {
  const error = await getRejection(editCell(section, rowIndex, columnIndex, value));

  expect(error?.problem).toEqual({ kind: 'invalidData', section, rowNumber: rowIndex + 1 });
});

it('rejects every truncation', async () => {
  for (let length = 0; length < VERSION_1_TEXT.trimEnd().length; length += 1) {
    expect(await getRejection(VERSION_1_TEXT.slice(0, length))).toBeInstanceOf(ProgressFileError);
  }
});

it('rejects arbitrary JSON among the rows with a ProgressFileError', async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...TABLE_NAMES), fc.jsonValue(), async (name, row) => {
      const error = await getRejection(editFixture({ [name]: [...fixture[name], row] }));

      expect(error?.problem).toMatchObject({ kind: 'invalidData', section: name });
    }),
  );
});
