import {
  getButton,
  listSeriousViolations,
  PATHS_BY_GROUP,
  startSession,
  test,
  waitUntilLoaded,
} from '../support/backoffice';
import { expect } from '../support/test';

test.beforeEach(({ page }) => startSession(page.request, 'administrator'));

for (const [groupName, paths] of Object.entries(PATHS_BY_GROUP)) {
  test(`axe finds no serious violation on the ${groupName} pages`, async ({ page }) => {
    test.slow();
    for (const path of paths) {
      await page.goto(path);
      await waitUntilLoaded(page);

      expect.soft(await listSeriousViolations(page), path).toEqual([]);
    }
  });
}

test('axe finds no serious violation in the breaking news dialog', async ({ page }) => {
  await page.goto('records/articles/edit/turtle-nests');
  await getButton(page, 'Mark as breaking').click();
  await expect(getButton(page, 'Send the alert now')).toBeEnabled();

  expect(await listSeriousViolations(page)).toEqual([]);
});

test.describe('in Greek at 320 px', () => {
  test.use({ locale: 'el-GR', viewport: { width: 320, height: 640 } });

  test('no page scrolls sideways', async ({ page }) => {
    test.slow();
    for (const path of Object.values(PATHS_BY_GROUP).flat()) {
      await page.goto(path);
      await waitUntilLoaded(page);

      expect.soft(await page.evaluate('document.documentElement.scrollWidth'), path).toBe(320);
    }
  });

  test('axe finds no serious violation in the open menu', async ({ page }) => {
    await page.goto('staff');
    await getButton(page, 'Μενού').click();
    await expect(page.getByRole('link', { name: 'Επισκόπηση' })).toBeInViewport({ ratio: 1 });

    expect(await listSeriousViolations(page)).toEqual([]);
  });
});
