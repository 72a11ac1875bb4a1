import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/TextButton';
import { useAnnouncement } from '@/components/useAnnouncement';
import { isRomanizationVisible } from '@/domain/progress/settings';
import type { Card } from '@/domain/scheduling/card';
import type { Word } from '@/domain/words/word';
import { useSettings } from '@/stores/useProgress';

interface RomanizationProps {
  word: Word;
  card: Card;
}

export function Romanization({ word, card }: RomanizationProps): ReactElement | null {
  const { romanizationMode } = useSettings();
  const [isPeeking, setIsPeeking] = useState(false);
  useAnnouncement(isPeeking ? word.romanization : undefined);

  if (isPeeking || isRomanizationVisible(card, romanizationMode)) {
    return (
      <AppText size={18} color="muted" className="text-center">
        {word.romanization}
      </AppText>
    );
  }
  return romanizationMode === 'auto' ? (
    <TextButton label="Peek at romanization" icon="eye" onPress={() => setIsPeeking(true)} />
  ) : null;
}
