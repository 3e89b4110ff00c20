import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { LINK_PREFIX } from '../config/links';
import { LIVE_SEGMENTS, VESSEL_TABS, type StackParamList } from './routes';

const CRUISE_PATH = /^\/?cruise\/?(\?.*)?$/;

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    // Puts the tabs below a linked screen on a cold start, so that it has a way back.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          News: 'news',
          Live: {
            path: 'live/:segment?',
            parse: {
              segment: (text: string) => LIVE_SEGMENTS.find((segment) => segment === text),
              vesselTab: (text: string) => VESSEL_TABS.find((vesselTab) => vesselTab === text),
            },
          },
          Events: 'events',
          Radio: 'radio',
        },
      },
      Article: 'articles/:id',
      SavedArticles: 'saved',
      Search: 'search',
      Quake: 'quakes/:id',
      EarthquakeSafety: 'earthquake-safety',
      Event: 'events/:id',
      Reminders: 'reminders',
      RadioSchedule: 'radio/schedule',
      Podcast: 'podcasts/:id',
      Player: 'player',
      Beaches: 'beaches',
      Beach: 'beaches/:id',
      BeachMap: 'beaches/:id/map',
      Cameras: 'cameras',
      Camera: 'cameras/:id',
      Today: 'today',
      WordArchive: 'words',
      Settings: 'settings',
      Credits: 'credits',
      Notices: 'notices',
      RecentAlerts: 'alerts',
      NotFound: '*',
    },
  },
  getStateFromPath: (path, config) =>
    getStateFromPath(path.replace(CRUISE_PATH, '/live/vessels?vesselTab=cruise'), config),
};
