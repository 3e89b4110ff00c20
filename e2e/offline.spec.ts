import { visitHomeUntilPrefetched } from './support/dataStates';
import { expect, test } from './support/test';

const LEAD_TITLE = 'Argostoli waterfront reopens after two years of works';
/** Excludes the paging footer, “The rest didn’t load.”, because only first pages are cached. */
const ERROR_TITLE = /didn’t load$/;
const OFFLINE_BANNER = /^Offline – updated \d\d:\d\d$/;

for (const mode of ['delay', 'error', 'drop'] as const) {
  test(`the ${mode} switch shows cached news under the offline banner`, async ({
    page,
    control,
  }) => {
    await page.goto('/news');
    await expect(page.getByText(LEAD_TITLE)).toBeVisible();

    await control.setFault('api', mode);
    await page.reload();

    await expect(page.getByText(LEAD_TITLE)).toBeVisible();
    await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  });

  test(`the ${mode} switch offers Retry when nothing is cached`, async ({ page, control }) => {
    await control.setFault('api', mode);
    await page.goto('/news');
    await page.getByText('The news didn’t load').waitFor();

    await control.setFault('api', 'none');
    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByText(LEAD_TITLE)).toBeVisible();
  });
}

test('reopening Home transfers no body when nothing changed', async ({ page }) => {
  await visitHomeUntilPrefetched(page);
  const statusesByPath: Record<string, number> = {};
  // A routed request bypasses the browser's cache, so only the app's own ETag can cause a 304.
  await page.route('**/api/**', async (route) => {
    const response = await route.fetch();
    statusesByPath[new URL(response.url()).pathname] = response.status();
    await route.fulfill({ response });
  });

  await page.reload();
  await expect(page.getByText(LEAD_TITLE)).toBeVisible();

  const homePaths = ['articles', 'beaches/top', 'daily', 'flights', 'quakes', 'weather'];
  await expect
    .poll(() => Object.keys(statusesByPath))
    .toEqual(expect.arrayContaining(homePaths.map((path) => `/api/${path}`)));
  await page.unrouteAll({ behavior: 'wait' });
  expect(Object.entries(statusesByPath).filter(([, status]) => status !== 304)).toEqual([]);
});

test('a cold start draws Home from the cache while every request is pending', async ({ page }) => {
  await visitHomeUntilPrefetched(page);
  await page.route('**/api/**', () => {});

  await page.reload();

  await expect(page.getByText(LEAD_TITLE)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
});

test('one visit to Home makes every other screen available offline', async ({ page, control }) => {
  test.slow();
  await visitHomeUntilPrefetched(page);
  await control.setFault('api', 'drop');

  for (const path of [
    '/news',
    '/live/flights',
    '/live/earthquakes',
    '/live/vessels',
    '/cruise',
    '/events',
    '/radio',
    '/beaches',
    '/cameras',
    '/today',
    '/words',
    '/alerts',
  ]) {
    await page.goto(path);

    await expect(page.getByText(OFFLINE_BANNER).filter({ visible: true }), path).toBeVisible();
    await expect(page.getByText(ERROR_TITLE), path).toHaveCount(0);
  }
});

test('the offline banner disappears on reconnect', async ({ page, context }) => {
  await page.goto('/news');
  await expect(page.getByText(LEAD_TITLE)).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
});
