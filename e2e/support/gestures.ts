import type { Locator } from '@playwright/test';

const STEP_COUNT = 12;

/** Swipes a row with one finger, from its centre to its left edge. */
export async function swipeLeft(row: Locator): Promise<void> {
  const page = row.page();
  const session = await page.context().newCDPSession(page);
  await row.tap({ trial: true });
  const { x, y, width, height } = await row.evaluate((element) => element.getBoundingClientRect());

  for (let stepIndex = 0; stepIndex <= STEP_COUNT; stepIndex++) {
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + (width / 2) * (1 - stepIndex / STEP_COUNT), y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
