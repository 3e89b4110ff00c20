import { getButton, getField, startSession, test } from '../support/backoffice';
import { expect } from '../support/test';

test.describe('on a Greek device', () => {
  test.use({ locale: 'el-GR' });

  test('the back office is in Greek', async ({ page }) => {
    await page.goto('sign-in');

    await expect(page.getByRole('heading', { name: 'Σύνδεση' })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'el');
  });

  test('a choice of English outlasts a reload', async ({ page }) => {
    await page.goto('sign-in');

    await getField(page, 'Γλώσσα').selectOption('English');
    await page.reload();

    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  });
});

test.describe('after a member chooses Greek', () => {
  test.beforeEach(async ({ page }) => {
    await startSession(page.request, 'editor');
    await page.goto('records/quakes');
    await expect(page.getByRole('cell', { name: '4.6' })).toBeVisible();
    await getButton(page, 'Account and language').click();
    await getField(page, 'Language').selectOption('Ελληνικά');
  });

  test('the numbers on screen get a decimal comma', async ({ page }) => {
    await expect(page.getByRole('cell', { name: '4,6' })).toBeVisible();
  });

  test('their mail is in Greek too', async ({ page }) => {
    await expect
      .poll(async () => (await page.request.get('/admin/auth/me')).json())
      .toMatchObject({ language: 'el' });
  });
});
