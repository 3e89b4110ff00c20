import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { PagedEndpoint } from '../api/endpoints';
import type { PagedResource } from '../api/resource';
import { removeDuplicates } from '../domain/collections';
import { useContentClient } from '../services/content/ContentClient';
import { buildPagedQuery } from '../services/content/pagedQueries';
import { useOutcomeAsResource } from './useResource';

export function usePagedResource<Item>(endpoint: PagedEndpoint<Item>): PagedResource<Item> {
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    ...buildPagedQuery(useContentClient(), endpoint),
    enabled: isFocused,
  });
  const { hasNextPage, isFetching, isRefetching, isRefetchError, refetch, fetchNextPage } = query;

  const pages = query.data?.pages;
  const { getItemKey } = endpoint;
  const snapshot = useMemo(() => {
    if (!pages?.[0]) {
      return undefined;
    }
    // A new item shifts the others, so the end of one page can reappear on the next.
    const items = pages.flatMap((page) => page.body);
    return { body: removeDuplicates(items, getItemKey), entry: pages[0].entry };
  }, [pages, getItemKey]);

  const appendNextPage = useCallback(async () => {
    // Appended to outdated pages, the next page would skip the items that were published since.
    if (isRefetching || isRefetchError) {
      const { isError } = await refetch({ cancelRefetch: false });
      if (isError) {
        return;
      }
    }
    await fetchNextPage({ cancelRefetch: false });
  }, [isRefetching, isRefetchError, refetch, fetchNextPage]);

  const loadMore = useCallback(() => {
    // A hidden list can measure zero height, and then reports its end after every page.
    if (isFocused && hasNextPage) {
      void appendNextPage();
    }
  }, [isFocused, hasNextPage, appendNextPage]);

  const error = query.isFetchNextPageError ? null : query.error;
  return {
    ...useOutcomeAsResource({ snapshot, error }, refetch),
    hasMore: hasNextPage,
    isLoadingMore: isFetching,
    hasLoadMoreFailed: query.isError && !isFetching,
    loadMore,
  };
}
