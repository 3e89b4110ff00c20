import { buildCruiseCall, buildFlight, buildQuake } from '@fanari/fixture-server/src/builders';
import { getTimeOnDay } from '@fanari/fixture-server/src/islandTime';
import { addSeconds, subHours } from 'date-fns';

import { expect, test } from './support/test';

test('acceptance 3: the Home countdown drops each second, and at zero the next flight appears', async ({
  page,
  sources,
}) => {
  const noon = new Date(getTimeOnDay(new Date(), 0, '12:00'));
  await sources.replaceRecords('flights', [
    buildFlight({ origin: 'Athens', scheduledAt: addSeconds(noon, 90).toISOString() }),
    buildFlight({ origin: 'Rome', scheduledAt: addSeconds(noon, 690).toISOString() }),
  ]);
  await page.clock.install({ time: subHours(noon, 1) });
  await page.goto('/');
  const card = page.getByRole('button', { name: /next arrival in/i });
  const countdown = card.getByRole('timer');
  await expect(card).toContainText('from Athens');

  await page.clock.pauseAt(noon);
  await expect(countdown).toHaveText('01:30');
  await page.clock.runFor(1000);
  await expect(countdown).toHaveText('01:29');
  await page.clock.runFor(88_000);
  await expect(countdown).toHaveText('00:01');
  await page.clock.runFor(1000);

  await expect(card).toContainText('from Rome');
  await expect(countdown).toHaveText('10:00');
});

test('acceptance 4: the 4+ filter leaves only the 4.6 earthquake, with depth and distance', async ({
  page,
  sources,
}) => {
  await sources.replaceRecords('quakes', [
    buildQuake({ magnitude: 2.1 }),
    buildQuake({ magnitude: 3.4 }),
    buildQuake({ magnitude: 4.6, lat: 38.02, lon: 20.18, depthKm: 12 }),
  ]);
  await page.goto('/live/earthquakes');
  const rows = page.getByRole('button', { name: /^Magnitude/ });
  await expect(rows).toHaveCount(3);

  await page.getByRole('tab', { name: '4+' }).tap();

  await expect(rows).toHaveText([/^4\.6.*32\skm from Argostoli · 12\skm\sdeep$/]);
});

test('a new earthquake reaches an open screen through /live', async ({ page, sources }) => {
  // Without interval timers the app cannot poll, so only the socket can cause a request.
  await page.addInitScript('window.setInterval = () => 0;');
  const socketPromise = page.waitForEvent('websocket', (socket) => socket.url().endsWith('/live'));
  await page.goto('/live/earthquakes');
  await socketPromise;
  await expect(page.getByText('Off Paliki')).toBeVisible();

  await sources.publishRecords('quakes', [buildQuake({ place: 'North of Atheras' })]);

  await expect(page.getByText('North of Atheras')).toBeVisible();
});

test('a failing source behind a healthy server is out of date after 15 minutes', async ({
  page,
  sources,
  control,
}) => {
  await page.clock.install();
  const firstResponse = page.waitForResponse(/\/api\/quakes$/);
  await page.goto('/live/earthquakes');
  await expect(page.getByText(/^Updated \d\d:\d\d$/)).toBeVisible();
  await control.setFault('sources', 'error');
  await sources.pollSources(['quakes']);

  const laterResponse = page.waitForResponse(/\/api\/quakes$/);
  await page.clock.fastForward('16:00');

  const lastSuccessfulPoll = await (await firstResponse).headerValue('x-data-updated-at');
  expect(await (await laterResponse).headerValue('x-data-updated-at')).toBe(lastSuccessfulPoll);
  await expect(page.getByText('Out of date')).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeHidden();
});

test('a link opens an earthquake on a cold start', async ({ page }) => {
  await page.goto('/quakes/quake-2');

  await expect(page.getByRole('heading', { name: 'South-west of Lixouri' })).toBeVisible();
  await expect(page.frameLocator('iframe').getByText('4.6')).toBeVisible();
});

test('the cruise week marks a ship that is in port', async ({ page, sources }) => {
  const call = buildCruiseCall({ arriveAt: new Date().toISOString() });
  await sources.replaceRecords('cruise-calls', [call]);
  await page.goto('/live/vessels');

  await page.getByRole('radio', { name: 'Cruise ships' }).tap();

  await expect(page.getByText(call.ship)).toBeVisible();
  await expect(page.getByText('In port', { exact: true })).toBeVisible();
});
