import type { StackParamList, TabParamList } from '@fanari/mobile/src/navigation/routes';
import { expect, type Page } from '@playwright/test';

import * as actions from './screenActions';

const RENDER_ERROR_TITLE = /Something went wrong|Κάτι πήγε στραβά/;

export const DATA_STATES = ['loaded', 'loading', 'empty', 'failed', 'offline'] as const;
export type DataState = (typeof DATA_STATES)[number];

export interface AppScreen {
  name: string;
  path: string;
  /** Defaults to every state. */
  states?: DataState[];
  /** Leads from `path` to a screen that has no link, or that needs data on the device. */
  interact?: (page: Page) => Promise<void>;
  /** Has different content below the first viewport. */
  isLong?: boolean;
}

type RouteName = Exclude<keyof StackParamList | keyof TabParamList, 'Tabs'>;

/** Keyed by route, so that a new route fails the type check until it is listed. */
const SCREENS_BY_ROUTE: Record<RouteName, AppScreen[]> = {
  Home: [{ name: 'home', path: '/', isLong: true }],
  News: [{ name: 'news', path: '/news' }],
  Article: [{ name: 'article', path: '/articles/turtle-nests', isLong: true }],
  SavedArticles: [
    { name: 'saved', path: '/saved', states: ['empty'] },
    { name: 'saved', path: '/news', states: ['loaded', 'offline'], interact: actions.saveArticles },
  ],
  Search: [
    { name: 'search-intro', path: '/search', states: ['loaded'] },
    { name: 'search', path: '/search', states: ['loaded', 'empty'], interact: actions.enterQuery },
  ],
  Live: [
    { name: 'flights', path: '/live/flights' },
    { name: 'earthquakes', path: '/live/earthquakes', isLong: true },
    { name: 'yachts', path: '/live/vessels' },
    { name: 'cruise', path: '/cruise' },
  ],
  Quake: [{ name: 'quake', path: '/quakes/quake-2' }],
  EarthquakeSafety: [
    { name: 'safety', path: '/earthquake-safety', states: ['loaded'], isLong: true },
  ],
  Events: [
    { name: 'events', path: '/events' },
    { name: 'categories', path: '/events', states: ['loaded'], interact: actions.openCategories },
  ],
  Event: [{ name: 'event', path: '/events/the-birds' }],
  Reminders: [
    { name: 'reminders', path: '/reminders', states: ['empty'] },
    {
      name: 'reminders',
      path: '/events/the-birds',
      states: ['loaded', 'offline'],
      interact: actions.setReminder,
    },
  ],
  Beaches: [{ name: 'beaches', path: '/beaches' }],
  Beach: [{ name: 'beach', path: '/beaches/myrtos', isLong: true }],
  BeachMap: [{ name: 'beach-map', path: '/beaches/myrtos/map' }],
  Cameras: [{ name: 'cameras', path: '/cameras' }],
  Camera: [
    { name: 'camera', path: '/cameras/myrtos' },
    { name: 'camera-offline', path: '/cameras/skala', states: ['loaded'] },
  ],
  Today: [{ name: 'today', path: '/today', isLong: true }],
  WordArchive: [{ name: 'words', path: '/words' }],
  RecentAlerts: [{ name: 'alerts', path: '/alerts' }],
  Settings: [
    { name: 'settings', path: '/settings', states: ['loaded'], isLong: true },
    { name: 'language', path: '/settings', states: ['loaded'], interact: actions.openLanguages },
    { name: 'erase', path: '/settings', states: ['loaded'], interact: actions.openEraseDialog },
  ],
  Credits: [{ name: 'credits', path: '/credits', states: ['loaded'] }],
  Notices: [
    {
      name: 'notices',
      path: '/notices',
      states: ['loaded'],
      interact: actions.waitForEmbeddedPage,
    },
  ],
  NotFound: [{ name: 'not-found', path: '/unknown', states: ['loaded'] }],
  Radio: [
    { name: 'radio', path: '/radio' },
    { name: 'podcasts', path: '/radio', interact: actions.openPodcasts },
  ],
  RadioSchedule: [{ name: 'schedule', path: '/radio/schedule' }],
  Podcast: [{ name: 'podcast', path: actions.PODCAST_PATH }],
  Player: [
    { name: 'radio-player', path: '/player' },
    {
      name: 'episode-player',
      path: actions.PODCAST_PATH,
      states: ['loaded'],
      interact: actions.playEpisode,
    },
  ],
};

export function listScreens(state: DataState): AppScreen[] {
  return Object.values(SCREENS_BY_ROUTE)
    .flat()
    .filter(({ states }) => states?.includes(state) ?? true);
}

export async function openScreen(page: Page, screen: AppScreen, state: DataState): Promise<void> {
  // Unmounts the previous screen, which may have the same path and an open dialog.
  await actions.openPath(page, '/unknown');
  await actions.openPath(page, screen.path);
  await screen.interact?.(page);
  if (state !== 'loading') {
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  }
  await actions.waitForMedia(page);
  await expect(page.getByText(RENDER_ERROR_TITLE), screen.name).toHaveCount(0);
}
