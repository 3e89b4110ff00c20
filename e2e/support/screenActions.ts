import type { Page } from '@playwright/test';

/** The server derives the id from the show's title, "Island Voices". */
export const PODCAST_PATH = '/podcasts/56c68a59db445025364334f359929b1f';

/** An embedded page draws once it has the theme's CSS variables, and reports no completion. */
const EMBEDDED_PAGE_DELAY_MS = 500;

/** Resets navigation to `path` through the browser's history, which is faster than a page load. */
export async function openPath(page: Page, path: string): Promise<void> {
  await page.evaluate(async (url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(requestAnimationFrame);
  }, path);
}

export async function waitForMedia(page: Page): Promise<void> {
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })),
  );
  // A lazy image that is hidden or below the viewport never loads.
  await page.waitForFunction(
    () =>
      [...document.images].every(
        (image) =>
          image.complete ||
          !image.checkVisibility() ||
          image.getBoundingClientRect().top > innerHeight,
      ) && [...document.querySelectorAll('video')].every((video) => video.played.length > 0),
  );
  for (const frame of page.mainFrame().childFrames()) {
    await frame.locator('html[style*="--"]').waitFor({ state: 'attached' });
    await page.waitForTimeout(EMBEDDED_PAGE_DELAY_MS);
  }
}

/** The frame is mounted only once its HTML asset has been read. */
export async function waitForEmbeddedPage(page: Page): Promise<void> {
  await page.locator('iframe').waitFor();
}

export async function saveArticles(page: Page): Promise<void> {
  const saveButtons = page.getByRole('button', { name: /^(Save article|Αποθήκευση άρθρου)/ });
  await saveButtons.nth(1).click();
  await saveButtons.first().click();
  await openPath(page, '/saved');
}

export async function enterQuery(page: Page): Promise<void> {
  await page.getByRole('searchbox').fill('theatre');
}

export async function openCategories(page: Page): Promise<void> {
  await page.getByRole('switch').click();
  await page.getByRole('button', { name: /^(Edit|Αλλαγή)$/ }).click();
  await page.getByRole('dialog').waitFor();
}

export async function setReminder(page: Page): Promise<void> {
  await page.getByRole('switch').click();
  await openPath(page, '/reminders');
}

export async function openLanguages(page: Page): Promise<void> {
  await page.getByRole('button', { name: /Language|Γλώσσα/ }).click();
  await page.getByRole('dialog').waitFor();
}

export async function openEraseDialog(page: Page): Promise<void> {
  await page.getByRole('button', { name: /Erase all|Διαγραφή όλων/ }).click();
  await page.getByRole('dialog').waitFor();
}

export async function openPodcasts(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Podcast' }).click();
}

export async function playEpisode(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^The summer of 1953/ }).click();
}
