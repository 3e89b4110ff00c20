import * as builders from './builders';
import { createFakeApi, type FakeApi } from './fakeApi';

/** The time at which the builders' default records are current. */
export const POPULATED_API_TIME = new Date('2027-06-29T07:30:00Z');

/** An API with content for every screen. Each detail screen has a record with the id `1`. */
export function createPopulatedApi(): FakeApi {
  const article = builders.buildArticle({ id: '1' });
  const quake = builders.buildQuake({ id: '1' });
  const event = builders.buildEvent({ id: '1' });

  return createFakeApi({
    '/articles': [article, builders.buildArticle(), builders.buildArticle()],
    '/articles/1': article,
    '/article-categories': [article.category],
    '/flights': [builders.buildFlight(), builders.buildFlight({ isPrivateJet: true })],
    '/quakes': [quake],
    '/quakes/1': quake,
    '/yachts': [builders.buildYacht()],
    '/cruise': [builders.buildCruiseCall()],
    '/events': [event],
    '/events/1': event,
    '/beaches/top': [
      builders.buildBeachRank({ beachId: '1', lat: 38.34, lon: 20.54 }),
      builders.buildBeachRank({ rank: 2 }),
    ],
    '/cameras': [builders.buildCamera({ id: '1' }), builders.buildCamera()],
    '/radio/station': builders.buildRadioStation(),
    '/radio/schedule': [builders.buildRadioShow()],
    '/radio/now': builders.buildNowPlaying(),
    '/podcasts': [builders.buildPodcast({ id: '1' })],
    '/podcasts/1/episodes': [builders.buildPodcastEpisode()],
    '/daily': builders.buildDailyInfo(),
    '/daily/archive': [builders.buildDailyInfo({ date: '2027-06-28' })],
    '/weather': builders.buildWeather({
      forecast: [{ date: '2027-06-29', minC: 21, maxC: 30, icon: 'clear' }],
    }),
    '/alerts': [builders.buildAlert()],
  });
}
