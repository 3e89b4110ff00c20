/** Valid records with unique ids, dated from the real clock, for publishing to a running stack. */
import { randomUUID } from 'node:crypto';

import { addDays, addHours, addSeconds, startOfMinute, subMinutes } from 'date-fns';

import type { RecordByType } from './records';

type Builder<Type extends keyof RecordByType> = (
  overrides?: Partial<RecordByType[Type]>,
) => RecordByType[Type];

export const buildArticle: Builder<'articles'> = (overrides) => ({
  id: randomUUID(),
  title: 'Ferries stay in port as winds reach 9 Beaufort',
  excerpt: 'No ship will leave Poros, Sami or Pessada until the wind drops.',
  bodyHtml:
    '<p>No ship will leave Poros, Sami or Pessada until the wind drops.</p><p>The port authority will review the ban in six hours, and tickets remain valid.</p>',
  imageUrl: null,
  category: 'Local',
  author: 'News desk',
  publishedAt: new Date().toISOString(),
  priority: 0,
  isBreaking: false,
  url: 'https://example.com/news/ferries-stay-in-port',
  ...overrides,
});

export const buildFlight: Builder<'flights'> = (overrides) => ({
  id: randomUUID(),
  flightNo: 'XY290',
  airline: 'Aero',
  origin: 'Heraklion',
  scheduledAt: addSeconds(new Date(), 90).toISOString(),
  estimatedAt: null,
  status: 'scheduled',
  isPrivateJet: false,
  ...overrides,
});

export const buildQuake: Builder<'quakes'> = (overrides) => ({
  id: randomUUID(),
  magnitude: 2.5,
  lat: 38.25,
  lon: 20.28,
  depthKm: 11,
  place: 'West of Petani',
  occurredAt: subMinutes(new Date(), 1).toISOString(),
  ...overrides,
});

export const buildCruiseCall: Builder<'cruise-calls'> = (overrides) => ({
  id: randomUUID(),
  ship: 'Adriatic Pearl',
  photoUrl: null,
  line: 'Meridian Line',
  capacity: 2100,
  arriveAt: addHours(new Date(), 3).toISOString(),
  departAt: addHours(new Date(), 11).toISOString(),
  ...overrides,
});

export const buildEvent: Builder<'events'> = (overrides) => ({
  id: randomUUID(),
  title: 'Antigone, by Sophocles',
  category: 'theatre',
  venue: 'Kefalos Theatre, Argostoli',
  startsAt: addDays(startOfMinute(new Date()), 3).toISOString(),
  isAllDay: false,
  description: 'A touring company from Patras gives one performance, with English surtitles.',
  posterUrl: null,
  priceText: '€15',
  createdAt: new Date().toISOString(),
  ...overrides,
});
