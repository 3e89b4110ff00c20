import { buildArticle } from '@fanari/fixture-server/src/builders';
import type { FrameLocator, Page } from '@playwright/test';

import { swipeLeft } from './support/gestures';
import { expect, test } from './support/test';

const LEAD_TITLE = 'Argostoli waterfront reopens after two years of works';

function getArticlePage(page: Page): FrameLocator {
  return page.locator('iframe:visible').contentFrame();
}

async function saveStoryAndOpenSaved(page: Page, title: string): Promise<void> {
  await page.goto('/news');
  await page.getByRole('button', { name: `Save article: ${title}` }).click();
  await page.getByRole('button', { name: 'Saved articles' }).click();
}

test('acceptance 1: a fresh install has no saved articles', async ({ page }) => {
  await page.goto('/news');

  await page.getByRole('button', { name: 'Saved articles' }).click();

  await expect(page.getByText('No saved articles yet')).toBeVisible();
});

test('acceptance 2: a bookmarked article is readable offline', async ({
  page,
  context,
  sources,
}) => {
  const bodyHtml = '<p>The first paragraph.</p><p>The last paragraph.</p>';
  const article = buildArticle({ priority: 200, bodyHtml });
  await sources.publishRecords('articles', [article]);
  await page.goto('/news');
  await page.getByRole('button', { name: `Save article: ${article.title}` }).click();

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Saved articles' }).click();
  await page.getByRole('button', { name: 'Saved today' }).click();

  await expect(getArticlePage(page).locator('#story p')).toHaveText([
    'The first paragraph.',
    'The last paragraph.',
  ]);
});

test('a saved article keeps its image after a restart without cache or server', async ({
  page,
  control,
}) => {
  await saveStoryAndOpenSaved(page, LEAD_TITLE);
  await page.waitForFunction(() => 'dev-image:waterfront-reopens' in localStorage);
  await page.route(`${control.url}/**`, (route) => route.abort());
  await page.addInitScript(() => {
    const cacheKeys = Object.keys(localStorage).filter((key) => key.startsWith('cache:'));
    cacheKeys.forEach((key) => localStorage.removeItem(key));
  });

  await page.goto('/articles/waterfront-reopens');

  await expect(getArticlePage(page).getByRole('heading', { name: LEAD_TITLE })).toBeVisible();
  await expect(getArticlePage(page).locator('#hero img[src^="data:"]')).toBeVisible();
});

test('a saved article is deleted by a swipe and restored by Undo', async ({ page }) => {
  await saveStoryAndOpenSaved(page, LEAD_TITLE);
  const row = page.getByRole('button', { name: 'Saved today' });

  await swipeLeft(row);
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No saved articles yet')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(row).toBeVisible();
});

test('scrolling loads the next 20 stories', async ({ page, control }) => {
  const [expectedStory] = (await control.getJson('/api/articles?page=2')) as { title: string }[];
  await page.goto('/news');
  await page.getByText(LEAD_TITLE).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(page.getByText(expectedStory.title)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('a new lead story appears on the open News screen', async ({ page, sources }) => {
  const article = buildArticle({ priority: 200 });
  await page.goto('/news');
  await expect(page.getByText(LEAD_TITLE)).toBeVisible();

  await sources.publishRecords('articles', [article]);

  await expect(page.getByText(article.title)).toBeInViewport();
});

test('a link in the body opens outside the article', async ({ page, sources }) => {
  const article = buildArticle({
    bodyHtml: '<a href="https://example.com/timetable">Timetable</a>',
  });
  await sources.publishRecords('articles', [article]);
  await page.goto(`/articles/${article.id}`);

  await getArticlePage(page).getByRole('link', { name: 'Timetable' }).click();

  await expect
    .poll(() => page.evaluate('globalThis.FANARI_EXTERNAL_ACTIONS'))
    .toEqual([{ type: 'openUrl', url: 'https://example.com/timetable' }]);
});

test('a related story opens its own article', async ({ page }) => {
  await page.goto('/articles/waterfront-reopens');
  const relatedTitle = getArticlePage(page).locator('.card-title').first();
  const expectedTitle = await relatedTitle.innerText();

  await relatedTitle.click();

  await expect(getArticlePage(page).getByRole('heading', { level: 1 })).toHaveText(expectedTitle);
});

test('the text size is kept after a restart', async ({ page }) => {
  await page.goto('/articles/waterfront-reopens');
  await page.getByRole('button', { name: 'Text size' }).click();
  await page.getByRole('button', { name: 'Larger text' }).click();

  await page.reload();

  await expect(getArticlePage(page).locator('#story')).toHaveCSS('font-size', '19.55px');
});

test('the article page runs no event handler from the body', async ({ page }) => {
  const article = buildArticle({ bodyHtml: '<p onclick="this.remove()">Plain text</p>' });
  await page.route(`**/api/articles/${article.id}`, (route) => route.fulfill({ json: article }));
  await page.goto(`/articles/${article.id}`);
  const paragraph = getArticlePage(page).getByText('Plain text');

  await paragraph.click();

  await expect(paragraph).toBeVisible();
});

test('Search finds a Greek story offline, in capitals and without accents', async ({
  page,
  context,
  sources,
}) => {
  const article = buildArticle({ priority: 200, title: 'Νέος ποδηλατόδρομος στο Ληξούρι' });
  await sources.publishRecords('articles', [article]);
  await page.goto('/news');
  await expect(page.getByText(article.title)).toBeVisible();
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill('ΝΕΟΣ ΠΟΔΗΛΑΤΟΔΡΟΜΟΣ');

  await expect(page.getByText(article.title).filter({ visible: true })).toBeVisible();
});
