import type { ForecastDay } from '../api/generated/models';
import type { IslandDate } from './islandTime';

const CONDITIONS = [
  'clear',
  'partly-cloudy',
  'cloudy',
  'rain',
  'thunderstorm',
  'snow',
  'fog',
] as const;

export type WeatherCondition = (typeof CONDITIONS)[number] | 'unknown';

/** A day's temperature range, as fractions of the range of the whole forecast. */
export interface ScaledForecastDay extends ForecastDay {
  rangeStart: number;
  rangeEnd: number;
}

export function parseWeatherCondition(icon: string): WeatherCondition {
  return CONDITIONS.find((condition) => condition === icon) ?? 'unknown';
}

export function formatTemperature(celsius: number): string {
  return `${Math.round(celsius)}°`.replace('-', '−');
}

/** Returns the days from `today` on, in order. Each range is widened so that none has zero width. */
export function scaleForecast(forecast: ForecastDay[], today: IslandDate): ScaledForecastDay[] {
  const days = forecast
    .filter((day) => day.date >= today)
    .sort((first, second) => first.date.localeCompare(second.date));
  const lowest = Math.min(...days.map((day) => day.minC));
  const span = Math.max(...days.map((day) => day.maxC)) + 1 - lowest;

  return days.map((day) => ({
    ...day,
    rangeStart: (day.minC - lowest) / span,
    rangeEnd: (day.maxC + 1 - lowest) / span,
  }));
}
