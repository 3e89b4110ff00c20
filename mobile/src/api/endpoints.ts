import type { AxiosResponse } from 'axios';
import * as v from 'valibot';

import { MINUTE_MS, SECOND_MS } from '../domain/duration';
import { getWeekStart, type IslandDate } from '../domain/islandTime';
import type { RequestOptions } from './apiClient';
import * as client from './generated/client';
import type * as models from './generated/models';
import * as validators from './generated/validators/valibot.gen';

/** One read call. No URL contains the phone's clock, so all phones share the server's cache. */
export interface Endpoint<Body> {
  /** The query key and cache key. It starts with the content type that `/live` announces. */
  key: readonly string[];
  schema: v.GenericSchema<unknown, Body>;
  send: (options: RequestOptions) => Promise<AxiosResponse<unknown>>;
  /** The data's age is measured from `X-Data-Updated-At`, and it is unavailable without it. */
  isLive?: boolean;
  pollIntervalMs?: number;
}

export interface PagedEndpoint<Item> {
  pageSize: number;
  getPage: (page: number) => Endpoint<Item[]>;
  getItemKey: (item: Item) => string;
}

const ARTICLE_PAGE_SIZE = 20;
const DAILY_ARCHIVE_PAGE_SIZE = 100;

function getArticleId(article: models.Article): string {
  return article.id;
}

export function buildArticlesEndpoint(category?: string): PagedEndpoint<models.Article> {
  return {
    pageSize: ARTICLE_PAGE_SIZE,
    getItemKey: getArticleId,
    getPage: (page) => ({
      key: ['articles', 'page', String(page), category ?? ''],
      schema: validators.listArticlesResponse,
      send: (options) => client.listArticles({ page, size: ARTICLE_PAGE_SIZE, category }, options),
    }),
  };
}

export function buildArticleEndpoint(id: string): Endpoint<models.Article> {
  return {
    key: ['articles', 'record', id],
    schema: validators.getArticleResponse,
    send: (options) => client.getArticle(encodeURIComponent(id), options),
  };
}

export function buildRelatedArticlesEndpoint(id: string): Endpoint<models.Article[]> {
  return {
    key: ['articles', 'related', id],
    schema: validators.listRelatedArticlesResponse,
    send: (options) => client.listRelatedArticles(encodeURIComponent(id), options),
  };
}

export const articleCategoriesEndpoint: Endpoint<string[]> = {
  key: ['articles', 'categories'],
  schema: validators.listArticleCategoriesResponse,
  send: client.listArticleCategories,
};

export const flightsEndpoint: Endpoint<models.Flight[]> = {
  key: ['flights'],
  schema: validators.listFlightsResponse,
  send: (options) => client.listFlights({}, options),
  isLive: true,
  pollIntervalMs: MINUTE_MS,
};

export const quakesEndpoint: Endpoint<models.Quake[]> = {
  key: ['quakes', 'list'],
  schema: validators.listQuakesResponse,
  send: (options) => client.listQuakes({}, options),
  isLive: true,
  pollIntervalMs: MINUTE_MS,
};

export const latestQuakeEndpoint: Endpoint<models.Quake | null> = {
  ...quakesEndpoint,
  key: ['quakes', 'latest'],
  schema: v.pipe(
    validators.listQuakesResponse,
    v.transform((quakes) => quakes[0] ?? null),
  ),
  send: (options) => client.listQuakes({ limit: 1 }, options),
};

export function buildQuakeEndpoint(id: string): Endpoint<models.Quake> {
  return {
    key: ['quakes', 'record', id],
    schema: validators.getQuakeResponse,
    send: (options) => client.getQuake(encodeURIComponent(id), options),
  };
}

export const yachtsEndpoint: Endpoint<models.Yacht[]> = {
  key: ['yachts'],
  schema: validators.listYachtsResponse,
  send: client.listYachts,
  pollIntervalMs: 5 * MINUTE_MS,
};

export function buildCruiseCallsEndpoint(date: IslandDate): Endpoint<models.CruiseCall[]> {
  const week = getWeekStart(date);
  return {
    key: ['cruise-calls', week],
    schema: validators.listCruiseCallsResponse,
    send: (options) => client.listCruiseCalls({ week }, options),
    pollIntervalMs: 5 * MINUTE_MS,
  };
}

export const eventsEndpoint: Endpoint<models.Event[]> = {
  key: ['events', 'list'],
  schema: validators.listEventsResponse,
  send: client.listEvents,
};

export function buildEventEndpoint(id: string): Endpoint<models.Event> {
  return {
    key: ['events', 'record', id],
    schema: validators.getEventResponse,
    send: (options) => client.getEvent(encodeURIComponent(id), options),
  };
}

export const topBeachesEndpoint: Endpoint<models.BeachRank[]> = {
  key: ['beach-ranks'],
  schema: validators.listTopBeachesResponse,
  send: client.listTopBeaches,
};

export const camerasEndpoint: Endpoint<models.Camera[]> = {
  key: ['cameras'],
  schema: validators.listCamerasResponse,
  send: client.listCameras,
};

export const radioStationEndpoint: Endpoint<models.RadioStation | null> = {
  key: ['radio-station'],
  schema: validators.getRadioStationResponse,
  send: client.getRadioStation,
};

export const radioScheduleEndpoint: Endpoint<models.RadioShow[]> = {
  key: ['radio-shows'],
  schema: validators.listRadioShowsResponse,
  send: client.listRadioShows,
};

export const nowPlayingEndpoint: Endpoint<models.NowPlaying | null> = {
  key: ['now-playing'],
  schema: validators.getNowPlayingResponse,
  send: client.getNowPlaying,
  isLive: true,
  pollIntervalMs: 30 * SECOND_MS,
};

export const podcastsEndpoint: Endpoint<models.Podcast[]> = {
  key: ['podcast-episodes', 'podcasts'],
  schema: validators.listPodcastsResponse,
  send: client.listPodcasts,
};

export function buildPodcastEpisodesEndpoint(podcastId: string): Endpoint<models.PodcastEpisode[]> {
  return {
    key: ['podcast-episodes', 'list', podcastId],
    schema: validators.listPodcastEpisodesResponse,
    send: (options) => client.listPodcastEpisodes(encodeURIComponent(podcastId), options),
  };
}

export const dailyInfoEndpoint: Endpoint<models.DailyInfo | null> = {
  key: ['daily-info', 'today'],
  schema: validators.getDailyInfoResponse,
  send: client.getDailyInfo,
};

export const dailyArchiveEndpoint: PagedEndpoint<models.DailyInfo> = {
  pageSize: DAILY_ARCHIVE_PAGE_SIZE,
  getItemKey: (dailyInfo) => dailyInfo.date,
  getPage: (page) => ({
    key: ['daily-info', 'page', String(page)],
    schema: validators.listDailyArchiveResponse,
    send: (options) => client.listDailyArchive({ page }, options),
  }),
};

export const weatherEndpoint: Endpoint<models.Weather | null> = {
  key: ['weather'],
  schema: validators.getWeatherResponse,
  send: client.getWeather,
};

export const alertsEndpoint: Endpoint<models.Alert[]> = {
  key: ['alerts'],
  schema: validators.listAlertsResponse,
  send: (options) => client.listAlerts(options),
  pollIntervalMs: MINUTE_MS,
};
