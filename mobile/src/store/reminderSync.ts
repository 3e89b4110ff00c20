import { joinDetails } from '../domain/details';
import { buildEventPath } from '../domain/events';
import {
  planReminderChanges,
  type EventLookup,
  type Reminder,
  type ReminderNotice,
} from '../domain/reminders';
import { formatEventStart } from '../i18n/formatEventStart';
import { i18n } from '../i18n/i18n';
import { resolveLanguage } from '../i18n/language';
import type { LocalNotification, PushGateway } from '../services/push/PushGateway';
import { createTaskQueue } from '../services/taskQueue';
import { useRemindersStore } from './remindersStore';
import { showToast } from './toastStore';

const EMPTY_LOOKUP: EventLookup = { events: [], removedEventIds: [] };

function formatStart(reminder: Reminder): string {
  return formatEventStart(reminder, resolveLanguage([i18n.language]));
}

function buildNotification(reminder: Reminder): LocalNotification {
  return {
    id: reminder.localNotificationId,
    title: i18n.t('events:reminder.notificationTitle', { title: reminder.eventTitle }),
    body: joinDetails(formatStart(reminder), reminder.venue),
    path: buildEventPath(reminder.eventId),
    notifyAt: reminder.notifyAt,
    // An all-day event starts at midnight, and so does its reminder.
    channelId: reminder.isAllDay ? 'quiet' : 'reminders',
  };
}

function showNotice({ type, reminder }: ReminderNotice): void {
  const values = { title: reminder.eventTitle, start: formatStart(reminder) };
  showToast({ message: i18n.t(`events:notices.${type}`, values) });
}

async function applyReminderChanges(pushGateway: PushGateway, lookup: EventLookup): Promise<void> {
  const permission = await pushGateway.getPermission();
  const scheduledNotificationIds = await pushGateway.listScheduledIds();

  // Nothing is awaited between this read and the write, so no change by the user is overwritten.
  const { reminders } = useRemindersStore.getState();
  const plan = planReminderChanges({
    ...lookup,
    reminders,
    scheduledNotificationIds,
    isPermissionGranted: permission === 'granted',
    now: Date.now(),
  });
  // A write starts another sync, so an unchanged list must not be written.
  if (JSON.stringify(plan.reminders) !== JSON.stringify(reminders)) {
    useRemindersStore.setState({ reminders: plan.reminders });
  }

  plan.notices.forEach(showNotice);
  await Promise.all(plan.notificationIdsToCancel.map((id) => pushGateway.cancelNotification(id)));
  await Promise.all(
    plan.remindersToSchedule.map((reminder) =>
      pushGateway.scheduleNotification(buildNotification(reminder)),
    ),
  );
}

/**
 * Returns a function that applies `lookup` to the stored reminders and makes the scheduled
 * notifications match them. Its calls run one at a time and never reject.
 */
export function createReminderSync(
  pushGateway: PushGateway,
): (lookup?: EventLookup) => Promise<void> {
  const queue = createTaskQueue();
  return (lookup = EMPTY_LOOKUP) =>
    queue
      .enqueue(() => applyReminderChanges(pushGateway, lookup))
      .catch(() => showToast({ message: i18n.t('events:reminder.scheduleFailed') }));
}
