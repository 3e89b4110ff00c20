import {
  articleCategoriesEndpoint,
  buildArticleEndpoint,
  buildArticlesEndpoint,
  buildRelatedArticlesEndpoint,
} from '../api/endpoints';
import type { Article } from '../api/generated/models';
import type { PagedResource, Resource } from '../api/resource';
import { readCachedArticles } from '../services/content/cachedRecords';
import { usePagedResource, useRecordResource, useResource } from './useResource';

export function useArticles(category?: string): PagedResource<Article> {
  return usePagedResource(buildArticlesEndpoint(category));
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
