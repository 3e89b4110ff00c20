import { BookOpen, CloudSun, ListOrdered, Umbrella, Video } from 'lucide-react';

import * as client from '../api/generated/client';
import * as schemas from '../api/generated/requestSchemas';
import { defineRecord } from './recordDefinition';

export const beaches = defineRecord<client.BeachDraft>({
  icon: Umbrella,
  schema: schemas.createBeachRecordBody,
  fields: {
    name: 'text',
    area: 'text',
    description: 'longText',
    photoUrl: 'image',
    lat: 'decimal',
    lon: 'decimal',
  },
  columns: ['name', 'area'],
  listRecords: client.listBeachRecords,
  getRecord: client.getBeachRecord,
  createRecord: client.createBeachRecord,
  updateRecord: client.updateBeachRecord,
  deleteRecord: client.deleteBeachRecord,
});

export const beachRanks = defineRecord<client.BeachRankDraft>({
  icon: ListOrdered,
  schema: schemas.createBeachRankRecordBody,
  fields: {
    date: 'date',
    rank: 'integer',
    beachId: 'beach',
    reason: 'wideText',
    name: 'text',
    area: 'text',
    description: 'longText',
    photoUrl: 'image',
    lat: 'decimal',
    lon: 'decimal',
  },
  columns: ['name', 'date', 'rank', 'reason'],
  defaultsToNow: ['date'],
  listRecords: client.listBeachRankRecords,
  getRecord: client.getBeachRankRecord,
  createRecord: client.createBeachRankRecord,
  updateRecord: client.updateBeachRankRecord,
  deleteRecord: client.deleteBeachRankRecord,
});

export const cameras = defineRecord<client.CameraDraft>({
  icon: Video,
  schema: schemas.createCameraRecordBody,
  fields: { name: 'wideText', streamUrl: 'mediaUrl', thumbUrl: 'image', online: 'boolean' },
  columns: ['name', 'streamUrl'],
  initialValues: { online: true },
  listRecords: client.listCameraRecords,
  getRecord: client.getCameraRecord,
  createRecord: client.createCameraRecord,
  updateRecord: client.updateCameraRecord,
  deleteRecord: client.deleteCameraRecord,
});

export const dailyInfo = defineRecord<client.DailyInfoDraft>({
  icon: BookOpen,
  schema: schemas.createDailyInfoRecordBody,
  fields: {
    date: 'date',
    word: 'text',
    meaning: 'wideText',
    example: 'wideText',
    nameDays: 'names',
  },
  columns: ['date', 'word', 'meaning', 'nameDays'],
  defaultsToNow: ['date'],
  listRecords: client.listDailyInfoRecords,
  getRecord: client.getDailyInfoRecord,
  createRecord: client.createDailyInfoRecord,
  updateRecord: client.updateDailyInfoRecord,
  deleteRecord: client.deleteDailyInfoRecord,
});

export const weather = defineRecord<client.WeatherDraft>({
  icon: CloudSun,
  schema: schemas.createWeatherRecordBody,
  fields: {
    date: 'date',
    icon: 'weatherIcon',
    tempC: 'decimal',
    windBft: 'integer',
    forecast: 'forecast',
  },
  columns: ['date', 'icon', 'tempC', 'windBft'],
  defaultsToNow: ['date'],
  listRecords: client.listWeatherRecords,
  getRecord: client.getWeatherRecord,
  createRecord: client.createWeatherRecord,
  updateRecord: client.updateWeatherRecord,
  deleteRecord: client.deleteWeatherRecord,
});
