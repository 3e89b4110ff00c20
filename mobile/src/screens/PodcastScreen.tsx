import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EpisodeList } from '../components/podcasts/EpisodeList';
import { EpisodeListSkeleton } from '../components/podcasts/EpisodeListSkeleton';
import { QueryState } from '../components/query/QueryState';
import { MiniPlayerItem } from '../components/radio/MiniPlayerItem';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';
import { usePodcastEpisodes, usePodcasts } from '../hooks/usePodcasts';
import type { StackScreenProps } from '../navigation/routes';
import { usePlaybackStore } from '../store/playback/playbackStore';

export function PodcastScreen({ route }: StackScreenProps<'Podcast'>): ReactElement {
  const { t } = useTranslation('radio');
  const { bottom } = useSafeAreaInsets();
  const episodes = usePodcastEpisodes(route.params.id);
  const podcast = usePodcasts().data?.find(({ id }) => id === route.params.id);
  const loadedItem = usePlaybackStore((state) => state.item);

  return (
    <Screen>
      <StackHeader />
      <View className="flex-1 overflow-hidden">
        <QueryState
          resource={episodes}
          skeleton={<EpisodeListSkeleton />}
          errorTitle={t('episodes.loadFailed')}
          empty={{
            icon: 'mic-outline',
            title: t('episodes.empty.title'),
            message: t('episodes.empty.message'),
          }}
        >
          {(data) => (
            <EpisodeList
              episodes={data}
              coverUrl={podcast?.imageUrl ?? data[0]?.imageUrl}
              onRefresh={episodes.refresh}
            />
          )}
        </QueryState>
      </View>
      {loadedItem && (
        <View style={{ paddingBottom: bottom }}>
          <MiniPlayerItem item={loadedItem} />
        </View>
      )}
    </Screen>
  );
}
