import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { removeSavedArticle, saveArticle } from '../store/savedArticlesStore';
import { buildSavedArticle } from '../testing/builders';
import { createFakeImageStore } from '../testing/fakeImageStore';
import { renderWithProviders } from '../testing/render';
import { useSavedImageSync } from './useSavedImageSync';

const ARTICLE = buildSavedArticle({ articleId: 'ferry' });

function SavedImageSync() {
  useSavedImageSync();
  return null;
}

async function launchApp(imageStore = createFakeImageStore()) {
  await renderWithProviders(<SavedImageSync />, { services: { imageStore } });
  return imageStore;
}

test('saving an article stores its image', async () => {
  const imageStore = await launchApp();

  await act(() => saveArticle(ARTICLE));

  expect(imageStore.findUri('ferry')).toBeDefined();
});

test('an image that could not be stored offline is stored on reconnect', async () => {
  onlineManager.setOnline(false);
  const imageStore = await launchApp();
  jest.spyOn(imageStore, 'save').mockRejectedValueOnce(new Error('offline'));
  await act(() => saveArticle(ARTICLE));

  await act(async () => onlineManager.setOnline(true));

  expect(imageStore.findUri('ferry')).toBeDefined();
});

test('the image of a removed article is deleted only at the next launch', async () => {
  await saveArticle(ARTICLE);
  const imageStore = await launchApp();

  await act(() => removeSavedArticle(ARTICLE));
  expect(imageStore.findUri('ferry')).toBeDefined();

  await launchApp(imageStore);
  expect(imageStore.findUri('ferry')).toBeUndefined();
});

test('a stored article that this launch could not read keeps its image', async () => {
  await AsyncStorage.setItem('saved-article:ferry', '{"version":2,"value":{}}');
  const imageStore = createFakeImageStore();
  await imageStore.save('ferry', 'https://example.com/ferry.webp');

  await launchApp(imageStore);

  expect(imageStore.findUri('ferry')).toBeDefined();
});
