import type { BeachRank } from '../api/generated/models';
import type { Coordinates } from './geography';

/** Returns the time of the list's latest change, in epoch milliseconds. */
export function findLatestUpdate(beaches: BeachRank[]): number | undefined {
  const updateTimes = beaches.flatMap(({ updatedAt }) =>
    updatedAt ? [Date.parse(updatedAt)] : [],
  );
  return updateTimes.length > 0 ? Math.max(...updateTimes) : undefined;
}

export function getBeachLocation({ lat, lon }: BeachRank): Coordinates | undefined {
  return typeof lat === 'number' && typeof lon === 'number' ? { lat, lon } : undefined;
}
