import type { Page } from '@playwright/test';

import { listSeriousViolations } from './support/backoffice';
import { launchApp } from './support/dataStates';
import { raiseSampleAlerts } from './support/sampleAlerts';
import { listScreens, openScreen } from './support/screens';
import { expect, test } from './support/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'searchbox', 'switch', 'tab'];

function listSmallTargets(page: Page) {
  return page
    .locator(CONTROL_ROLES.map((role) => `[role=${role}]`).join())
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TARGET_SIZE,
    );
}

// One test visits every screen.
test.describe.configure({ timeout: 600_000 });
// axe would measure contrast in the middle of a fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(async ({ page, control, sources }) => {
  await raiseSampleAlerts(control, sources);
  await launchApp(page, 'loaded');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} scheme`, () => {
    test.use({ colorScheme });

    test('axe finds no serious violation on any screen', async ({ page }) => {
      for (const screen of listScreens('loaded')) {
        await openScreen(page, screen, 'loaded');

        expect.soft(await listSeriousViolations(page), screen.name).toEqual([]);
      }
    });
  });
}

test.describe('in Greek at 320 px', () => {
  test.use({ locale: 'el-GR', viewport: { width: 320, height: 693 } });

  test('every touch target is at least 44 px', async ({ page }) => {
    for (const screen of listScreens('loaded')) {
      await openScreen(page, screen, 'loaded');

      expect.soft(await listSmallTargets(page), screen.name).toEqual([]);
    }
  });
});
