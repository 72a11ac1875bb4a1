import { getLessons } from '@/content/lessons';
import { isGradedStep } from '@/domain/course/lesson';
import { romanizeAnswer } from '@/domain/course/romanizeAnswer';

import { describeAnswer } from './describeAnswer';

const gradedSteps = getLessons().flatMap(({ steps }) => steps.filter(isGradedStep));

function findStep(glyph: string) {
  return gradedSteps.find((step) => step.glyph === glyph)!;
}

it('gives the meaning of a correct answer that is a word', () => {
  expect(describeAnswer(findStep('문'), '문')).toBe('문 is a real word. It means “door”.');
});

it('gives the sound of a correct answer that is not a word', () => {
  expect(describeAnswer(findStep('어'), '어')).toBe('어 sounds like “eo”.');
});

it('names the expected option and the sound of the selected one', () => {
  expect(describeAnswer(findStep('숲'), '숯')).toBe(
    '“sup” is 숲. You chose 숯, which sounds like “sut”.',
  );
});

it('links a final in the sound of the selected option', () => {
  expect(describeAnswer(findStep('문어'), '물어')).toContain('“mureo”');
});

it('names the expected letters and the sound of the assembled block', () => {
  expect(describeAnswer(findStep('책'), '잭')).toBe(
    '책 is ㅊ + ㅐ + ㄱ. You built 잭, which sounds like “jaek”.',
  );
});

it('gives the romanization of the prompt to the expected option only', () => {
  for (const step of gradedSteps.filter((candidate) => candidate.kind === 'recognise')) {
    const matches = step.options.filter((option) => romanizeAnswer(option) === step.romanization);
    expect(matches).toEqual([step.glyph]);
  }
});
