import type { Event } from '../api/generated/models';
import type { Resource } from '../api/resource';
import { hasEventEnded } from '../domain/events';
import { useNow } from './useClock';
import { useEvents } from './useEvents';

/** A cached list can be days old, so the events that have ended since are dropped here. */
export function useUpcomingEvents(): Resource<Event[]> {
  const events = useEvents();
  const now = useNow();
  return { ...events, data: events.data?.filter((event) => !hasEventEnded(event, now)) };
}
