import type { Page, Route } from '@playwright/test';
import { addMinutes } from 'date-fns';

import type { DataState } from './screens';

const API_PATTERN = '**/api/**';
const RECORD_PATH = /\/(articles|events|quakes)\/[^/]+$/;
const NULLABLE_PATH = /\/(daily|weather|radio\/station|radio\/now)$/;
/** Long enough for live data to become stale. */
const OFFLINE_MINUTES = 20;

function respondAsEmptyServer(route: Route): Promise<void> {
  const { pathname } = new URL(route.request().url());
  if (RECORD_PATH.test(pathname)) {
    return route.fulfill({ status: 404, json: { code: 'not_found' } });
  }
  return route.fulfill({
    contentType: 'application/json',
    body: NULLABLE_PATH.test(pathname) ? 'null' : '[]',
    headers: {
      'Access-Control-Expose-Headers': 'X-Data-Updated-At',
      'X-Data-Updated-At': new Date().toISOString(),
    },
  });
}

async function visitHome(page: Page): Promise<void> {
  await page.goto('/');
  await page.getByRole('tablist').waitFor();
}

/** Episode lists are the last thing that the app prefetches. */
export async function visitHomeUntilPrefetched(page: Page): Promise<void> {
  await visitHome(page);
  await page.waitForFunction(() => {
    const podcastsEntry = localStorage.getItem('cache:podcast-episodes/podcasts');
    const podcasts = podcastsEntry && JSON.parse(JSON.parse(podcastsEntry).value.json);
    return podcasts?.every(
      ({ id }: { id: string }) => `cache:podcast-episodes/list/${id}` in localStorage,
    );
  });
}

/** Simulates a return to the foreground, later and without a connection. */
async function resumeOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await page.clock.setSystemTime(addMinutes(new Date(), OFFLINE_MINUTES));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Loads the app so that every screen opened afterwards is in `state`. */
export async function launchApp(page: Page, state: DataState): Promise<void> {
  switch (state) {
    case 'loaded':
      return visitHomeUntilPrefetched(page);
    case 'loading':
      // A request that is never sent cannot reach the app's timeout.
      await page.addInitScript('XMLHttpRequest.prototype.send = () => {};');
      return visitHome(page);
    case 'empty':
      await page.route(API_PATTERN, respondAsEmptyServer);
      return visitHome(page);
    case 'failed':
      await page.route(API_PATTERN, (route) => route.fulfill({ status: 500 }));
      return visitHome(page);
    case 'offline':
      await visitHomeUntilPrefetched(page);
      return resumeOffline(page);
  }
}
