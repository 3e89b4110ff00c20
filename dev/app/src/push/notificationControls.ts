import type { MessageHandler } from '@fanari/mobile/src/services/push/PushGateway';
import type {
  FakeNotificationCenter,
  FakeNotificationState,
} from '@fanari/mobile/src/testing/fakeNotificationCenter';

export interface NotificationControls extends Pick<
  FakeNotificationCenter,
  'setPermission' | 'listScheduledNotifications'
> {
  /** Shows a tappable banner, if the permission is granted. */
  injectNotification: MessageHandler;
}

export type InitialNotificationState = Partial<FakeNotificationState>;

declare global {
  /** Drives the browser's fake `PushGateway`, from a test or from the console. */
  var FANARI_NOTIFICATIONS: NotificationControls;
  /** Set by a test before the app loads. */
  var FANARI_INITIAL_NOTIFICATION_STATE: InitialNotificationState | undefined;
}
