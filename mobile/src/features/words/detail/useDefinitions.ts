import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { DefinitionCache } from '@/domain/definitions/definitionCache';
import { useServices, useStores } from '@/stores/AppContext';

import { fetchDefinitionsWithTimeout } from './fetchDefinitionsWithTimeout';
import { WORD_QUERY_KEY, WORD_QUERY_OPTIONS } from './wordQueries';

export type LookupStatus = 'idle' | 'loading' | 'loaded' | 'failed' | 'offline';

interface Definitions {
  status: LookupStatus;
  /** The server's answer, or else the cached one. */
  entry: DefinitionCache | null;
  requestDefinitions(): void;
}

function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return isOnline;
}

/**
 * A failed request is expected and is not reported. A storage error is replaced before it is
 * reported, because its message can name the key, which holds `wordId`.
 */
export function useDefinitions(wordId: string): Definitions {
  const { crashReporter, definitions: client } = useServices();
  const { progressStore, storageStore } = useStores();
  const { repository, trackWrite } = storageStore.getState();
  const isOnline = useIsOnline();

  const cacheQuery = useQuery({
    ...WORD_QUERY_OPTIONS,
    queryKey: [WORD_QUERY_KEY, wordId, 'cachedDefinitions'],
    async queryFn() {
      try {
        return (await repository.readDefinitions(wordId)) ?? null;
      } catch {
        crashReporter.reportError(new Error('Reading the definition cache failed.'));
        return null;
      }
    },
  });

  const serverQuery = useQuery({
    ...WORD_QUERY_OPTIONS,
    enabled: false,
    queryKey: [WORD_QUERY_KEY, wordId, 'serverDefinitions'],
    async queryFn({ signal }) {
      const definitions = await fetchDefinitionsWithTimeout(client, wordId, signal);
      const entry = { wordId, fetchedAt: progressStore.getState().getNow().timestamp, definitions };
      void trackWrite(
        repository.saveDefinitions(entry).catch(() => {
          throw new Error('Writing the definition cache failed.');
        }),
      );
      return entry;
    },
  });

  function getStatus(): LookupStatus {
    if (serverQuery.isFetching) {
      return 'loading';
    }
    if (!isOnline) {
      return 'offline';
    }
    return ({ pending: 'idle', success: 'loaded', error: 'failed' } as const)[serverQuery.status];
  }

  return {
    status: getStatus(),
    entry: serverQuery.data ?? cacheQuery.data ?? null,
    requestDefinitions: () => void serverQuery.refetch(),
  };
}
