import {
  buildArticle,
  buildCruiseCall,
  buildEvent,
  buildQuake,
} from '@fanari/fixture-server/src/builders';
import type { Page } from '@playwright/test';
import { addMinutes } from 'date-fns';

import {
  expectSubscriptions,
  getNotificationBanners,
  setInitialNotificationState,
} from './support/notifications';
import { expect, test } from './support/test';

async function turnOnAlert(page: Page, name: string) {
  await page.goto('/settings');
  await page.getByRole('switch', { name }).click();
}

test('acceptance 5: a magnitude 4.3 quake sends a notification that opens its detail', async ({
  page,
  stack,
  sources,
}) => {
  const quake = buildQuake({ magnitude: 4.3, place: 'West of Petani', depthKm: 11 });
  await turnOnAlert(page, 'Earthquakes');
  await expectSubscriptions(stack, [['quakes']]);

  await sources.publishRecords('quakes', [quake]);
  await expect(getNotificationBanners(page)).toHaveText([
    /Magnitude 4\.3 earthquake.*West of Petani.*20 km from Argostoli.*11 km deep/,
  ]);
  await getNotificationBanners(page).click();

  await expect(page).toHaveURL(`/quakes/${quake.id}`);
  await expect(page.getByRole('heading', { name: 'West of Petani' })).toBeVisible();
});

test('acceptance 8: with only Theatre on, a concert sends no alert and a play does', async ({
  page,
  stack,
  sources,
}) => {
  await page.goto('/settings');
  await page.getByRole('checkbox', { name: 'Theatre' }).click();
  await expectSubscriptions(stack, [['events-theatre']]);

  await sources.publishRecords('events', [
    buildEvent({ title: 'Jazz on the quay', category: 'concert' }),
  ]);
  await sources.publishRecords('events', [buildEvent({ title: 'Antigone', category: 'theatre' })]);

  await expect(getNotificationBanners(page)).toHaveText([/New event: Antigone/]);
});

test('acceptance 12: publishing the same top beach again sends no alert', async ({
  page,
  stack,
  sources,
}) => {
  const [firstBeach, secondBeach] = await sources.listRecords('beach-ranks');
  await turnOnAlert(page, 'Top beach');
  await expectSubscriptions(stack, [['topbeach']]);

  await sources.publishRecords('beach-ranks', [
    { ...firstBeach, rank: 1, reason: 'Still the calmest water' },
  ]);
  await sources.publishRecords('beach-ranks', [
    { ...secondBeach, rank: 1 },
    { ...firstBeach, rank: 2 },
  ]);

  await expect(getNotificationBanners(page)).toHaveText([
    new RegExp(`top beach: ${secondBeach.name}`),
  ]);
});

test('breaking news opens its article, and Back returns to the interrupted screen', async ({
  page,
  stack,
  sources,
}) => {
  const article = buildArticle({ isBreaking: true });
  await turnOnAlert(page, 'Breaking news');
  await expectSubscriptions(stack, [['breaking']]);
  await sources.publishRecords('articles', [article]);

  await getNotificationBanners(page).click();
  await expect(page).toHaveURL(`/articles/${article.id}`);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a ship due within the hour opens the cruise schedule', async ({ page, stack, sources }) => {
  const call = buildCruiseCall({
    ship: 'Adriatic Pearl',
    arriveAt: addMinutes(new Date(), 30).toISOString(),
  });
  await turnOnAlert(page, 'Cruise arrivals');
  await expectSubscriptions(stack, [['cruise']]);
  await sources.publishRecords('cruise-calls', [call]);

  await getNotificationBanners(page).filter({ hasText: 'Adriatic Pearl arrives' }).click();

  await expect(page.getByRole('tab', { name: 'Vessels', selected: true })).toBeVisible();
  await expect(page).toHaveURL(/vesselTab=cruise/);
});

test('an alert sent to a closed app opens its screen on a cold start, with a way back', async ({
  page,
  stack,
  sources,
  control,
}) => {
  await turnOnAlert(page, 'Earthquakes');
  await expectSubscriptions(stack, [['quakes']]);
  await page.goto('about:blank');
  await sources.publishRecords('quakes', [buildQuake({ magnitude: 5.1, place: 'West of Petani' })]);
  await expect.poll(() => control.listPushes()).toHaveLength(1);

  const [launchMessage] = await control.listPushes();
  await setInitialNotificationState(page, { permission: 'granted', launchMessage });
  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'West of Petani' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('an alert for a withdrawn event says so', async ({ page, stack, sources }) => {
  const event = buildEvent();
  await turnOnAlert(page, 'All events');
  await expectSubscriptions(stack, [['events-all']]);
  await sources.publishRecords('events', [event]);
  await expect(getNotificationBanners(page)).toBeVisible();
  await sources.removeRecord('events', event);

  await getNotificationBanners(page).click();

  await expect(page.getByText('This event is no longer listed')).toBeVisible();
});

test('Recent alerts is readable from Home with the permission denied', async ({
  page,
  sources,
}) => {
  await sources.publishRecords('quakes', [buildQuake({ magnitude: 4.3 })]);
  await setInitialNotificationState(page, { permission: 'denied' });
  await page.goto('/');

  await page.getByRole('button', { name: 'Recent alerts' }).click();

  await expect(page.getByRole('button', { name: /Magnitude 4\.3 earthquake/ })).toBeVisible();
});
