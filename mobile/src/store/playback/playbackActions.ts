import { SECOND_MS } from '../../domain/duration';
import {
  isActiveStatus,
  isSameItem,
  type PlaybackItem,
  type PlaybackRate,
} from '../../domain/playback';
import type { AudioPlayer } from '../../services/audio/AudioPlayer';
import { buildAudioSource } from './audioSource';
import { resetPlayback, usePlaybackStore } from './playbackStore';
import { findEpisodeProgress, updateEpisodeProgress, usePodcastStore } from './podcastStore';
import { hasSleepTimerExpired, setSleepTimer } from './sleepTimer';

const STALL_TIMEOUT_MS = 15 * SECOND_MS;
/** A seek stops short of the end, because a player that starts there may never report `ended`. */
const SEEK_END_MARGIN_SECONDS = 1;

const { getState, setState } = usePlaybackStore;

export function savePosition(): void {
  const { item, positionSeconds, durationSeconds } = getState();
  if (item?.type === 'episode') {
    updateEpisodeProgress(item.episode.id, { positionSeconds, durationSeconds });
  }
}

export function startBuffering(): void {
  setState(({ retryCount }) => ({
    status: retryCount > 0 ? 'reconnecting' : 'buffering',
    deadlineMs: Date.now() + STALL_TIMEOUT_MS,
  }));
}

/** Plays the current item from the store's position, connecting first if necessary. */
export function startPlayer(player: AudioPlayer): void {
  const { item, isConnected, positionSeconds } = getState();
  if (!item) {
    return;
  }
  startBuffering();
  if (isConnected) {
    player.play();
  } else {
    setState({ isConnected: true });
    player.load(buildAudioSource(item, positionSeconds));
  }
}

export function disconnectPlayer(player: AudioPlayer): void {
  if (getState().isConnected) {
    setState({ isConnected: false });
    player.disconnect();
  }
}

function replaceItem(item: PlaybackItem): void {
  const episode = item.type === 'episode' ? item.episode : undefined;
  const progress = episode && findEpisodeProgress(episode.id);
  savePosition();
  setState({
    item,
    status: 'paused',
    isConnected: false,
    positionSeconds: progress?.positionSeconds ?? 0,
    durationSeconds: progress?.durationSeconds ?? (episode?.durationSec || null),
  });
}

export function playItem(player: AudioPlayer, item: PlaybackItem): void {
  if (!isSameItem(getState().item, item)) {
    replaceItem(item);
  }
  const { status, sleepTimer } = getState();
  if (isActiveStatus(status)) {
    return;
  }
  if (hasSleepTimerExpired() || (sleepTimer === 'endOfEpisode' && item.type === 'radio')) {
    setSleepTimer('off');
  }
  // The same station or episode can come with a newer URL.
  setState({ item, retryCount: 0 });
  startPlayer(player);
}

export function pausePlayback(player: AudioPlayer): void {
  const { item, status } = getState();
  if (!isActiveStatus(status)) {
    return;
  }
  setState({ status: 'paused', deadlineMs: null });
  player.pause();
  savePosition();
  // A connected stream would keep downloading, and would resume from its old buffer.
  if (item?.type === 'radio') {
    disconnectPlayer(player);
  }
}

export function stopPlayback(): void {
  savePosition();
  resetPlayback();
}

export function seekToPosition(player: AudioPlayer, targetSeconds: number): void {
  const { durationSeconds, isConnected } = getState();
  const maxSeconds = (durationSeconds ?? Infinity) - SEEK_END_MARGIN_SECONDS;
  const positionSeconds = Math.max(0, Math.min(targetSeconds, maxSeconds));
  setState({ positionSeconds });
  savePosition();
  if (isConnected) {
    player.seekTo(positionSeconds);
  }
}

export function seekByOffset(player: AudioPlayer, offsetSeconds: number): void {
  seekToPosition(player, getState().positionSeconds + offsetSeconds);
}

export function setPlaybackRate(player: AudioPlayer, rate: PlaybackRate): void {
  usePodcastStore.setState({ rate });
  if (getState().item?.type === 'episode') {
    player.setRate(rate);
  }
}
