import { expect, test } from './support/test';

test('the word archive finds a word typed in capitals without its accent', async ({ page }) => {
  await page.goto('/today');
  await page.getByRole('button', { name: 'Archive' }).click();

  await page.getByRole('searchbox').fill('ΦΑΝΕΣΤΡΑ');

  await expect(page.getByText('Window').filter({ visible: true })).toHaveCount(1);
  await expect(page.getByText('Grandmother').filter({ visible: true })).toHaveCount(0);
});
