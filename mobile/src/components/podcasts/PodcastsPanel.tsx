import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePodcasts } from '../../hooks/usePodcasts';
import { QueryState } from '../query/QueryState';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { PodcastCard } from './PodcastCard';
import { PodcastListSkeleton } from './PodcastListSkeleton';

export function PodcastsPanel(): ReactElement {
  const { t } = useTranslation('radio');
  const podcasts = usePodcasts();

  return (
    <QueryState
      resource={podcasts}
      skeleton={<PodcastListSkeleton />}
      errorTitle={t('podcasts.loadFailed')}
      empty={{
        icon: 'mic-outline',
        title: t('podcasts.empty.title'),
        message: t('podcasts.empty.message'),
      }}
    >
      {(data) => (
        <ScreenScrollView onRefresh={podcasts.refresh}>
          {data.map((podcast) => (
            <PodcastCard key={podcast.id} podcast={podcast} />
          ))}
        </ScreenScrollView>
      )}
    </QueryState>
  );
}
