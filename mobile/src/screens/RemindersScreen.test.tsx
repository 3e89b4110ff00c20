import { fireEvent, screen } from '@testing-library/react-native';

import { createReminder } from '../domain/reminders';
import { addReminder } from '../store/remindersStore';
import { buildEvent } from '../testing/builders';
import { createFakeApi } from '../testing/fakeApi';
import { flushEffects, pressAndFlush, renderWithPush } from '../testing/renderWithPush';

const EVENT = buildEvent({ title: 'The Birds', startsAt: '2027-07-03T18:00:00Z' });

/** The server is unreachable, because this screen must not need it. */
function renderReminders(events = [EVENT]) {
  const api = createFakeApi();
  api.failAll();
  events.forEach((event) => addReminder(createReminder(event)));
  return renderWithPush({ path: '/reminders', api });
}

async function deleteReminder() {
  fireEvent(screen.getByRole('button', { name: /The Birds/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushEffects();
}

test('reminders are listed soonest first', async () => {
  await renderReminders([
    EVENT,
    buildEvent({ title: 'The Frogs', startsAt: '2027-08-01T18:00:00Z' }),
  ]);

  const titles = screen.getAllByText(/^The /).map((title) => title.props.children);
  expect(titles).toEqual(['The Birds', 'The Frogs']);
});

test('the reminder of an ended event is not listed', async () => {
  await renderReminders([{ ...EVENT, startsAt: '2027-06-28T18:00:00Z' }]);

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
});

test('deleting a reminder cancels its notification', async () => {
  const { notificationCenter } = await renderReminders();

  await deleteReminder();

  expect(notificationCenter.listScheduledNotifications()).toEqual([]);
});

test('Undo schedules a deleted reminder again', async () => {
  const { notificationCenter } = await renderReminders();
  await deleteReminder();

  await pressAndFlush('button', 'Undo');

  expect(notificationCenter.listScheduledNotifications()).toHaveLength(1);
});
