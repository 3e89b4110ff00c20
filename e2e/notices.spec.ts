import { expect, test } from './support/test';

const EXPECTED_NOTICES = {
  '@expo-google-fonts/geologica': 'SIL OPEN FONT LICENSE Version 1.1',
  Ionicons: 'Copyright (c) 2015-present Ionic',
  leaflet: 'Redistributions in binary form must reproduce',
  OpenStreetMap: 'Open Database License',
};

for (const [title, expectedText] of Object.entries(EXPECTED_NOTICES)) {
  test(`Credits leads to the licence notice of ${title}`, async ({ page }) => {
    await page.goto('/credits');
    await page.getByRole('button', { name: 'Licence notices' }).click();
    const notices = page.frameLocator('iframe');

    await notices.getByText(title, { exact: true }).click();

    await expect(notices.locator('details[open]')).toContainText(expectedText);
  });
}
