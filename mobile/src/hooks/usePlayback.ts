import { useTranslation } from 'react-i18next';

import { isSameItem, type PlaybackItem, type PlaybackStatus } from '../domain/playback';
import { useServices } from '../services/Services';
import { pausePlayback, playItem } from '../store/playback/playbackActions';
import { usePlaybackStore } from '../store/playback/playbackStore';
import { showToast } from '../store/toastStore';
import { useIsOnline } from './useIsOnline';

interface Playback {
  status: PlaybackStatus;
  /** Why no audio is heard, unless the listener chose that. */
  statusText: string | undefined;
  needsConnection: boolean;
  play: () => void;
  pause: () => void;
}

/** The state and controls of `item`, which is `idle` unless it is the one in the player. */
export function usePlayback(item: PlaybackItem): Playback {
  const { t } = useTranslation('radio');
  const { audioPlayer } = useServices();
  const status = usePlaybackStore((state) =>
    isSameItem(state.item, item) ? state.status : 'idle',
  );
  const isConnected = usePlaybackStore(
    (state) => isSameItem(state.item, item) && state.isConnected,
  );
  // Audio that is already buffered plays offline.
  const hasBuffer = isConnected && (status === 'playing' || status === 'paused');
  const needsConnection = !useIsOnline() && !hasBuffer;

  function getStatusText(): string | undefined {
    if (needsConnection) {
      return t('status.offline');
    }
    const isInterrupted =
      status === 'buffering' || status === 'reconnecting' || status === 'failed';
    return isInterrupted ? t(`status.${status}`) : undefined;
  }

  function play(): void {
    if (needsConnection) {
      showToast({ message: t('offlineMessage') });
    } else {
      playItem(audioPlayer, item);
    }
  }

  return {
    status,
    statusText: getStatusText(),
    needsConnection,
    play,
    pause: () => pausePlayback(audioPlayer),
  };
}
