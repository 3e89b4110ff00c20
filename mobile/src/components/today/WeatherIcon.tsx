import type { ReactElement } from 'react';

import { parseWeatherCondition, type WeatherCondition } from '../../domain/weather';
import type { ColorName } from '../../theme/colors';
import { Icon, type IconName } from '../ui/Icon';

const CONDITION_ICONS: Record<WeatherCondition, { name: IconName; color: ColorName }> = {
  clear: { name: 'sunny', color: 'warningSolid' },
  'partly-cloudy': { name: 'partly-sunny', color: 'warningSolid' },
  cloudy: { name: 'cloudy', color: 'secondary' },
  rain: { name: 'rainy', color: 'primaryText' },
  thunderstorm: { name: 'thunderstorm', color: 'accentText' },
  snow: { name: 'snow', color: 'primarySoft' },
  fog: { name: 'reorder-four', color: 'secondary' },
  unknown: { name: 'thermometer-outline', color: 'secondary' },
};

export function WeatherIcon({ icon, size }: { icon: string; size: number }): ReactElement {
  return <Icon size={size} {...CONDITION_ICONS[parseWeatherCondition(icon)]} />;
}
