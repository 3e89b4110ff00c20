import { useMemo } from 'react';

import type { Resource } from '../api/resource';
import { convertToStory, type Story } from '../domain/savedArticle';
import { useSavedArticlesStore } from '../store/savedArticlesStore';
import { useArticle } from './useArticles';

/** The current version of an article, or else the user's saved copy, which is never withdrawn. */
export function useStory(id: string): Resource<Story> {
  const resource = useArticle(id);
  // Read once, so that removing the bookmark does not close the article that is being read.
  const savedStory = useMemo(() => {
    const { articles } = useSavedArticlesStore.getState();
    const savedArticle = articles.find(({ articleId }) => articleId === id);
    return savedArticle && convertToStory(savedArticle);
  }, [id]);

  return savedStory && resource.status !== 'ready'
    ? { ...resource, status: 'ready', data: savedStory }
    : resource;
}
