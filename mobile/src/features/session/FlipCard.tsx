import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import type { Grade } from '@/domain/scheduling/card';
import { useServices } from '@/stores/AppContext';

import { CardFooter } from './CardFooter';
import type { CardProps } from './cardProps';
import { GradeButtons } from './GradeButtons';
import { WordFace } from './WordFace';

export function FlipCard({ header, word, card, onGrade, onKnown }: CardProps): ReactElement {
  const { haptics } = useServices();
  const [isRevealed, setIsRevealed] = useState(false);

  function submitGrade(grade: Grade): void {
    haptics.playHaptic('selection');
    onGrade(grade);
  }

  return (
    <Screen
      header={header}
      footer={
        <CardFooter key={isRevealed ? 'grades' : 'reveal'} card={card} onKnown={onKnown}>
          {isRevealed ? (
            <GradeButtons card={card} onGrade={submitGrade} />
          ) : (
            <Button label="Show answer" onPress={() => setIsRevealed(true)} />
          )}
        </CardFooter>
      }
    >
      <WordFace word={word} card={card} isRevealed={isRevealed} />
    </Screen>
  );
}
