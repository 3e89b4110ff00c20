import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Weather } from '../../api/generated/models';
import { getIslandTime } from '../../domain/islandTime';
import { formatTemperature, parseWeatherCondition } from '../../domain/weather';
import { useNow } from '../../hooks/useClock';
import { useDateUnlessToday } from '../../hooks/useDateUnlessToday';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { WeatherIcon } from './WeatherIcon';

// The sun is down between these island times in every season.
const NIGHT_START = '21:00';
const NIGHT_END = '06:00';

interface CurrentWeatherProps {
  weather: Weather;
  isLarge?: boolean;
}

export function CurrentWeather({ weather, isLarge = false }: CurrentWeatherProps): ReactElement {
  const { t } = useTranslation('today');
  const date = useDateUnlessToday(weather.date);
  const time = getIslandTime(useNow());
  const condition = parseWeatherCondition(weather.icon);
  const isClearNight = condition === 'clear' && (time >= NIGHT_START || time < NIGHT_END);
  const iconSize = isLarge ? 48 : 36;

  return (
    <View className="shrink flex-row items-center gap-2.5">
      {isClearNight ? (
        <Icon name="moon" color="primarySoft" size={iconSize} />
      ) : (
        <WeatherIcon icon={weather.icon} size={iconSize} />
      )}
      <AppText variant={isLarge ? 'display' : 'title'} isTabular>
        {formatTemperature(weather.tempC)}
      </AppText>
      <View className={isLarge ? 'flex-1 items-end' : 'shrink'}>
        <AppText variant="caption" color="secondary">
          {t(isClearNight ? 'weather.clearNight' : `weather.conditions.${condition}`)}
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
