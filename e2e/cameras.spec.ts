import type { Page } from '@playwright/test';

import { expect, test } from './support/test';

function getVideoPosition(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

test('acceptance 10: a camera flagged offline shows "Camera offline" instead of a player', async ({
  page,
}) => {
  await page.goto('/cameras');

  await page.getByRole('button', { name: 'Skala, Offline' }).click();

  await expect(page.getByText('Camera offline')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});

test('the position of a live HLS camera advances', async ({ page }) => {
  await page.goto('/cameras');
  await page.getByRole('button', { name: 'Myrtos, Live' }).click();
  await expect(page.getByLabel('Live view of Myrtos')).toBeVisible();
  await expect.poll(() => getVideoPosition(page)).toBeGreaterThan(0);

  const startPosition = await getVideoPosition(page);

  await expect.poll(() => getVideoPosition(page)).toBeGreaterThan(startPosition + 3);
});

test('a camera whose playlist is missing shows "Camera offline"', async ({ page }) => {
  await page.route('**/live.m3u8', (route) => route.fulfill({ status: 404 }));

  await page.goto('/cameras/myrtos');

  await expect(page.getByText('Camera offline')).toBeVisible();
});

test('a camera shows "Needs connection" while the device is offline', async ({ page, context }) => {
  await page.goto('/cameras/myrtos');
  await expect.poll(() => getVideoPosition(page)).toBeGreaterThan(0);

  await context.setOffline(true);

  await expect(page.getByRole('heading', { name: 'Needs connection' })).toBeVisible();
});
