import { nowPlayingEndpoint, radioScheduleEndpoint, radioStationEndpoint } from '../api/endpoints';
import type { NowPlaying, RadioShow, RadioStation } from '../api/generated/models';
import type { Resource } from '../api/resource';
import { useResource } from './useResource';

export function useRadioStation(): Resource<RadioStation | null> {
  return useResource(radioStationEndpoint);
}

export function useRadioSchedule(): Resource<RadioShow[]> {
  return useResource(radioScheduleEndpoint);
}

export function useNowPlaying(): Resource<NowPlaying | null> {
  return useResource(nowPlayingEndpoint);
}
