import { Activity, PlaneLanding, Sailboat, Ship } from 'lucide-react';

import * as client from '../api/generated/client';
import * as schemas from '../api/generated/requestSchemas';
import { defineRecord } from './recordDefinition';

export const flights = defineRecord<client.FlightDraft>({
  icon: PlaneLanding,
  schema: schemas.createFlightRecordBody,
  fields: {
    flightNo: 'text',
    airline: 'text',
    origin: 'text',
    status: 'flightStatus',
    scheduledAt: 'dateTime',
    estimatedAt: 'dateTime',
    isPrivateJet: 'boolean',
  },
  columns: ['flightNo', 'origin', 'scheduledAt', 'status'],
  listRecords: client.listFlightRecords,
  getRecord: client.getFlightRecord,
  createRecord: client.createFlightRecord,
  updateRecord: client.updateFlightRecord,
  deleteRecord: client.deleteFlightRecord,
});

export const quakes = defineRecord<client.QuakeDraft>({
  icon: Activity,
  schema: schemas.createQuakeRecordBody,
  fields: {
    place: 'wideText',
    magnitude: 'decimal',
    depthKm: 'decimal',
    lat: 'decimal',
    lon: 'decimal',
    occurredAt: 'dateTime',
  },
  columns: ['place', 'magnitude', 'depthKm', 'occurredAt'],
  defaultsToNow: ['occurredAt'],
  listRecords: client.listQuakeRecords,
  getRecord: client.getQuakeRecord,
  createRecord: client.createQuakeRecord,
  updateRecord: client.updateQuakeRecord,
  deleteRecord: client.deleteQuakeRecord,
});

export const yachts = defineRecord<client.YachtDraft>({
  icon: Sailboat,
  schema: schemas.createYachtRecordBody,
  fields: {
    name: 'wideText',
    lengthM: 'decimal',
    flag: 'text',
    area: 'text',
    seenAt: 'dateTime',
    photoUrl: 'image',
  },
  columns: ['name', 'lengthM', 'area', 'seenAt'],
  defaultsToNow: ['seenAt'],
  listRecords: client.listYachtRecords,
  getRecord: client.getYachtRecord,
  createRecord: client.createYachtRecord,
  updateRecord: client.updateYachtRecord,
  deleteRecord: client.deleteYachtRecord,
});

export const cruiseCalls = defineRecord<client.CruiseCallDraft>({
  icon: Ship,
  schema: schemas.createCruiseCallRecordBody,
  fields: {
    ship: 'wideText',
    line: 'text',
    capacity: 'integer',
    arriveAt: 'dateTime',
    departAt: 'dateTime',
    photoUrl: 'image',
  },
  columns: ['ship', 'arriveAt', 'departAt', 'capacity'],
  listRecords: client.listCruiseCallRecords,
  getRecord: client.getCruiseCallRecord,
  createRecord: client.createCruiseCallRecord,
  updateRecord: client.updateCruiseCallRecord,
  deleteRecord: client.deleteCruiseCallRecord,
});
