import { z } from 'zod';

export const letterSchema = z.strictObject({
  /** A compatibility jamo. */
  glyph: z.string().length(1),
  group: z.enum(['basicVowel', 'basicConsonant', 'compoundVowel', 'tenseConsonant']),
  name: z.string(),
  nameRomanization: z.string(),
  /** Display text. A slash separates the sounds of different positions, as in "g / k". */
  sound: z.string(),
  hook: z.string(),
  tip: z.string(),
  /** The text to speak for the letter, because a consonant cannot be spoken alone. */
  syllable: z.string().length(1),
  syllableRomanization: z.string(),
  example: z.strictObject({
    spelling: z.string(),
    spokenForm: z.string(),
    romanization: z.string(),
    meaning: z.string(),
  }),
});

export type Letter = z.infer<typeof letterSchema>;
export type LetterGroup = Letter['group'];
