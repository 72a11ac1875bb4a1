import { z } from 'zod';

import { describeSoundChange } from '@/domain/pronunciation/describeSoundChange';
import { explainPronunciation } from '@/domain/pronunciation/explainPronunciation';
import { replaySoundChanges } from '@/domain/pronunciation/replaySoundChanges';
import { isLexicalChange } from '@/domain/pronunciation/soundChange';
import { createSeededRandom } from '@/domain/random';
import { createBuildBlocks, isBuildEligible } from '@/domain/session/buildExercise';
import { deriveWordFields, listHomographs } from '@/domain/words/derivedContent';
import { PARTS_OF_SPEECH, TOPIK_LEVELS, type Word } from '@/domain/words/word';
import { findWordLevel, WORD_COUNT } from '@/domain/words/wordIds';

import homographs from '../../assets/content/homographs.json';
import { findWord, loadLevel } from './words';

const hangul = z.string().regex(/^[가-힣]+$/);
const entrySchema = z.strictObject({
  id: z.string().regex(/^[1-9]\d*$/),
  spelling: z.string().regex(/^-?[가-힣]+-?$/),
  syllables: z.array(hangul.length(1)).min(1),
  spokenForm: hangul,
  romanization: z.string().regex(/^[a-z]+$/),
  meaningsEn: z.array(z.string().min(1).max(48)).min(1).max(3),
  pos: z.enum(PARTS_OF_SPEECH),
  topikLevel: z.literal(TOPIK_LEVELS),
  example: z.strictObject({ korean: z.string().regex(/[가-힣]/), english: z.string().min(1) }),
  audioKey: z.string().optional(),
  politeForm: hangul.endsWith('요').optional(),
  hanja: z
    .string()
    .regex(/\p{Script=Han}/u)
    .optional(),
  colloquialForm: hangul.optional(),
  correctedSpokenForm: hangul.optional(),
});

const allWords = TOPIK_LEVELS.flatMap(loadLevel);
const changedWords = allWords.filter((word) => word.spokenForm !== word.syllables.join(''));

function listFailures(words: readonly Word[], isValid: (word: Word) => boolean) {
  return words.filter((word) => !isValid(word)).map((word) => `${word.id} ${word.spelling}`);
}

it('holds each list number once', () => {
  const listNumbers = allWords.map((word) => Number(word.id)).sort((a, b) => a - b);
  expect(listNumbers).toEqual(Array.from({ length: WORD_COUNT }, (_, index) => index + 1));
});

it('matches the entry schema', () => {
  expect(listFailures(allWords, (word) => entrySchema.safeParse(word).success)).toEqual([]);
});

it.each(TOPIK_LEVELS)('keeps level %d within its id range', (level) => {
  const isInLevel = (word: Word) => word.topikLevel === level && findWordLevel(word.id) === level;
  expect(listFailures(loadLevel(level), isInLevel)).toEqual([]);
});

it('stores the syllables and romanization that the domain derives', () => {
  const isDerived = (word: Word) => {
    const { syllables, romanization } = deriveWordFields(word);
    return romanization === word.romanization && syllables.join() === word.syllables.join();
  };
  expect(listFailures(allWords, isDerived)).toEqual([]);
});

it('aligns hanja with the syllables', () => {
  const isAligned = ({ hanja, syllables }: Word) =>
    hanja === undefined || hanja.length === syllables.length;
  expect(listFailures(allWords, isAligned)).toEqual([]);
});

it('lists every shared spelling as a homograph', () => {
  expect(homographs).toEqual(listHomographs(allWords));
});

it('tells homographs apart by their examples', () => {
  const fronts = allWords.map((word) => `${word.spelling} ${word.example.korean}`);
  expect(fronts.length - new Set(fronts).size).toBe(0);
});

it('gives each eligible word a Build with two distinct foreign blocks', () => {
  const random = createSeededRandom(1);
  const hasValidBuild = (word: Word) => {
    const blocks = createBuildBlocks(word, loadLevel(word.topikLevel), random);
    const distractors = new Set(blocks.filter((block) => !word.syllables.includes(block)));
    const ownBlocks = blocks.filter((block) => !distractors.has(block));
    return distractors.size === 2 && ownBlocks.sort().join() === [...word.syllables].sort().join();
  };
  expect(listFailures(allWords.filter(isBuildEligible), hasValidBuild)).toEqual([]);
});

it('replays the explanation of each changed word to its spoken form', () => {
  const isExplained = (word: Word) => {
    const changes = explainPronunciation(word);
    return (
      replaySoundChanges(word, changes) === word.spokenForm && changes.every(describeSoundChange)
    );
  };
  expect(listFailures(changedWords, isExplained)).toEqual([]);
});

it('explains at least 88% of changed words by rules alone', () => {
  const regularWords = changedWords.filter(
    (word) => !explainPronunciation(word).some(isLexicalChange),
  );
  expect(regularWords.length / changedWords.length).toBeGreaterThanOrEqual(0.88);
});

it('replaces a misprinted dictionary pronunciation', () => {
  expect(findWord('4344')).toMatchObject({ spelling: '벗어나다', spokenForm: '버서나다' });
});

it.each(['0', '10636', '1.5', '01', 'abc', ''])('finds no word for the id "%s"', (wordId) => {
  expect(findWord(wordId)).toBeUndefined();
});
