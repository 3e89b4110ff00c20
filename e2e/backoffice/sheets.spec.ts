import type { Page } from '@playwright/test';

import { getButton, startSession, test } from '../support/backoffice';
import { expect } from '../support/test';

const MESSY_SHEET = [
  'Πρόγραμμα εκδηλώσεων του καλοκαιριού;;;;',
  ';;;;',
  'TITLE;Starts At; venue ;Category;Σημειώσεις',
  'Αντιγόνη;5/7/2030 21:30;Δημοτικό θέατρο;Θέατρο;πρεμιέρα',
  ';;;;',
  'Γιορτή της ρομπόλας;17.08.2030;Φραγκάτα;festival;',
].join('\r\n');

function encodeAsWindows1253(text: string) {
  const characters = new TextDecoder('windows-1253').decode(
    Uint8Array.from({ length: 256 }, (_, byte) => byte),
  );
  return Buffer.from([...text].map((character) => characters.indexOf(character)));
}

async function chooseSheet(page: Page, text: string) {
  await page.goto('import?type=events');
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'events.csv', mimeType: 'text/csv', buffer: encodeAsWindows1253(text) });
}

async function importMessySheet(page: Page, alertChoice: string) {
  await chooseSheet(page, MESSY_SHEET);
  await getButton(page, 'Import 2 rows').click();
  await getButton(page, alertChoice).click();
  await expect(page).toHaveURL('records/events');
}

async function listEventAlertTopics(page: Page) {
  const { recentAlerts } = await (await page.request.get('/admin/dashboard')).json();
  return recentAlerts
    .map(({ topic }) => topic)
    .filter((topic) => topic.startsWith('events-'))
    .sort();
}

test.beforeEach(({ page }) => startSession(page.request, 'editor'));

test('a messy sheet is imported with its Greek text and day-first island times', async ({
  page,
}) => {
  await importMessySheet(page, 'Import without alerts');

  await page.getByRole('searchbox').fill('Αντιγόνη');

  await expect(page.getByRole('row', { name: 'Αντιγόνη' })).toContainText(
    /Theatre.*Δημοτικό θέατρο.*5 Jul 2030, 21:30/,
  );
});

test('an import without alerts sends none', async ({ page }) => {
  await importMessySheet(page, 'Import without alerts');

  expect(await listEventAlertTopics(page)).toEqual([]);
});

test('an import with alerts sends one for each event', async ({ page }) => {
  await importMessySheet(page, 'Import and alert');

  expect(await listEventAlertTopics(page)).toEqual(['events-festival', 'events-theatre']);
});

test('the same sheet again has nothing to import', async ({ page }) => {
  await importMessySheet(page, 'Import without alerts');

  await chooseSheet(page, MESSY_SHEET);

  await expect(page.getByText('The app already has everything in this file.')).toBeVisible();
});

test('one invalid row is named, and prevents the import', async ({ page }) => {
  await chooseSheet(page, MESSY_SHEET.replace('17.08.2030', '31/02/2030'));

  await expect(page.getByRole('row', { name: 'Row 6' })).toContainText(
    '“31/02/2030” is not a date.',
  );
  await expect(page.getByRole('button', { name: /^Import/ })).toBeHidden();
});

test('a sheet above 5 MB is refused without an upload', async ({ page }) => {
  await page.route('**/preview', (route) => route.abort());

  await chooseSheet(page, ';'.repeat(5 * 2 ** 20 + 1));

  await expect(page.getByText('This file is larger than 5 MB.')).toBeVisible();
});
