import { buildCruiseCallsEndpoint, yachtsEndpoint } from '../api/endpoints';
import type { CruiseCall, Yacht } from '../api/generated/models';
import type { Resource } from '../api/resource';
import type { IslandDate } from '../domain/islandTime';
import { useResource } from './useResource';

export function useYachts(): Resource<Yacht[]> {
  return useResource(yachtsEndpoint);
}

/** The calls of the week that contains `date`. */
export function useCruiseCalls(date: IslandDate): Resource<CruiseCall[]> {
  return useResource(buildCruiseCallsEndpoint(date));
}
