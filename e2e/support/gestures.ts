import type { Locator } from '@playwright/test';

/** Drags a list row from its centre to its left edge. */
export async function swipeLeft(row: Locator): Promise<void> {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, height } = await row.evaluate((element) => element.getBoundingClientRect());

  await mouse.down();
  await mouse.move(x, y + height / 2, { steps: 12 });
  await mouse.up();
}
