import type { ReactElement } from 'react';

import { OfflineBanner } from '../components/query/OfflineBanner';
import { DailySection } from '../components/today/DailySection';
import { PastWordsSection } from '../components/today/PastWordsSection';
import { WeatherSection } from '../components/today/WeatherSection';
import { Screen } from '../components/ui/Screen';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { StackHeader } from '../components/ui/StackHeader';
import { useIsNarrow } from '../components/ui/useIsNarrow';
import { useIslandDate } from '../hooks/useClock';
import { useDailyArchive, useDailyInfo } from '../hooks/useDailyInfo';
import { useFormatter } from '../hooks/useFormatter';
import { useRefreshScreen } from '../hooks/useRefreshScreen';
import { useWeather } from '../hooks/useWeather';

export function TodayScreen(): ReactElement {
  const { formatDate } = useFormatter();
  const today = useIslandDate();
  const isNarrow = useIsNarrow();
  const refreshScreen = useRefreshScreen();
  const weather = useWeather();
  const dailyInfo = useDailyInfo();
  const archive = useDailyArchive();

  return (
    <Screen>
      <StackHeader title={formatDate(today, isNarrow ? 'weekdayDayMonth' : 'full')} />
      <OfflineBanner resources={[weather, dailyInfo, archive]} />
      <ScreenScrollView onRefresh={refreshScreen}>
        <WeatherSection resource={weather} />
        <DailySection resource={dailyInfo} />
        <PastWordsSection resource={archive} />
      </ScreenScrollView>
    </Screen>
  );
}
