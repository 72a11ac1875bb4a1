import type { CardState } from '@/domain/scheduling/card';
import type { Tone } from '@/theme/tones';

export const STATE_STYLES: Record<CardState, { label: string; tone: Tone }> = {
  new: { label: 'New', tone: 'neutral' },
  learning: { label: 'Learning', tone: 'warning' },
  review: { label: 'Review', tone: 'success' },
  relearning: { label: 'Relearning', tone: 'danger' },
  known: { label: 'Known', tone: 'brand' },
};
