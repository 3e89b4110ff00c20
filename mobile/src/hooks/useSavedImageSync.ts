import { noop } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { SavedArticle } from '../domain/savedArticle';
import type { ImageStore } from '../services/imageStore/ImageStore';
import { useServices } from '../services/Services';
import { listStoredArticleIds, useSavedArticlesStore } from '../store/savedArticlesStore';
import { useIsOnline } from './useIsOnline';

async function storeMissingImages(
  imageStore: ImageStore,
  articles: SavedArticle[],
  signal: AbortSignal,
): Promise<void> {
  for (const { articleId, imageUrl } of articles) {
    if (!signal.aborted && imageUrl && !imageStore.findUri(articleId)) {
      // The text is already saved. The image is tried again on the next reconnect or launch.
      await imageStore.save(articleId, imageUrl).catch(noop);
    }
  }
}

/** Keeps the hero image of every saved article on the device. */
export function useSavedImageSync(): void {
  const { imageStore } = useServices();
  const articles = useSavedArticlesStore((state) => state.articles);
  const isOnline = useIsOnline();

  // Images of removed articles stay until the next launch, so that Undo also works offline.
  useEffect(() => {
    void listStoredArticleIds()
      .then((articleIds) => imageStore.removeAllExcept(articleIds))
      .catch(noop);
  }, [imageStore]);

  useEffect(() => {
    const controller = new AbortController();
    void storeMissingImages(imageStore, articles, controller.signal);
    return () => controller.abort();
  }, [imageStore, articles, isOnline]);
}
