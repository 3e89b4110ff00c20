import type { PodcastEpisode, RadioStation } from '../api/generated/models';

export const SKIP_BACK_SECONDS = 15;
export const SKIP_FORWARD_SECONDS = 30;
export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2] as const;
export type PlaybackRate = (typeof PLAYBACK_RATES)[number];

export const SLEEP_TIMER_MINUTES = [15, 30, 45, 60] as const;
export type SleepTimerSetting = 'off' | 'endOfEpisode' | (typeof SLEEP_TIMER_MINUTES)[number];

export type PlaybackStatus =
  'idle' | 'buffering' | 'playing' | 'paused' | 'reconnecting' | 'failed';

export interface EpisodeItem {
  type: 'episode';
  episode: PodcastEpisode;
  /** The list that `episode` was chosen from. Playback continues down it. */
  playlist: PodcastEpisode[];
}

export interface RadioItem {
  type: 'radio';
  station: RadioStation;
}

export type PlaybackItem = RadioItem | EpisodeItem;

/** Whether audio is playing, or will play without further input. */
export function isActiveStatus(status: PlaybackStatus): boolean {
  return status === 'buffering' || status === 'playing' || status === 'reconnecting';
}

export function isSameItem(first: PlaybackItem | null, second: PlaybackItem): boolean {
  if (first?.type === 'episode' && second.type === 'episode') {
    return first.episode.id === second.episode.id;
  }
  return first?.type === second.type;
}

export function findNextEpisode(
  { episode, playlist }: EpisodeItem,
  isPlayed: (episodeId: string) => boolean,
): PodcastEpisode | undefined {
  const index = playlist.findIndex(({ id }) => id === episode.id);
  return playlist.slice(index + 1).find(({ id }) => !isPlayed(id));
}
