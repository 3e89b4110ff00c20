import { dailyArchiveEndpoint, dailyInfoEndpoint } from '../../api/endpoints';
import type { DailyInfo, Event } from '../../api/generated/models';
import { removeDuplicates } from '../../domain/collections';
import { extractText } from '../../domain/html';
import type { Story } from '../../domain/savedArticle';
import { createSearchEntry, type SearchEntry } from '../../domain/search';
import { readCachedArticles, readCachedEvents } from './cachedRecords';
import type { ContentClient } from './ContentClient';
import { readPages, readSnapshot } from './queries';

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
  const events = readCachedEvents(client).map(({ body }) => body);
  return removeDuplicates(events, (event) => event.seriesId ?? event.id).map((event) =>
    createSearchEntry(event, event.title, [event.venue, event.description]),
  );
}

function indexWords(client: ContentClient): SearchEntry<DailyInfo>[] {
  const todayInfo = readSnapshot(client, dailyInfoEndpoint)?.body;
  const archive = readPages(client, dailyArchiveEndpoint).flatMap(({ body }) => body);
  return removeDuplicates(todayInfo ? [todayInfo, ...archive] : archive, ({ word }) => word)
    .filter(({ word }) => word !== '')
    .map((info) => createSearchEntry(info, info.word, [info.meaning, info.example]));
}

/** Indexes what is already on the device. It sends no request. */
export function buildSearchIndex(client: ContentClient, savedStories: Story[]): SearchIndex {
  return {
    stories: indexStories(client, savedStories),
    events: indexEvents(client),
    words: indexWords(client),
  };
}
