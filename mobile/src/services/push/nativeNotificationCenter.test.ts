import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeNotificationCenter } from './nativeNotificationCenter';

let mockLastResponse: unknown;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 'low', DEFAULT: 'default', HIGH: 'high' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

function launchByTap(data: unknown) {
  mockLastResponse = { notification: { request: { content: { title: 'T', body: 'B', data } } } };
}

test('the tap that launched the app is reported once', () => {
  launchByTap({ path: '/quakes/q43' });
  const center = createNativeNotificationCenter();
  const handleOpen = jest.fn();

  center.onOpen(handleOpen)();
  center.onOpen(handleOpen);

  expect(handleOpen.mock.calls).toEqual([[{ title: 'T', body: 'B', path: '/quakes/q43' }]]);
});

test.each([undefined, {}, { path: 7 }, { path: 'https://example.com' }])(
  'a tap with the data %j opens no path',
  (data) => {
    launchByTap(data);
    const handleOpen = jest.fn();

    createNativeNotificationCenter().onOpen(handleOpen);

    expect(handleOpen).not.toHaveBeenCalled();
  },
);

test('a local notification is scheduled under its own id, with its path and channel', async () => {
  await createNativeNotificationCenter().scheduleNotification({
    id: 'reminder-1',
    title: 'T',
    body: 'B',
    path: '/events/1',
    notifyAt: '2027-07-01T18:00:00Z',
    channelId: 'reminders',
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-1',
    content: { title: 'T', body: 'B', data: { path: '/events/1' }, sound: true },
    trigger: { type: 'date', date: new Date('2027-07-01T18:00:00Z'), channelId: 'reminders' },
  });
});

test.each([
  ['quakes', 'high'],
  ['events-theatre', 'default'],
  ['quiet', 'low'],
])('the Android channel %s has %s importance', async (channelId, importance) => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createNativeNotificationCenter().configureChannels((id) => `name of ${id}`);

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    channelId,
    expect.objectContaining({ name: `name of ${channelId}`, importance }),
  );
});
