import { isGradedStep, type GradedStep, type Lesson, type LessonStep } from './lesson';
import { getMissedLetters } from './missedLetters';

export interface AnswerResult {
  /** The selected option or the assembled block. */
  answer: string;
  isCorrect: boolean;
  /** Empty for a correct answer. */
  missedLetters: string[];
}

/** The immutable state of one attempt at a lesson or drill, including its retry rounds. */
export interface LessonRun {
  /** The steps of the current round: the whole lesson at first, then only the missed steps. */
  readonly steps: readonly LessonStep[];
  /** Equals `steps.length` once the round is finished. */
  readonly stepIndex: number;
  /** The result of the current step; null until it is answered. */
  readonly answerResult: AnswerResult | null;
  /** The steps answered incorrectly in the current round, in lesson order. */
  readonly missedSteps: readonly GradedStep[];
  /** Accumulates over all rounds. */
  readonly correctCount: number;
  /** The number of graded steps in the whole lesson. */
  readonly gradedCount: number;
  readonly passThreshold: number;
}

export function startRun({
  steps,
  passThreshold,
}: Pick<Lesson, 'steps' | 'passThreshold'>): LessonRun {
  return {
    steps,
    stepIndex: 0,
    answerResult: null,
    missedSteps: [],
    correctCount: 0,
    gradedCount: steps.filter(isGradedStep).length,
    passThreshold,
  };
}

/** Returns undefined once the round is finished. */
export function getCurrentStep(run: LessonRun): LessonStep | undefined {
  return run.steps[run.stepIndex];
}

export function isRoundFinished(run: LessonRun): boolean {
  return run.stepIndex >= run.steps.length;
}

/**
 * Grades `answer`, which is the selected option or the assembled block. Returns `run` itself when
 * the current step is ungraded or already answered, so a double tap counts once.
 */
export function answerStep(run: LessonRun, answer: string): LessonRun {
  const step = getCurrentStep(run);
  if (!step || !isGradedStep(step) || run.answerResult) return run;

  if (answer === step.glyph) {
    return {
      ...run,
      answerResult: { answer, isCorrect: true, missedLetters: [] },
      correctCount: run.correctCount + 1,
    };
  }
  return {
    ...run,
    answerResult: { answer, isCorrect: false, missedLetters: getMissedLetters(step.glyph, answer) },
    missedSteps: [...run.missedSteps, step],
  };
}

/** Returns `run` itself when the round is finished or the current step still needs an answer. */
export function advanceRun(run: LessonRun): LessonRun {
  const step = getCurrentStep(run);
  if (!step || (isGradedStep(step) && !run.answerResult)) return run;
  return { ...run, stepIndex: run.stepIndex + 1, answerResult: null };
}

/** Starts a round of the missed steps. Returns `run` itself during a round or with no misses. */
export function retryMistakes(run: LessonRun): LessonRun {
  if (!isRoundFinished(run) || run.missedSteps.length === 0) return run;
  return { ...run, steps: run.missedSteps, stepIndex: 0, missedSteps: [] };
}

/** Returns the share of the lesson's graded steps answered correctly, from 0 to 1. */
export function getScore(run: LessonRun): number {
  return run.gradedCount === 0 ? 1 : run.correctCount / run.gradedCount;
}

export function isRunPassed(run: LessonRun): boolean {
  return isRoundFinished(run) && getScore(run) >= run.passThreshold;
}

/** Returns the completed share of the current round, from 0 to 1. An answered step is complete. */
export function getRoundProgress(run: LessonRun): number {
  if (isRoundFinished(run)) return 1;
  return (run.stepIndex + (run.answerResult ? 1 : 0)) / run.steps.length;
}
