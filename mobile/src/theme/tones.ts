import type { ColorName } from './tokens';

export type Tone = 'neutral' | 'brand' | 'success' | 'danger' | 'warning' | 'vowel';

interface ToneStyle {
  tintClassName: string;
  fillClassName: string;
  /** A tinted background inside a bright border. */
  outlineClassName: string;
  textColor: ColorName;
}

/** Class names are written out so that Tailwind finds them. */
export const TONES: Record<Tone, ToneStyle> = {
  neutral: {
    tintClassName: 'bg-background',
    fillClassName: 'bg-border',
    outlineClassName: 'bg-surface border-border',
    textColor: 'ink',
  },
  brand: {
    tintClassName: 'bg-brand-tint',
    fillClassName: 'bg-brand',
    outlineClassName: 'bg-brand-tint border-brand',
    textColor: 'brand-text',
  },
  success: {
    tintClassName: 'bg-success-tint',
    fillClassName: 'bg-success',
    outlineClassName: 'bg-success-tint border-success',
    textColor: 'success-text',
  },
  danger: {
    tintClassName: 'bg-danger-tint',
    fillClassName: 'bg-danger',
    outlineClassName: 'bg-danger-tint border-danger',
    textColor: 'danger-text',
  },
  warning: {
    tintClassName: 'bg-warning-tint',
    fillClassName: 'bg-warning',
    outlineClassName: 'bg-warning-tint border-warning',
    textColor: 'warning-text',
  },
  vowel: {
    tintClassName: 'bg-vowel-tint',
    fillClassName: 'bg-vowel',
    outlineClassName: 'bg-vowel-tint border-vowel',
    textColor: 'vowel-text',
  },
};

/** A letter's role in its block has one colour everywhere. */
export const LETTER_ROLE_TONES = {
  initial: 'brand',
  vowel: 'vowel',
  final: 'warning',
} as const satisfies Record<string, Tone>;
