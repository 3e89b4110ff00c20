import type { ReactElement } from 'react';

import { NextArrivalTile } from '../components/flights/NextArrivalTile';
import { Explore } from '../components/home/Explore';
import { HomeHeader } from '../components/home/HomeHeader';
import { HomeOfflineBanner } from '../components/home/HomeOfflineBanner';
import { TodayStrip } from '../components/home/TodayStrip';
import { TopBeach } from '../components/home/TopBeach';
import { TopStories } from '../components/home/TopStories';
import { LatestQuakeTile } from '../components/quakes/LatestQuakeTile';
import { Screen } from '../components/ui/Screen';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { TileRow } from '../components/ui/TileRow';
import { useRefreshScreen } from '../hooks/useRefreshScreen';

/** Each block loads its own resource, so one failed request leaves the others intact. */
export function HomeScreen(): ReactElement {
  const refreshScreen = useRefreshScreen();

  return (
    <Screen>
      <ScreenScrollView testID="home-content" onRefresh={refreshScreen}>
        <HomeHeader />
        <HomeOfflineBanner />
        <TodayStrip />
        <TileRow>
          <NextArrivalTile />
          <LatestQuakeTile />
        </TileRow>
        <TopStories />
        <TopBeach />
        <Explore />
      </ScreenScrollView>
    </Screen>
  );
}
