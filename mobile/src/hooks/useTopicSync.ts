import { useEffect, useState } from 'react';

import { SECOND_MS } from '../domain/duration';
import { useServices } from '../services/Services';
import { useAlertPreferencesStore } from '../store/alertPreferencesStore';
import { usePushRegistrationStore } from '../store/pushRegistrationStore';
import { createTopicSync } from '../store/topicSync';
import { useIslandDate } from './useClock';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';
import { useNotificationPermission } from './useNotificationPermission';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Keeps the server's topics for this device equal to the user's choices. Mount it once. */
export function useTopicSync(): void {
  const { pushGateway } = useServices();
  const [syncTopics] = useState(() => createTopicSync(pushGateway));
  const hasSyncFailed = usePushRegistrationStore((state) => state.hasSyncFailed);
  const preferences = useAlertPreferencesStore();
  const permission = useNotificationPermission();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const today = useIslandDate();

  // A sync with nothing to change sends no request, so every possible cause may start one.
  useEffect(() => {
    void syncTopics();
  }, [syncTopics, preferences, permission, isOnline, isForeground, today]);

  useEffect(() => pushGateway.onTokenChange(() => void syncTopics()), [pushGateway, syncTopics]);

  useEffect(() => {
    if (!hasSyncFailed || !isOnline || !isForeground) {
      return undefined;
    }
    const interval = setInterval(() => void syncTopics(), RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [syncTopics, hasSyncFailed, isOnline, isForeground]);
}
