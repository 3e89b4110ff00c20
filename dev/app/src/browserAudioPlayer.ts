import {
  buildProgressEvent,
  createAudioEmitter,
  createTickTimer,
} from '@fanari/mobile/src/services/audio/audioEvents';
import type { AudioPlayer } from '@fanari/mobile/src/services/audio/AudioPlayer';

/** An HTML audio element. The browser's media controls stand in for the lock screen. */
export function createBrowserAudioPlayer(): AudioPlayer {
  const { emitEvent, subscribe } = createAudioEmitter();
  const tickTimer = createTickTimer(() => emitEvent({ type: 'tick' }));
  const audio = document.body.appendChild(document.createElement('audio'));
  const { mediaSession } = navigator;

  audio.addEventListener('playing', () => emitEvent({ type: 'playing' }));
  audio.addEventListener('waiting', () => emitEvent({ type: 'buffering' }));
  audio.addEventListener('ended', () => emitEvent({ type: 'ended' }));
  audio.addEventListener('error', () => emitEvent({ type: 'failed' }));
  audio.addEventListener('timeupdate', () => {
    if (audio.readyState >= HTMLMediaElement.HAVE_CURRENT_DATA) {
      emitEvent(buildProgressEvent(audio.currentTime, audio.duration));
    }
  });
  mediaSession.setActionHandler('play', () => emitEvent({ type: 'playRequested' }));
  mediaSession.setActionHandler('pause', () => emitEvent({ type: 'pauseRequested' }));

  function play(): void {
    tickTimer.start();
    // A rejection is either an interruption by `pause` or `load`, or is also an `error` event.
    audio.play().catch(() => undefined);
  }

  function pause(): void {
    tickTimer.stop();
    audio.pause();
  }

  function disconnect(): void {
    audio.removeAttribute('src');
    audio.load();
  }

  return {
    load({ url, metadata: { title, artist, artwork }, startSeconds, rate }) {
      audio.src = url;
      audio.currentTime = startSeconds;
      audio.playbackRate = rate;
      mediaSession.metadata = new MediaMetadata({
        title,
        artist,
        artwork: artwork ? [{ src: artwork }] : [],
      });
      play();
    },
    play,
    pause,
    seekTo(positionSeconds) {
      audio.currentTime = positionSeconds;
    },
    setRate(rate) {
      audio.playbackRate = rate;
    },
    disconnect,
    stop() {
      pause();
      disconnect();
      mediaSession.metadata = null;
    },
    subscribe,
  };
}
