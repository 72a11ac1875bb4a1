import fc from 'fast-check';

import { createMoment } from '../../../test/moments';
import { DAY_MS, MINUTE_MS, type Moment } from '../time/studyDay';
import { createNewCard, GRADES, resetCard, type Card, type Grade } from './card';
import { previewInterval, scheduleCard } from './scheduleCard';

const START = createMoment('2027-03-01T21:00+09:00');

function addDays(moment: Moment, dayCount: number): Moment {
  const timestamp = moment.timestamp + dayCount * DAY_MS;
  return { ...moment, timestamp, studyDay: moment.studyDay + dayCount };
}

/** Each review is a grade and the days since the previous review. */
function playReviews(reviews: readonly (readonly [Grade, number])[], card = createNewCard('1')) {
  let now = START;
  for (const [grade, dayCount] of reviews) {
    now = addDays(now, dayCount);
    card = scheduleCard(card, grade, now).card;
  }
  return card;
}

function playSameDay(...grades: Grade[]) {
  return playReviews(grades.map((grade) => [grade, 0]));
}

describe('FSRS', () => {
  it.each([
    ['again', 0.212],
    ['hard', 1.2931],
    ['good', 2.3065],
    ['easy', 8.2956],
  ] as const)('gives a first %s a stability of %d', (grade, stability) => {
    expect(playSameDay(grade).stability).toBeCloseTo(stability, 4);
  });

  it('matches the FSRS-6 reference vector', () => {
    const goodReviews = [0, 1, 3, 8, 21].map((dayCount) => ['good', dayCount] as const);
    const card = playReviews([['again', 0], ...goodReviews]);
    expect(card.stability).toBeCloseTo(53.627, 3);
    expect(card.difficulty).toBeCloseTo(6.357, 3);
  });

  it.each(GRADES)('caps the interval of %s at 365 days', (grade) => {
    const card: Card = { ...playSameDay('good'), stability: 3000 };
    expect(previewInterval(card, grade, addDays(START, 365))).toBeLessThanOrEqual(365 * DAY_MS);
  });

  it('counts no elapsed day across UTC midnight', () => {
    const { card } = scheduleCard(
      createNewCard('1'),
      'again',
      createMoment('2027-03-01T08:55+09:00'),
    );
    expect(scheduleCard(card, 'good', createMoment('2027-03-01T09:05+09:00')).elapsedDays).toBe(0);
  });

  it('counts no elapsed day after the clock is set back', () => {
    expect(scheduleCard(playSameDay('good'), 'good', addDays(START, -2)).elapsedDays).toBe(0);
  });

  it('ends an interval of days at 04:00', () => {
    expect(playSameDay('good').due).toBe(Date.parse('2027-03-03T04:00+09:00'));
  });

  it('puts a lapsed card into a 10-minute relearning step', () => {
    expect(playSameDay('good', 'again')).toMatchObject({
      state: 'relearning',
      lapses: 1,
      due: START.timestamp + 10 * MINUTE_MS,
    });
  });

  it('keeps any history due in the future, with difficulty from 1 to 10', () => {
    const review = fc.tuple(fc.constantFrom(...GRADES), fc.integer({ min: -3, max: 500 }));
    fc.assert(
      fc.property(fc.array(review, { minLength: 1, maxLength: 40 }), (reviews) => {
        const card = playReviews(reviews);
        expect(card.due).toBeGreaterThan(card.lastReview!);
        expect(card.due - card.lastReview!).toBeLessThanOrEqual(365 * DAY_MS);
        expect(card.difficulty).toBeGreaterThanOrEqual(1);
        expect(card.difficulty).toBeLessThanOrEqual(10);
      }),
    );
  });
});

describe('automatic romanization', () => {
  it('hides after three Good grades with stability under 7', () => {
    const card = playSameDay('good', 'good', 'good');
    expect(card.stability).toBeLessThan(7);
    expect(card.romanizationVisible).toBe(false);
  });

  it('stays visible when Hard interrupts the Good grades', () => {
    expect(playSameDay('good', 'hard', 'good', 'good').romanizationVisible).toBe(true);
  });

  it('hides after one Easy that passes stability 7', () => {
    expect(playSameDay('easy').romanizationVisible).toBe(false);
  });

  it('stays hidden after a lapse', () => {
    expect(playSameDay('easy', 'again').romanizationVisible).toBe(false);
  });

  it('returns after a reset', () => {
    expect(resetCard(playSameDay('easy')).romanizationVisible).toBe(true);
  });
});
