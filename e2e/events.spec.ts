import { buildEvent } from '@fanari/fixture-server/src/builders';
import type { Page } from '@playwright/test';
import { addHours, addMinutes, startOfMinute, subHours } from 'date-fns';

import { swipeLeft } from './support/gestures';
import {
  expectSubscriptions,
  getNotificationBanners,
  listScheduledNotifications,
} from './support/notifications';
import type { Sources } from './support/sources';
import { expect, test } from './support/test';

async function openEvent(page: Page, sources: Sources, hoursUntilStart: number) {
  const startsAt = addHours(startOfMinute(new Date()), hoursUntilStart).toISOString();
  const event = buildEvent({ title: 'Antigone', startsAt });
  await sources.publishRecords('events', [event]);
  await page.goto(`/events/${event.id}`);
  return event;
}

/** Sets a reminder for an event in three days, and ends on My reminders. */
async function setReminder(page: Page, sources: Sources) {
  const event = await openEvent(page, sources, 72);
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Events' }).click();
  await page.getByRole('button', { name: 'My reminders' }).click();
  return event;
}

async function expectNotificationBefore(page: Page, startsAt: string) {
  await expect
    .poll(() => listScheduledNotifications(page))
    .toMatchObject([{ notifyAt: subHours(startsAt, 24).toISOString() }]);
}

test('acceptance 6: Remind me adds an entry and schedules a notification 24 h before', async ({
  page,
  sources,
}) => {
  const event = await setReminder(page, sources);

  await expect(page.getByRole('heading', { name: 'My reminders' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Antigone/ })).toBeVisible();
  await expectNotificationBefore(page, event.startsAt);
});

test('acceptance 7: Remind me is disabled, with an explanation, for an event in 10 h', async ({
  page,
  sources,
}) => {
  await openEvent(page, sources, 10);

  await expect(page.getByRole('switch', { name: 'Remind me' })).toBeDisabled();
  await expect(page.getByText('Not available: it starts in less than 24 hours')).toBeVisible();
});

test('tapping a delivered reminder opens its event', async ({ page, sources }) => {
  const event = await setReminder(page, sources);
  await expectNotificationBefore(page, event.startsAt);
  await page.clock.setSystemTime(addMinutes(subHours(event.startsAt, 24), 1));

  await getNotificationBanners(page).filter({ hasText: 'Reminder: Antigone' }).click();

  await expect(page.getByRole('heading', { name: 'Antigone' })).toBeVisible();
});

test('a moved event is rescheduled while the app is open', async ({ page, sources }) => {
  const event = await setReminder(page, sources);
  const startsAt = addHours(event.startsAt, 50).toISOString();

  await sources.publishRecords('events', [{ ...event, startsAt }]);

  await expect(page.getByText(/“Antigone” has moved to/)).toBeVisible();
  await expectNotificationBefore(page, startsAt);
});

test('a removed event cancels its reminder with a toast that names it', async ({
  page,
  sources,
}) => {
  const event = await setReminder(page, sources);

  await sources.removeRecord('events', event);

  await expect(
    page.getByText('“Antigone” is no longer listed, so its reminder was cancelled.'),
  ).toBeVisible();
  await expect(page.getByText('No reminders yet')).toBeVisible();
  expect(await listScheduledNotifications(page)).toEqual([]);
});

test('a failed sync leaves the reminder as it is', async ({ page, sources, control }) => {
  const event = await setReminder(page, sources);

  await control.setFault('api', 'error');
  await page.goto('/events');
  await expect(page.getByText(/Offline – updated/)).toBeVisible();
  await page.getByRole('button', { name: 'My reminders' }).click();

  await expect(page.getByRole('button', { name: /Antigone/ })).toBeVisible();
  await expectNotificationBefore(page, event.startsAt);
});

test('swiping a reminder away cancels its notification', async ({ page, sources }) => {
  await setReminder(page, sources);

  await swipeLeft(page.getByRole('button', { name: /Antigone/ }));
  await page.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No reminders yet')).toBeVisible();
  await expect.poll(() => listScheduledNotifications(page)).toEqual([]);
});

test('choosing My categories filters the list and turns on their alerts', async ({
  page,
  stack,
}) => {
  await page.goto('/events');
  await page.getByRole('switch', { name: 'My categories' }).click();
  await page.getByRole('button', { name: 'Choose categories' }).click();

  await page.getByRole('checkbox', { name: 'Theatre' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: /The Birds/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Concert/ })).toHaveCount(0);
  await expectSubscriptions(stack, [['events-theatre']]);
});
