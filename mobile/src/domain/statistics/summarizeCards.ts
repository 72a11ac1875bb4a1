import type { CardTable } from '../progress/progress';
import { isScheduled, type CardState } from '../scheduling/card';
import { getStudyDayStart, type Moment, type StudyDay } from '../time/studyDay';
import { TOPIK_LEVELS, type TopikLevel } from '../words/word';
import { getLevelWordCount, WORD_ID_RANGES } from '../words/wordIds';
import { DAYS_PER_WEEK, listStudyDays } from './calendar';

/** `learning` includes relearning. */
export type StartedState = Exclude<CardState, 'new' | 'relearning'>;

export interface LevelSummary {
  level: TopikLevel;
  wordCount: number;
  /** Words that are no longer new: the sum of `stateCounts`. */
  startedWordCount: number;
  stateCounts: Record<StartedState, number>;
}

export interface DayValue {
  studyDay: StudyDay;
  value: number;
}

export interface CardSummary {
  levels: LevelSummary[];
  startedWordCount: number;
  /** The cards due on each of seven days, from today. Overdue cards count in today. */
  forecast: DayValue[];
}

function createLevelSummary(level: TopikLevel, counts: Record<CardState, number>): LevelSummary {
  const { review, known } = counts;
  const learning = counts.learning + counts.relearning;
  return {
    level,
    wordCount: getLevelWordCount(level),
    startedWordCount: learning + review + known,
    stateCounts: { learning, review, known },
  };
}

export function summarizeCards(cards: CardTable, now: Moment): CardSummary {
  // Comparing with seven end times avoids a time zone lookup for each card.
  const buckets = listStudyDays(now.studyDay, DAYS_PER_WEEK).map((studyDay) => ({
    studyDay,
    endTime: getStudyDayStart(studyDay + 1, now.timeZone),
    dueCount: 0,
  }));
  const forecastEndTime = getStudyDayStart(now.studyDay + DAYS_PER_WEEK, now.timeZone);

  function addToForecast(due: number): void {
    const bucket = buckets.find(({ endTime }) => due < endTime);
    if (bucket) {
      bucket.dueCount += 1;
    }
  }

  const levels = TOPIK_LEVELS.map((level) => {
    const counts = { new: 0, learning: 0, review: 0, relearning: 0, known: 0 };
    const { first, last } = WORD_ID_RANGES[level];
    for (let listNumber = first; listNumber <= last; listNumber += 1) {
      const card = cards[listNumber];
      if (card !== undefined) {
        counts[card.state] += 1;
        if (card.due < forecastEndTime && isScheduled(card)) {
          addToForecast(card.due);
        }
      }
    }
    return createLevelSummary(level, counts);
  });

  return {
    levels,
    startedWordCount: levels.reduce((sum, level) => sum + level.startedWordCount, 0),
    forecast: buckets.map(({ studyDay, dueCount }) => ({ studyDay, value: dueCount })),
  };
}
