import { createPushGateway } from '@fanari/mobile/src/services/push/createPushGateway';
import { createNativeNotificationCenter } from '@fanari/mobile/src/services/push/nativeNotificationCenter';
import type {
  NotificationMessage,
  PushGateway,
} from '@fanari/mobile/src/services/push/PushGateway';
import type { Services } from '@fanari/mobile/src/services/Services';
import { scheduleNotificationAsync } from 'expo-notifications';

import { createFakeRemotePush } from './fakeRemotePush';

function showSystemNotification({ title, body, path }: NotificationMessage): void {
  void scheduleNotificationAsync({ content: { title, body, data: { path } }, trigger: null });
}

/** Replaces only remote push. The permission, the banners and the reminders are the phone's. */
export function createPhonePushGateway(apiClient: Services['apiClient']): PushGateway {
  return createPushGateway(
    apiClient,
    createFakeRemotePush(showSystemNotification),
    createNativeNotificationCenter(),
  );
}
