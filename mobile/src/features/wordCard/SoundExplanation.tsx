import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { describeSoundChange } from '@/domain/pronunciation/describeSoundChange';
import { explainPronunciation } from '@/domain/pronunciation/explainPronunciation';
import type { Word } from '@/domain/words/word';

interface SoundExplanationProps {
  word: Word;
}

export function SoundExplanation({ word }: SoundExplanationProps): ReactElement {
  const changes = explainPronunciation(word);
  if (changes.length === 0 && word.colloquialForm === undefined) {
    return <Notice tone="success" icon="check" title="Spelled as spoken" />;
  }
  return (
    <>
      {changes.length > 0 && (
        <Notice icon="lightbulb" title="Why it sounds this way">
          {changes.map((change, index) => (
            <AppText key={index} variant="caption">
              {describeSoundChange(change)}
            </AppText>
          ))}
        </Notice>
      )}
      {word.colloquialForm !== undefined && (
        <Notice icon="comment" title={`Often said [${word.colloquialForm}]`} />
      )}
    </>
  );
}
