import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Weather } from '../../api/generated/models';
import type { Resource } from '../../api/resource';
import { scaleForecast } from '../../domain/weather';
import { useIslandDate } from '../../hooks/useClock';
import { QueryState } from '../query/QueryState';
import { RowGroup } from '../ui/RowGroup';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { CurrentWeather } from './CurrentWeather';
import { ForecastRow } from './ForecastRow';

export function WeatherSection({ resource }: { resource: Resource<Weather | null> }): ReactElement {
  const { t } = useTranslation('today');
  const today = useIslandDate();

  return (
    <QueryState
      variant="block"
      resource={resource}
      errorTitle={t('weather.loadFailed')}
      empty={{ icon: 'partly-sunny-outline', title: t('weather.empty') }}
      skeleton={
        <SkeletonGroup>
          <Skeleton className="h-52 rounded-3xl" />
        </SkeletonGroup>
      }
    >
      {(weather) => (
        <RowGroup>
          <View className="p-4">
            <CurrentWeather weather={weather} isLarge />
          </View>
          {scaleForecast(weather.forecast, today).map((day) => (
            <ForecastRow key={day.date} day={day} isToday={day.date === today} />
          ))}
        </RowGroup>
      )}
    </QueryState>
  );
}
