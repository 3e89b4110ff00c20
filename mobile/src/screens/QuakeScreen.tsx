import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QuakeDetail } from '../components/quakes/QuakeDetail';
import { ShareQuakeButton } from '../components/quakes/ShareQuakeButton';
import { QueryState } from '../components/query/QueryState';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { SkeletonGroup } from '../components/ui/SkeletonGroup';
import { StackHeader } from '../components/ui/StackHeader';
import { useQuake } from '../hooks/useQuakes';
import type { StackScreenProps } from '../navigation/routes';

function QuakeSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-4 px-5">
      <Skeleton className="h-72 rounded-3xl" />
      <View className="flex-row items-center gap-3.5">
        <Skeleton className="h-16 w-16 rounded-[20px]" />
        <Skeleton className="h-5 w-1/2 rounded-full" />
      </View>
      <View className="flex-row gap-3">
        <Skeleton className="h-20 flex-1 rounded-3xl" />
        <Skeleton className="h-20 flex-1 rounded-3xl" />
      </View>
    </SkeletonGroup>
  );
}

export function QuakeScreen({ route, navigation }: StackScreenProps<'Quake'>): ReactElement {
  const { t } = useTranslation('live');
  const resource = useQuake(route.params.id);

  return (
    <Screen>
      <StackHeader title={t('quakes.title')}>
        {resource.data ? (
          <ShareQuakeButton quake={resource.data} />
        ) : (
          // Networks fail after a strong earthquake, and the safety steps need none.
          <IconButton
            icon="shield-checkmark"
            tone="success"
            aria-label={t('safety.title')}
            onPress={() => navigation.navigate('EarthquakeSafety')}
          />
        )}
      </StackHeader>
      <QueryState
        resource={resource}
        skeleton={<QuakeSkeleton />}
        errorTitle={t('quakes.detailLoadFailed')}
        withdrawn={{ title: t('quakes.withdrawnTitle'), message: t('quakes.withdrawnMessage') }}
      >
        {(quake) => <QuakeDetail key={quake.id} quake={quake} />}
      </QueryState>
    </Screen>
  );
}
