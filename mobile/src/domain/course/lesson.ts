import { z } from 'zod';

import { getSoundKey } from './getSoundKey';

const courseItemSchema = z.strictObject({
  glyph: z.string(),
  /** The text to speak. For a lone letter, its syllable. */
  spokenForm: z.string(),
  romanization: z.string(),
  /** Present when `glyph` is a real word. */
  meaning: z.string().optional(),
});

/** The sound, hook and tip come from the `Letter` with the same `glyph`. */
const letterIntroStepSchema = courseItemSchema.extend({
  kind: z.literal('intro'),
  topic: z.literal('letter'),
});

const conceptIntroStepSchema = courseItemSchema.extend({
  kind: z.literal('intro'),
  topic: z.literal('concept'),
  title: z.string(),
  body: z.string(),
  /** Playable items to compare, displayed instead of `glyph` unless the list is empty. */
  examples: z.array(courseItemSchema),
});

/** The prompt is `romanization` with audio; the answer is `glyph`. */
const recogniseStepSchema = courseItemSchema.extend({
  kind: z.literal('recognise'),
  /** Stored with the answer first: display `shuffleOptions(step, random)`. */
  options: z
    .array(z.string())
    .length(4)
    .refine(
      (options) => new Set(options.map(getSoundKey)).size === options.length,
      'options must have distinct sound keys',
    ),
});

const assembleStepSchema = courseItemSchema.extend({
  kind: z.literal('assemble'),
  /** Letters offered in addition to those of `glyph`. */
  distractors: z.array(z.string()).min(1),
});

const readStepSchema = courseItemSchema.extend({
  kind: z.literal('read'),
  /** Displayed with the revealed romanization. */
  note: z.string().optional(),
});

export const lessonSchema = z.strictObject({
  id: z.int().positive(),
  title: z.string(),
  subtitle: z.string(),
  tileGlyph: z.string(),
  /** The minimum share of correct graded steps, from 0 to 1. */
  passThreshold: z.number().min(0).max(1),
  steps: z.array(
    z.union([
      letterIntroStepSchema,
      conceptIntroStepSchema,
      recogniseStepSchema,
      assembleStepSchema,
      readStepSchema,
    ]),
  ),
});

export type CourseItem = z.infer<typeof courseItemSchema>;
export type LetterIntroStep = z.infer<typeof letterIntroStepSchema>;
export type ConceptIntroStep = z.infer<typeof conceptIntroStepSchema>;
export type RecogniseStep = z.infer<typeof recogniseStepSchema>;
export type AssembleStep = z.infer<typeof assembleStepSchema>;
export type ReadStep = z.infer<typeof readStepSchema>;
export type GradedStep = RecogniseStep | AssembleStep;
export type Lesson = z.infer<typeof lessonSchema>;
export type LessonStep = Lesson['steps'][number];

export function isGradedStep(step: LessonStep): step is GradedStep {
  return step.kind === 'recognise' || step.kind === 'assemble';
}

export function isLetterIntroStep(step: LessonStep): step is LetterIntroStep {
  return step.kind === 'intro' && step.topic === 'letter';
}

/** Returns every playable item of `step`: the step itself, then its examples. */
export function getStepItems(step: LessonStep): CourseItem[] {
  return 'examples' in step ? [step, ...step.examples] : [step];
}
