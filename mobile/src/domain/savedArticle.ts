import * as v from 'valibot';

import type { Article } from '../api/generated/models';

export const MAX_SAVED_ARTICLE_COUNT = 200;

/** The stored format. It is independent of the API, so that no API change invalidates it. */
export const savedArticleSchema = v.object({
  articleId: v.string(),
  title: v.string(),
  imageUrl: v.nullish(v.string()),
  bodyHtml: v.string(),
  author: v.string(),
  category: v.string(),
  url: v.string(),
  publishedAt: v.pipe(v.string(), v.isoTimestamp()),
  savedAt: v.pipe(v.string(), v.isoTimestamp()),
});

export type SavedArticle = v.InferOutput<typeof savedArticleSchema>;

/** What the screens show of an article, whether it comes from the server or was saved. */
export type Story = Omit<Article, 'excerpt' | 'priority'>;

export function createSavedArticle(story: Story, now: Date): SavedArticle {
  const { id: articleId, title, imageUrl, bodyHtml, author, category, url, publishedAt } = story;
  const savedAt = now.toISOString();
  return { articleId, title, imageUrl, bodyHtml, author, category, url, publishedAt, savedAt };
}

export function convertToStory(savedArticle: SavedArticle): Story {
  return { ...savedArticle, id: savedArticle.articleId };
}
