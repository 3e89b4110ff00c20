import { screen } from '@testing-library/react-native';

import { createReminder } from '../domain/reminders';
import { addReminder } from '../store/remindersStore';
import { buildEvent } from '../testing/builders';
import { createFakeApi } from '../testing/fakeApi';
import { createFakePush } from '../testing/fakePushGateway';
import { pressAndFlush, renderWithPush } from '../testing/renderWithPush';

const EVENT = buildEvent({
  id: 'birds',
  title: 'The Birds',
  venue: 'Kefalos Theatre',
  priceText: '€12',
  startsAt: '2027-07-03T18:00:00Z',
});
const EVENT_IN_10_HOURS = { ...EVENT, startsAt: '2027-06-29T17:00:00Z' };

function renderEvent(event = EVENT, push = createFakePush()) {
  const api = createFakeApi({ '/events': [event], '/events/birds': event });
  return renderWithPush({ path: '/events/birds', api, push });
}

test('Remind me schedules a notification 24 h before the start', async () => {
  const { notificationCenter } = await renderEvent();

  await pressAndFlush('switch', 'Remind me');

  expect(screen.getByText('Friday, 2 July at 21:00')).toBeOnTheScreen();
  expect(notificationCenter.listScheduledNotifications()).toMatchObject([
    {
      title: 'Reminder: The Birds',
      body: 'Saturday, 3 July at 21:00 · Kefalos Theatre',
      path: '/events/birds',
      notifyAt: '2027-07-02T18:00:00.000Z',
      channelId: 'reminders',
    },
  ]);
});

test('turning Remind me off cancels the notification', async () => {
  const { notificationCenter } = await renderEvent();
  await pressAndFlush('switch', 'Remind me');

  await pressAndFlush('switch', 'Remind me');

  expect(notificationCenter.listScheduledNotifications()).toEqual([]);
});

test('the midnight reminder of an all-day event is silent', async () => {
  const { notificationCenter } = await renderEvent({
    ...EVENT,
    isAllDay: true,
    startsAt: '2027-07-02T21:00:00Z',
  });

  await pressAndFlush('switch', 'Remind me');

  expect(notificationCenter.listScheduledNotifications()).toMatchObject([{ channelId: 'quiet' }]);
});

test('Remind me is disabled, with the reason, for an event in 10 h', async () => {
  await renderEvent(EVENT_IN_10_HOURS);

  expect(screen.getByRole('switch', { name: 'Remind me' })).toBeDisabled();
  expect(screen.getByText('Not available: it starts in less than 24 hours')).toBeOnTheScreen();
});

test('an existing reminder can be turned off within the last 24 h', async () => {
  addReminder(createReminder(EVENT_IN_10_HOURS));
  await renderEvent(EVENT_IN_10_HOURS);

  await pressAndFlush('switch', 'Remind me');

  expect(screen.getByRole('switch', { name: 'Remind me' })).not.toBeChecked();
});

test('with the permission denied nothing is scheduled and the reason is shown', async () => {
  const { notificationCenter } = await renderEvent(EVENT, createFakePush({ permission: 'denied' }));

  await pressAndFlush('switch', 'Remind me');

  expect(notificationCenter.listScheduledNotifications()).toEqual([]);
  expect(
    screen.getByText('Reminders can’t be scheduled until you allow notifications.'),
  ).toBeOnTheScreen();
});

test('Share sends the title, time, venue and price', async () => {
  const { services } = await renderEvent();

  await pressAndFlush('button', 'Share');

  expect(services.shareSheet.share).toHaveBeenCalledWith({
    message: 'The Birds\nSaturday, 3 July at 21:00\nKefalos Theatre\n€12',
  });
});

test('a withdrawn event says so', async () => {
  await renderWithPush({ path: '/events/birds' });

  expect(screen.getByText('This event is no longer listed')).toBeOnTheScreen();
});
