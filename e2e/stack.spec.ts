import { buildArticle, buildEvent, buildQuake } from '@fanari/fixture-server/src/builders';
import { RECORD_TYPES } from '@fanari/fixture-server/src/records';

import { expect, test } from './support/test';

test('a story published at the source reaches Home', async ({ page, sources }) => {
  const article = buildArticle({ priority: 200 });
  await sources.publishRecords('articles', [article]);

  await page.goto('/');

  await expect(page.getByText(article.title)).toBeVisible();
});

test('the server accepts every fixture record', async ({ sources }) => {
  const results = await sources.pollSources(RECORD_TYPES);

  expect(results).toEqual(RECORD_TYPES.map(() => ({ error: null, skippedItems: [] })));
});

test('replaced records are the only ones that the API serves', async ({ sources, control }) => {
  const quake = buildQuake();

  await sources.replaceRecords('quakes', [quake]);

  expect(await control.getJson('/api/quakes')).toMatchObject([{ id: quake.id }]);
});

test('an event removed from its source is not found', async ({ sources, control, request }) => {
  const event = buildEvent();
  await sources.publishRecords('events', [event]);

  await sources.removeRecord('events', event);

  expect((await request.get(`${control.url}/api/events/${event.id}`)).status()).toBe(404);
});

for (const mode of ['error', 'drop'] as const) {
  test(`the ${mode} switch on sources fails the poll and loses no record`, async ({
    sources,
    control,
  }) => {
    const expectedShows = await control.getJson('/api/radio/schedule');
    await control.setFault('sources', mode);

    const [result] = await sources.pollSources(['radio-shows']);

    expect(result.error).not.toBeNull();
    expect(await control.getJson('/api/radio/schedule')).toEqual(expectedShows);
  });
}
