import { z } from 'zod';

import { LESSON_COUNT, type CourseProgress } from '@/domain/course/lessonProgress';
import type { DefinitionCache } from '@/domain/definitions/definitionCache';
import { PRODUCTS, type Entitlement } from '@/domain/entitlement/entitlement';
import type { IdCounters } from '@/domain/progress/progress';
import { MAX_NEW_PER_DAY, ROMANIZATION_MODES, type Settings } from '@/domain/progress/settings';
import { TOPIK_LEVELS } from '@/domain/words/word';

import { MAX_TIMESTAMP } from './valueLimits';

const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

export const settingsSchema: z.ZodType<Settings> = z.object({
  newPerDay: z.int().min(0).max(MAX_NEW_PER_DAY),
  romanizationMode: z.enum(ROMANIZATION_MODES),
  startLevel: z.literal(TOPIK_LEVELS),
  autoplay: z.boolean(),
  courseSkipped: z.boolean(),
  freeSessionUsed: z.boolean(),
  hasSeenWelcome: z.boolean(),
  hasSeenVoiceHint: z.boolean(),
  reminderMinuteOfDay: z.int().min(0).max(LAST_MINUTE_OF_DAY).nullable(),
});

export const courseSchema: z.ZodType<CourseProgress> = z.object({
  lessonResults: z
    .array(
      z.object({
        lessonId: z.int().min(1).max(LESSON_COUNT),
        bestScore: z.number().min(0).max(1),
        completedAt: timestampSchema.nullable(),
      }),
    )
    .refine(
      (results) => new Set(results.map((result) => result.lessonId)).size === results.length,
      'lessonId is repeated',
    ),
  letterMissCounts: z.record(z.string().regex(/^[ㄱ-ㅣ]$/), z.int().min(1)),
});

export const countersSchema: z.ZodType<IdCounters> = z.object({
  nextReviewId: z.int().min(0),
  nextSessionId: z.int().min(0),
});

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  product: z.enum([...PRODUCTS, 'none']),
  active: z.boolean(),
  expiresAt: z.number().nullable(),
  purchaseToken: z.string(),
  lastVerified: z.number(),
});

export const definitionCacheSchema: z.ZodType<DefinitionCache> = z.object({
  wordId: z.string(),
  fetchedAt: timestampSchema,
  definitions: z.array(z.object({ pos: z.string(), text: z.string() })),
});
