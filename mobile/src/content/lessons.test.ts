import { getSoundKey } from '@/domain/course/getSoundKey';
import {
  getStepItems,
  isGradedStep,
  isLetterIntroStep,
  lessonSchema,
  type LessonStep,
} from '@/domain/course/lesson';
import { getTestedLetters } from '@/domain/course/missedLetters';
import { romanizeWord } from '@/domain/hangul/romanizeWord';
import { decomposeSyllable, splitSyllables } from '@/domain/hangul/syllable';

import { findLesson, getLessons } from './lessons';
import { findLetter } from './letters';

const lessons = getLessons();
const allSteps = lessons.flatMap(({ steps }) => steps);
const blockItems = allSteps.filter((step) => !isLetterIntroStep(step)).flatMap(getStepItems);

function getBlocks(text: string) {
  return splitSyllables(text).map(decomposeSyllable);
}

function getUsedLetters(step: LessonStep) {
  const texts = [
    ...getStepItems(step).map(({ glyph }) => glyph),
    ...('options' in step ? step.options : []),
  ];
  const blockLetters = texts.flatMap(getBlocks).flatMap(Object.values).filter(Boolean);
  return [...blockLetters, ...('distractors' in step ? step.distractors : [])];
}

function getIntroducedLetters(steps: LessonStep[]) {
  return steps.filter(isLetterIntroStep).map(({ glyph }) => glyph);
}

describe('the course', () => {
  it.each([
    [1, 'ㅏㅓㅗㅜㅡㅣㅇ'],
    [2, 'ㄱㄴㄷㄹㅁㅂㅅㅈㅎ'],
    [3, 'ㅑㅕㅛㅠㅐㅔㅒㅖ'],
    [4, 'ㅋㅌㅍㅊㄲㄸㅃㅆㅉ'],
    [5, 'ㅘㅙㅚㅝㅞㅟㅢ'],
    [6, ''],
  ])('introduces in lesson %i the letters "%s"', (lessonId, letters) => {
    expect(getIntroducedLetters(findLesson(lessonId)!.steps).sort()).toEqual([...letters].sort());
  });

  it('has six lessons that pass at 80%', () => {
    expect(lessons.map(({ passThreshold }) => passThreshold)).toEqual(Array(6).fill(0.8));
  });

  it('has exactly 10 graded steps in lesson 1', () => {
    expect(findLesson(1)!.steps.filter(isGradedStep)).toHaveLength(10);
  });

  it('uses only letters that were introduced', () => {
    allSteps.forEach((step, index) => {
      const introducedLetters = getIntroducedLetters(allSteps.slice(0, index));
      expect(introducedLetters).toEqual(expect.arrayContaining(getUsedLetters(step)));
    });
  });

  it('uses no final consonant before lesson 6', () => {
    const earlySteps = lessons.slice(0, 5).flatMap(({ steps }) => steps);
    const texts = earlySteps.flatMap((step) => ('options' in step ? step.options : [step.glyph]));
    expect(texts.flatMap(getBlocks).filter(({ final }) => final)).toEqual([]);
  });

  it('tests all seven final sounds', () => {
    const blocks = allSteps.filter(isGradedStep).flatMap(({ spokenForm }) => getBlocks(spokenForm));
    expect(new Set(blocks.map(({ final }) => final))).toEqual(new Set(['', ...'ㄱㄴㄷㄹㅁㅂㅇ']));
  });

  it('ends by reading aloud', () => {
    expect(allSteps.slice(-5).map(({ kind }) => kind)).toEqual(Array(5).fill('read'));
  });

  it('speaks the syllable of a letter in its intro', () => {
    for (const { glyph, spokenForm, romanization } of allSteps.filter(isLetterIntroStep)) {
      expect(findLetter(glyph)).toMatchObject({
        syllable: spokenForm,
        syllableRomanization: romanization,
      });
    }
  });

  it('has spoken forms that sound like their spelling', () => {
    for (const { glyph, spokenForm } of blockItems) {
      expect(getSoundKey(spokenForm)).toBe(getSoundKey(glyph));
    }
  });

  it('romanizes items as the word list does', () => {
    for (const { glyph, spokenForm, romanization } of blockItems) {
      expect(romanization).toBe(romanizeWord({ spelling: glyph, spokenForm, pos: 'noun' }));
    }
  });

  it('includes the answer in the options', () => {
    for (const { glyph, options } of allSteps.filter((step) => step.kind === 'recognise')) {
      expect(options).toContain(glyph);
    }
  });

  it('offers no distractor that the block contains', () => {
    for (const step of allSteps.filter((step) => step.kind === 'assemble')) {
      expect(step.distractors.filter((letter) => getTestedLetters(step).includes(letter))).toEqual(
        [],
      );
    }
  });

  it('rejects options that sound alike', () => {
    const step = { kind: 'recognise', glyph: '개', spokenForm: '개', romanization: 'gae' };
    const lesson = { ...lessons[0], steps: [{ ...step, options: ['개', '게', '가', '거'] }] };
    expect(() => lessonSchema.parse(lesson)).toThrow('distinct sound keys');
  });

  it('finds no lesson for an unknown id', () => {
    expect(findLesson(7)).toBeUndefined();
  });
});

describe.each(lessons)('lesson $id', ({ steps }) => {
  it('has all four step kinds', () => {
    expect(new Set(steps.map(({ kind }) => kind)).size).toBe(4);
  });

  it('has 20 to 30 steps', () => {
    expect(steps.length).toBeGreaterThanOrEqual(20);
    expect(steps.length).toBeLessThanOrEqual(30);
  });

  it('introduces at most three letters between graded steps', () => {
    const sequence = steps.filter((step) => isGradedStep(step) || isLetterIntroStep(step));
    expect(sequence.map(({ kind }) => kind).join()).not.toContain('intro,intro,intro,intro');
  });

  it('tests every letter that it introduces', () => {
    const testedLetters = steps.filter(isGradedStep).flatMap(getTestedLetters);
    expect(testedLetters).toEqual(expect.arrayContaining(getIntroducedLetters(steps)));
  });

  it('ends on a real word', () => {
    expect(steps.at(-1)).toMatchObject({ kind: 'read', meaning: expect.any(String) });
  });
});
