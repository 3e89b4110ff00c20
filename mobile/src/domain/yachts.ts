import type { Yacht } from '../api/generated/models';
import { DAY_MS } from './duration';
import { toEpochMs } from './islandTime';

/** The server applies the same 24-hour limit, but a cached list outlives it. */
export function filterRecentYachts(yachts: Yacht[], now: Date): Yacht[] {
  return yachts.filter((yacht) => now.getTime() - toEpochMs(yacht.seenAt) <= DAY_MS);
}
