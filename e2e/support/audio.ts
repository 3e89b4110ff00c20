import type { Page } from '@playwright/test';

import { expect } from './test';

export function getAudioState(page: Page) {
  return page.locator('audio').evaluate(({ currentTime, playbackRate, src }: HTMLAudioElement) => ({
    currentTime,
    playbackRate,
    src,
  }));
}

export async function getAudioPosition(page: Page) {
  return (await getAudioState(page)).currentTime;
}

export async function expectAudioToAdvance(page: Page) {
  const startPosition = await getAudioPosition(page);
  await expect.poll(() => getAudioPosition(page)).toBeGreaterThan(startPosition + 1);
}
