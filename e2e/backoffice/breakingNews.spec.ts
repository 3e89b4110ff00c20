import { buildArticle } from '@fanari/fixture-server/src/builders';

import { DESKTOP, getButton, PHONE, startSession, test } from '../support/backoffice';
import { expectSubscriptions, getNotificationBanners } from '../support/notifications';
import { expect } from '../support/test';

const TITLE = 'Zephyr gale closes the port';

for (const [deviceName, device] of Object.entries({ desktop: DESKTOP, phone: PHONE })) {
  test.describe(`on a ${deviceName}`, () => {
    test.use(device);

    test('a double click sends one breaking alert to the app', async ({
      page,
      context,
      stack,
      sources,
      control,
    }) => {
      await sources.publishRecords('articles', [buildArticle({ title: TITLE })]);
      const appPage = await context.newPage();
      await appPage.goto(`${process.env.E2E_APP_URL}/settings`);
      await appPage.getByRole('switch', { name: 'Breaking news' }).click();
      await expectSubscriptions(stack, [['breaking']]);
      await startSession(page.request, 'editor');
      await page.bringToFront();
      await page.goto('breaking');
      await getButton(
        page.getByRole('listitem').filter({ hasText: TITLE }),
        'Mark as breaking',
      ).click();
      await expect(page.getByRole('figure')).toContainText(TITLE);
      await expect(page.getByText('This goes to 1 phone,')).toBeVisible();

      await getButton(page, 'Send the alert now').dblclick();

      await expect(getButton(page, 'Marked as breaking')).toBeDisabled();
      await expect(getNotificationBanners(appPage)).toContainText([TITLE]);
      expect(await control.listPushes()).toHaveLength(1);
    });
  });
}
