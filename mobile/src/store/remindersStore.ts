import * as v from 'valibot';

import { removeDuplicates } from '../domain/collections';
import { EVENT_CATEGORIES } from '../domain/events';
import type { Reminder } from '../domain/reminders';
import { createPersistedStore } from '../services/storage/persistedStore';

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

const reminderSchema = v.object({
  eventId: v.string(),
  eventTitle: v.string(),
  startsAt: timestampSchema,
  notifyAt: timestampSchema,
  localNotificationId: v.string(),
  isAllDay: v.boolean(),
  category: v.fallback(v.picklist(EVENT_CATEGORIES), 'other'),
  venue: v.string(),
  posterUrl: v.nullable(v.string()),
});

/** The reminder sync follows this store, and schedules or cancels the notifications. */
export const useRemindersStore = createPersistedStore<{ reminders: Reminder[] }>({
  key: 'reminders',
  version: 1,
  schema: v.object({ reminders: v.array(reminderSchema) }),
  initialState: { reminders: [] },
});

export function useHasReminder(eventId: string): boolean {
  return useRemindersStore(({ reminders }) =>
    reminders.some((reminder) => reminder.eventId === eventId),
  );
}

export function useHasAnyReminder(): boolean {
  return useRemindersStore(({ reminders }) => reminders.length > 0);
}

export function addReminder(reminder: Reminder): void {
  useRemindersStore.setState(({ reminders }) => ({
    reminders: removeDuplicates([reminder, ...reminders], ({ eventId }) => eventId),
  }));
}

export function removeReminder(eventId: string): void {
  useRemindersStore.setState(({ reminders }) => ({
    reminders: reminders.filter((reminder) => reminder.eventId !== eventId),
  }));
}
