import type { Page } from '@playwright/test';

import { getButton, getField, startSession, test } from '../support/backoffice';
import { expect } from '../support/test';

async function publishRecord(page: Page) {
  await getButton(page, 'Publish').click();
  await expect(page).toHaveURL(/\/edit\//);
  const response = await page.request.get(
    page.url().replace('/backoffice/', '/admin/').replace('/edit/', '/'),
  );
  return (await response.json()).record;
}

async function fillCruiseCall(page: Page, arrival: string, departure: string) {
  await page.goto('records/cruise-calls/new');
  await getField(page, 'Ship').fill('Adriatic Pearl');
  await getField(page, 'Passengers').fill('2500');
  await getField(page, 'Arrival').fill(arrival);
  await getField(page, 'Departure').fill(departure);
}

test.beforeEach(({ page }) => startSession(page.request, 'editor'));

test('the toolbar’s formatting is stored as HTML', async ({ page }) => {
  await page.goto('records/articles/new');
  await getField(page, 'Title').fill('Ferries resume');
  await getField(page, 'Web address').fill('https://example.com/ferries');
  await getField(page, 'Story').fill('Fares < €5');
  await page.keyboard.press('ControlOrMeta+A');
  await getButton(page, 'Bold').click();
  await getButton(page, 'Link').click();
  await getField(page, 'Link address').fill('https://example.com/fares');
  await getButton(page, 'Apply').click();

  const { bodyHtml } = await publishRecord(page);

  expect(bodyHtml).toMatch(
    /^<p><a [^>]*href="https:\/\/example.com\/fares"[^>]*><strong>Fares &lt; €5<\/strong><\/a><\/p>$/,
  );
});

test('an uploaded image becomes the record’s photo', async ({ page }) => {
  await page.goto('records/beaches/new');
  await getField(page, 'Name').fill('Dafnoudi');
  await page.locator('input[type=file]').setInputFiles('mobile/assets/icon.png');
  await expect(getField(page, 'Photo')).toHaveValue(/\/uploads\//);

  const { photoUrl } = await publishRecord(page);

  expect((await page.request.get(photoUrl)).headers()['content-type']).toBe('image/webp');
});

test('a time is read as island time, whatever the device’s zone', async ({ page }) => {
  await fillCruiseCall(page, '2030-07-05T08:00', '2030-07-05T18:00');

  expect(await publishRecord(page)).toMatchObject({ arriveAt: '2030-07-05T05:00:00Z' });
});

test('the editor chooses between the two occurrences of a repeated time', async ({ page }) => {
  await fillCruiseCall(page, '2030-10-27T03:30', '2030-10-27T18:00');

  await page.getByRole('radio', { name: 'After the change' }).check();

  expect(await publishRecord(page)).toMatchObject({ arriveAt: '2030-10-27T01:30:00Z' });
});

test('a time that the clocks skip is refused', async ({ page }) => {
  await fillCruiseCall(page, '2030-03-31T03:30', '2030-03-31T18:00');

  await getButton(page, 'Publish').click();

  await expect(getField(page, 'Arrival')).toHaveAccessibleDescription(/never show this time/);
});

test('a half-typed optional time is refused instead of dropped', async ({ page }) => {
  await page.goto('records/flights/new');
  await getField(page, 'Estimated arrival').pressSequentially('0507');

  await getButton(page, 'Publish').click();

  await expect(getField(page, 'Estimated arrival')).toHaveAccessibleDescription(
    'Enter both a date and a time.',
  );
});

test('the server’s error shows at its field, and the input stays', async ({ page }) => {
  await fillCruiseCall(page, '2030-07-05T08:00', '2030-07-05T07:00');

  await getButton(page, 'Publish').click();

  await expect(getField(page, 'Departure')).toHaveAccessibleDescription(
    'The departure is before the arrival.',
  );
  await expect(getField(page, 'Ship')).toHaveValue('Adriatic Pearl');
});

test('http:// media is flagged', async ({ page }) => {
  await page.goto('records/cameras/new');

  await getField(page, 'Stream address').fill('http://example.com/live.m3u8');

  await expect(page.getByText('Phones do not load http:// media.')).toBeVisible();
});

test('a source’s record is read-only', async ({ page }) => {
  await page.goto('records/articles/edit/turtle-nests');

  await expect(getField(page, 'Title')).toBeDisabled();
  await expect(getButton(page, 'Delete')).toBeHidden();
});

test('a hidden record stays hidden after the next poll', async ({ page, sources }) => {
  await page.goto('records/articles/edit/turtle-nests');
  await getButton(page, 'Hide from the app').click();
  await expect(getButton(page, 'Show in the app')).toBeVisible();

  await sources.pollSources(['articles']);
  await page.reload();

  await expect(page.getByText('Hidden', { exact: true })).toBeVisible();
});

test('an article is promoted with the default priority', async ({ page }) => {
  await page.goto('records/articles/edit/turtle-nests');

  await getButton(page, 'Promote').click();
  await getButton(page.getByRole('dialog'), 'Promote').click();

  await expect(page.getByText(/Priority 75 until/)).toBeVisible();
});

test('a camera flagged offline appears on the dashboard', async ({ page }) => {
  await page.goto('records/cameras/edit/myrtos');
  await getButton(page, 'Flag as offline').click();
  await expect(getButton(page, 'Clear the offline flag')).toBeVisible();

  await page.getByRole('link', { name: 'Dashboard' }).click();

  await expect(page.getByRole('link', { name: 'Camera offline: Myrtos' })).toBeVisible();
});

test('a failed list is loaded by Retry', async ({ page }) => {
  await page.route('**/admin/records/cameras?*', (route) => route.abort(), { times: 1 });
  await page.goto('records/cameras');

  await getButton(page, 'Retry').click();

  await expect(page.getByRole('link', { name: 'Myrtos' })).toBeVisible();
});
