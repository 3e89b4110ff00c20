import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack/paths';

/** Whether the comma-separated `SCREENS` variable is unset or lists `name`. */
export function isScreenSelected({ name }: { name: string }): boolean {
  return process.env.SCREENS?.split(',').includes(name) ?? true;
}

export async function saveScreenshot(page: Page, relativePath: string): Promise<void> {
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', relativePath),
    animations: 'disabled',
  });
}
