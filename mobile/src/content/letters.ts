import { letterSchema, type Letter } from '@/domain/course/letter';

import lettersJson from '../../assets/content/letters.json';

let cachedLetters: readonly Letter[] | undefined;

/** Returns the 40 letters by group, in dictionary order. The first call parses the content. */
export function getLetters(): readonly Letter[] {
  cachedLetters ??= letterSchema.array().parse(lettersJson);
  return cachedLetters;
}

export function findLetter(glyph: string): Letter | undefined {
  return getLetters().find((letter) => letter.glyph === glyph);
}
