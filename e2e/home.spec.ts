import { buildFlight } from '@fanari/fixture-server/src/builders';

import { expect, test } from './support/test';

const BLOCKS = [
  { apiPath: '/api/weather', name: /Wind \d+ Bft/, screenPath: '/today' },
  { apiPath: '/api/daily', name: /^WORD/, screenPath: '/today' },
  { apiPath: '/api/flights', name: /NEXT ARRIVAL/, screenPath: '/live/flights' },
  { apiPath: '/api/quakes', name: /LATEST QUAKE/, screenPath: '/live/earthquakes' },
  {
    apiPath: '/api/articles',
    name: /^Breaking.*waterfront/,
    screenPath: '/articles/waterfront-reopens',
  },
  { apiPath: '/api/beaches/top', name: /No\. 1 today/, screenPath: '/beaches/myrtos' },
];

// Late in the evening the fixture timetable has no arrival left.
test.beforeEach(({ sources }) => sources.publishRecords('flights', [buildFlight()]));

for (const { apiPath, name, screenPath } of BLOCKS) {
  test(`a failure of ${apiPath} affects its Home block only`, async ({ page }) => {
    await page.route(
      (url) => url.pathname === apiPath,
      (route) => route.abort(),
    );

    await page.goto('/');

    await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(1);
    for (const otherBlock of BLOCKS.filter((block) => block.apiPath !== apiPath)) {
      await expect(page.getByRole('button', { name: otherBlock.name })).toBeVisible();
    }
  });

  test(`the Home block of ${apiPath} opens ${screenPath}`, async ({ page }) => {
    await page.goto('/');

    await page.getByRole('button', { name }).click();

    await expect(page).toHaveURL(screenPath);
  });
}
