import type { ReactElement } from 'react';

import type { Card, Grade } from '@/domain/scheduling/card';
import type { Word } from '@/domain/words/word';

export interface CardProps {
  header: ReactElement;
  word: Word;
  card: Card;
  onGrade(grade: Grade): void;
  onKnown(): void;
}
