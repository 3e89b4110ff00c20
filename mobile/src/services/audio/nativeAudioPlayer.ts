import { createAudioEmitter } from './audioEvents';
import type { AudioPlayer } from './AudioPlayer';
import { addHeadphoneDisconnectListener } from './headphones';
import { createMediaSession, type MediaSession } from './mediaSession';

export function createNativeAudioPlayer(): AudioPlayer {
  const { emitEvent, subscribe } = createAudioEmitter();
  let session: MediaSession | undefined;

  addHeadphoneDisconnectListener(() => emitEvent({ type: 'pauseRequested' }));

  return {
    load(source) {
      session ??= createMediaSession(emitEvent);
      session.load(source);
    },
    play: () => session?.play(),
    pause: () => session?.pause(),
    seekTo: (positionSeconds) => session?.seekTo(positionSeconds),
    setRate: (rate) => session?.setRate(rate),
    disconnect: () => session?.disconnect(),
    stop() {
      session?.stop();
      session = undefined;
    },
    subscribe,
  };
}
