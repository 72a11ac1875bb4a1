import type { Definition } from '@/domain/definitions/definitionCache';
import type { DefinitionsClient } from '@/services/definitionsClient';

const TIMEOUT_MS = 8000;

/** Bounds the whole request. The `timeout` of axios restarts on iOS whenever bytes arrive. */
export async function fetchDefinitionsWithTimeout(
  client: DefinitionsClient,
  wordId: string,
  signal: AbortSignal,
): Promise<Definition[]> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  try {
    return await client.fetchDefinitions(wordId, controller.signal);
  } finally {
    clearTimeout(timer);
  }
}
