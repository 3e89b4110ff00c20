import { useIsFocused } from '@react-navigation/native';
import { useQuery, type RefetchOptions } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { Endpoint } from '../api/endpoints';
import { isNotFoundError } from '../api/errors';
import type { Resource, ResourceStatus } from '../api/resource';
import { useContentClient, type ContentClient } from '../services/content/ContentClient';
import { buildQuery } from '../services/content/queries';
import { sortNewestFirst, type Snapshot } from '../services/content/snapshots';
import { useIsOnline } from './useIsOnline';

interface QueryOutcome<Data> {
  snapshot: Snapshot<Data> | undefined;
  error: Error | null;
  isLive?: boolean;
}

function getStatus({ snapshot, error, isLive }: QueryOutcome<unknown>): ResourceStatus {
  if (isNotFoundError(error)) {
    return 'withdrawn';
  }
  if (snapshot && (!isLive || snapshot.entry.dataUpdatedAt !== null)) {
    return 'ready';
  }
  if (error) {
    return 'failed';
  }
  return snapshot ? 'unavailable' : 'loading';
}

export function useOutcomeAsResource<Data>(
  { snapshot, error, isLive }: QueryOutcome<Data>,
  refetch: (options: RefetchOptions) => Promise<unknown>,
): Resource<Data> {
  const isOnline = useIsOnline();
  const refresh = useCallback(async () => {
    // Repeated taps on Retry share one request.
    await refetch({ cancelRefetch: false });
  }, [refetch]);

  return useMemo(() => {
    const status = getStatus({ snapshot, error, isLive });
    const { body, entry }: Partial<Snapshot<Data>> = status === 'ready' ? { ...snapshot } : {};
    const updatedAt = isLive ? entry?.dataUpdatedAt : entry?.fetchedAt;
    return {
      status,
      data: body,
      isOffline: status === 'ready' && (error !== null || !isOnline),
      fetchedAt: entry && Date.parse(entry.fetchedAt),
      updatedAt: updatedAt ? Date.parse(updatedAt) : undefined,
      refresh,
    };
  }, [snapshot, error, isLive, isOnline, refresh]);
}

/**
 * Loads an endpoint while the calling screen is focused. `listedSnapshot` is the same record as a
 * list returned it, and is shown until the endpoint has a newer one.
 */
export function useResource<Data>(
  endpoint: Endpoint<Data>,
  listedSnapshot?: Snapshot<Data>,
): Resource<Data> {
  const { data, error, refetch } = useQuery({
    ...buildQuery(useContentClient(), endpoint),
    enabled: useIsFocused(),
  });
  const [snapshot] = sortNewestFirst([data, listedSnapshot]);
  return useOutcomeAsResource({ snapshot, error, isLive: endpoint.isLive }, refetch);
}

/** Loads one record, starting from the copy in `readCachedRecords`, so that it opens offline. */
export function useRecordResource<Item extends { id: string }>(
  id: string,
  buildEndpoint: (id: string) => Endpoint<Item>,
  readCachedRecords: (client: ContentClient) => Snapshot<Item>[],
): Resource<Item> {
  const client = useContentClient();
  const listedSnapshot = useMemo(
    () => readCachedRecords(client).find(({ body }) => body.id === id),
    [client, id, readCachedRecords],
  );
  return useResource(buildEndpoint(id), listedSnapshot);
}
