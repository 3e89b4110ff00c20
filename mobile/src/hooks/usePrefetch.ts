import { useEffect } from 'react';

import { SECOND_MS } from '../domain/duration';
import { useContentClient } from '../services/content/ContentClient';
import { prefetchScreens } from '../services/content/prefetch';
import { usePrefetchStore } from '../store/prefetchStore';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

/** Leaves the network to the visible screen's own requests first. */
export const PREFETCH_DELAY_MS = 3 * SECOND_MS;

/** Caches the first page of every screen after each launch, foreground and reconnect. */
export function usePrefetch(): void {
  const client = useContentClient();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const earliestStartMs = usePrefetchStore((state) => state.earliestStartMs);

  useEffect(() => {
    if (!isForeground || !isOnline) {
      return undefined;
    }
    const controller = new AbortController();
    const delayMs = Math.max(PREFETCH_DELAY_MS, earliestStartMs - Date.now());
    const timeout = setTimeout(() => void prefetchScreens(client, controller.signal), delayMs);
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [client, isForeground, isOnline, earliestStartMs]);
}
