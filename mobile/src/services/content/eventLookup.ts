import { buildEventEndpoint } from '../../api/endpoints';
import { isNotFoundError } from '../../api/errors';
import type { Event } from '../../api/generated/models';
import type { EventLookup } from '../../domain/reminders';
import type { ContentClient } from './ContentClient';
import { fetchSnapshot } from './snapshots';

/** Requests each of `eventIds` that `listedEvents` lacks. A failed request proves nothing. */
export async function lookUpEvents(
  client: ContentClient,
  eventIds: string[],
  listedEvents: Event[],
): Promise<EventLookup> {
  const lookup: EventLookup = { events: [...listedEvents], removedEventIds: [] };
  const missingIds = eventIds.filter((id) => !listedEvents.some((event) => event.id === id));

  async function lookUpEvent(id: string): Promise<void> {
    try {
      const { body: event } = await fetchSnapshot(client, buildEventEndpoint(id), undefined);
      lookup.events.push(event);
    } catch (error) {
      if (isNotFoundError(error)) {
        lookup.removedEventIds.push(id);
      }
    }
  }

  await Promise.all(missingIds.map(lookUpEvent));
  return lookup;
}
