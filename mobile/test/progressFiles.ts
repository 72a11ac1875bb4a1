import { readFileSync } from 'node:fs';
import path from 'node:path';

export const VERSION_1_TEXT = readFileSync(
  path.join(__dirname, 'fixtures/progress-v1.json'),
  'utf8',
);

export function createPickedFile(text: string, name = 'moasori-progress.json') {
  return { name, sizeBytes: Buffer.byteLength(text), readText: jest.fn(async () => text) };
}

/** Returns the version 1 fixture with some top-level keys replaced. */
export function editFixture(overrides: object) {
  return JSON.stringify({ ...JSON.parse(VERSION_1_TEXT), ...overrides });
}
