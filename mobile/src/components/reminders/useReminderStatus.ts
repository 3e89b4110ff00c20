import { useTranslation } from 'react-i18next';

import { hasEventStarted, type EventStart } from '../../domain/events';
import { calculateNotifyAt, canScheduleReminder } from '../../domain/reminders';
import { useNow } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

/** Says when the reminder for an event will notify, or why it will not. */
export function useReminderStatus(start: EventStart): string {
  const { t } = useTranslation('events');
  const { formatRelativeDay, formatTime } = useFormatter();
  const permission = useNotificationPermission();
  const now = useNow();

  if (!canScheduleReminder(start, now)) {
    return t(hasEventStarted(start, now) ? 'reminder.underway' : 'reminder.due');
  }
  if (permission === 'denied') {
    return t('reminder.paused');
  }
  const notifyAt = calculateNotifyAt(start);
  return t('dateAtTime', {
    date: formatRelativeDay(notifyAt, now, 'full'),
    time: formatTime(notifyAt),
  });
}
