import type { PlaybackItem } from '../domain/playback';
import { usePlaybackStore } from '../store/playback/playbackStore';
import { useRadioStation } from './useRadio';

/** What the players offer: the loaded episode, or else the station as the server last sent it. */
export function usePlayerItem(): PlaybackItem | null {
  const loadedItem = usePlaybackStore((state) => state.item);
  const { data: station } = useRadioStation();
  return station && loadedItem?.type !== 'episode' ? { type: 'radio', station } : loadedItem;
}
