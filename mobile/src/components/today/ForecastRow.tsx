import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  formatTemperature,
  parseWeatherCondition,
  type ScaledForecastDay,
} from '../../domain/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { WeatherIcon } from './WeatherIcon';

// Five columns share one row.
const MAX_TEXT_SCALE = 1.5;
const DAY_WIDTH = 56;
const TEMPERATURE_WIDTH = 30;

interface ForecastRowProps {
  day: ScaledForecastDay;
  isToday: boolean;
}

export function ForecastRow({ day, isToday }: ForecastRowProps): ReactElement {
  const { t } = useTranslation('today');
  const { formatDate } = useFormatter();
  const { colors } = useTheme();
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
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
      <View style={{ minWidth: DAY_WIDTH * textScale }}>
        <AppText variant="smallTitle" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {isToday ? t('weather.today') : formatDate(day.date, 'weekdayShort')}
        </AppText>
      </View>
      <WeatherIcon icon={day.icon} size={22} />
      <View className="items-end" style={{ minWidth: TEMPERATURE_WIDTH * textScale }}>
        <AppText
          variant="caption"
          color="secondary"
          isTabular
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {low}
        </AppText>
      </View>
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
      <View className="items-end" style={{ minWidth: TEMPERATURE_WIDTH * textScale }}>
        <AppText variant="smallTitle" isTabular maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {high}
        </AppText>
      </View>
    </View>
  );
}
