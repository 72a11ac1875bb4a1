import type { Card } from '../scheduling/card';
import type { TopikLevel } from '../words/word';

export const ROMANIZATION_MODES = ['auto', 'always', 'never'] as const;
export type RomanizationMode = (typeof ROMANIZATION_MODES)[number];

export const MAX_NEW_PER_DAY = 50;

export interface Settings {
  newPerDay: number;
  romanizationMode: RomanizationMode;
  startLevel: TopikLevel;
  autoplay: boolean;
  courseSkipped: boolean;
  freeSessionUsed: boolean;
  hasSeenWelcome: boolean;
  hasSeenVoiceHint: boolean;
  /** Minutes after local midnight, or null when the reminder is off. */
  reminderMinuteOfDay: number | null;
}

export const DEFAULT_SETTINGS: Settings = {
  newPerDay: 10,
  romanizationMode: 'auto',
  startLevel: 1,
  autoplay: true,
  courseSkipped: false,
  freeSessionUsed: false,
  hasSeenWelcome: false,
  hasSeenVoiceHint: false,
  reminderMinuteOfDay: null,
};

export function isRomanizationVisible(card: Card, mode: RomanizationMode): boolean {
  return mode === 'auto' ? card.romanizationVisible : mode === 'always';
}
