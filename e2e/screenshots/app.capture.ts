import type { Page } from '@playwright/test';

import { launchApp } from '../support/dataStates';
import { raiseSampleAlerts } from '../support/sampleAlerts';
import { waitForMedia } from '../support/screenActions';
import { DATA_STATES, listScreens, openScreen } from '../support/screens';
import { test } from '../support/test';
import { isScreenSelected, saveScreenshot } from './output';

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 693 }, insets: { top: 40, bottom: 28 } };
const VARIANTS = {
  light: { ...PHONE, colorScheme: 'light', locale: 'en-GB' },
  dark: { ...PHONE, colorScheme: 'dark', locale: 'en-GB', timezoneId: 'Europe/Athens' },
  'greek-320': { ...SMALL_PHONE, colorScheme: 'light', locale: 'el-GR' },
} as const;
const LONG_SCREEN_HEIGHT = 2000;

async function setSafeAreaInsets(page: Page, insets: typeof PHONE.insets): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

for (const [variantName, { insets, ...options }] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use(options);

    for (const state of DATA_STATES) {
      test(state, async ({ page, control, sources }) => {
        await raiseSampleAlerts(control, sources);
        await setSafeAreaInsets(page, insets);
        await launchApp(page, state);

        for (const screen of listScreens(state).filter(isScreenSelected)) {
          const pathPrefix = `${variantName}/${state}/${screen.name}`;
          await openScreen(page, screen, state);
          await saveScreenshot(page, `${pathPrefix}.png`);

          if (screen.isLong && state === 'loaded') {
            await page.setViewportSize({ ...options.viewport, height: LONG_SCREEN_HEIGHT });
            await waitForMedia(page);
            await saveScreenshot(page, `${pathPrefix}-long.png`);
            await page.setViewportSize(options.viewport);
          }
        }
      });
    }
  });
}
