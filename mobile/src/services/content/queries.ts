import type {
  InfiniteData,
  QueryClient,
  QueryFilters,
  QueryKey,
  UseInfiniteQueryOptions,
  UseQueryOptions,
} from '@tanstack/react-query';

import type { Endpoint, PagedEndpoint } from '../../api/endpoints';
import { isNotFoundError } from '../../api/errors';
import type { ContentClient } from './ContentClient';
import { fetchSnapshot, getCacheKey, readCachedSnapshot, type Snapshot } from './snapshots';

const FIRST_PAGE = 1;

type Pages<Item> = InfiniteData<Snapshot<Item[]>, number>;

async function fetchAndCacheSnapshot<Body>(
  client: ContentClient,
  endpoint: Endpoint<Body>,
  previous: Snapshot<Body> | undefined,
): Promise<Snapshot<Body>> {
  try {
    const snapshot = await fetchSnapshot(client, endpoint, previous);
    void client.cache.set(snapshot.entry);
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
    queryFn: () => fetchAndCacheSnapshot(client, endpoint, readSnapshot(client, endpoint)),
    initialData: () => readCachedSnapshot(client, endpoint),
    // Data from an earlier launch is drawn at once and always revalidated.
    initialDataUpdatedAt: 0,
    refetchInterval: endpoint.pollIntervalMs,
  };
}

export function buildPagedQuery<Item>(
  client: ContentClient,
  endpoint: PagedEndpoint<Item>,
): UseInfiniteQueryOptions<Snapshot<Item[]>, Error, Pages<Item>, QueryKey, number> {
  const firstPage = endpoint.getPage(FIRST_PAGE);
  return {
    queryKey: firstPage.key,
    queryFn({ pageParam: page }) {
      const previous = readPages(client, endpoint)[page - FIRST_PAGE];
      // Later pages stay in memory, so that a long scroll cannot evict the other screens' data.
      return page === FIRST_PAGE
        ? fetchAndCacheSnapshot(client, firstPage, previous)
        : fetchSnapshot(client, endpoint.getPage(page), previous);
    },
    initialPageParam: FIRST_PAGE,
    getNextPageParam: ({ body }, _pages, page) =>
      body.length < endpoint.pageSize ? undefined : page + 1,
    initialData() {
      const snapshot = readCachedSnapshot(client, firstPage);
      return snapshot && { pages: [snapshot], pageParams: [FIRST_PAGE] };
    },
    initialDataUpdatedAt: 0,
  };
}

/** A refetch requests every loaded page in sequence, so this makes the next one quick. */
export function discardLaterPages(queryClient: QueryClient, filters: QueryFilters): void {
  queryClient.setQueriesData<Pages<unknown> | Snapshot<unknown>>(filters, (data) =>
    typeof data === 'object' && 'pages' in data && data.pages.length > 1
      ? { pages: data.pages.slice(0, 1), pageParams: [FIRST_PAGE] }
      : undefined,
  );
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

/** Returns the endpoint's loaded pages from memory or storage, without a request. */
export function readPages<Item>(
  client: ContentClient,
  endpoint: PagedEndpoint<Item>,
): Snapshot<Item[]>[] {
  const firstPage = endpoint.getPage(FIRST_PAGE);
  return (
    client.queryClient.getQueryData<Pages<Item>>(firstPage.key)?.pages ??
    [readCachedSnapshot(client, firstPage)].filter((snapshot) => snapshot !== undefined)
  );
}
