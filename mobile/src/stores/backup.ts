import type { Moment } from '@/domain/time/studyDay';
import type { PickedFile } from '@/services/files';
import { serializeProgressFile, type ProgressFile } from '@/storage/progressFile';
import { ProgressFileError } from '@/storage/progressFileError';
import { parseProgressFile } from '@/storage/progressFileParser';
import type { Repository } from '@/storage/Repository';
import type { CompletionListener } from '@/storage/snapshot';

/** The share of an export's progress bar that reading from storage fills. */
const READ_FRACTION = 0.7;

export interface Backup {
  fileName: string;
  text: string;
}

export async function createBackup(
  repository: Repository,
  { timestamp, timeZone }: Moment,
  onProgress?: CompletionListener,
): Promise<Backup> {
  const snapshot = await repository.readSnapshot((fraction) =>
    onProgress?.(fraction * READ_FRACTION),
  );
  const text = await serializeProgressFile({ exportedAt: timestamp, snapshot }, (fraction) =>
    onProgress?.(READ_FRACTION + fraction * (1 - READ_FRACTION)),
  );
  const [localDate] = new Date(timestamp + timeZone(timestamp)).toISOString().split('T');
  return { fileName: `moasori-progress-${localDate}.json`, text };
}

function assertSizeLimit(sizeBytes: number, maxSizeBytes: number): void {
  if (sizeBytes > maxSizeBytes) {
    throw new ProgressFileError(
      { kind: 'tooLarge', maxSizeBytes },
      `The file has ${sizeBytes} bytes; maxSizeBytes is ${maxSizeBytes}.`,
    );
  }
}

/** Validates all of `file` and stores nothing. Rejects with a `ProgressFileError`. */
export async function readBackup(
  file: PickedFile,
  maxSizeBytes: number,
  onProgress?: CompletionListener,
): Promise<ProgressFile> {
  assertSizeLimit(file.sizeBytes, maxSizeBytes);
  const text = await file.readText().catch(() => {
    throw new ProgressFileError({ kind: 'unreadable' }, 'The file cannot be read as text.');
  });
  // An Android document provider that does not know a file's size reports 0.
  assertSizeLimit(text.length, maxSizeBytes);
  return parseProgressFile(text, onProgress);
}
