import { RECORD_TYPES } from '@fanari/fixture-server/src/records';
import type { APIRequestContext } from '@playwright/test';

import { TEST_LOGINS } from '../../dev/stack/testLogins';
import { getButton, getField, startSession, submitSignIn, test } from '../support/backoffice';
import { expect } from '../support/test';

const EVENT_PATH = '/admin/records/events/the-birds';

async function getJson(request: APIRequestContext, path: string) {
  return (await request.get(path)).json();
}

test('saving an untouched form changes no field of any record type', async ({ page, sources }) => {
  test.slow();
  await startSession(page.request, 'editor');
  for (const type of RECORD_TYPES) {
    await sources.removeSource(type);
    const [{ id, record }] = (await getJson(page.request, `/admin/records/${type}`)).items;
    delete record.updatedAt;
    await page.goto(`records/${type}/edit/${id}`);

    await getButton(page, 'Save').click();

    await expect(page.getByText('Saved', { exact: true }), type).toBeVisible();
    expect(await getJson(page.request, `/admin/records/${type}/${id}`)).toMatchObject({ record });
  }
});

test('editing a story keeps its figure, table and quotation', async ({ page, sources }) => {
  await sources.removeSource('articles');
  await startSession(page.request, 'editor');
  await page.goto('records/articles/edit/turtle-nests');
  await getField(page, 'Story').pressSequentially('Update: ');

  await getButton(page, 'Save').click();

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  const { record } = await getJson(page.request, '/admin/records/articles/turtle-nests');
  for (const expectedText of [
    'Update: ',
    '<figure><img',
    '<figcaption>',
    '<table',
    '<blockquote>',
  ]) {
    expect(record.bodyHtml).toContain(expectedText);
  }
});

test.describe('with an unsaved edit', () => {
  test.beforeEach(async ({ page, sources }) => {
    await sources.removeSource('events');
    await startSession(page.request, 'editor');
    await page.goto('records/events/edit/the-birds');
    await getField(page, 'Venue').fill('My venue');
  });

  test('leaving asks first', async ({ page }) => {
    await page.getByRole('link', { name: 'Dashboard' }).click();
    await getButton(page, 'Keep editing').click();

    await expect(getField(page, 'Venue')).toHaveValue('My venue');
  });

  test('signing out asks first', async ({ page }) => {
    await getButton(page, 'Account and language').click();
    await getButton(page, 'Sign out').click();
    await getButton(page, 'Discard').click();

    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  });

  test('the input survives an expired session', async ({ page, context }) => {
    await context.clearCookies();
    await getButton(page, 'Save').click();

    await submitSignIn(page, TEST_LOGINS.editor);
    await getButton(page, 'Save').click();

    await expect
      .poll(() => getJson(page.request, EVENT_PATH))
      .toMatchObject({ record: { venue: 'My venue' } });
  });

  test('the input survives a source’s takeover of the record', async ({ page }) => {
    const storedEvent = await getJson(page.request, EVENT_PATH);
    await page.route(`**${EVENT_PATH}`, (route) =>
      route.fulfill({ json: { ...storedEvent, sourceId: 1 } }),
    );

    // Any write refetches the record.
    await getButton(page, 'Hide from the app').click();

    await expect(page.getByText('This comes from a source')).toBeVisible();
    await expect(getField(page, 'Venue')).toHaveValue('My venue');
  });

  test('hiding the record is no conflict', async ({ page }) => {
    await getButton(page, 'Hide from the app').click();
    await expect(getButton(page, 'Show in the app')).toBeVisible();

    await getButton(page, 'Save').click();

    await expect
      .poll(() => getJson(page.request, EVENT_PATH))
      .toMatchObject({ isHidden: true, record: { venue: 'My venue' } });
  });

  test('deleting returns to the list without a second question', async ({ page }) => {
    await getButton(page, 'Delete').click();
    await getButton(page.getByRole('dialog'), 'Delete').click();

    await expect(page).toHaveURL('records/events');
    expect((await page.request.get(EVENT_PATH)).status()).toBe(404);
  });

  test.describe('saved after a colleague’s edit', () => {
    test.beforeEach(async ({ page, request }) => {
      await startSession(request, 'administrator');
      const { record, version } = await getJson(request, EVENT_PATH);
      await request.put(EVENT_PATH, {
        params: { version },
        data: { ...record, venue: 'Their venue' },
      });
      await getButton(page, 'Save').click();
    });

    test('the conflict names the colleague, and the input stays', async ({ page }) => {
      await expect(page.getByRole('alert')).toContainText('admin@example.com changed this');
      await expect(getField(page, 'Venue')).toHaveValue('My venue');
    });

    test('the colleague’s version can be loaded', async ({ page }) => {
      await getButton(page, 'Discard mine and load theirs').click();

      await expect(getField(page, 'Venue')).toHaveValue('Their venue');
    });

    test('the colleague’s version can be replaced', async ({ page }) => {
      await getButton(page, 'Replace theirs with mine').click();

      await expect
        .poll(() => getJson(page.request, EVENT_PATH))
        .toMatchObject({ changedBy: 'editor@example.com', record: { venue: 'My venue' } });
    });
  });
});
