import { buildEvent } from '../testing/builders';
import { DAY_MS } from './duration';
import {
  calculateNotifyAt,
  canScheduleReminder,
  createReminder,
  planReminderChanges,
} from './reminders';

const event = buildEvent({ startsAt: '2027-07-02T18:00:00Z' });
const reminder = createReminder(event);

/** Plans for one scheduled reminder, three days before its event. */
function planChanges(overrides: Partial<Parameters<typeof planReminderChanges>[0]>) {
  return planReminderChanges({
    reminders: [reminder],
    events: [],
    removedEventIds: [],
    scheduledNotificationIds: [reminder.localNotificationId],
    isPermissionGranted: true,
    now: '2027-06-29T18:00:00Z',
    ...overrides,
  });
}

function buildDailyReminders(count: number) {
  return Array.from({ length: count }, (_, dayIndex) => {
    const startsAt = new Date(Date.parse(event.startsAt) + dayIndex * DAY_MS).toISOString();
    return createReminder(buildEvent({ startsAt }));
  });
}

test('notifyAt is exactly 24 h before the start, also across a clock change', () => {
  const notifyAt = calculateNotifyAt({ startsAt: '2027-10-31T20:00:00+02:00' });

  expect(notifyAt).toEqual(new Date('2027-10-30T21:00:00+03:00'));
});

test.each([
  ['2027-07-01T17:59:59Z', true],
  ['2027-07-01T18:00:00Z', false],
])('a reminder can be scheduled until 24 h before the start (now=%s)', (now, expected) => {
  expect(canScheduleReminder(event, now)).toBe(expected);
});

test.each([
  ['an unchanged event', [event]],
  ['a failed lookup', []],
])('%s changes nothing', (_name, events) => {
  expect(planChanges({ events })).toEqual({
    reminders: [reminder],
    remindersToSchedule: [reminder],
    notificationIdsToCancel: [],
    notices: [],
  });
});

test('a moved event is rescheduled', () => {
  const plan = planChanges({ events: [{ ...event, startsAt: '2027-07-05T19:00:00Z' }] });

  expect(plan).toMatchObject({
    remindersToSchedule: [{ notifyAt: '2027-07-04T19:00:00.000Z' }],
    notificationIdsToCancel: [reminder.localNotificationId],
    notices: [{ type: 'rescheduled' }],
  });
});

test('an event moved to under 24 h away keeps its entry and loses its notification', () => {
  const plan = planChanges({ events: [{ ...event, startsAt: '2027-06-30T10:00:00Z' }] });

  expect(plan).toMatchObject({
    reminders: [{ startsAt: '2027-06-30T10:00:00Z' }],
    remindersToSchedule: [],
    notificationIdsToCancel: [reminder.localNotificationId],
    notices: [{ type: 'moved' }],
  });
});

test('a postponed event is rescheduled even after its original date has passed', () => {
  const plan = planChanges({
    events: [{ ...event, startsAt: '2027-07-20T18:00:00Z' }],
    now: '2027-07-10T09:00:00Z',
  });

  expect(plan.remindersToSchedule).toMatchObject([{ notifyAt: '2027-07-19T18:00:00.000Z' }]);
});

test('a renamed event updates its reminder without a notice', () => {
  const plan = planChanges({ events: [{ ...event, title: 'The Frogs' }] });

  expect(plan).toMatchObject({ remindersToSchedule: [{ eventTitle: 'The Frogs' }], notices: [] });
});

test('a removed event cancels its reminder with a notice', () => {
  expect(planChanges({ removedEventIds: [event.id] })).toEqual({
    reminders: [],
    remindersToSchedule: [],
    notificationIdsToCancel: [reminder.localNotificationId],
    notices: [{ type: 'removed', reminder }],
  });
});

test.each([
  ['still has', { events: [event] }],
  ['has removed', { removedEventIds: [event.id] }],
])('an ended event that the server %s is dropped without a notice', (_name, lookup) => {
  const plan = planChanges({ ...lookup, now: '2027-07-03T09:00:00Z' });

  expect(plan).toMatchObject({ reminders: [], notices: [] });
});

test('a due notification that is not delivered yet stays scheduled', () => {
  const plan = planChanges({ now: '2027-07-01T18:03:00Z' });

  expect(plan).toMatchObject({ remindersToSchedule: [], notificationIdsToCancel: [] });
});

test('a notification without a reminder is cancelled', () => {
  expect(planChanges({ reminders: [] }).notificationIdsToCancel).toEqual([
    reminder.localNotificationId,
  ]);
});

test('without the permission a reminder is kept but not scheduled', () => {
  const plan = planChanges({ isPermissionGranted: false, scheduledNotificationIds: [] });

  expect(plan).toMatchObject({ reminders: [reminder], remindersToSchedule: [] });
});

test('of 70 reminders the earliest 64 are scheduled', () => {
  const reminders = buildDailyReminders(70);

  const plan = planChanges({ reminders: [...reminders].reverse() });

  expect(plan.remindersToSchedule).toEqual(reminders.slice(0, 64));
});

test('the 65th reminder is scheduled once the first is due', () => {
  const reminders = buildDailyReminders(70);

  const plan = planChanges({ reminders, now: '2027-07-01T18:00:00Z' });

  expect(plan.remindersToSchedule).toEqual(reminders.slice(1, 65));
});

test('an earlier reminder displaces the latest of 64 scheduled ones', () => {
  const reminders = buildDailyReminders(65);
  const scheduledNotificationIds = reminders
    .slice(1)
    .map(({ localNotificationId }) => localNotificationId);

  const plan = planChanges({ reminders, scheduledNotificationIds });

  expect(plan.notificationIdsToCancel).toEqual(scheduledNotificationIds.slice(-1));
});
