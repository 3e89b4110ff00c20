import { EventCategory, type Event } from '../api/generated/models';
import { HOUR_MS } from './duration';
import { getIslandDate, toEpochMs, type Instant } from './islandTime';

export const EVENT_CATEGORIES = Object.values(EventCategory);

/** Events have no end time. The server lists a started event for the same period. */
const ASSUMED_DURATION_MS = 3 * HOUR_MS;

export type EventStart = Pick<Event, 'startsAt' | 'isAllDay'>;

export function hasEventStarted({ startsAt }: EventStart, now: Instant): boolean {
  return toEpochMs(startsAt) <= toEpochMs(now);
}

export function hasEventEnded({ startsAt, isAllDay }: EventStart, now: Instant): boolean {
  return isAllDay
    ? getIslandDate(startsAt) < getIslandDate(now)
    : toEpochMs(startsAt) + ASSUMED_DURATION_MS <= toEpochMs(now);
}

export function buildEventPath(eventId: string): string {
  return `/events/${encodeURIComponent(eventId)}`;
}
