import { flightsEndpoint } from '../api/endpoints';
import type { Flight } from '../api/generated/models';
import type { Resource } from '../api/resource';
import { useResource } from './useResource';

/** Today's arrivals. */
export function useFlights(): Resource<Flight[]> {
  return useResource(flightsEndpoint);
}
