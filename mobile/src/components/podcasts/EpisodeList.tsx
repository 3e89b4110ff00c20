import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PodcastEpisode } from '../../api/generated/models';
import { AppText } from '../ui/AppText';
import { ListGap } from '../ui/ListGap';
import { RemoteImage } from '../ui/RemoteImage';
import { useContentPadding } from '../ui/useContentPadding';
import { useRefreshControl } from '../ui/useRefreshControl';
import { EpisodeCard } from './EpisodeCard';

interface EpisodeListProps {
  episodes: PodcastEpisode[];
  /** The show's artwork, which also stands in for an episode that has none. */
  coverUrl: string | null | undefined;
  onRefresh: () => Promise<void>;
}

export function EpisodeList({ episodes, coverUrl, onRefresh }: EpisodeListProps): ReactElement {
  const { t } = useTranslation('radio');
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const playlist = useMemo(
    () => episodes.map((episode) => ({ ...episode, imageUrl: episode.imageUrl ?? coverUrl })),
    [episodes, coverUrl],
  );

  return (
    <FlashList
      data={playlist}
      keyExtractor={({ id }) => id}
      renderItem={({ item: episode }) => (
        <EpisodeCard item={{ type: 'episode', episode, playlist }} />
      )}
      ItemSeparatorComponent={ListGap}
      ListHeaderComponent={
        <View className="mb-5 items-center gap-1">
          <RemoteImage url={coverUrl} fallbackIcon="mic" className="mb-3 h-40 w-40 rounded-3xl" />
          <AppText role="heading" variant="headline" className="text-center">
            {episodes[0]?.showTitle}
          </AppText>
          <AppText variant="bodySmall" color="secondary">
            {t('podcasts.episodeCount', { count: episodes.length })}
          </AppText>
        </View>
      }
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
    />
  );
}
