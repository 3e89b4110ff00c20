import type {
  Article,
  BeachRank,
  Camera,
  CruiseCall,
  DailyInfo,
  Event,
  Flight,
  NowPlaying,
  PodcastEpisode,
  Quake,
  RadioShow,
  RadioStation,
  Weather,
  Yacht,
} from '@fanari/mobile/src/api/generated/models';
import { z } from 'zod';

export interface RecordByType {
  articles: Article;
  flights: Flight;
  quakes: Quake;
  yachts: Yacht;
  'cruise-calls': CruiseCall;
  events: Event;
  beaches: { id: string } & Pick<
    BeachRank,
    'name' | 'area' | 'photoUrl' | 'description' | 'lat' | 'lon'
  >;
  'beach-ranks': BeachRank;
  cameras: Camera;
  'radio-station': RadioStation;
  'radio-shows': RadioShow;
  'now-playing': NowPlaying;
  'podcast-episodes': PodcastEpisode;
  'daily-info': DailyInfo;
  weather: Weather;
}

export type RecordType = keyof RecordByType;

/** The fields that identify a record. A type without any has a single record. */
const KEY_FIELDS: Record<RecordType, string[]> = {
  articles: ['id'],
  flights: ['id'],
  quakes: ['id'],
  yachts: ['id'],
  'cruise-calls': ['id'],
  events: ['id'],
  beaches: ['id'],
  'beach-ranks': ['date', 'rank'],
  cameras: ['id'],
  'radio-station': [],
  'radio-shows': ['id'],
  'now-playing': [],
  'podcast-episodes': ['id'],
  'daily-info': ['date'],
  weather: ['date'],
};

export const RECORD_TYPES = Object.keys(KEY_FIELDS) as RecordType[];
export const recordTypeSchema = z.enum(RECORD_TYPES);

export function getRecordKey(type: RecordType, record: object): string {
  return KEY_FIELDS[type].map((field) => Reflect.get(record, field)).join('_');
}
