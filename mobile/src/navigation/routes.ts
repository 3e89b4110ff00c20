import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const LIVE_SEGMENTS = ['flights', 'earthquakes', 'vessels'] as const;
export type LiveSegment = (typeof LIVE_SEGMENTS)[number];

export const VESSEL_TABS = ['yachts', 'cruise'] as const;
export type VesselTab = (typeof VESSEL_TABS)[number];

export type TabParamList = {
  Home: undefined;
  News: undefined;
  Live: { segment?: LiveSegment; vesselTab?: VesselTab } | undefined;
  Events: undefined;
  Radio: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Article: { id: string };
  SavedArticles: undefined;
  Search: undefined;
  Quake: { id: string };
  EarthquakeSafety: undefined;
  Event: { id: string };
  Reminders: undefined;
  RadioSchedule: undefined;
  Podcast: { id: string };
  Player: undefined;
  Beaches: undefined;
  Beach: { id: string };
  BeachMap: { id: string };
  Cameras: undefined;
  Camera: { id: string };
  Today: undefined;
  WordArchive: { query?: string } | undefined;
  Settings: undefined;
  Credits: undefined;
  Notices: undefined;
  RecentAlerts: undefined;
  NotFound: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation() by declaration merging.
    interface RootParamList extends StackParamList {}
  }
}
