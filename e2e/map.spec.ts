import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/test';

interface Point {
  x: number;
  y: number;
}

function getMapText(page: Page, text: string) {
  return page.frameLocator('iframe').getByText(text, { exact: true });
}

async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Touches the screen at the points that `getTouchPoints` returns for a progress from 0 to 1. */
async function performGesture(page: Page, getTouchPoints: (progress: number) => Point[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(step / 10),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function dragUp(page: Page, locator: Locator) {
  const { x, y } = await getCenter(locator);
  await performGesture(page, (progress) => [{ x, y: y - 80 * progress }]);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/live/earthquakes');
  await expect(getMapText(page, 'Argostoli')).toBeVisible();
});

test('tapping a pin opens its earthquake', async ({ page }) => {
  const { x, y } = await getCenter(getMapText(page, '4.6'));

  await page.touchscreen.tap(x, y);

  await expect(page.getByRole('heading', { name: 'South-west of Lixouri' })).toBeVisible();
});

test('a drag on the map pans the map and not the list', async ({ page }) => {
  const frameCenter = await getCenter(page.locator('iframe'));
  const pinCenter = await getCenter(getMapText(page, '4.6'));

  await dragUp(page, page.locator('iframe'));

  await expect(page.getByRole('button', { name: 'Recentre the map' })).toBeVisible();
  expect((await getCenter(getMapText(page, '4.6'))).y).toBeLessThan(pinCenter.y);
  expect(await getCenter(page.locator('iframe'))).toEqual(frameCenter);
});

test('a drag on a row scrolls the list', async ({ page }) => {
  const frameCenter = await getCenter(page.locator('iframe'));

  await dragUp(page, page.getByText('Off Paliki'));

  await expect
    .poll(async () => (await getCenter(page.locator('iframe'))).y)
    .toBeLessThan(frameCenter.y);
});

test('pinching reveals smaller towns without a request', async ({ page }) => {
  const mapRequestUrls: string[] = [];
  page.on('request', (request) => {
    if (request.frame() !== page.mainFrame()) {
      mapRequestUrls.push(request.url());
    }
  });
  await expect(getMapText(page, 'Lixouri')).toBeHidden();
  const { x, y } = await getCenter(getMapText(page, 'Argostoli'));

  await performGesture(page, (progress) => [
    { x: x - 25 - 75 * progress, y },
    { x: x + 25 + 75 * progress, y },
  ]);

  await expect(getMapText(page, 'Lixouri')).toBeVisible();
  expect(mapRequestUrls).toEqual([]);
});

test('the policy of the map page blocks a request', async ({ page, control }) => {
  const blockedDirective = await getMapText(page, 'Argostoli').evaluate(
    (_element, url) =>
      new Promise((resolve) => {
        addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
        new Image().src = url;
      }),
    control.url,
  );

  expect(blockedDirective).toBe('img-src');
});
