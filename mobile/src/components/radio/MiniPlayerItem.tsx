import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../domain/details';
import type { PlaybackItem } from '../../domain/playback';
import { useCurrentBroadcast } from '../../hooks/useCurrentBroadcast';
import { usePlayback } from '../../hooks/usePlayback';
import { stopPlayback } from '../../store/playback/playbackActions';
import { usePlaybackStore } from '../../store/playback/playbackStore';
import { PlayButton } from '../player/PlayButton';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { MiniPlayerBar } from './MiniPlayerBar';

/** Its own component, so that a new position re-renders nothing else. */
function PositionBar(): ReactElement {
  const fraction = usePlaybackStore(({ positionSeconds, durationSeconds }) =>
    durationSeconds ? Math.floor(positionSeconds) / durationSeconds : 0,
  );
  return <ProgressBar fraction={fraction} className="absolute bottom-0 left-4 right-4" />;
}

export function MiniPlayerItem({ item }: { item: PlaybackItem }): ReactElement {
  const { t } = useTranslation('radio');
  const navigation = useNavigation();
  const { status, statusText } = usePlayback(item);
  const show = useCurrentBroadcast()?.show;

  const { title, subtitle, imageUrl } =
    item.type === 'episode'
      ? { ...item.episode, subtitle: item.episode.showTitle }
      : {
          title: show?.title ?? item.station.name,
          subtitle: show ? joinDetails(t('live'), item.station.name) : t('liveRadio'),
          imageUrl: item.station.imageUrl,
        };

  return (
    <MiniPlayerBar
      title={title}
      subtitle={statusText ?? subtitle}
      artworkUrl={imageUrl}
      isLive={item.type === 'radio' && !statusText}
      onPress={() => navigation.navigate('Player')}
    >
      {(status === 'paused' || status === 'failed') && (
        <IconButton
          icon="close"
          tone="plain"
          color="secondary"
          aria-label={t('player.stop')}
          onPress={stopPlayback}
        />
      )}
      <PlayButton item={item} />
      {item.type === 'episode' && <PositionBar />}
    </MiniPlayerBar>
  );
}
