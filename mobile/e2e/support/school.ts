import { getWord } from '@/content/words';

import levelDefinitions from '../../../server/data/definitions/level-1.json';

/** 학교 has a sound change, hanja, word families and seeded definitions. */
export const SCHOOL = getWord('713');

export const SCHOOL_DEFINITIONS = levelDefinitions.find(
  ({ wordId }) => wordId === SCHOOL.id,
)!.definitions;
