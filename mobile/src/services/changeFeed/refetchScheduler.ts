import { SECOND_MS } from '../../domain/duration';

/** A response can be cached this long, so an earlier request might not include the change. */
const MIN_DELAY_MS = 2 * SECOND_MS;
/** Spreads the requests of all connected phones, and leaves 1.5 s to show a change within 5 s. */
const MAX_JITTER_MS = 1.5 * SECOND_MS;

export interface RefetchScheduler {
  schedule(contentType: string): void;
  cancelAll(): void;
}

/**
 * Calls `refetch` 2 to 3.5 s after a change. A later change never postpones a scheduled refetch or
 * interrupts a running one, so a burst cannot starve the screen: it adds one more refetch.
 */
export function createRefetchScheduler(
  refetch: (contentType: string) => Promise<void>,
): RefetchScheduler {
  const timeouts = new Map<string, ReturnType<typeof setTimeout>>();
  const nextDueTimes = new Map<string, number>();

  function startNextRefetch(contentType: string): void {
    const dueTime = nextDueTimes.get(contentType);
    nextDueTimes.delete(contentType);
    timeouts.delete(contentType);
    if (dueTime !== undefined) {
      const timeout = setTimeout(() => {
        void refetch(contentType).finally(() => startNextRefetch(contentType));
      }, dueTime - Date.now());
      timeouts.set(contentType, timeout);
    }
  }

  return {
    schedule(contentType) {
      const earliestTime = Date.now() + MIN_DELAY_MS;
      const dueTime = nextDueTimes.get(contentType) ?? earliestTime + Math.random() * MAX_JITTER_MS;
      nextDueTimes.set(contentType, Math.max(dueTime, earliestTime));
      if (!timeouts.has(contentType)) {
        startNextRefetch(contentType);
      }
    },
    cancelAll() {
      timeouts.forEach((timeout) => clearTimeout(timeout));
      timeouts.clear();
      nextDueTimes.clear();
    },
  };
}
