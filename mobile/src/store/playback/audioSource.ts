import type { PlaybackItem } from '../../domain/playback';
import { i18n } from '../../i18n/i18n';
import type { AudioSource } from '../../services/audio/AudioPlayer';
import { usePodcastStore } from './podcastStore';

export function buildAudioSource(item: PlaybackItem, positionSeconds: number): AudioSource {
  if (item.type === 'radio') {
    const { name, streamUrl, imageUrl } = item.station;
    return {
      url: streamUrl,
      // Metadata is fixed for a connection, so a show's or a track's title would go out of date.
      metadata: { title: name, artist: i18n.t('radio:liveRadio'), artwork: imageUrl ?? undefined },
      startSeconds: 0,
      rate: 1,
    };
  }

  const { title, showTitle, audioUrl, imageUrl } = item.episode;
  return {
    url: audioUrl,
    metadata: { title, artist: showTitle, artwork: imageUrl ?? undefined },
    startSeconds: positionSeconds,
    rate: usePodcastStore.getState().rate,
  };
}
