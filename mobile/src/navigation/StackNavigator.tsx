import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ArticleScreen } from '../screens/ArticleScreen';
import { BeachesScreen } from '../screens/BeachesScreen';
import { BeachMapScreen } from '../screens/BeachMapScreen';
import { BeachScreen } from '../screens/BeachScreen';
import { CameraScreen } from '../screens/CameraScreen';
import { CamerasScreen } from '../screens/CamerasScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { EarthquakeSafetyScreen } from '../screens/EarthquakeSafetyScreen';
import { EventScreen } from '../screens/EventScreen';
import { NotFoundScreen } from '../screens/NotFoundScreen';
import { NoticesScreen } from '../screens/NoticesScreen';
import { PlayerScreen } from '../screens/PlayerScreen';
import { PodcastScreen } from '../screens/PodcastScreen';
import { QuakeScreen } from '../screens/QuakeScreen';
import { RadioScheduleScreen } from '../screens/RadioScheduleScreen';
import { RecentAlertsScreen } from '../screens/RecentAlertsScreen';
import { RemindersScreen } from '../screens/RemindersScreen';
import { SavedArticlesScreen } from '../screens/SavedArticlesScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { WordArchiveScreen } from '../screens/WordArchiveScreen';
import type { StackParamList } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

// From iOS 26 a swipe anywhere goes back by default, which conflicts with panning a map.
const MAP_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, orientation: 'portrait_up' }}
      screenLayout={({ route, children }) => (
        <ScreenErrorBoundary hasBackButton={route.name !== 'Tabs'}>{children}</ScreenErrorBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="SavedArticles" component={SavedArticlesScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Quake" component={QuakeScreen} options={MAP_SCREEN_OPTIONS} />
      <Stack.Screen name="EarthquakeSafety" component={EarthquakeSafetyScreen} />
      <Stack.Screen name="Event" component={EventScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="RadioSchedule" component={RadioScheduleScreen} />
      <Stack.Screen name="Podcast" component={PodcastScreen} />
      <Stack.Screen name="Beaches" component={BeachesScreen} />
      <Stack.Screen name="Beach" component={BeachScreen} />
      <Stack.Screen name="BeachMap" component={BeachMapScreen} options={MAP_SCREEN_OPTIONS} />
      <Stack.Screen name="Cameras" component={CamerasScreen} />
      <Stack.Screen name="Today" component={TodayScreen} />
      <Stack.Screen name="WordArchive" component={WordArchiveScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen name="Notices" component={NoticesScreen} />
      <Stack.Screen name="RecentAlerts" component={RecentAlertsScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
      <Stack.Screen
        name="Camera"
        component={CameraScreen}
        options={{ animation: 'fade', orientation: 'default' }}
      />
      {/* Not `presentation: 'modal'`: on iOS a native modal would cover toasts. */}
      <Stack.Screen
        name="Player"
        component={PlayerScreen}
        options={{ animation: 'slide_from_bottom', gestureDirection: 'vertical' }}
      />
    </Stack.Navigator>
  );
}
