import { useRef, useState } from 'react';

import { isGradedStep, type GradedStep, type Lesson } from '@/domain/course/lesson';
import {
  advanceRun,
  answerStep,
  getCurrentStep,
  isRoundFinished,
  retryMistakes,
  startRun,
  type LessonRun,
} from '@/domain/course/lessonRun';
import { useServices, useStores } from '@/stores/AppContext';

interface RunListeners {
  onCorrectAnswer?(step: GradedStep): void;
  /** `durationMs` is the foreground time of all rounds so far. */
  onRoundEnd?(run: LessonRun, durationMs: number): void;
}

export interface RunController {
  run: LessonRun;
  /** The foreground time from the start of the run to the end of the last finished round. */
  durationMs: number;
  submitAnswer(answer: string): void;
  advanceStep(): void;
  startRetryRound(): void;
}

/** Plays a lesson or a drill, and counts each wrong answer against its letters. */
export function useLessonRun(
  lesson: Pick<Lesson, 'steps' | 'passThreshold'>,
  { onCorrectAnswer, onRoundEnd }: RunListeners,
): RunController {
  const { haptics } = useServices();
  const { progressStore, clockStore, audioStore } = useStores();
  const { getForegroundTime } = clockStore.getState();
  const [startTime] = useState(getForegroundTime);
  const [durationMs, setDurationMs] = useState(0);
  const [run, setRun] = useState(() => startRun(lesson));
  const latestRun = useRef(run);

  /** Returns false, with no effect, for a repeated press that arrives before the next render. */
  function replaceRun(nextRun: LessonRun): boolean {
    if (latestRun.current !== run || nextRun === run) {
      return false;
    }
    latestRun.current = nextRun;
    setRun(nextRun);
    return true;
  }

  function submitAnswer(answer: string): void {
    const step = getCurrentStep(run);
    const nextRun = answerStep(run, answer);
    const result = nextRun.answerResult;
    if (!step || !isGradedStep(step) || !result || !replaceRun(nextRun)) {
      return;
    }
    haptics.playHaptic(result.isCorrect ? 'success' : 'error');
    if (result.isCorrect) {
      onCorrectAnswer?.(step);
    } else {
      progressStore.getState().adjustLetterMisses(result.missedLetters, 1);
    }
  }

  function advanceStep(): void {
    const nextRun = advanceRun(run);
    if (!replaceRun(nextRun)) {
      return;
    }
    audioStore.getState().stopAudio();
    if (isRoundFinished(nextRun)) {
      const elapsedMs = getForegroundTime() - startTime;
      setDurationMs(elapsedMs);
      onRoundEnd?.(nextRun, elapsedMs);
    }
  }

  return {
    run,
    durationMs,
    submitAnswer,
    advanceStep,
    startRetryRound: () => replaceRun(retryMistakes(run)),
  };
}
