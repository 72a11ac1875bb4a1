import axios from 'axios';

import type { Definition } from '@/domain/definitions/definitionCache';

export interface DefinitionsClient {
  fetchDefinitions(wordId: string, signal: AbortSignal): Promise<Definition[]>;
}

export function createHttpDefinitionsClient(baseUrl: string | undefined): DefinitionsClient {
  return {
    async fetchDefinitions(wordId, signal) {
      const response = await axios.get('/definitions', {
        baseURL: baseUrl,
        params: { wordId },
        signal,
      });
      return response.data.definitions;
    },
  };
}
