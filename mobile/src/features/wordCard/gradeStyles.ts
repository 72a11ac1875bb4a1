import type { Grade } from '@/domain/scheduling/card';
import type { Tone } from '@/theme/tones';

export const GRADE_STYLES: Record<Grade, { label: string; tone: Tone }> = {
  again: { label: 'Again', tone: 'danger' },
  hard: { label: 'Hard', tone: 'warning' },
  good: { label: 'Good', tone: 'success' },
  easy: { label: 'Easy', tone: 'brand' },
};
