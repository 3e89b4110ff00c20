import { MINUTE_MS } from './duration';

const MAX_LIVE_DATA_AGE_MS = 15 * MINUTE_MS;

export function isLiveDataStale(updatedAtMs: number, now: Date): boolean {
  return now.getTime() - updatedAtMs > MAX_LIVE_DATA_AGE_MS;
}
