import { createPushGateway } from '@fanari/mobile/src/services/push/createPushGateway';
import type {
  NotificationMessage,
  PushGateway,
} from '@fanari/mobile/src/services/push/PushGateway';
import type { Services } from '@fanari/mobile/src/services/Services';
import { createFakeNotificationCenter } from '@fanari/mobile/src/testing/fakeNotificationCenter';

import { createFakeRemotePush } from './fakeRemotePush';
import { showNotificationBanner } from './notificationBanner';

const ALARM_INTERVAL_MS = 1000;

/** The fake `PushGateway`. Only the device is simulated: its token goes to the real server. */
export function createBrowserPushGateway(apiClient: Services['apiClient']): PushGateway {
  const center = createFakeNotificationCenter(globalThis.FANARI_INITIAL_NOTIFICATION_STATE);

  function injectNotification(message: NotificationMessage): void {
    void center.getPermission().then((permission) => {
      if (permission === 'granted') {
        center.receiveMessage(message);
        showNotificationBanner(message, () => center.openMessage(message));
      }
    });
  }

  function deliverDueNotifications(): void {
    for (const notification of center.listScheduledNotifications()) {
      if (Date.parse(notification.notifyAt) <= Date.now()) {
        void center.cancelNotification(notification.id);
        injectNotification(notification);
      }
    }
  }

  setInterval(deliverDueNotifications, ALARM_INTERVAL_MS);
  globalThis.FANARI_NOTIFICATIONS = {
    injectNotification,
    setPermission: center.setPermission,
    listScheduledNotifications: center.listScheduledNotifications,
  };

  return createPushGateway(apiClient, createFakeRemotePush(injectNotification), center);
}
