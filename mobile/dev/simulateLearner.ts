import { loadLevel } from '@/content/words';
import { LESSON_COUNT } from '@/domain/course/lessonProgress';
import { createDailyTotals, hasActivity } from '@/domain/progress/dailyTotals';
import {
  applyProgressChange,
  createCardTable,
  createEmptyProgress,
  getCard,
  type Progress,
} from '@/domain/progress/progress';
import { recordLessonAttempt } from '@/domain/progress/recordLessonAttempt';
import { DEFAULT_SETTINGS } from '@/domain/progress/settings';
import { createSeededRandom, type RandomSource } from '@/domain/random';
import { isInLearningStep, type Grade, type ReviewKind } from '@/domain/scheduling/card';
import type { PackedCard } from '@/domain/scheduling/packedCard';
import { recordGrade } from '@/domain/scheduling/recordGrade';
import { listDueItems, listNewItems, type QueueItem } from '@/domain/session/sessionQueue';
import {
  getLocalTimestamp,
  getStudyDay,
  HOUR_MS,
  MINUTE_MS,
  type Moment,
  type TimeZone,
} from '@/domain/time/studyDay';
import { createEmptySnapshot, type ProgressSnapshot } from '@/storage/snapshot';
import { dailyTotalsTable, reviewTable, sessionTable } from '@/storage/tables';

const SESSION_TIME_OF_DAY_MS = 8 * HOUR_MS;
const LESSON_DURATION_MS = 5 * MINUTE_MS;
const MIN_ANSWER_DURATION_MS = 3000;
const ANSWER_DURATION_RANGE_MS = 6000;

/** Cumulative probabilities. Again takes 10%, which matches the scheduler's target retention. */
const GRADE_THRESHOLDS: [threshold: number, grade: Grade][] = [
  [0.1, 'again'],
  [0.25, 'hard'],
  [0.95, 'good'],
];

export interface LearnerOptions {
  /** Consecutive days with one full session each. */
  dayCount: number;
  /** Epoch milliseconds. Nothing is studied on this study day, so its reviews are waiting. */
  endTime: number;
  newPerDay?: number;
  /** Days without study between the last session and the day of `endTime`. */
  awayDayCount?: number;
  seed?: number;
  /** UTC by default. */
  timeZone?: TimeZone;
}

/** `applyProgressChange` copies the card table on each grade; this is updated in place instead. */
interface Simulation {
  progress: Progress & { cards: (PackedCard | undefined)[] };
  snapshot: ProgressSnapshot;
  now: Moment;
  random: RandomSource;
}

export function pickGrade(kind: ReviewKind, random: RandomSource): Grade {
  const sample = random();
  const grade = GRADE_THRESHOLDS.find(([threshold]) => sample < threshold)?.[1] ?? 'easy';
  return kind === 'build' && grade !== 'again' ? 'good' : grade;
}

function simulateCourse({ progress, now }: Simulation): void {
  for (let lessonId = 1; lessonId <= LESSON_COUNT; lessonId += 1) {
    now.timestamp += LESSON_DURATION_MS;
    const attempt = { lessonId, score: 0.9, isPassed: true, durationMs: LESSON_DURATION_MS };
    const change = recordLessonAttempt(progress, attempt, now);
    Object.assign(progress, applyProgressChange(progress, change));
  }
}

function simulateAnswer({ progress, snapshot, now, random }: Simulation, item: QueueItem): void {
  const durationMs = MIN_ANSWER_DURATION_MS + Math.floor(random() * ANSWER_DURATION_RANGE_MS);
  now.timestamp += durationMs;
  const { wordId, kind } = item;
  const answer = { wordId, kind, grade: pickGrade(kind, random), durationMs };
  const change = recordGrade(progress, answer, now);
  progress.cards[Number(wordId)] = change.cards[0];
  progress.dailyTotals = [change.dailyTotals];
  progress.counters = change.counters;
  snapshot.reviews.push(reviewTable.encodeRow(change.addedReview));
}

function simulateSession(simulation: Simulation): void {
  const { progress, snapshot, now } = simulation;
  const startedAt = now.timestamp;
  const newItems = listNewItems(progress, loadLevel, progress.settings.newPerDay);
  const items = [...listDueItems(progress, startedAt), ...newItems];
  // The loop also visits the items that it appends.
  for (const item of items) {
    simulateAnswer(simulation, item);
    if (isInLearningStep(getCard(progress.cards, item.wordId))) {
      items.push({ wordId: item.wordId, kind: 'flip' });
    }
  }
  if (items.length > 0) {
    const sessionIndex = snapshot.sessions.length;
    snapshot.sessions.push(
      sessionTable.encodeRow({
        id: String(sessionIndex),
        startedAt,
        endedAt: now.timestamp,
        reviews: items.length,
        newCards: newItems.length,
        isFree: sessionIndex === 0,
      }),
    );
  }
}

/** Plays the course on the first day and a session on each day. Equal options give equal results. */
export function simulateLearner({
  dayCount,
  endTime,
  newPerDay = DEFAULT_SETTINGS.newPerDay,
  awayDayCount = 0,
  seed = 1,
  timeZone = () => 0,
}: LearnerOptions): ProgressSnapshot {
  const settings = { ...DEFAULT_SETTINGS, newPerDay, hasSeenWelcome: true, freeSessionUsed: true };
  const progress = { ...createEmptyProgress(), cards: createCardTable(), settings };
  const snapshot = createEmptySnapshot(settings);
  const random = createSeededRandom(seed);
  const firstDay = getStudyDay(endTime, timeZone) - awayDayCount - dayCount;

  for (let studyDay = firstDay; studyDay < firstDay + dayCount; studyDay += 1) {
    const timestamp = getLocalTimestamp(studyDay, SESSION_TIME_OF_DAY_MS, timeZone);
    const simulation = { progress, snapshot, random, now: { timestamp, studyDay, timeZone } };
    progress.dailyTotals = [createDailyTotals(studyDay)];
    if (studyDay === firstDay) {
      simulateCourse(simulation);
    }
    simulateSession(simulation);
    const activeTotals = progress.dailyTotals.filter(hasActivity);
    snapshot.dailyTotals.push(...activeTotals.map(dailyTotalsTable.encodeRow));
  }

  const cards = progress.cards.filter((card) => card !== undefined);
  return { ...snapshot, course: progress.course, cards };
}
