import type { Topic } from '../../api/generated/models';
import type { ChannelId } from '../../config/notificationChannels';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface NotificationMessage {
  title: string;
  body: string;
  /** The screen that a tap opens, such as `/quakes/q43`. */
  path: string;
}

export interface LocalNotification extends NotificationMessage {
  id: string;
  notifyAt: string;
  channelId: ChannelId;
}

export type MessageHandler = (message: NotificationMessage) => void;
export type RemoveListener = () => void;

/** The device's registration with APNs or FCM. */
export interface RemotePush {
  platform: 'ios' | 'android';
  /** Resolves with the push token. It contacts Apple or Google, so call it only after an opt-in. */
  register: () => Promise<string>;
  onTokenChange: (handler: () => void) => RemoveListener;
}

/** The operating system's permission, display and scheduling of notifications. */
export interface NotificationCenter {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt, and resolves once the user has answered it. */
  requestPermission: () => Promise<void>;
  /** Creates the Android channels, or renames the existing ones. */
  configureChannels: (getChannelName: (channelId: ChannelId) => string) => Promise<void>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  /** Reports a notification that arrives while the app is in the foreground. */
  onReceive: (handler: MessageHandler) => RemoveListener;
  /** Reports each tap once, the one that launched the app included. */
  onOpen: (handler: MessageHandler) => RemoveListener;
}

export interface PushGateway extends RemotePush, NotificationCenter {
  /** Takes effect on the server with the next `saveSubscriptions`. */
  subscribe: (topic: Topic) => void;
  /** Takes effect on the server with the next `saveSubscriptions`. */
  unsubscribe: (topic: Topic) => void;
  /** Replaces the server's topics for `token` with the subscribed ones, in one request. */
  saveSubscriptions: (token: string) => Promise<void>;
  /** Deletes `token` and its topics from the server. */
  deleteSubscriptions: (token: string) => Promise<void>;
}
