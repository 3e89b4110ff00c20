import { getIslandDate } from '@fanari/fixture-server/src/islandTime';
import type { Page } from '@playwright/test';

import { getButton, getField, startSession, test } from '../support/backoffice';
import { expect } from '../support/test';

async function moveSecondBeachUpByKeyboard(page: Page) {
  await getButton(page, 'Move number 2').press('Space');
  await expect(page.getByText('Now at number 2')).toBeAttached();
  await page.keyboard.press('ArrowUp');
  await expect(page.getByText('Now at number 1')).toBeAttached();
  await page.keyboard.press('Space');
  await expect(page.getByText('Placed at number 1')).toBeAttached();
}

test.beforeEach(async ({ page, sources }) => {
  const ranks = await sources.listRecords('beach-ranks');
  const yesterday = getIslandDate(new Date(), -1);
  await sources.replaceRecords(
    'beach-ranks',
    ranks.map((rank) => ({ ...rank, date: yesterday })),
  );
  await startSession(page.request, 'editor');
  await page.goto('top-beaches');
});

test('yesterday’s list, reordered by keyboard, is published as today’s', async ({ page }) => {
  const expectedBeachId = await getField(page, 'Beach at number 2').inputValue();
  await moveSecondBeachUpByKeyboard(page);
  await getField(page, 'Reason for number 1').fill('Sheltered from the wind');

  await getButton(page, 'Publish all ten').click();

  await expect(page.getByText(/Published on .* \(editor@example.com\)/)).toBeVisible();
  await expect
    .poll(async () => (await (await page.request.get('/beaches/top')).json())[0])
    .toMatchObject({
      date: getIslandDate(new Date()),
      beachId: expectedBeachId,
      reason: 'Sheltered from the wind',
    });
});

test('dragging a row reorders the list', async ({ page }) => {
  const expectedBeachId = await getField(page, 'Beach at number 4').inputValue();

  await getButton(page, 'Move number 4').dragTo(getButton(page, 'Move number 2'), { steps: 10 });

  await expect(getField(page, 'Beach at number 2')).toHaveValue(expectedBeachId);
});

test('the editor is told beforehand that a new number 1 alerts', async ({ page }) => {
  await expect(page.getByText('No alert will be sent.')).toBeVisible();

  await moveSecondBeachUpByKeyboard(page);

  await expect(
    page.getByText('New number 1: 0 phones are alerted when you publish.'),
  ).toBeVisible();
});

test('a repeated beach is reported at its row', async ({ page }) => {
  await getField(page, 'Beach at number 3').selectOption('myrtos');

  await getButton(page, 'Publish all ten').click();

  await expect(getField(page, 'Beach at number 3')).toHaveAccessibleDescription(
    'This beach is already in the list.',
  );
});
