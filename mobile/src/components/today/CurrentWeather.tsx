import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Weather } from '../../api/generated/models';
import { formatTemperature, parseWeatherCondition } from '../../domain/weather';
import { useDateUnlessToday } from '../../hooks/useDateUnlessToday';
import { AppText } from '../ui/AppText';
import { WeatherIcon } from './WeatherIcon';

interface CurrentWeatherProps {
  weather: Weather;
  isLarge?: boolean;
}

export function CurrentWeather({ weather, isLarge = false }: CurrentWeatherProps): ReactElement {
  const { t } = useTranslation('today');
  const date = useDateUnlessToday(weather.date);

  return (
    <View className="shrink flex-row items-center gap-2.5">
      <WeatherIcon icon={weather.icon} size={isLarge ? 48 : 36} />
      <AppText variant={isLarge ? 'display' : 'title'} isTabular>
        {formatTemperature(weather.tempC)}
      </AppText>
      <View className={isLarge ? 'flex-1 items-end' : 'shrink'}>
        <AppText variant="caption" color="secondary">
          {t(`weather.conditions.${parseWeatherCondition(weather.icon)}`)}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t('weather.wind', { force: weather.windBft })}
        </AppText>
        {date && (
          <AppText variant="caption" weight="semibold" color="warningText">
            {t('weather.asOf', { date })}
          </AppText>
        )}
      </View>
    </View>
  );
}
