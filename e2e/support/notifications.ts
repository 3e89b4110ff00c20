import { expect, type Locator, type Page } from '@playwright/test';

import type {
  InitialNotificationState,
  NotificationControls,
} from '../../dev/app/src/push/notificationControls';
import { queryDatabase } from '../../dev/stack/database';
import type { Stack } from '../../dev/stack/stack';

/** Applies to every later page load. */
export async function setInitialNotificationState(
  page: Page,
  state: InitialNotificationState,
): Promise<void> {
  await page.addInitScript((initialState) => {
    globalThis.FANARI_INITIAL_NOTIFICATION_STATE = initialState;
  }, state);
}

export function listScheduledNotifications(
  page: Page,
): Promise<ReturnType<NotificationControls['listScheduledNotifications']>> {
  return page.evaluate(() => globalThis.FANARI_NOTIFICATIONS.listScheduledNotifications());
}

/** The banners that the fake operating system shows, newest first. */
export function getNotificationBanners(page: Page): Locator {
  return page.getByRole('region', { name: 'System notifications' }).getByRole('button');
}

/** Waits until the server stores exactly one token for each of the sorted `topicLists`. */
export async function expectSubscriptions(stack: Stack, topicLists: string[][]): Promise<void> {
  await expect
    .poll(async () => {
      const rows = await queryDatabase<{ topics: string[] }>(
        stack.databaseUrl,
        'SELECT topics FROM push_subscriptions',
      );
      return rows.map(({ topics }) => topics.sort());
    }, 'topics of each stored token')
    .toEqual(topicLists);
}
