import type { UseQueryOptions } from '@tanstack/react-query';

import type { Endpoint } from '../../api/endpoints';
import { isNotFoundError } from '../../api/errors';
import type { CacheEntry } from '../storage/responseCache';
import type { ContentClient } from './ContentClient';
import { fetchSnapshot, getCacheKey, readCachedSnapshot, type Snapshot } from './snapshots';

/** The cache's limits also bound the memory: an evicted response that no screen uses is dropped. */
async function cacheEntry({ cache, queryClient }: ContentClient, entry: CacheEntry): Promise<void> {
  const evictedKeys = await cache.set(entry);
  queryClient.removeQueries({
    predicate: (query) =>
      query.getObserversCount() === 0 && evictedKeys.includes(getCacheKey({ key: query.queryKey })),
  });
}

async function fetchAndCacheSnapshot<Body>(
  client: ContentClient,
  endpoint: Endpoint<Body>,
): Promise<Snapshot<Body>> {
  try {
    const snapshot = await fetchSnapshot(client, endpoint, readSnapshot(client, endpoint));
    void cacheEntry(client, snapshot.entry);
    return snapshot;
  } catch (error) {
    if (isNotFoundError(error)) {
      void client.cache.remove(getCacheKey(endpoint));
    }
    throw error;
  }
}

export function buildQuery<Body>(
  client: ContentClient,
  endpoint: Endpoint<Body>,
): UseQueryOptions<Snapshot<Body>> {
  return {
    queryKey: endpoint.key,
    queryFn: () => fetchAndCacheSnapshot(client, endpoint),
    initialData: () => readCachedSnapshot(client, endpoint),
    // Data from an earlier launch is drawn at once and always revalidated.
    initialDataUpdatedAt: 0,
    refetchInterval: endpoint.pollIntervalMs,
  };
}

/** Returns the endpoint's last response from memory or storage, without a request. */
export function readSnapshot<Body>(
  client: ContentClient,
  endpoint: Endpoint<Body>,
): Snapshot<Body> | undefined {
  return (
    client.queryClient.getQueryData<Snapshot<Body>>(endpoint.key) ??
    readCachedSnapshot(client, endpoint)
  );
}
