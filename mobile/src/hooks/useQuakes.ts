import { buildQuakeEndpoint, latestQuakeEndpoint, quakesEndpoint } from '../api/endpoints';
import type { Quake } from '../api/generated/models';
import type { Resource } from '../api/resource';
import { readCachedQuakes } from '../services/content/cachedRecords';
import { useRecordResource, useResource } from './useResource';

/** The last 30 days, newest first. The filters run on the device, so they work offline. */
export function useQuakes(): Resource<Quake[]> {
  return useResource(quakesEndpoint);
}

export function useLatestQuake(): Resource<Quake | null> {
  return useResource(latestQuakeEndpoint);
}

export function useQuake(id: string): Resource<Quake> {
  return useRecordResource(id, buildQuakeEndpoint, readCachedQuakes);
}
