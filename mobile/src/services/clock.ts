import { createStore } from 'zustand';

import { SECOND_MS } from '../domain/duration';

/** A smaller difference can come from the `Date` header's resolution, so it is not corrected. */
export const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;

/** `offsetMs` is the server's time minus the phone's. */
export const clockStore = createStore(() => ({ offsetMs: 0 }));

/** The time to compare with content. It follows the server if the phone's clock is wrong. */
export function getCorrectedTime(): Date {
  return new Date(Date.now() + clockStore.getState().offsetMs);
}

/** Adopts a response's `serverTime` if it cannot have occurred between `sentAt` and now. */
export function correctClock(serverTime: Date, sentAt: Date): void {
  const isAhead = sentAt.getTime() - serverTime.getTime() > CLOCK_TOLERANCE_MS;
  const isBehind = serverTime.getTime() - getCorrectedTime().getTime() > CLOCK_TOLERANCE_MS;
  if (isAhead || isBehind) {
    clockStore.setState({ offsetMs: serverTime.getTime() - Date.now() });
  }
}
