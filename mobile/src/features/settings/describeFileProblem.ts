import { BYTES_PER_MEGABYTE } from '@/storage/progressFile';
import type { ProgressFileProblem, ProgressFileSection } from '@/storage/progressFileError';

import { formatNumber } from '../formatting/formatText';

const SECTION_NAMES: Record<ProgressFileSection, string> = {
  exportedAt: 'date',
  settings: 'list of settings',
  course: 'list of lessons',
  cards: 'list of words',
  reviews: 'list of reviews',
  dailyTotals: 'list of study days',
  sessions: 'list of sessions',
};

const EXPORT_AGAIN = 'Export it again, or choose another backup.';
const CHOOSE_EXPORT = 'Choose a file made with Export progress.';

/** Returns the cause and the next step, in the learner's words. */
export function describeFileProblem(problem: ProgressFileProblem): string {
  switch (problem.kind) {
    case 'tooLarge':
      return `It is over ${problem.maxSizeBytes / BYTES_PER_MEGABYTE} MB, too large to be a progress file. ${CHOOSE_EXPORT}`;
    case 'unreadable':
      return `It couldn’t be opened as text. If it is stored online, download it first. ${CHOOSE_EXPORT}`;
    case 'empty':
      return `It is empty. ${EXPORT_AGAIN}`;
    case 'malformed':
      return `It is cut short or has been edited. ${EXPORT_AGAIN}`;
    case 'otherFormat':
      return `It isn’t a Moasori progress file. ${CHOOSE_EXPORT}`;
    case 'newerVersion':
      return 'It comes from a newer version of Moasori. Update the app, then try again.';
    case 'unknownVersion':
      return `Its version isn’t one that Moasori knows. ${EXPORT_AGAIN}`;
    case 'invalidData': {
      const fault =
        problem.rowNumber === undefined
          ? 'is missing or damaged'
          : `is damaged at entry ${formatNumber(problem.rowNumber)}`;
      return `Its ${SECTION_NAMES[problem.section]} ${fault}. ${EXPORT_AGAIN}`;
    }
  }
}
