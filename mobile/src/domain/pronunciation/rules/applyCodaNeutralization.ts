import { zipLetters } from '../../hangul/consonants';
import type { Boundary, RuleResult } from '../soundChange';

const STOP_BY_FINAL = zipLetters('ㄲㅋㅅㅆㅈㅊㅌㅎㅍ', 'ㄱㄱㄷㄷㄷㄷㄷㄷㅂ');

/**
 * An obstruent that closes a syllable becomes ㄱ, ㄷ or ㅂ (article 9). Before a vowel this happens
 * only at the end of a word inside a compound (article 15).
 */
export function applyCodaNeutralization({ final }: Boundary): RuleResult | null {
  const stop = STOP_BY_FINAL[final];
  return stop ? { cause: 'obstruentInCoda', letters: { final: stop } } : null;
}
