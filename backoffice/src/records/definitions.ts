import { RecordType } from '../api/generated/client';
import { beaches, beachRanks, cameras, dailyInfo, weather } from './islandDefinitions';
import { cruiseCalls, flights, quakes, yachts } from './liveDefinitions';
import { articles, events } from './newsDefinitions';
import { nowPlaying, podcastEpisodes, radioShows, radioStation } from './radioDefinitions';
import type { RecordDefinition } from './recordDefinition';

export const RECORD_TYPES = Object.values(RecordType);

export const RECORD_DEFINITIONS: Record<RecordType, RecordDefinition> = {
  articles,
  events,
  flights,
  quakes,
  yachts,
  'cruise-calls': cruiseCalls,
  beaches,
  'beach-ranks': beachRanks,
  cameras,
  'daily-info': dailyInfo,
  weather,
  'radio-station': radioStation,
  'radio-shows': radioShows,
  'now-playing': nowPlaying,
  'podcast-episodes': podcastEpisodes,
};

export function getRecordPath(type: RecordType, id: string): string {
  return `/records/${type}/edit/${id}`;
}
