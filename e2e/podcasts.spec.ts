import type { Page } from '@playwright/test';

import { expectAudioToAdvance, getAudioPosition, getAudioState } from './support/audio';
import { expect, test } from './support/test';

/** The episode lasts 240 s. */
function getEpisodeCard(page: Page) {
  return page.getByRole('button', { name: /^The summer of 1953/ });
}

async function tapSeekBar(page: Page, fraction: number) {
  const seekBar = page.getByRole('slider', { name: 'Position' });
  const width = await seekBar.evaluate((element) => element.clientWidth);
  await seekBar.tap({ position: { x: width * fraction, y: 22 } });
}

test.beforeEach(async ({ page }) => {
  await page.goto('/radio');
  await page.getByRole('tab', { name: 'Podcasts' }).click();
  await page.getByRole('button', { name: 'Island Voices' }).click();
  await getEpisodeCard(page).click();
  await expectAudioToAdvance(page);
});

test('an episode seeks, and resumes there after a restart', async ({ page }) => {
  await page.getByRole('button', { name: /^Pause/ }).click();
  await tapSeekBar(page, 0.5);
  await expect.poll(() => getAudioPosition(page)).toBe(120);

  await page.goBack();
  await page.reload();
  await expect(getEpisodeCard(page)).toContainText('2 min left');
  await getEpisodeCard(page).click();

  await expect.poll(() => getAudioPosition(page)).toBeGreaterThan(121);
});

test('the skip buttons move forward 30 s and back 15 s', async ({ page }) => {
  await page.getByRole('button', { name: /^Pause/ }).click();
  const startPosition = await getAudioPosition(page);

  await page.getByRole('button', { name: 'Forward 30 seconds' }).click();
  await page.getByRole('button', { name: 'Back 15 seconds' }).click();

  expect(await getAudioPosition(page)).toBeCloseTo(startPosition + 15, 0);
});

test('the chosen speed is applied to the audio', async ({ page }) => {
  await page.getByRole('button', { name: 'Speed: 1×' }).click();

  await page.getByRole('radio', { name: '1.5×' }).click();

  expect(await getAudioState(page)).toMatchObject({ playbackRate: 1.5 });
});

test('a finished episode is marked as played, and the next one starts', async ({ page }) => {
  await tapSeekBar(page, 0.99);

  await expect.poll(async () => (await getAudioState(page)).src).toContain('island-voices-5');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(getEpisodeCard(page)).toContainText('Played');
});
