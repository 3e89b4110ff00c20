import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { eventsEndpoint } from '../api/endpoints';
import { useLanguage } from '../i18n/useLanguage';
import { useContentClient } from '../services/content/ContentClient';
import { lookUpEvents } from '../services/content/eventLookup';
import { buildQuery } from '../services/content/queries';
import { useServices } from '../services/Services';
import { useRemindersStore } from '../store/remindersStore';
import { createReminderSync } from '../store/reminderSync';
import { useIsForeground } from './useIsForeground';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the reminders in step with their events, and the notifications with both. Mount it once. */
export function useReminderSync(): void {
  const { pushGateway } = useServices();
  const client = useContentClient();
  const [syncReminders] = useState(() => createReminderSync(pushGateway));
  const reminders = useRemindersStore((state) => state.reminders);
  const permission = useNotificationPermission();
  const language = useLanguage();
  const isForeground = useIsForeground();

  useEffect(() => {
    void syncReminders();
  }, [syncReminders, reminders, permission, language, isForeground]);

  // On any screen, this refetches at start, on foreground, on reconnect and when events change.
  const { data: snapshot, dataUpdatedAt } = useQuery({
    ...buildQuery(client, eventsEndpoint),
    enabled: reminders.length > 0,
  });

  useEffect(() => {
    // `dataUpdatedAt` is 0 for a list from an earlier launch, which may be older than a reminder.
    if (!snapshot || dataUpdatedAt === 0) {
      return undefined;
    }
    let isLatestList = true;
    const eventIds = useRemindersStore.getState().reminders.map(({ eventId }) => eventId);
    void lookUpEvents(client, eventIds, snapshot.body).then(async (lookup) => {
      if (isLatestList) {
        await syncReminders(lookup);
      }
    });
    return () => {
      isLatestList = false;
    };
  }, [syncReminders, client, snapshot, dataUpdatedAt]);
}
