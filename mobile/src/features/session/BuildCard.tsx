import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';

import { BuildExercise, type BuildProps } from './BuildExercise';
import { CardFooter } from './CardFooter';
import { WordFace } from './WordFace';

/** Teaches the word in full, then hides it and asks for its blocks. */
export function BuildCard(props: BuildProps): ReactElement {
  const { header, word, card, onKnown } = props;
  const [isBuilding, setIsBuilding] = useState(false);

  if (isBuilding) {
    return <BuildExercise {...props} />;
  }
  return (
    <Screen
      header={header}
      footer={
        <CardFooter card={card} onKnown={onKnown}>
          <Button label="Build it from memory" onPress={() => setIsBuilding(true)} />
        </CardFooter>
      }
    >
      <WordFace isRevealed word={word} card={card} />
    </Screen>
  );
}
