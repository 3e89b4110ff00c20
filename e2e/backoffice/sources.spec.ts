import type { Page } from '@playwright/test';

import { getButton, getField, startSession, test } from '../support/backoffice';
import { expect } from '../support/test';

async function previewCameraSource(page: Page, url: string) {
  await page.goto('sources/new');
  await getField(page, 'Content').selectOption('Cameras');
  await getField(page, 'Address').fill(url);
  await getButton(page, 'Preview').click();
  await expect(page.getByRole('row', { name: 'Myrtos' })).toBeVisible();
}

async function chooseCameraSourceAction(page: Page, name: string) {
  await page.goto('sources');
  await getButton(page, 'Actions for Cameras').click();
  await page.getByRole('menuitem', { name }).click();
}

test.beforeEach(({ page }) => startSession(page.request, 'administrator'));

test('a source is added after its preview', async ({ page, stack, sources }) => {
  await sources.removeSource('cameras');
  await previewCameraSource(page, `${stack.fixtureServerUrl}/sources/cameras`);

  await getButton(page, 'Add this source').click();

  await expect(page.getByRole('row', { name: '/sources/cameras' })).toBeVisible();
});

test('a changed address needs a new preview', async ({ page, stack }) => {
  await previewCameraSource(page, `${stack.fixtureServerUrl}/sources/cameras`);

  await getField(page, 'Address').fill(`${stack.fixtureServerUrl}/sources/yachts`);

  await expect(getButton(page, 'Preview')).toBeVisible();
});

test('Poll now shows the error of a failing source', async ({ page, control }) => {
  await control.setFault('sources', 'error');

  await chooseCameraSourceAction(page, 'Poll now');

  await expect(page.getByRole('row', { name: 'Cameras' })).toContainText(
    /Failing.*The source answered with an error/,
  );
});

test('an edit that leaves the address empty keeps it', async ({ page }) => {
  await chooseCameraSourceAction(page, 'Edit');
  await getField(page, 'Seconds between polls').fill('600');

  await getButton(page, 'Save').click();

  await expect(page).toHaveURL('sources');
  expect(await (await page.request.get('/admin/sources')).json()).toContainEqual(
    expect.objectContaining({
      intervalSeconds: 600,
      displayUrl: expect.stringContaining('/sources/cameras'),
    }),
  );
});
