import type { Page } from '@playwright/test';

import { expectSubscriptions, setInitialNotificationState } from './support/notifications';
import { expect, test } from './support/test';

/** react-native-web derives `AppState` from the document's visibility. */
async function setVisibility(page: Page, visibilityState: 'visible' | 'hidden') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('acceptance 11: with the permission denied, a banner leads to the system settings', async ({
  page,
}) => {
  await setInitialNotificationState(page, { permission: 'denied' });
  await page.goto('/');
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByText('Notifications are off for Fanari')).toBeVisible();

  await page.getByRole('button', { name: 'Enable in system settings' }).click();

  expect(await page.evaluate('FANARI_EXTERNAL_ACTIONS')).toEqual([{ type: 'openSystemSettings' }]);
});

test('a choice made with the permission denied is synced once it is granted', async ({
  page,
  stack,
}) => {
  await setInitialNotificationState(page, { promptAnswer: 'denied' });
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Earthquakes' }).click();
  await expect(page.getByText('Notifications are off for Fanari')).toBeVisible();
  await expectSubscriptions(stack, []);

  await setVisibility(page, 'hidden');
  await page.evaluate(() => globalThis.FANARI_NOTIFICATIONS.setPermission('granted'));
  await setVisibility(page, 'visible');

  await expectSubscriptions(stack, [['quakes']]);
  await expect(page.getByText('Notifications are off for Fanari')).toBeHidden();
});

test('a choice made offline is synced on reconnect', async ({ page, context, stack }) => {
  await page.goto('/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('switch', { name: 'Top beach' }).click();
  await expect(page.getByText('Your alert choices aren’t active yet')).toBeVisible();

  await context.setOffline(false);

  await expectSubscriptions(stack, [['topbeach']]);
  await expect(page.getByText('Your alert choices aren’t active yet')).toBeHidden();
});

test('a choice whose sync failed is synced after a restart', async ({ page, control, stack }) => {
  await control.setFault('api', 'error');
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Breaking news' }).click();
  await expect(page.getByText('Your alert choices aren’t active yet')).toBeVisible();

  await control.setFault('api', 'none');
  await page.reload();

  await expectSubscriptions(stack, [['breaking']]);
});

test('rapid toggling that ends with every alert off deletes the token', async ({ page, stack }) => {
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Earthquakes' }).click();
  await expectSubscriptions(stack, [['quakes']]);

  await page.getByRole('switch', { name: 'Earthquakes' }).click({ clickCount: 9 });

  await expect(page.getByRole('switch', { name: 'Earthquakes' })).not.toBeChecked();
  await expectSubscriptions(stack, []);
});

test('erasing all data without a server deletes the token at the next start', async ({
  page,
  control,
  stack,
}) => {
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Earthquakes' }).click();
  await expectSubscriptions(stack, [['quakes']]);
  await control.setFault('api', 'drop');
  await page.getByRole('button', { name: 'Erase all my data' }).click();
  await page.getByRole('button', { name: 'Erase everything' }).click();
  await expect(page.getByText('Alerts aren’t fully off yet')).toBeVisible();
  await page.goto('about:blank');

  await control.setFault('api', 'none');
  await page.goto('/');

  await expectSubscriptions(stack, []);
});

test('the chosen language survives a restart', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Ελληνικά' }).click();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Ρυθμίσεις' })).toBeVisible();
});
