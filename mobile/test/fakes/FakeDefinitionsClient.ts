import type { Definition } from '@/domain/definitions/definitionCache';
import type { DefinitionsClient } from '@/services/definitionsClient';

export const CANNED_DEFINITIONS: Definition[] = [
  { pos: 'noun', text: 'The first canned sense.' },
  { pos: 'verb', text: 'The second canned sense.' },
];

/** Answers at once with the canned records, until a test sets a delay or an error. */
export class FakeDefinitionsClient implements DefinitionsClient {
  readonly requestedWordIds: string[] = [];
  definitions = CANNED_DEFINITIONS;
  delayMs = 0;
  error: Error | null = null;

  async fetchDefinitions(wordId: string, signal: AbortSignal) {
    this.requestedWordIds.push(wordId);
    if (this.delayMs > 0) {
      await new Promise((resolve, reject) => {
        setTimeout(resolve, this.delayMs);
        signal.addEventListener('abort', () => reject(new Error('The request was aborted.')));
      });
    }
    if (this.error) {
      throw this.error;
    }
    return this.definitions;
  }
}
