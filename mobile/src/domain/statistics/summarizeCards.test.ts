import fc from 'fast-check';

import { createMoment } from '../../../test/moments';
import { createCardTable } from '../progress/progress';
import { CARD_STATES, createNewCard, isScheduled, type Card } from '../scheduling/card';
import { packCard } from '../scheduling/packedCard';
import { DAY_MS, getStudyDay } from '../time/studyDay';
import { findWordLevel, WORD_COUNT } from '../words/wordIds';
import { summarizeCards } from './summarizeCards';

// Daylight saving starts in the night of 28 March.
const NOW = createMoment('2027-03-26T12:00+01:00', 'Europe/Berlin');

function createTable(cards: readonly Card[]) {
  const table = createCardTable();
  cards.forEach((card) => (table[Number(card.wordId)] = packCard(card)));
  return table;
}

const cardsArbitrary = fc.uniqueArray(
  fc
    .record({
      wordId: fc.integer({ min: 1, max: WORD_COUNT }).map(String),
      state: fc.constantFrom(...CARD_STATES),
      due: fc.integer({ min: -DAY_MS, max: 9 * DAY_MS }).map((offset) => NOW.timestamp + offset),
    })
    .map((fields) => ({ ...createNewCard(fields.wordId), ...fields })),
  { selector: (card) => card.wordId, maxLength: 60, size: 'max' },
);

it.each([
  ['an overdue card in today', '2026-01-01T04:00+01:00', [1, 0, 0, 0, 0, 0, 0]],
  ['03:59 in today', '2027-03-27T03:59+01:00', [1, 0, 0, 0, 0, 0, 0]],
  ['04:00 in tomorrow', '2027-03-27T04:00+01:00', [0, 1, 0, 0, 0, 0, 0]],
  ['04:00 after a clock change in its own day', '2027-03-28T04:00+02:00', [0, 0, 1, 0, 0, 0, 0]],
  ['the last minute of the seventh day', '2027-04-02T03:59+02:00', [0, 0, 0, 0, 0, 0, 1]],
  ['nothing from the eighth day', '2027-04-02T04:00+02:00', [0, 0, 0, 0, 0, 0, 0]],
])('forecasts %s', (_name, due, expectedCounts) => {
  const table = createTable([{ ...createNewCard('1'), state: 'review', due: Date.parse(due) }]);

  expect(summarizeCards(table, NOW).forecast.map((day) => day.value)).toEqual(expectedCounts);
});

it('counts the words on each side of a level boundary in their own level', () => {
  const wordIds = ['1', '735', '736', '10635'];
  const table = createTable(wordIds.map((id) => ({ ...createNewCard(id), state: 'known' })));

  const { levels } = summarizeCards(table, NOW);

  expect(levels.map((level) => level.startedWordCount)).toEqual([2, 1, 0, 0, 0, 1]);
});

it('counts every word once, in its level and state', () => {
  fc.assert(
    fc.property(cardsArbitrary, (cards) => {
      for (const { level, stateCounts, wordCount } of summarizeCards(createTable(cards), NOW)
        .levels) {
        const expectedCounts = { new: wordCount, learning: 0, review: 0, relearning: 0, known: 0 };
        for (const card of cards.filter(({ wordId }) => findWordLevel(wordId) === level)) {
          expectedCounts.new -= 1;
          expectedCounts[card.state] += 1;
        }
        expect(stateCounts).toEqual(expectedCounts);
      }
    }),
  );
});

it('forecasts only scheduled cards, each on the study day of its due time', () => {
  fc.assert(
    fc.property(cardsArbitrary, (cards) => {
      const dueDays = cards
        .filter(isScheduled)
        .map((card) => Math.max(NOW.studyDay, getStudyDay(card.due, NOW.timeZone)));
      for (const { studyDay, value } of summarizeCards(createTable(cards), NOW).forecast) {
        expect(value).toBe(dueDays.filter((dueDay) => dueDay === studyDay).length);
      }
    }),
  );
});
