import path from 'node:path';

import { getLessons } from '../../src/content/lessons';
import { getLetters } from '../../src/content/letters';
import { getSpokenTexts } from '../../src/domain/course/getSpokenTexts';
import { romanizeWord } from '../../src/domain/hangul/romanizeWord';

export const MOBILE_DIRECTORY = path.resolve(__dirname, '../..');
export const CLIP_DIRECTORY = path.join(MOBILE_DIRECTORY, 'assets/audio/synthetic');

export function getClipTexts(): string[] {
  return getSpokenTexts(getLessons(), getLetters());
}

/** The file name uses only a-z and "_", because Android derives a resource name from it. */
export function getClipPath(spokenText: string): string {
  const syllableNames = [...spokenText].map((block) =>
    romanizeWord({ spelling: block, spokenForm: block, pos: 'noun' }),
  );
  return path.join(CLIP_DIRECTORY, `${syllableNames.join('_')}.m4a`);
}
