import { getStepItems, type Lesson } from './lesson';
import type { Letter } from './letter';

/** Returns every distinct text that the lessons, the drills and the letter chart speak, sorted. */
export function getSpokenTexts(lessons: readonly Lesson[], letters: readonly Letter[]): string[] {
  const lessonTexts = lessons
    .flatMap(({ steps }) => steps.flatMap(getStepItems))
    .map(({ spokenForm }) => spokenForm);
  const letterTexts = letters.flatMap(({ syllable, example }) => [syllable, example.spokenForm]);
  return [...new Set([...lessonTexts, ...letterTexts])].sort();
}
