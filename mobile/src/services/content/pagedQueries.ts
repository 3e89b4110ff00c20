import type {
  InfiniteData,
  QueryClient,
  QueryKey,
  UseInfiniteQueryOptions,
} from '@tanstack/react-query';

import type { PagedEndpoint } from '../../api/endpoints';
import type { ContentClient } from './ContentClient';
import { buildQuery, readSnapshot } from './queries';
import { fetchSnapshot, type Snapshot } from './snapshots';

const FIRST_PAGE = 1;
const KEY_SUFFIX = 'all-pages';

type Pages<Item> = InfiniteData<Snapshot<Item[]>, number>;

function getQueryKey<Item>(endpoint: PagedEndpoint<Item>): QueryKey {
  return [...endpoint.getPage(FIRST_PAGE).key, KEY_SUFFIX];
}

function readLoadedPages<Item>(
  { queryClient }: ContentClient,
  endpoint: PagedEndpoint<Item>,
): Snapshot<Item[]>[] {
  return queryClient.getQueryData<Pages<Item>>(getQueryKey(endpoint))?.pages ?? [];
}

/** Later pages stay in memory, so that a long scroll cannot evict the other screens' data. */
async function fetchLaterPage<Item>(
  client: ContentClient,
  endpoint: PagedEndpoint<Item>,
  page: number,
): Promise<Snapshot<Item[]>> {
  const loadedPages = readLoadedPages(client, endpoint);
  const loadedPage = loadedPages[page - FIRST_PAGE];
  // A refetch goes through every loaded page, but no item has shifted if the first is unchanged.
  const latestFirstPage = readSnapshot(client, endpoint.getPage(FIRST_PAGE));
  if (loadedPage && latestFirstPage?.entry.json === loadedPages[0]?.entry.json) {
    return loadedPage;
  }
  return fetchSnapshot(client, endpoint.getPage(page), loadedPage);
}

/** The first page is also a query of its own, for a screen that shows only the top of the list. */
export function buildPagedQuery<Item>(
  client: ContentClient,
  endpoint: PagedEndpoint<Item>,
): UseInfiniteQueryOptions<Snapshot<Item[]>, Error, Pages<Item>, QueryKey, number> {
  const firstPage = endpoint.getPage(FIRST_PAGE);
  return {
    queryKey: getQueryKey(endpoint),
    queryFn: ({ pageParam: page }) =>
      page === FIRST_PAGE
        ? client.queryClient.query({ ...buildQuery(client, firstPage), staleTime: 0 })
        : fetchLaterPage(client, endpoint, page),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: ({ body }, _pages, page) =>
      body.length < endpoint.pageSize ? undefined : page + 1,
    initialData() {
      const snapshot = readSnapshot(client, firstPage);
      return snapshot && { pages: [snapshot], pageParams: [FIRST_PAGE] };
    },
    initialDataUpdatedAt: 0,
  };
}

/** Shortens each paged list of the focused screen to its first page. */
export function discardLaterPages(queryClient: QueryClient): void {
  queryClient.setQueriesData<Pages<unknown>>(
    { type: 'active', predicate: (query) => query.queryType === 'infinite' },
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: [FIRST_PAGE] },
  );
}

/** Returns the endpoint's pages from memory or storage, without a request. They can overlap. */
export function readPages<Item>(
  client: ContentClient,
  endpoint: PagedEndpoint<Item>,
): Snapshot<Item[]>[] {
  return [
    readSnapshot(client, endpoint.getPage(FIRST_PAGE)),
    ...readLoadedPages(client, endpoint),
  ].filter((snapshot) => snapshot !== undefined);
}
