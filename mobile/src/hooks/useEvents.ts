import { buildEventEndpoint, eventsEndpoint } from '../api/endpoints';
import type { Event } from '../api/generated/models';
import type { Resource } from '../api/resource';
import { readCachedEvents } from '../services/content/cachedRecords';
import { useRecordResource, useResource } from './useResource';

export function useEvents(): Resource<Event[]> {
  return useResource(eventsEndpoint);
}

export function useEvent(id: string): Resource<Event> {
  return useRecordResource(id, buildEventEndpoint, readCachedEvents);
}
