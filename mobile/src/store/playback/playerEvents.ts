import { SECOND_MS } from '../../domain/duration';
import { findNextEpisode, isActiveStatus, type EpisodeItem } from '../../domain/playback';
import { i18n } from '../../i18n/i18n';
import type { AudioEvent, AudioPlayer } from '../../services/audio/AudioPlayer';
import { showToast } from '../toastStore';
import {
  disconnectPlayer,
  pausePlayback,
  playItem,
  savePosition,
  startBuffering,
  startPlayer,
  stopPlayback,
} from './playbackActions';
import { usePlaybackStore } from './playbackStore';
import { findEpisodeProgress, updateEpisodeProgress } from './podcastStore';
import { hasSleepTimerExpired, setSleepTimer } from './sleepTimer';

const MAX_RETRY_COUNT = 3;
const RETRY_DELAY_MS = 5 * SECOND_MS;
const SAVE_INTERVAL_SECONDS = 5;

const { getState, setState } = usePlaybackStore;

function handleDrop(player: AudioPlayer): void {
  const { item, status, retryCount } = getState();
  const isActive = item !== null && isActiveStatus(status);

  if (isActive && retryCount < MAX_RETRY_COUNT) {
    setState({ status: 'reconnecting', deadlineMs: Date.now() + RETRY_DELAY_MS });
  } else if (isActive) {
    pausePlayback(player);
    setState({ status: 'failed' });
    showToast({ message: i18n.t(`radio:failure.${item.type}`) });
  }
  disconnectPlayer(player);
}

function handleTick(player: AudioPlayer): void {
  const { deadlineMs, isConnected, retryCount } = getState();
  const isPastDeadline = deadlineMs !== null && Date.now() >= deadlineMs;

  if (hasSleepTimerExpired()) {
    setSleepTimer('off');
    pausePlayback(player);
  } else if (isPastDeadline && isConnected) {
    handleDrop(player);
  } else if (isPastDeadline) {
    setState({ retryCount: retryCount + 1 });
    startPlayer(player);
  }
}

function handleEpisodeEnd(player: AudioPlayer, item: EpisodeItem): void {
  setState({ positionSeconds: 0 });
  updateEpisodeProgress(item.episode.id, { positionSeconds: 0, isPlayed: true });
  const shouldSleep = getState().sleepTimer === 'endOfEpisode' || hasSleepTimerExpired();
  const nextEpisode = findNextEpisode(item, (id) => findEpisodeProgress(id)?.isPlayed ?? false);

  if (nextEpisode && !shouldSleep && isActiveStatus(getState().status)) {
    playItem(player, { ...item, episode: nextEpisode });
    return;
  }
  if (shouldSleep) {
    setSleepTimer('off');
  }
  pausePlayback(player);
  disconnectPlayer(player);
}

function handleProgress(
  { episode }: EpisodeItem,
  { positionSeconds, durationSeconds }: Extract<AudioEvent, { type: 'progress' }>,
): void {
  setState({ positionSeconds, durationSeconds: durationSeconds ?? getState().durationSeconds });
  const savedSeconds = findEpisodeProgress(episode.id)?.positionSeconds ?? 0;
  if (Math.abs(positionSeconds - savedSeconds) >= SAVE_INTERVAL_SECONDS) {
    savePosition();
  }
}

function handleEvent(player: AudioPlayer, event: AudioEvent): void {
  const { item, status } = getState();
  if (!item) {
    return;
  }

  switch (event.type) {
    case 'playing':
      if (isActiveStatus(status)) {
        setState({ status: 'playing', retryCount: 0, deadlineMs: null });
      }
      return;
    case 'buffering':
      if (status === 'playing') {
        startBuffering();
      }
      return;
    case 'progress':
      if (item.type === 'episode') {
        handleProgress(item, event);
      }
      return;
    case 'ended':
      return item.type === 'episode' ? handleEpisodeEnd(player, item) : handleDrop(player);
    case 'failed':
      return handleDrop(player);
    case 'playRequested':
      return playItem(player, item);
    case 'pauseRequested':
      return pausePlayback(player);
    case 'tick':
      return handleTick(player);
  }
}

/** Applies the player's events to the store, and stops the player when the store is reset. */
export function bindPlayerToStore(player: AudioPlayer): () => void {
  const unsubscribeFromPlayer = player.subscribe((event) => handleEvent(player, event));
  const unsubscribeFromStore = usePlaybackStore.subscribe((state, previousState) => {
    if (previousState.item && !state.item) {
      player.stop();
    }
  });

  return () => {
    // Android unmounts the app when its task is removed, and unbound audio could not be paused.
    stopPlayback();
    unsubscribeFromPlayer();
    unsubscribeFromStore();
  };
}
