import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useDailyInfo } from '../../hooks/useDailyInfo';
import { useWeather } from '../../hooks/useWeather';
import { QueryState } from '../query/QueryState';
import { CurrentWeather } from '../today/CurrentWeather';
import { RowGroup } from '../ui/RowGroup';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { useIsNarrow } from '../ui/useIsNarrow';
import { NameDaysSummary } from './NameDaysSummary';
import { WordSummary } from './WordSummary';

function StripRow({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();

  return (
    <Pressable
      role="button"
      className="min-h-11 flex-row items-center gap-2 px-4 py-3 active:bg-muted"
      onPress={() => navigation.navigate('Today')}
    >
      {children}
    </Pressable>
  );
}

export function TodayStrip(): ReactElement {
  const { t } = useTranslation('today');
  const weather = useWeather();
  const daily = useDailyInfo();
  const areNamesBesideWeather = !useIsNarrow() && Boolean(weather.data);
  const nameDays = daily.data?.nameDays.length ? (
    <NameDaysSummary dailyInfo={daily.data} isBesideWeather={areNamesBesideWeather} />
  ) : null;

  return (
    <RowGroup>
      <QueryState
        variant="inline"
        resource={weather}
        errorTitle={t('weather.loadFailed')}
        empty={{ icon: 'partly-sunny-outline', title: t('weather.empty') }}
        skeleton={
          <SkeletonGroup className="flex-row items-center gap-3 px-4 py-3">
            <Skeleton className="h-10 w-10 rounded-full" />
            <Skeleton className="h-5 w-2/5 rounded-full" />
          </SkeletonGroup>
        }
      >
        {(currentWeather) => (
          <StripRow>
            <CurrentWeather weather={currentWeather} />
            {areNamesBesideWeather && nameDays}
          </StripRow>
        )}
      </QueryState>
      {!areNamesBesideWeather && nameDays && <StripRow>{nameDays}</StripRow>}
      <QueryState
        variant="inline"
        resource={daily}
        errorTitle={t('daily.loadFailed')}
        empty={{ icon: 'today-outline', title: t('daily.empty') }}
        skeleton={
          <SkeletonGroup className="p-4">
            <Skeleton className="h-3 w-3/4 rounded-full" />
          </SkeletonGroup>
        }
      >
        {(dailyInfo) => (
          <StripRow>
            <WordSummary dailyInfo={dailyInfo} />
          </StripRow>
        )}
      </QueryState>
    </RowGroup>
  );
}
