import { shuffleItems, type RandomSource } from '../random';
import type { RecogniseStep } from './lesson';

export function shuffleOptions(step: RecogniseStep, random: RandomSource): string[] {
  return shuffleItems(step.options, random);
}
