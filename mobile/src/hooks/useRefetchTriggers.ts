import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { SECOND_MS } from '../domain/duration';
import { getIslandInstant } from '../domain/islandTime';
import { CLOCK_TOLERANCE_MS, getCorrectedTime } from '../services/clock';
import { subscribeToConnectivity } from '../services/content/connectivity';
import { useIslandDate } from './useClock';
import { useIsForeground } from './useIsForeground';

/** At midnight itself, the server's clock or its cache can still answer for yesterday. */
export const MIDNIGHT_DELAY_MS = CLOCK_TOLERANCE_MS + 5 * SECOND_MS;

/** Refetches the visible screen on foreground, on reconnect and after island midnight. */
export function useRefetchTriggers(): void {
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const today = useIslandDate();

  useEffect(() => {
    if (isForeground) {
      // A suspended app misses network events, so each foreground period subscribes again.
      return subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline));
    }
    // Only a return reports focus. At launch, that would repeat the first screen's requests.
    focusManager.setFocused(false);
    return () => focusManager.setFocused(true);
  }, [isForeground]);

  useEffect(() => {
    const elapsedMs = getCorrectedTime().getTime() - getIslandInstant(today).getTime();
    if (!isForeground || elapsedMs >= MIDNIGHT_DELAY_MS) {
      return undefined;
    }
    const delayMs = MIDNIGHT_DELAY_MS - elapsedMs;
    const timeout = setTimeout(() => void queryClient.invalidateQueries(), delayMs);
    return () => clearTimeout(timeout);
  }, [queryClient, isForeground, today]);
}
