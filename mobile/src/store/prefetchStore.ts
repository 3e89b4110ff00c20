import { create } from 'zustand';

import { MINUTE_MS } from '../domain/duration';

const MIN_POSTPONEMENT_MS = 2 * MINUTE_MS;
const MAX_JITTER_MS = 8 * MINUTE_MS;

export const usePrefetchStore = create(() => ({ earliestStartMs: 0 }));

/** An alert opens the app on every phone at once, and their prefetches would overload the server. */
export function postponePrefetch(): void {
  const delayMs = MIN_POSTPONEMENT_MS + Math.random() * MAX_JITTER_MS;
  usePrefetchStore.setState({ earliestStartMs: Date.now() + delayMs });
}
