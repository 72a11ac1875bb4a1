import { shuffleItems, type RandomSource } from '../random';
import { isGradedStep, isLetterIntroStep } from './lesson';
import type { GradedStep, Lesson, LessonStep, LetterIntroStep } from './lesson';
import { getTestedLetters } from './missedLetters';

export type LetterMissCounts = Readonly<Record<string, number>>;

interface DrillInput {
  missCounts: LetterMissCounts;
  /** The whole course, in order. */
  lessons: readonly Lesson[];
  completedLessonIds: readonly number[];
}

/** Pass it to `startRun`. `steps` is empty when no letter was missed. */
export interface Drill extends Pick<Lesson, 'steps' | 'passThreshold'> {
  /** Most missed first. */
  letters: string[];
}

const MAX_LETTER_COUNT = 4;
const MAX_GRADED_STEPS_PER_LETTER = 2;
/** A drill unlocks nothing, so it has no failing score. */
const DRILL_PASS_THRESHOLD = 0;

/** Returns the graded steps that test `letter`, in its own lesson and in the completed ones. */
function findStepsForLetter(letter: string, input: DrillInput): GradedStep[] {
  const isIntro = (step: LessonStep): boolean => isLetterIntroStep(step) && step.glyph === letter;
  return input.lessons
    .filter(({ id, steps }) => input.completedLessonIds.includes(id) || steps.some(isIntro))
    .flatMap(({ steps }) => steps.filter(isGradedStep))
    .filter((step) => getTestedLetters(step).includes(letter));
}

/** Returns the intro step of each letter that a drill would cover, most missed first. */
export function findDrillIntroSteps(
  missCounts: LetterMissCounts,
  lessons: readonly Lesson[],
): LetterIntroStep[] {
  const getMissCount = (letter: string): number => missCounts[letter] ?? 0;
  return lessons
    .flatMap(({ steps }) => steps.filter(isLetterIntroStep))
    .filter(({ glyph }) => getMissCount(glyph) > 0)
    .sort((first, second) => getMissCount(second.glyph) - getMissCount(first.glyph))
    .slice(0, MAX_LETTER_COUNT);
}

/** Repeats the intros of the most missed letters, then tests them with steps of the course. */
export function buildDrill(input: DrillInput, random: RandomSource): Drill {
  const introSteps = findDrillIntroSteps(input.missCounts, input.lessons);
  const letters = introSteps.map(({ glyph }) => glyph);
  const gradedSteps = new Set(
    letters.flatMap((letter) =>
      shuffleItems(findStepsForLetter(letter, input), random).slice(0, MAX_GRADED_STEPS_PER_LETTER),
    ),
  );
  return {
    letters,
    steps: [...introSteps, ...shuffleItems([...gradedSteps], random)],
    passThreshold: DRILL_PASS_THRESHOLD,
  };
}
