import { decomposeSyllable, splitSyllables } from '../hangul/syllable';
import type { GradedStep } from './lesson';

/** Returns three entries a block, so that equal indices have equal roles. No final is "". */
function getPositionalLetters(text: string): string[] {
  return splitSyllables(text)
    .map(decomposeSyllable)
    .flatMap(({ initial, vowel, final }) => [initial, vowel, final]);
}

/** Returns the distinct letters of `expected` that `answer` lacks at the same position. */
export function getMissedLetters(expected: string, answer: string): string[] {
  const answerLetters = getPositionalLetters(answer);
  const missedLetters = getPositionalLetters(expected).filter(
    (letter, index) => letter !== '' && letter !== answerLetters[index],
  );
  return [...new Set(missedLetters)];
}

/** Returns the distinct letters that an answer to `step` can miss. */
export function getTestedLetters(step: GradedStep): string[] {
  const answers = step.kind === 'recognise' ? step.options : [''];
  return [...new Set(answers.flatMap((answer) => getMissedLetters(step.glyph, answer)))];
}
