import { expect, test } from './support/test';

test('a visitor goes from Home through the Top 10 to a beach on the map', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Top 10', exact: true }).click();
  await page.getByRole('button', { name: /Antisamos/ }).click();
  await page.getByRole('button', { name: /Show on map/ }).click();

  await expect(page).toHaveURL('/beaches/antisamos/map');
  const map = page.getByTitle('Map showing Antisamos').last().contentFrame();
  await expect(map.getByText('Antisamos')).toBeVisible();
});
