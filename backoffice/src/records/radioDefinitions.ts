import { Mic, Music, Podcast, RadioTower } from 'lucide-react';

import * as client from '../api/generated/client';
import * as schemas from '../api/generated/requestSchemas';
import { defineRecord } from './recordDefinition';

export const radioStation = defineRecord<client.RadioStationDraft>({
  icon: RadioTower,
  schema: schemas.createRadioStationRecordBody,
  fields: { name: 'wideText', streamUrl: 'mediaUrl', imageUrl: 'image' },
  columns: ['name', 'streamUrl'],
  isSingleton: true,
  listRecords: client.listRadioStationRecords,
  getRecord: client.getRadioStationRecord,
  createRecord: client.createRadioStationRecord,
  updateRecord: client.updateRadioStationRecord,
  deleteRecord: client.deleteRadioStationRecord,
});

export const radioShows = defineRecord<client.RadioShowDraft>({
  icon: Mic,
  schema: schemas.createRadioShowRecordBody,
  fields: { title: 'wideText', host: 'text', day: 'weekday', start: 'time', end: 'time' },
  columns: ['title', 'host', 'day', 'start', 'end'],
  listRecords: client.listRadioShowRecords,
  getRecord: client.getRadioShowRecord,
  createRecord: client.createRadioShowRecord,
  updateRecord: client.updateRadioShowRecord,
  deleteRecord: client.deleteRadioShowRecord,
});

export const nowPlaying = defineRecord<client.NowPlayingDraft>({
  icon: Music,
  schema: schemas.createNowPlayingRecordBody,
  fields: { title: 'text', artist: 'text' },
  columns: ['title', 'artist'],
  isSingleton: true,
  listRecords: client.listNowPlayingRecords,
  getRecord: client.getNowPlayingRecord,
  createRecord: client.createNowPlayingRecord,
  updateRecord: client.updateNowPlayingRecord,
  deleteRecord: client.deleteNowPlayingRecord,
});

export const podcastEpisodes = defineRecord<client.PodcastEpisodeDraft>({
  icon: Podcast,
  schema: schemas.createPodcastEpisodeRecordBody,
  fields: {
    title: 'wideText',
    showTitle: 'wideText',
    audioUrl: 'mediaUrl',
    publishedAt: 'dateTime',
    durationSec: 'integer',
    imageUrl: 'image',
  },
  columns: ['title', 'showTitle', 'publishedAt'],
  defaultsToNow: ['publishedAt'],
  listRecords: client.listPodcastEpisodeRecords,
  getRecord: client.getPodcastEpisodeRecord,
  createRecord: client.createPodcastEpisodeRecord,
  updateRecord: client.updatePodcastEpisodeRecord,
  deleteRecord: client.deletePodcastEpisodeRecord,
});
