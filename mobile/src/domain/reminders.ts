import type { Event, EventCategory } from '../api/generated/models';
import { DAY_MS } from './duration';
import { hasEventEnded, type EventStart } from './events';
import { toEpochMs, type Instant } from './islandTime';

/** iOS discards pending notifications beyond this count. */
const MAX_SCHEDULED_NOTIFICATIONS = 64;

/** Holds enough of its event to draw the card and word the notification offline. */
export interface Reminder {
  eventId: string;
  eventTitle: string;
  startsAt: string;
  notifyAt: string;
  localNotificationId: string;
  isAllDay: boolean;
  category: EventCategory;
  venue: string;
  posterUrl: string | null;
}

/** A change that the user did not make. `moved` means that it is now too late to notify. */
export interface ReminderNotice {
  type: 'rescheduled' | 'moved' | 'removed';
  reminder: Reminder;
}

/** What the server said. A reminder whose event is in neither list stays as it is. */
export interface EventLookup {
  events: Event[];
  removedEventIds: string[];
}

interface ReminderPlanInput extends EventLookup {
  reminders: Reminder[];
  scheduledNotificationIds: string[];
  isPermissionGranted: boolean;
  now: Instant;
}

export interface ReminderPlan {
  reminders: Reminder[];
  remindersToSchedule: Reminder[];
  notificationIdsToCancel: string[];
  notices: ReminderNotice[];
}

export function calculateNotifyAt({ startsAt }: EventStart): Date {
  return new Date(toEpochMs(startsAt) - DAY_MS);
}

export function canScheduleReminder(start: EventStart, now: Instant): boolean {
  return calculateNotifyAt(start).getTime() > toEpochMs(now);
}

export function createReminder(event: Event): Reminder {
  const notifyAt = calculateNotifyAt(event);
  return {
    eventId: event.id,
    eventTitle: event.title,
    startsAt: event.startsAt,
    notifyAt: notifyAt.toISOString(),
    localNotificationId: `reminder-${event.id}-${notifyAt.getTime()}`,
    isAllDay: event.isAllDay ?? false,
    category: event.category,
    venue: event.venue,
    posterUrl: event.posterUrl ?? null,
  };
}

export function listUpcomingReminders(reminders: Reminder[], now: Instant): Reminder[] {
  return reminders
    .filter((reminder) => !hasEventEnded(reminder, now))
    .sort((first, second) => toEpochMs(first.startsAt) - toEpochMs(second.startsAt));
}

function reviseReminder(
  reminder: Reminder,
  { events, removedEventIds, now }: ReminderPlanInput,
): { reminder?: Reminder; notice?: ReminderNotice } {
  if (removedEventIds.includes(reminder.eventId)) {
    return hasEventEnded(reminder, now) ? {} : { notice: { type: 'removed', reminder } };
  }

  const event = events.find(({ id }) => id === reminder.eventId);
  if (!event) {
    return { reminder };
  }

  const revisedReminder = createReminder(event);
  const hasMoved = revisedReminder.notifyAt !== reminder.notifyAt;
  const isHistory = hasEventEnded(reminder, now) && hasEventEnded(event, now);
  const type = canScheduleReminder(event, now) ? 'rescheduled' : 'moved';
  return {
    reminder: hasEventEnded(event, now) ? undefined : revisedReminder,
    notice: hasMoved && !isHistory ? { type, reminder: revisedReminder } : undefined,
  };
}

/**
 * Plans one sync. `remindersToSchedule` includes those already scheduled: scheduling an id again
 * replaces its notification, which updates the text and restores an alarm lost to a force stop.
 */
export function planReminderChanges(input: ReminderPlanInput): ReminderPlan {
  const { scheduledNotificationIds, isPermissionGranted, now } = input;
  const revisions = input.reminders.map((reminder) => reviseReminder(reminder, input));
  const reminders = revisions.flatMap(({ reminder }) => reminder ?? []);

  const activeReminders = isPermissionGranted ? listUpcomingReminders(reminders, now) : [];
  const remindersToSchedule = activeReminders
    .filter((reminder) => canScheduleReminder(reminder, now))
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS);
  // Android can deliver late, so a notification that is already due may still be pending.
  const dueReminders = activeReminders.filter((reminder) => !canScheduleReminder(reminder, now));
  const keptIds = [...remindersToSchedule, ...dueReminders].map(
    (reminder) => reminder.localNotificationId,
  );

  return {
    reminders,
    remindersToSchedule,
    notificationIdsToCancel: scheduledNotificationIds.filter((id) => !keptIds.includes(id)),
    notices: revisions.flatMap(({ notice }) => notice ?? []),
  };
}
