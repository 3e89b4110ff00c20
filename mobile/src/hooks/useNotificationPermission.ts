import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasEnabledAlert } from '../domain/topics';
import type { NotificationPermission } from '../services/push/PushGateway';
import { useServices } from '../services/Services';
import { useAlertPreferencesStore } from '../store/alertPreferencesStore';
import { useHasAnyReminder } from '../store/remindersStore';

const QUERY_KEY = ['notification-permission'];

/** Read again on each return to the foreground, as after a visit to the system settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { pushGateway } = useServices();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => pushGateway.getPermission() }).data;
}

/**
 * Shows the system prompt once an alert or a reminder needs it: at the first toggle, and again at
 * the next start if the app was closed before the user answered. Mount it once.
 */
export function usePermissionPrompt(): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const hasAlert = useAlertPreferencesStore(hasEnabledAlert);
  const hasReminder = useHasAnyReminder();
  const shouldPrompt = useNotificationPermission() === 'undetermined' && (hasAlert || hasReminder);

  useEffect(() => {
    if (shouldPrompt) {
      void pushGateway
        .requestPermission()
        .finally(() => queryClient.invalidateQueries({ queryKey: QUERY_KEY }));
    }
  }, [pushGateway, queryClient, shouldPrompt]);
}
