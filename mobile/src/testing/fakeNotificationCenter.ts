import type {
  LocalNotification,
  MessageHandler,
  NotificationCenter,
  NotificationMessage,
  NotificationPermission,
} from '../services/push/PushGateway';

export interface FakeNotificationState {
  permission: NotificationPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: 'granted' | 'denied';
  /** The tapped notification that launched the app. */
  launchMessage?: NotificationMessage;
}

export interface FakeNotificationCenter extends NotificationCenter {
  setPermission: (permission: NotificationPermission) => void;
  listScheduledNotifications: () => LocalNotification[];
  receiveMessage: MessageHandler;
  openMessage: MessageHandler;
}

/** An operating system in memory, for Jest and for the browser preview. */
export function createFakeNotificationCenter(
  initialState: Partial<FakeNotificationState> = {},
): FakeNotificationCenter {
  const state: FakeNotificationState = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    ...initialState,
  };
  const scheduledNotifications = new Map<string, LocalNotification>();
  const receiveHandlers = new Set<MessageHandler>();
  const openHandlers = new Set<MessageHandler>();

  return {
    getPermission: () => Promise.resolve(state.permission),
    requestPermission() {
      if (state.permission === 'undetermined') {
        state.permission = state.promptAnswer;
      }
      return Promise.resolve();
    },
    configureChannels: () => Promise.resolve(),
    scheduleNotification(notification) {
      scheduledNotifications.set(notification.id, notification);
      return Promise.resolve();
    },
    cancelNotification(id) {
      scheduledNotifications.delete(id);
      return Promise.resolve();
    },
    listScheduledIds: () => Promise.resolve([...scheduledNotifications.keys()]),
    onReceive(handler) {
      receiveHandlers.add(handler);
      return () => receiveHandlers.delete(handler);
    },
    onOpen(handler) {
      openHandlers.add(handler);
      if (state.launchMessage) {
        handler(state.launchMessage);
        state.launchMessage = undefined;
      }
      return () => openHandlers.delete(handler);
    },

    setPermission(permission) {
      state.permission = permission;
    },
    listScheduledNotifications: () => [...scheduledNotifications.values()],
    receiveMessage: (message) => receiveHandlers.forEach((handler) => handler(message)),
    openMessage: (message) => openHandlers.forEach((handler) => handler(message)),
  };
}
