import { act, screen } from '@testing-library/react-native';

import { createReminder } from '../domain/reminders';
import { setLanguage } from '../store/preferencesStore';
import { addReminder } from '../store/remindersStore';
import { buildEvent } from '../testing/builders';
import { createFakeApi } from '../testing/fakeApi';
import { createFakePush } from '../testing/fakePushGateway';
import { flushEffects, renderWithPush } from '../testing/renderWithPush';

const event = buildEvent({ id: 'birds', title: 'The Birds', startsAt: '2027-07-03T18:00:00Z' });
const ORIGINAL_NOTIFICATION = { notifyAt: '2027-07-02T18:00:00.000Z' };

async function renderWithReminder(push = createFakePush()) {
  const api = createFakeApi({ '/events': [event] });
  addReminder(createReminder(event));
  return { api, ...(await renderWithPush({ path: '/credits', api, push })) };
}

test('a reminder alone registers no token', async () => {
  const { server } = await renderWithReminder();

  expect(server.requestCount).toBe(0);
});

test('a listed event is not requested by its id', async () => {
  const { api } = await renderWithReminder();

  expect(api.countRequests('/events/birds')).toBe(0);
});

test('an event moved while the app was away is rescheduled on return', async () => {
  const { api, notificationCenter, leaveAndReturn } = await renderWithReminder();

  await leaveAndReturn(() =>
    api.respond('/events', [{ ...event, startsAt: '2027-07-10T17:00:00Z' }]),
  );

  expect(notificationCenter.listScheduledNotifications()).toMatchObject([
    { notifyAt: '2027-07-09T17:00:00.000Z' },
  ]);
});

test('an event moved to under 24 h away gives its new time in a toast', async () => {
  const { api, leaveAndReturn } = await renderWithReminder();

  await leaveAndReturn(() =>
    api.respond('/events', [{ ...event, startsAt: '2027-06-29T18:00:00Z' }]),
  );

  expect(
    screen.getByText(
      '“The Birds” has moved to Tuesday, 29 June at 21:00, too soon for a reminder.',
    ),
  ).toBeOnTheScreen();
});

test('a removed event is named in a toast', async () => {
  const { api, leaveAndReturn } = await renderWithReminder();

  await leaveAndReturn(() => api.respond('/events', []));

  expect(
    screen.getByText('“The Birds” is no longer listed, so its reminder was cancelled.'),
  ).toBeOnTheScreen();
});

test.each([500, undefined])(
  'an unlisted event whose own request fails (status=%s) keeps its reminder',
  async (status) => {
    const { api, notificationCenter, leaveAndReturn } = await renderWithReminder();
    api.respond('/events', []);
    api.fail('/events/birds', status);

    await leaveAndReturn();

    expect(api.countRequests('/events/birds')).toBe(1);
    expect(notificationCenter.listScheduledNotifications()).toMatchObject([ORIGINAL_NOTIFICATION]);
  },
);

test('a list cached by an earlier launch does not move a newer reminder back', async () => {
  const { api } = await renderWithReminder();
  await screen.unmountAsync();
  addReminder(createReminder({ ...event, startsAt: '2027-07-10T17:00:00Z' }));
  api.failAll();

  const { notificationCenter } = await renderWithPush({ path: '/credits', api });

  expect(notificationCenter.listScheduledNotifications()).toMatchObject([
    { notifyAt: '2027-07-09T17:00:00.000Z' },
  ]);
});

test('a permission granted later schedules the stored reminders', async () => {
  const { notificationCenter, leaveAndReturn } = await renderWithReminder(
    createFakePush({ permission: 'denied' }),
  );

  await leaveAndReturn(() => notificationCenter.setPermission('granted'));

  expect(notificationCenter.listScheduledNotifications()).toMatchObject([ORIGINAL_NOTIFICATION]);
});

test('changing the language rewords the scheduled notifications', async () => {
  const { notificationCenter } = await renderWithReminder();

  act(() => setLanguage('el'));
  await flushEffects();

  expect(notificationCenter.listScheduledNotifications()).toMatchObject([
    { title: 'Υπενθύμιση: The Birds' },
  ]);
});

test('a notification that the operating system refuses is reported', async () => {
  const push = createFakePush();
  jest
    .spyOn(push.pushGateway, 'scheduleNotification')
    .mockRejectedValue(new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE'));

  await renderWithReminder(push);

  expect(screen.getByText(/Your reminders couldn’t be updated/)).toBeOnTheScreen();
});
