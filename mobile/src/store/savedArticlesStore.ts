import { create } from 'zustand';

import {
  MAX_SAVED_ARTICLE_COUNT,
  savedArticleSchema,
  type SavedArticle,
} from '../domain/savedArticle';
import { registerStore } from '../services/storage/persistedStore';
import { defineStorageCollection } from '../services/storage/storageCollection';

interface SavedArticlesState {
  /** The most recently saved first. */
  articles: SavedArticle[];
}

export type SaveResult = 'saved' | 'limitReached' | 'storageFailed';
export type RemoveResult = 'removed' | 'storageFailed';

const storedArticles = defineStorageCollection({
  keyPrefix: 'saved-article:',
  version: 1,
  schema: savedArticleSchema,
});

export const useSavedArticlesStore = create<SavedArticlesState>(() => ({ articles: [] }));

function setArticles(articles: SavedArticle[]): void {
  useSavedArticlesStore.setState({
    articles: articles.sort(
      (first, second) => Date.parse(second.savedAt) - Date.parse(first.savedAt),
    ),
  });
}

function listOtherArticles({ articleId }: SavedArticle): SavedArticle[] {
  return useSavedArticlesStore.getState().articles.filter((other) => other.articleId !== articleId);
}

registerStore({
  hydrate: async () => setArticles(await storedArticles.readAll()),
  reset: () => setArticles([]),
});

export function useSavedArticle(articleId: string): SavedArticle | undefined {
  return useSavedArticlesStore(({ articles }) =>
    articles.find((article) => article.articleId === articleId),
  );
}

/** Unlike the store, this includes the articles that could not be read at this launch. */
export function listStoredArticleIds(): Promise<string[]> {
  return storedArticles.listIds();
}

/** Updates the store at once, and reverts it if the device refuses the write. */
export async function saveArticle(article: SavedArticle): Promise<SaveResult> {
  const otherArticles = listOtherArticles(article);
  if (otherArticles.length >= MAX_SAVED_ARTICLE_COUNT) {
    return 'limitReached';
  }
  setArticles([article, ...otherArticles]);
  try {
    await storedArticles.write(article.articleId, article);
    return 'saved';
  } catch {
    setArticles(listOtherArticles(article));
    return 'storageFailed';
  }
}

export async function removeSavedArticle(article: SavedArticle): Promise<RemoveResult> {
  setArticles(listOtherArticles(article));
  try {
    await storedArticles.remove(article.articleId);
    return 'removed';
  } catch {
    setArticles([article, ...listOtherArticles(article)]);
    return 'storageFailed';
  }
}
