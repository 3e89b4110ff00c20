import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { ALL_CHANNEL_IDS, type ChannelId } from '../../config/notificationChannels';
import { getPermission, requestPermission } from './nativePermission';
import type {
  LocalNotification,
  MessageHandler,
  NotificationCenter,
  RemoveListener,
} from './PushGateway';

const { AndroidImportance } = Notifications;

/** Android fixes a channel's importance when it is created. Only the user can raise it later. */
const CHANNEL_IMPORTANCES: Partial<Record<ChannelId, Notifications.AndroidImportance>> = {
  breaking: AndroidImportance.HIGH,
  quakes: AndroidImportance.HIGH,
  reminders: AndroidImportance.HIGH,
  quiet: AndroidImportance.LOW,
};

async function configureChannels(getChannelName: (channelId: ChannelId) => string): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  for (const channelId of ALL_CHANNEL_IDS) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: getChannelName(channelId),
      importance: CHANNEL_IMPORTANCES[channelId] ?? AndroidImportance.DEFAULT,
      enableVibrate: channelId !== 'quiet',
    });
  }
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, path, notifyAt, channelId } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path }, sound: channelId !== 'quiet' },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(notifyAt),
      channelId,
    },
  });
}

function forwardMessage({ request }: Notifications.Notification, handler: MessageHandler): void {
  const { title, body, data } = request.content;
  const path = data?.path;
  if (typeof path === 'string' && path.startsWith('/')) {
    handler({ title: title ?? '', body: body ?? '', path });
  }
}

function onReceive(handler: MessageHandler): RemoveListener {
  const subscription = Notifications.addNotificationReceivedListener((notification) =>
    forwardMessage(notification, handler),
  );
  return () => subscription.remove();
}

function onOpen(handler: MessageHandler): RemoveListener {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    forwardMessage(notification, handler);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  // The listener does not fire for the tap that launched a terminated app.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

export function createNativeNotificationCenter(): NotificationCenter {
  // Without a handler, a notification that arrives in the foreground is not shown.
  // `shouldPlaySound` only allows a sound: a silent payload or channel stays silent.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission,
    requestPermission,
    configureChannels,
    scheduleNotification,
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    onReceive,
    onOpen,
  };
}
