import type { CardTable } from '../progress/progress';
import type { CardState } from '../scheduling/card';
import { getCardState, getDueTime } from '../scheduling/packedCard';
import { getStudyDayStart, type Moment, type StudyDay } from '../time/studyDay';
import { TOPIK_LEVELS, type TopikLevel } from '../words/word';
import { getLevelWordCount, WORD_ID_RANGES } from '../words/wordIds';
import { DAYS_PER_WEEK, listStudyDays } from './calendar';

export interface LevelSummary {
  level: TopikLevel;
  wordCount: number;
  /** Words that are no longer new. */
  startedWordCount: number;
  stateCounts: Record<CardState, number>;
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

export function summarizeCards(cards: CardTable, now: Moment): CardSummary {
  const forecast = listStudyDays(now.studyDay, DAYS_PER_WEEK).map((studyDay) => ({
    studyDay,
    value: 0,
  }));
  // Comparing with seven end times avoids a time zone lookup for each card.
  const endTimes = forecast.map(({ studyDay }) => getStudyDayStart(studyDay + 1, now.timeZone));
  const forecastEndTime = Math.max(...endTimes);

  function addToForecast(due: number): void {
    let dayIndex = 0;
    while (due >= (endTimes[dayIndex] ?? Infinity)) {
      dayIndex += 1;
    }
    const day = forecast[dayIndex];
    if (day) {
      day.value += 1;
    }
  }

  const levels = TOPIK_LEVELS.map((level) => {
    const stateCounts = { new: 0, learning: 0, review: 0, relearning: 0, known: 0 };
    const { first, last } = WORD_ID_RANGES[level];
    for (let listNumber = first; listNumber <= last; listNumber += 1) {
      const card = cards[listNumber];
      stateCounts[getCardState(card)] += 1;
      const due = getDueTime(card);
      if (due < forecastEndTime) {
        addToForecast(due);
      }
    }
    const wordCount = getLevelWordCount(level);
    return { level, wordCount, startedWordCount: wordCount - stateCounts.new, stateCounts };
  });

  return {
    levels,
    startedWordCount: levels.reduce((sum, level) => sum + level.startedWordCount, 0),
    forecast,
  };
}
