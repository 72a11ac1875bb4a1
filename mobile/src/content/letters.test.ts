import { romanizeWord } from '@/domain/hangul/romanizeWord';
import { decomposeSyllable, INITIALS, splitSyllables, VOWELS } from '@/domain/hangul/syllable';

import { findLetter, getLetters } from './letters';

const letters = getLetters();

function romanizeText(spelling: string, spokenForm = spelling) {
  return romanizeWord({ spelling, spokenForm, pos: 'noun' });
}

describe('letters', () => {
  it('lists each of the 40 letters once', () => {
    expect(letters.map(({ glyph }) => glyph).sort()).toEqual([...INITIALS, ...VOWELS].sort());
  });

  it.each([
    ['basicVowel', 10],
    ['basicConsonant', 14],
    ['compoundVowel', 11],
    ['tenseConsonant', 5],
  ])('has group %s with %i letters', (group, letterCount) => {
    expect(letters.filter((letter) => letter.group === group)).toHaveLength(letterCount);
  });

  it('gives each letter its own hook and tip', () => {
    expect(new Set(letters.flatMap(({ hook, tip }) => [hook, tip])).size).toBe(80);
  });

  it('speaks a consonant before ㅏ and a vowel after ㅇ', () => {
    for (const { glyph, syllable } of letters) {
      const parts = VOWELS.includes(glyph)
        ? { initial: 'ㅇ', vowel: glyph }
        : { initial: glyph, vowel: 'ㅏ' };
      expect(decomposeSyllable(syllable)).toEqual({ ...parts, final: '' });
    }
  });

  it('uses each letter in its example word', () => {
    for (const { glyph, example } of letters) {
      const blocks = splitSyllables(example.spelling).map(decomposeSyllable);
      expect(blocks.flatMap(Object.values)).toContain(glyph);
    }
  });

  it('romanizes syllables and examples as the word list does', () => {
    for (const { syllable, syllableRomanization, example } of letters) {
      expect(syllableRomanization).toBe(romanizeText(syllable));
      expect(example.romanization).toBe(romanizeText(example.spelling, example.spokenForm));
    }
  });

  it('finds a letter by its glyph', () => {
    expect(findLetter('ㄱ')?.name).toBe('기역');
  });

  it('finds no letter for a syllable block', () => {
    expect(findLetter('가')).toBeUndefined();
  });
});
