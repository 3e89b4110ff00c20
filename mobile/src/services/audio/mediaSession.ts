import type { VideoSource } from 'expo-video';
import { Platform } from 'react-native';

import silenceAssetId from '../../../assets/silence.m4a';
import { SECOND_MS } from '../../domain/duration';
import { buildProgressEvent, createTickTimer } from './audioEvents';
import {
  TICK_INTERVAL_MS,
  type AudioEvent,
  type AudioPlayer,
  type AudioSource,
} from './AudioPlayer';
import { createBackgroundPlayer } from './backgroundPlayer';
import { createStateReporter, type PlayerState } from './stateReporter';

export type MediaSession = Omit<AudioPlayer, 'subscribe'>;

/** One expo-video player and its lock-screen controls. It is unusable after `stop`. */
export function createMediaSession(emitEvent: (event: AudioEvent) => void): MediaSession {
  const player = createBackgroundPlayer();
  const stateReporter = createStateReporter(player, forwardEvent);
  // Two clocks are needed. Android suspends this timer in the background but always sends
  // `timeUpdate`; iOS runs the timer but sends `timeUpdate` only while the position advances.
  const tickTimer = createTickTimer(handleTick);
  let metadata: AudioSource['metadata'] | undefined;
  let rate = 1;
  let shouldPlay = false;
  let isConnected = false;
  /** While it is set, the player's state and events belong to the previous source. */
  let pendingReplacement: { startSeconds: number } | undefined;

  const subscriptions = [
    player.addListener('statusChange', reportState),
    player.addListener('playingChange', ({ isPlaying }) => {
      if (isPlaying && player.playing && !shouldPlay) {
        emitEvent({ type: 'playRequested' });
      }
      reportState();
    }),
    player.addListener('playToEnd', () => forwardEvent({ type: 'ended' })),
    player.addListener('timeUpdate', ({ currentTime }) => {
      if (reportState() === 'playing') {
        forwardEvent(buildProgressEvent(currentTime, player.duration));
      }
      handleTick();
    }),
  ];

  function forwardEvent(event: AudioEvent): void {
    if (!pendingReplacement && (isConnected || event.type === 'pauseRequested')) {
      emitEvent(event);
    }
  }

  function reportState(): PlayerState | undefined {
    return shouldPlay && !pendingReplacement ? stateReporter.reportState() : undefined;
  }

  function handleTick(): void {
    // A tick during a pause that is not yet confirmed could start a retry, and so undo the pause.
    if (reportState() !== 'paused' && shouldPlay) {
      emitEvent({ type: 'tick' });
    }
  }

  function play(): void {
    shouldPlay = true;
    stateReporter.reset();
    tickTimer.start();
    player.timeUpdateEventInterval = TICK_INTERVAL_MS / SECOND_MS;
    if (!pendingReplacement) {
      player.playbackRate = rate;
      player.play();
    }
  }

  function pause(): void {
    shouldPlay = false;
    tickTimer.stop();
    player.timeUpdateEventInterval = 0;
    player.pause();
  }

  async function replaceSource(source: VideoSource, startSeconds = 0): Promise<void> {
    const replacement = { startSeconds };
    pendingReplacement = replacement;
    const isReplaced = await player.replaceAsync(source).then(
      () => true,
      () => false,
    );
    if (pendingReplacement !== replacement) {
      return;
    }
    pendingReplacement = undefined;
    if (!isReplaced) {
      forwardEvent({ type: 'failed' });
      return;
    }
    if (replacement.startSeconds > 0) {
      player.currentTime = replacement.startSeconds;
    }
    if (shouldPlay) {
      play();
    }
  }

  return {
    play,
    pause,
    load(source) {
      // iOS plays the previous source until the new one has loaded. Android does not, and a pause
      // there would end the foreground service.
      if (isConnected && Platform.OS === 'ios') {
        player.pause();
      }
      ({ metadata, rate } = source);
      isConnected = true;
      void replaceSource({ uri: source.url, metadata }, source.startSeconds);
      play();
    },
    seekTo(positionSeconds) {
      if (pendingReplacement) {
        pendingReplacement.startSeconds = positionSeconds;
      } else {
        player.currentTime = positionSeconds;
      }
    },
    setRate(newRate) {
      rate = newRate;
      // On iOS, assigning `playbackRate` starts a paused player.
      if (shouldPlay && !pendingReplacement) {
        player.playbackRate = rate;
      }
    },
    disconnect() {
      isConnected = false;
      // With a null source the lock screen's buttons would produce no event, and a locked phone
      // would suspend the app before its next retry.
      void replaceSource({ assetId: silenceAssetId, metadata });
    },
    stop() {
      pause();
      pendingReplacement = undefined;
      subscriptions.forEach((subscription) => subscription.remove());
      player.release();
    },
  };
}
