/** Rewrites the fields and the homograph list that follow from the word files' other fields. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { deriveWordFields, listHomographs } from '../src/domain/words/derivedContent';
import { resolveWordEntry, TOPIK_LEVELS, type WordEntry } from '../src/domain/words/word';

const CONTENT_DIRECTORY = path.join(__dirname, '../assets/content');

function writeJsonLines(filePath: string, items: readonly unknown[]): void {
  writeFileSync(filePath, `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]\n`);
}

const allWords = TOPIK_LEVELS.flatMap((level) => {
  const filePath = path.join(CONTENT_DIRECTORY, `words/level-${level}.json`);
  const entries: WordEntry[] = JSON.parse(readFileSync(filePath, 'utf8'));
  const words = entries.map((entry) => ({
    ...entry,
    ...deriveWordFields(resolveWordEntry(entry)),
  }));
  writeJsonLines(filePath, words);
  return words;
});
writeJsonLines(path.join(CONTENT_DIRECTORY, 'homographs.json'), listHomographs(allWords));
