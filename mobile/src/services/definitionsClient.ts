import axios from 'axios';
import { z } from 'zod';

import type { components, operations } from '@/api/schema';
import type { Definition } from '@/domain/definitions/definitionCache';

export interface DefinitionsClient {
  /** Sends one request, with no retry. Rejects on any failure, and as soon as `signal` aborts. */
  fetchDefinitions(wordId: string, signal: AbortSignal): Promise<Definition[]>;
}

/** In UTF-16 code units. It keeps a cached entry under the 256 KB limit of a stored value. */
export const MAX_RESPONSE_LENGTH = 64_000;

const responseSchema: z.ZodType<components['schemas']['WordDefinitions']> = z.object({
  wordId: z.string(),
  definitions: z.array(z.object({ pos: z.string(), text: z.string() })),
});

function parseDefinitions(body: string, expectedWordId: string): Definition[] {
  // axios ignores `maxContentLength` over XMLHttpRequest, the transport of React Native.
  if (body.length > MAX_RESPONSE_LENGTH) {
    throw new RangeError(`body.length must be at most ${MAX_RESPONSE_LENGTH}, got ${body.length}.`);
  }
  const { wordId, definitions } = responseSchema.parse(JSON.parse(body));
  if (wordId !== expectedWordId) {
    throw new Error('The wordId of the response differs from that of the request.');
  }
  return definitions;
}

export function createHttpDefinitionsClient(baseUrl: string | undefined): DefinitionsClient {
  return {
    async fetchDefinitions(wordId, signal) {
      if (!baseUrl) {
        throw new Error('baseUrl is not set.');
      }
      const params: operations['getDefinitions']['parameters']['query'] = { wordId };
      const response = await axios.get<string>('/definitions', {
        baseURL: baseUrl,
        params,
        responseType: 'text',
        signal,
      });
      return parseDefinitions(response.data, wordId);
    },
  };
}
