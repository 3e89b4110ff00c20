import { createVideoPlayer, type VideoPlayer } from 'expo-video';

/** Starts Android's media service and takes iOS's audio session, so call it only to play. */
export function createBackgroundPlayer(): VideoPlayer {
  const player = createVideoPlayer(null);
  player.staysActiveInBackground = true;
  player.showNowPlayingNotification = true;
  // Outranks a camera's `mixWithOthers`, under which a call would not pause playback.
  player.audioMixingMode = 'doNotMix';
  player.keepScreenOnWhilePlaying = false;
  // The default is false on Android, although the documentation says true.
  player.preservesPitch = true;
  return player;
}
