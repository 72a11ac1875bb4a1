import type { PropsWithChildren, ReactElement } from 'react';

import { StudyHeader } from '@/components/StudyHeader';
import type { LessonStep } from '@/domain/course/lesson';
import { getCurrentStep, getRoundProgress } from '@/domain/course/lessonRun';

import { useStopAudioOnBlur } from '../audio/audioHooks';
import { navigateBack } from '../shell/navigation';
import { AssembleExercise } from './AssembleExercise';
import { ConceptIntro } from './ConceptIntro';
import { LeaveDialog } from './LeaveDialog';
import { LetterIntro } from './LetterIntro';
import { ReadAloud } from './ReadAloud';
import { RecogniseExercise } from './RecogniseExercise';
import type { GradedStepProps } from './stepProps';
import type { RunController } from './useLessonRun';

function StepView({ step, ...stepProps }: GradedStepProps<LessonStep>): ReactElement {
  switch (step.kind) {
    case 'intro':
      return step.topic === 'letter' ? (
        <LetterIntro step={step} {...stepProps} />
      ) : (
        <ConceptIntro step={step} {...stepProps} />
      );
    case 'recognise':
      return <RecogniseExercise step={step} {...stepProps} />;
    case 'assemble':
      return <AssembleExercise step={step} {...stepProps} />;
    case 'read':
      return <ReadAloud step={step} {...stepProps} />;
  }
}

interface RunPlayerProps extends PropsWithChildren {
  kind: 'lesson' | 'drill';
  controller: RunController;
}

/** Shows the current step. The children are the results, shown once the round is finished. */
export function RunPlayer({ kind, controller, children }: RunPlayerProps): ReactElement {
  const { run, submitAnswer, advanceStep } = controller;
  const step = getCurrentStep(run);
  const fraction = getRoundProgress(run);
  // A retry round starts at fraction 0 with the correct answers of the earlier rounds.
  const hasStarted = fraction > 0 || run.correctCount > 0;
  useStopAudioOnBlur();

  return (
    <>
      {step ? (
        <StepView
          key={run.stepIndex}
          step={step}
          header={
            <StudyHeader fraction={fraction} closeLabel={`Close ${kind}`} onClose={navigateBack} />
          }
          result={run.answerResult}
          onAnswer={submitAnswer}
          onContinue={advanceStep}
        />
      ) : (
        children
      )}
      <LeaveDialog isEnabled={step !== undefined && hasStarted} title={`Leave this ${kind}?`} />
    </>
  );
}
