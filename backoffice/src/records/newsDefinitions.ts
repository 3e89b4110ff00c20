import { CalendarDays, Newspaper } from 'lucide-react';

import * as client from '../api/generated/client';
import * as schemas from '../api/generated/requestSchemas';
import { defineRecord } from './recordDefinition';

export const articles = defineRecord<client.ArticleDraft>({
  icon: Newspaper,
  schema: schemas.createArticleRecordBody,
  fields: {
    title: 'wideText',
    excerpt: 'longText',
    bodyHtml: 'richText',
    imageUrl: 'image',
    category: 'text',
    author: 'text',
    publishedAt: 'dateTime',
    url: 'url',
  },
  columns: ['title', 'category', 'publishedAt'],
  defaultsToNow: ['publishedAt'],
  listRecords: client.listArticleRecords,
  getRecord: client.getArticleRecord,
  createRecord: client.createArticleRecord,
  updateRecord: client.updateArticleRecord,
  deleteRecord: client.deleteArticleRecord,
});

export const events = defineRecord<client.EventDraft>({
  icon: CalendarDays,
  schema: schemas.createEventRecordBody,
  fields: {
    title: 'wideText',
    category: 'eventCategory',
    venue: 'text',
    startsAt: 'dateTime',
    priceText: 'text',
    isAllDay: 'boolean',
    description: 'longText',
    posterUrl: 'image',
  },
  columns: ['title', 'category', 'venue', 'startsAt'],
  listRecords: client.listEventRecords,
  getRecord: client.getEventRecord,
  createRecord: client.createEventRecord,
  updateRecord: client.updateEventRecord,
  deleteRecord: client.deleteEventRecord,
});
