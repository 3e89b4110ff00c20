import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatTemperature,
  parseWeatherCondition,
  type ScaledForecastDay,
} from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { WeatherIcon } from './WeatherIcon';

interface ForecastRowProps {
  day: ScaledForecastDay;
  isToday: boolean;
}

export function ForecastRow({ day, isToday }: ForecastRowProps): ReactElement {
  const { t } = useTranslation('today');
  const { formatDate } = useFormatter();
  const { colors } = useTheme();
  const low = formatTemperature(day.minC);
  const high = formatTemperature(day.maxC);
  const label = t('weather.forecastDay', {
    day: formatDate(day.date, 'weekday'),
    condition: t(`weather.conditions.${parseWeatherCondition(day.icon)}`),
    low,
    high,
  });

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      className="min-h-11 flex-row items-center gap-2 px-4"
    >
      <AppText variant="smallTitle" className="min-w-14">
        {isToday ? t('weather.today') : formatDate(day.date, 'weekdayShort')}
      </AppText>
      <WeatherIcon icon={day.icon} size={22} />
      <AppText variant="caption" color="secondary" isTabular className="min-w-8 text-right">
        {low}
      </AppText>
      <View className="mx-1 h-1.5 flex-1 rounded-full bg-muted">
        <LinearGradient
          colors={[colors.primarySoft, colors.warningSolid]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={{
            height: '100%',
            borderRadius: 3,
            left: `${day.rangeStart * 100}%`,
            width: `${(day.rangeEnd - day.rangeStart) * 100}%`,
          }}
        />
      </View>
      <AppText variant="smallTitle" isTabular className="min-w-7 text-right">
        {high}
      </AppText>
    </View>
  );
}
