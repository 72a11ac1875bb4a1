import type { TableName } from './tables';

export type ProgressFileSection = TableName | 'settings' | 'course' | 'exportedAt';

export type ProgressFileProblem =
  | { kind: 'tooLarge'; maxSizeBytes: number }
  | {
      kind:
        'unreadable' | 'empty' | 'malformed' | 'otherFormat' | 'newerVersion' | 'unknownVersion';
    }
  /** `rowNumber` counts from 1, and is absent when the section as a whole is invalid. */
  | { kind: 'invalidData'; section: ProgressFileSection; rowNumber?: number };

/** The file is rejected. This is bad input, not a fault to report. */
export class ProgressFileError extends Error {
  constructor(
    readonly problem: ProgressFileProblem,
    message: string,
  ) {
    super(message);
  }
}
