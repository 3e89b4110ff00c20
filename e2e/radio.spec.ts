import type { Page } from '@playwright/test';

import { expectAudioToAdvance } from './support/audio';
import { expect, test } from './support/test';

async function startRadio(page: Page, path = '/radio') {
  await page.goto(path);
  await page.getByRole('button', { name: 'Play Fanari Radio' }).click();
  await expectAudioToAdvance(page);
}

function getMiniPlayerButton(page: Page, name: string) {
  return page.getByTestId('mini-player').getByRole('button', { name });
}

// The native half is in backgroundAudio.spec.ts and mobile/src/store/playback/lockedPhone.test.ts.
test('acceptance 9: the radio continues in the background, with its title and artwork in the media controls', async ({
  page,
}) => {
  await startRadio(page);

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expectAudioToAdvance(page);
  const metadata = await page.evaluate(() => ({
    title: navigator.mediaSession.metadata?.title,
    artworkUrl: navigator.mediaSession.metadata?.artwork[0]?.src,
  }));
  expect(metadata).toEqual({
    title: 'Fanari Radio',
    artworkUrl: expect.stringContaining('radio-01'),
  });
});

test('one connection plays across tab changes', async ({ page, control }) => {
  await startRadio(page);

  for (const name of ['News', 'Events', 'Home']) {
    await page.getByRole('tab', { name }).click();
    await expect(getMiniPlayerButton(page, 'Pause Fanari Radio')).toBeVisible();
    await expectAudioToAdvance(page);
  }

  expect(await control.getRadioConnections()).toEqual({ totalCount: 1, openCount: 1 });
});

test('a pause closes the connection, and resuming opens a new one', async ({ page, control }) => {
  await startRadio(page);

  await getMiniPlayerButton(page, 'Pause Fanari Radio').click();
  await expect.poll(() => control.getRadioConnections()).toEqual({ totalCount: 1, openCount: 0 });

  await getMiniPlayerButton(page, 'Play Fanari Radio').click();
  await expect.poll(() => control.getRadioConnections()).toEqual({ totalCount: 2, openCount: 1 });
});

test('a cut stream is retried exactly three times and then stops with a message', async ({
  page,
  control,
}) => {
  await startRadio(page);

  await control.setFault('sources', 'drop');

  await expect(page.getByText('We lost the radio stream').first()).toBeVisible({ timeout: 50_000 });
  expect(await control.getRadioConnections()).toEqual({ totalCount: 4, openCount: 0 });
});

test('a stream that returns during the retries plays again', async ({ page, control }) => {
  await startRadio(page);
  await control.setFault('sources', 'drop');
  await expect(page.getByTestId('mini-player')).toContainText('Reconnecting…', { timeout: 30_000 });

  await control.setFault('sources', 'none');

  await expectAudioToAdvance(page);
});

test('offline, the radio shows "Needs connection"', async ({ page, context }) => {
  await page.goto('/radio');
  await expect(page.getByRole('button', { name: 'Play Fanari Radio' })).toBeVisible();

  await context.setOffline(true);

  await expect(page.getByText('Needs connection')).toBeVisible();
});

test('a camera does not stop the radio', async ({ page }) => {
  await startRadio(page, '/');

  await page.getByRole('button', { name: 'Cameras' }).click();
  await page.getByRole('button', { name: 'Myrtos, Live' }).click();
  await expect(page.getByLabel('Live view of Myrtos')).toBeVisible();

  await expectAudioToAdvance(page);
});

test('starting an episode closes the radio stream', async ({ page, control }) => {
  await startRadio(page);

  await page.getByRole('tab', { name: 'Podcasts' }).click();
  await page.getByRole('button', { name: 'Island Voices 6 episodes' }).click();
  await page.getByRole('button', { name: 'Play The last lighthouse keeper' }).click();

  await expectAudioToAdvance(page);
  await expect.poll(() => control.getRadioConnections()).toMatchObject({ openCount: 0 });
});
