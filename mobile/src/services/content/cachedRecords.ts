import {
  buildArticleEndpoint,
  buildArticlesEndpoint,
  buildRelatedArticlesEndpoint,
  eventsEndpoint,
  latestQuakeEndpoint,
  quakesEndpoint,
} from '../../api/endpoints';
import type { Article, Event, Quake } from '../../api/generated/models';
import type { ContentClient } from './ContentClient';
import { readPages } from './pagedQueries';
import { readSnapshot } from './queries';
import { getCacheKey, sortNewestFirst, type Snapshot } from './snapshots';

type ListOrRecord<Item> = Snapshot<Item[] | Item | null> | undefined;

/** Splits responses into one snapshot per record, the most recently fetched first. */
function splitIntoRecords<Item extends { id: string }>(
  snapshots: ListOrRecord<Item>[],
): Snapshot<Item>[] {
  return sortNewestFirst(snapshots).flatMap(({ body, entry }) => {
    const records = Array.isArray(body) ? body : [body];
    return records.filter((record) => record !== null).map((record) => ({ body: record, entry }));
  });
}

/** Returns the rest of each cache key that starts with `keyPrefix`: an id or a category. */
function listCachedParameters({ cache }: ContentClient, keyPrefix: string): string[] {
  const keys = cache.listKeys().filter((key) => key.startsWith(keyPrefix));
  return keys.map((key) => key.slice(keyPrefix.length));
}

export function readCachedArticles(client: ContentClient): Snapshot<Article>[] {
  const categories = listCachedParameters(client, getCacheKey(buildArticlesEndpoint().getPage(1)));
  const openedIds = listCachedParameters(client, getCacheKey(buildArticleEndpoint('')));
  return splitIntoRecords<Article>([
    ...categories.flatMap((category) => readPages(client, buildArticlesEndpoint(category))),
    ...openedIds.map((id) => readSnapshot(client, buildArticleEndpoint(id))),
    ...openedIds.map((id) => readSnapshot(client, buildRelatedArticlesEndpoint(id))),
  ]);
}

export function readCachedEvents(client: ContentClient): Snapshot<Event>[] {
  return splitIntoRecords<Event>([readSnapshot(client, eventsEndpoint)]);
}

export function readCachedQuakes(client: ContentClient): Snapshot<Quake>[] {
  return splitIntoRecords<Quake>([
    readSnapshot(client, latestQuakeEndpoint),
    readSnapshot(client, quakesEndpoint),
  ]);
}
