import { createEmptyProgress } from '@/domain/progress/progress';
import { parseProgressFile } from '@/storage/progressFileParser';

import { VERSION_1_TEXT } from '../../test/progressFiles';
import { isBackupBehind, summarizeProgress, summarizeSnapshot } from './backupSummary';

const SUMMARY = { wordCount: 6, reviewCount: 9, lessonCount: 1, lastStudyDay: 20_881 };

it('counts neither a reset word nor a failed lesson', async () => {
  const { snapshot } = await parseProgressFile(VERSION_1_TEXT);

  expect(summarizeSnapshot(snapshot)).toEqual(SUMMARY);
});

it.each(Object.entries(SUMMARY))('finds a backup behind when its %s is lower', (key, value) => {
  expect(isBackupBehind({ ...SUMMARY, [key]: value - 1 }, SUMMARY)).toBe(true);
});

it.each([
  ['equal progress', SUMMARY],
  ['a new install', summarizeProgress(createEmptyProgress())],
])('does not find a backup behind %s', (_name, current) => {
  expect(isBackupBehind(SUMMARY, current)).toBe(false);
});
