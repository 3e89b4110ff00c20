import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createRefetchScheduler } from '../services/changeFeed/refetchScheduler';
import { useServices } from '../services/Services';
import { useIsForeground } from './useIsForeground';

/** Refetches changed content on the visible screen, and marks the rest for its next visit. */
export function useLiveUpdates(): void {
  const { changeFeed } = useServices();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const scheduler = createRefetchScheduler((contentType) =>
      queryClient.invalidateQueries({ queryKey: [contentType] }),
    );
    const unsubscribe = changeFeed.subscribe({
      onChange: (contentType) => scheduler.schedule(contentType),
      onReconnect() {
        const queries = queryClient.getQueryCache().getAll();
        const contentTypes = new Set(queries.map(({ queryKey }) => String(queryKey[0])));
        contentTypes.forEach((contentType) => scheduler.schedule(contentType));
      },
    });
    return () => {
      unsubscribe();
      scheduler.cancelAll();
    };
  }, [changeFeed, queryClient, isForeground]);
}
