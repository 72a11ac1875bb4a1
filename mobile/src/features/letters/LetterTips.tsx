import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import type { Letter } from '@/domain/course/letter';

import { getLetterTone } from './getLetterTone';

export function LetterTips({ letter }: { letter: Letter }): ReactElement {
  const tone = getLetterTone(letter.glyph);
  return (
    <>
      <Notice icon="lightbulb" tone={tone} title="Remember it" message={letter.hook} />
      <Notice icon="comment" tone={tone} title="Say it" message={letter.tip} />
    </>
  );
}
