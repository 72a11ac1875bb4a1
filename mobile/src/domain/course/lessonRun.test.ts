import fc from 'fast-check';

import type { LessonStep } from './lesson';
import {
  advanceRun,
  answerStep,
  getCurrentStep,
  getRoundProgress,
  getScore,
  isRoundFinished,
  isRunPassed,
  retryMistakes,
  startRun,
  type LessonRun,
} from './lessonRun';

const GLYPHS = [...'가나다라마바사자하카'];
const WRONG_ANSWER = '아';
const READ_STEP: LessonStep = { kind: 'read', glyph: '오', spokenForm: '오', romanization: 'o' };
const GRADED_STEPS = GLYPHS.map((glyph): LessonStep => ({
  ...READ_STEP,
  kind: 'assemble',
  glyph,
  distractors: ['ㅇ'],
}));
const initialRun = startRun({ steps: [...GRADED_STEPS, READ_STEP], passThreshold: 0.8 });

function finishRound(run: LessonRun, missedGlyphs: Iterable<string>): LessonRun {
  const step = getCurrentStep(run);
  if (!step) return run;
  const answer = [...missedGlyphs].includes(step.glyph) ? WRONG_ANSWER : step.glyph;
  return finishRound(advanceRun(answerStep(run, answer)), missedGlyphs);
}

describe('lesson run', () => {
  it.each([
    ['가', 0.9, true],
    ['가나', 0.8, true],
    ['가나다', 0.7, false],
  ])('after missing %s has score %d and passed=%s', (missedGlyphs, score, isPassed) => {
    const run = finishRound(initialRun, missedGlyphs);
    expect([getScore(run), isRunPassed(run)]).toEqual([score, isPassed]);
  });

  it('does not pass before the last step', () => {
    expect(isRunPassed({ ...initialRun, stepIndex: 10, correctCount: 10 })).toBe(false);
  });

  it('reports the letters of a wrong answer', () => {
    expect(answerStep(initialRun, '나').answerResult).toEqual({
      answer: '나',
      isCorrect: false,
      missedLetters: ['ㄱ'],
    });
  });

  it('ignores a second answer to one step', () => {
    const run = answerStep(initialRun, WRONG_ANSWER);
    expect(answerStep(run, '가')).toBe(run);
  });

  it('ignores an answer to an ungraded step', () => {
    const run = startRun({ steps: [READ_STEP], passThreshold: 0.8 });
    expect(answerStep(run, '오')).toBe(run);
  });

  it('does not advance past an unanswered graded step', () => {
    expect(advanceRun(initialRun)).toBe(initialRun);
  });

  it('counts an answered step as progress', () => {
    expect(getRoundProgress(answerStep(initialRun, '가'))).toBe(1 / 11);
  });

  it('does not start a retry during a round', () => {
    const run = answerStep(initialRun, WRONG_ANSWER);
    expect(retryMistakes(run)).toBe(run);
  });

  it('passes once a corrected item brings the score to 80%', () => {
    const retryRun = retryMistakes(finishRound(initialRun, '가나다'));
    expect(isRunPassed(finishRound(retryRun, '가나'))).toBe(true);
  });

  it('repeats exactly the missed items', () => {
    fc.assert(
      fc.property(fc.subarray(GLYPHS, { minLength: 1 }), (missedGlyphs) => {
        const run = retryMistakes(finishRound(initialRun, missedGlyphs));
        expect(run.steps.map(({ glyph }) => glyph)).toEqual(missedGlyphs);
        expect(isRoundFinished(run)).toBe(false);
      }),
    );
  });

  it('counts each graded step once over any number of retries', () => {
    fc.assert(
      fc.property(fc.array(fc.subarray(GLYPHS), { minLength: 1 }), (rounds) => {
        const run = rounds.reduce(
          (previous, missed) => finishRound(retryMistakes(previous), missed),
          initialRun,
        );
        expect(run.correctCount + run.missedSteps.length).toBe(GLYPHS.length);
      }),
    );
  });
});
