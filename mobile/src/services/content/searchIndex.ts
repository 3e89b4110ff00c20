import { dailyArchiveEndpoint, dailyInfoEndpoint } from '../../api/endpoints';
import type { DailyInfo, Event } from '../../api/generated/models';
import { removeDuplicates } from '../../domain/collections';
import { hasEventEnded } from '../../domain/events';
import { extractText } from '../../domain/html';
import type { Story } from '../../domain/savedArticle';
import { createSearchEntry, type SearchEntry } from '../../domain/search';
import { indexWords } from '../../domain/words';
import { getCorrectedTime } from '../clock';
import { readCachedArticles, readCachedEvents } from './cachedRecords';
import type { ContentClient } from './ContentClient';
import { readPages } from './pagedQueries';
import { readSnapshot } from './queries';

export interface SearchIndex {
  stories: SearchEntry<Story>[];
  events: SearchEntry<Event>[];
  words: SearchEntry<DailyInfo>[];
}

function indexStories(client: ContentClient, savedStories: Story[]): SearchEntry<Story>[] {
  const cachedStories = readCachedArticles(client).map(({ body }) => body);
  return removeDuplicates([...cachedStories, ...savedStories], (story) => story.id)
    .sort((first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt))
    .map((story) =>
      createSearchEntry(story, story.title, [
        story.category,
        story.author,
        extractText(story.bodyHtml),
      ]),
    );
}

/** A recurring event appears once, at its next date. */
function indexEvents(client: ContentClient): SearchEntry<Event>[] {
  const now = getCorrectedTime();
  const events = readCachedEvents(client)
    .map(({ body }) => body)
    .filter((event) => !hasEventEnded(event, now));
  return removeDuplicates(events, (event) => event.seriesId ?? event.id).map((event) =>
    createSearchEntry(event, event.title, [event.venue, event.description]),
  );
}

function readCachedDays(client: ContentClient): DailyInfo[] {
  const todayInfo = readSnapshot(client, dailyInfoEndpoint)?.body;
  const archive = readPages(client, dailyArchiveEndpoint).flatMap(({ body }) => body);
  return todayInfo ? [todayInfo, ...archive] : archive;
}

/** Indexes what is already on the device. It sends no request. */
export function buildSearchIndex(client: ContentClient, savedStories: Story[]): SearchIndex {
  return {
    stories: indexStories(client, savedStories),
    events: indexEvents(client),
    words: indexWords(readCachedDays(client)),
  };
}
