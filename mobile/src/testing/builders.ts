import type * as models from '../api/generated/models';
import { createSavedArticle, type SavedArticle } from '../domain/savedArticle';

/** Each built record gets the next `index`, so that ids are unique without being stated. */
function defineBuilder<Item>(buildDefaults: (index: number) => Item) {
  let index = 0;
  return (overrides: Partial<Item> = {}): Item => {
    index += 1;
    return { ...buildDefaults(index), ...overrides };
  };
}

export const buildArticle = defineBuilder<models.Article>((index) => ({
  id: `article-${index}`,
  title: `Story ${index}`,
  excerpt: 'A short summary.',
  bodyHtml: '<p>The full story.</p>',
  imageUrl: `https://example.com/story-${index}.webp`,
  category: 'Local',
  author: 'News desk',
  publishedAt: '2027-06-29T07:00:00Z',
  priority: 0,
  url: `https://example.com/story-${index}`,
  isBreaking: false,
}));

export const buildFlight = defineBuilder<models.Flight>((index) => ({
  id: `flight-${index}`,
  flightNo: `XY${index}`,
  airline: 'Aero',
  origin: 'Athens',
  scheduledAt: '2027-06-29T10:05:00Z',
  estimatedAt: null,
  status: 'scheduled',
  isPrivateJet: false,
}));

export const buildQuake = defineBuilder<models.Quake>((index) => ({
  id: `quake-${index}`,
  magnitude: 2.1,
  lat: 38.2,
  lon: 20.3,
  depthKm: 9,
  place: 'Off Paliki',
  occurredAt: '2027-06-29T07:00:00Z',
}));

export const buildYacht = defineBuilder<models.Yacht>((index) => ({
  id: `yacht-${index}`,
  name: `Yacht ${index}`,
  photoUrl: null,
  lengthM: 60,
  flag: 'Malta',
  area: 'Fiskardo',
  seenAt: '2027-06-29T07:00:00Z',
}));

export const buildCruiseCall = defineBuilder<models.CruiseCall>((index) => ({
  id: `call-${index}`,
  ship: `Ship ${index}`,
  photoUrl: null,
  line: 'Meridian Line',
  capacity: 2500,
  arriveAt: '2027-06-29T05:00:00Z',
  departAt: '2027-06-29T14:00:00Z',
}));

export const buildEvent = defineBuilder<models.Event>((index) => ({
  id: `event-${index}`,
  title: `Event ${index}`,
  category: 'concert',
  venue: 'Kefalos Theatre',
  startsAt: '2027-07-02T18:00:00Z',
  description: 'An evening by the sea.',
  posterUrl: null,
  priceText: null,
  createdAt: '2027-06-20T07:00:00Z',
  isAllDay: false,
}));

export const buildBeachRank = defineBuilder<models.BeachRank>((index) => ({
  date: '2027-06-29',
  rank: 1,
  beachId: `beach-${index}`,
  name: `Beach ${index}`,
  area: 'Pylaros',
  photoUrl: null,
  reason: 'Calm water',
  description: null,
  lat: null,
  lon: null,
  updatedAt: null,
}));

export const buildCamera = defineBuilder<models.Camera>((index) => ({
  id: `camera-${index}`,
  name: `Camera ${index}`,
  thumbUrl: null,
  streamUrl: `https://example.com/camera-${index}.m3u8`,
  online: true,
}));

export const buildRadioShow = defineBuilder<models.RadioShow>((index) => ({
  id: `show-${index}`,
  title: `Show ${index}`,
  host: 'Eleni',
  day: 2,
  start: '09:00',
  end: '12:00',
}));

export const buildNowPlaying = defineBuilder<models.NowPlaying>(() => ({
  title: 'Harbour Lights',
  artist: null,
  updatedAt: '2027-06-29T07:00:00Z',
}));

export const buildRadioStation = defineBuilder<models.RadioStation>(() => ({
  name: 'Fanari Radio',
  streamUrl: 'https://example.com/stream',
  imageUrl: null,
}));

export const buildPodcast = defineBuilder<models.Podcast>((index) => ({
  id: `podcast-${index}`,
  title: `Podcast ${index}`,
  imageUrl: null,
  episodeCount: 1,
}));

export const buildPodcastEpisode = defineBuilder<models.PodcastEpisode>((index) => ({
  id: `episode-${index}`,
  showTitle: 'Island Voices',
  title: `Episode ${index}`,
  audioUrl: `https://example.com/episode-${index}.mp3`,
  durationSec: 1800,
  publishedAt: '2027-06-29T07:00:00Z',
  imageUrl: null,
}));

export const buildDailyInfo = defineBuilder<models.DailyInfo>(() => ({
  date: '2027-06-29',
  nameDays: ['Petros', 'Pavlos'],
  word: 'αμόντε',
  meaning: 'in vain',
  example: 'Πήγε αμόντε ο κόπος.',
}));

export const buildWeather = defineBuilder<models.Weather>(() => ({
  date: '2027-06-29',
  tempC: 29,
  icon: 'clear',
  windBft: 4,
  forecast: [],
}));

export const buildAlert = defineBuilder<models.Alert>((index) => ({
  id: `alert-${index}`,
  topic: 'breaking',
  title: `Alert ${index}`,
  body: 'The details.',
  path: '/news',
  createdAt: '2027-06-29T07:00:00Z',
}));

export const buildSavedArticle = defineBuilder<SavedArticle>(() =>
  createSavedArticle(buildArticle(), new Date('2027-06-29T07:10:00Z')),
);
