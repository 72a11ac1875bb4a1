import type { RomanizationMode } from '@/domain/progress/settings';
import { TOPIK_LEVELS, type TopikLevel } from '@/domain/words/word';
import { getLevelWordCount } from '@/domain/words/wordIds';

import { formatCount } from '../formatting/formatText';

export interface SettingOption<Value> {
  value: Value;
  label: string;
  description: string;
}

export const ROMANIZATION_OPTIONS: SettingOption<RomanizationMode>[] = [
  { value: 'auto', label: 'Auto', description: 'Shown until you know a word well, then hidden.' },
  { value: 'always', label: 'Always', description: 'Shown on every card.' },
  { value: 'never', label: 'Never', description: 'Hidden on every card.' },
];

const LEVEL_NAMES: Record<TopikLevel, string> = {
  1: 'Beginner',
  2: 'Upper beginner',
  3: 'Intermediate',
  4: 'Upper intermediate',
  5: 'Advanced',
  6: 'Upper advanced',
};

export const LEVEL_OPTIONS: SettingOption<TopikLevel>[] = TOPIK_LEVELS.map((level) => ({
  value: level,
  label: `TOPIK ${level}`,
  description: `${LEVEL_NAMES[level]}, ${formatCount(getLevelWordCount(level), 'word')}.`,
}));
