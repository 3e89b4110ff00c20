import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { subscribeToConnectivity } from '../services/content/connectivity';
import { useIslandDate } from './useClock';
import { useIsForeground } from './useIsForeground';

/** Refetches the visible screen on foreground, on reconnect and at island midnight. */
export function useRefetchTriggers(): void {
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const today = useIslandDate();
  const lastRefetchDate = useRef(today);

  useEffect(() => {
    focusManager.setFocused(isForeground);
    // A suspended app misses network events, so each foreground period subscribes again.
    return isForeground
      ? subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline))
      : undefined;
  }, [isForeground]);

  useEffect(() => {
    if (isForeground && today !== lastRefetchDate.current) {
      lastRefetchDate.current = today;
      void queryClient.invalidateQueries({}, { cancelRefetch: false });
    }
  }, [queryClient, isForeground, today]);
}
