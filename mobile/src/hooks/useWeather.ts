import { weatherEndpoint } from '../api/endpoints';
import type { Weather } from '../api/generated/models';
import type { Resource } from '../api/resource';
import { useResource } from './useResource';

export function useWeather(): Resource<Weather | null> {
  return useResource(weatherEndpoint);
}
