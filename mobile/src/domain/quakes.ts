import type { Quake } from '../api/generated/models';
import { ISLAND } from '../config/island';
import { DAY_MS } from './duration';
import { calculateDistanceKm } from './geography';
import { toEpochMs } from './islandTime';

export const QUAKE_PERIODS = ['day', 'week', 'month'] as const;
export const MIN_MAGNITUDES = [null, 2, 3, 4] as const;

export interface QuakeFilter {
  period: (typeof QUAKE_PERIODS)[number];
  /** `null` accepts every magnitude, including a negative one. */
  minMagnitude: (typeof MIN_MAGNITUDES)[number];
}

export type QuakeSeverity = 'minor' | 'moderate' | 'strong';

export const DEFAULT_QUAKE_FILTER: QuakeFilter = { period: 'week', minMagnitude: null };
export const WIDEST_QUAKE_FILTER: QuakeFilter = { period: 'month', minMagnitude: null };

const PERIOD_DURATIONS_MS = { day: DAY_MS, week: 7 * DAY_MS, month: 30 * DAY_MS };
const ALERT_MAGNITUDE_THRESHOLD = 4;
const MIN_MODERATE_MAGNITUDE = 3;

export function filterQuakes(
  quakes: Quake[],
  { period, minMagnitude }: QuakeFilter,
  now: Date,
): Quake[] {
  const periodStartMs = now.getTime() - PERIOD_DURATIONS_MS[period];
  return quakes.filter(
    ({ magnitude, occurredAt }) =>
      (minMagnitude === null || magnitude >= minMagnitude) &&
      toEpochMs(occurredAt) >= periodStartMs,
  );
}

/** `strong` matches the server's alert rule, so exactly 4.0 is `moderate`. */
export function getQuakeSeverity(magnitude: number): QuakeSeverity {
  if (magnitude > ALERT_MAGNITUDE_THRESHOLD) {
    return 'strong';
  }
  return magnitude >= MIN_MODERATE_MAGNITUDE ? 'moderate' : 'minor';
}

export function calculateMainTownDistanceKm(quake: Quake): number {
  return calculateDistanceKm(ISLAND.mainTown, quake);
}
