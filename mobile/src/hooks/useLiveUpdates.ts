import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createRefetchScheduler } from '../services/changeFeed/refetchScheduler';
import { useServices } from '../services/Services';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

async function refetchContentType(queryClient: QueryClient, contentType: string): Promise<void> {
  const filters = { queryKey: [contentType] };
  // A running request may predate the change, and restarting it would discard a slow download.
  const queries = queryClient.getQueryCache().findAll(filters);
  await Promise.allSettled(queries.flatMap((query) => query.promise ?? []));
  await queryClient.invalidateQueries(filters);
}

/** Refetches changed content on the visible screen, and marks the rest for its next visit. */
export function useLiveUpdates(): void {
  const { changeFeed } = useServices();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isForeground || !isOnline) {
      return undefined;
    }
    const scheduler = createRefetchScheduler((contentType) =>
      refetchContentType(queryClient, contentType),
    );
    const unsubscribe = changeFeed.subscribe({
      onChange: (contentType) => scheduler.schedule(contentType),
      // Also the first time: a change can fall between a screen's response and the connection.
      onConnect() {
        const queries = queryClient.getQueryCache().getAll();
        const contentTypes = new Set(queries.map(({ queryKey }) => String(queryKey[0])));
        contentTypes.forEach((contentType) => scheduler.schedule(contentType));
      },
    });
    return () => {
      unsubscribe();
      scheduler.cancelAll();
    };
  }, [changeFeed, queryClient, isForeground, isOnline]);
}
