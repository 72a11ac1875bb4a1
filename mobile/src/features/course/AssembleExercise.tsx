import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Shake } from '@/components/Shake';
import {
  clearSlot,
  getAssembledBlock,
  getTileRole,
  insertTile,
  startAssembly,
} from '@/domain/course/assembly';
import type { AssembleStep } from '@/domain/course/lesson';
import { useServices } from '@/stores/AppContext';

import { AnswerFooter } from './AnswerFooter';
import { LetterBoard } from './LetterBoard';
import { PromptPanel } from './PromptPanel';
import { StepLayout } from './StepLayout';
import type { GradedStepProps } from './stepProps';

export function AssembleExercise({
  header,
  ...answerProps
}: GradedStepProps<AssembleStep>): ReactElement {
  const { step, result } = answerProps;
  const { haptics, random } = useServices();
  const [assembly, setAssembly] = useState(() => startAssembly(step, random));

  function toggleTile(tileId: number): void {
    haptics.playHaptic('selection');
    const role = getTileRole(assembly, tileId);
    setAssembly(role ? clearSlot(assembly, role) : insertTile(assembly, tileId));
  }

  return (
    <StepLayout
      header={header}
      title="Build this syllable"
      item={step}
      footer={<AnswerFooter {...answerProps} answer={getAssembledBlock(assembly)} />}
    >
      <PromptPanel item={step}>
        <AppText isKorean weight="bold" size={60}>
          {step.glyph}
        </AppText>
        <AppText isCompact variant="heading" weight="medium" color="muted">
          {step.romanization}
        </AppText>
      </PromptPanel>
      <Shake isActive={result?.isCorrect === false}>
        <LetterBoard
          block={step.glyph}
          assembly={assembly}
          result={result}
          onTilePress={toggleTile}
        />
      </Shake>
    </StepLayout>
  );
}
