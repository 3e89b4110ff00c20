import {
  articleCategoriesEndpoint,
  buildArticleEndpoint,
  buildArticlesEndpoint,
  buildRelatedArticlesEndpoint,
} from '../api/endpoints';
import type { Article } from '../api/generated/models';
import type { PagedResource, Resource } from '../api/resource';
import { readCachedArticles } from '../services/content/cachedRecords';
import { usePagedResource } from './usePagedResource';
import { useRecordResource, useResource } from './useResource';

export function useArticles(category?: string): PagedResource<Article> {
  return usePagedResource(buildArticlesEndpoint(category));
}

/** The feed's first page alone, however far the News screen is scrolled. */
export function useTopArticles(): Resource<Article[]> {
  return useResource(buildArticlesEndpoint().getPage(1));
}

export function useArticle(id: string): Resource<Article> {
  return useRecordResource(id, buildArticleEndpoint, readCachedArticles);
}

export function useRelatedArticles(id: string): Resource<Article[]> {
  return useResource(buildRelatedArticlesEndpoint(id));
}

export function useArticleCategories(): Resource<string[]> {
  return useResource(articleCategoriesEndpoint);
}
