import AsyncStorage from '@react-native-async-storage/async-storage';

import { hydrateStores, resetStores } from '../services/storage/persistedStore';
import { buildSavedArticle } from '../testing/builders';
import { removeSavedArticle, saveArticle, useSavedArticlesStore } from './savedArticlesStore';

async function listArticlesAfterRestart() {
  resetStores();
  await hydrateStores();
  return useSavedArticlesStore.getState().articles;
}

test('saved articles survive a restart, the most recently saved first', async () => {
  const olderArticle = buildSavedArticle({ savedAt: '2027-06-28T07:00:00Z' });
  const newerArticle = buildSavedArticle({ savedAt: '2027-06-29T07:00:00Z' });
  await saveArticle(olderArticle);
  await saveArticle(newerArticle);

  expect(await listArticlesAfterRestart()).toEqual([newerArticle, olderArticle]);
});

test('a removed article stays removed after a restart', async () => {
  const article = buildSavedArticle();
  await saveArticle(article);

  await removeSavedArticle(article);

  expect(await listArticlesAfterRestart()).toEqual([]);
});

test.each([
  [199, 'saved'],
  [200, 'limitReached'],
])('with %d saved articles, saveArticle returns %s', async (savedCount, expectedResult) => {
  await Promise.all(Array.from({ length: savedCount }, () => saveArticle(buildSavedArticle())));

  expect(await saveArticle(buildSavedArticle())).toBe(expectedResult);
});

test('a full storage refuses the new article and keeps the others', async () => {
  const existingArticle = buildSavedArticle();
  await saveArticle(existingArticle);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  const result = await saveArticle(buildSavedArticle());

  expect(result).toBe('storageFailed');
  expect(useSavedArticlesStore.getState().articles).toEqual([existingArticle]);
  expect(await listArticlesAfterRestart()).toEqual([existingArticle]);
});

test('a failed removal keeps the article listed', async () => {
  const article = buildSavedArticle();
  await saveArticle(article);
  jest.mocked(AsyncStorage.removeItem).mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  await removeSavedArticle(article);

  expect(useSavedArticlesStore.getState().articles).toEqual([article]);
});

test('a corrupt article does not affect the others', async () => {
  const intactArticle = buildSavedArticle();
  await saveArticle(intactArticle);
  await AsyncStorage.setItem('saved-article:corrupt', '{"version":1,"value":{"title":');

  expect(await listArticlesAfterRestart()).toEqual([intactArticle]);
});
