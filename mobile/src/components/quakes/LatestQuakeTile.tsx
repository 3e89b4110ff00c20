import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Quake } from '../../api/generated/models';
import { getQuakeSeverity } from '../../domain/quakes';
import { useNow } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useLatestQuake } from '../../hooks/useQuakes';
import { useQuakeText } from '../../hooks/useQuakeText';
import { TileLabel } from '../live/TileLabel';
import { TileSkeleton } from '../live/TileSkeleton';
import { QueryState } from '../query/QueryState';
import { StaleBadge } from '../query/StaleBadge';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/PressableCard';
import { useIsNarrow } from '../ui/useIsNarrow';

function QuakeSummary({ quake }: { quake: Quake }): ReactElement {
  const { formatRelativeTime } = useFormatter();
  const { magnitude, distanceFromTown } = useQuakeText(quake);
  const now = useNow();
  const isNarrow = useIsNarrow();
  const isStrong = getQuakeSeverity(quake.magnitude) === 'strong';

  return (
    <View>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <AppText
          variant={isNarrow ? 'headline' : 'title'}
          color={isStrong ? 'dangerText' : 'foreground'}
        >
          {magnitude}
        </AppText>
        <AppText variant="caption" color="secondary">
          {formatRelativeTime(quake.occurredAt, now)}
        </AppText>
      </View>
      <AppText variant="caption" color="secondary">
        {distanceFromTown}
      </AppText>
    </View>
  );
}

export function LatestQuakeTile(): ReactElement {
  const { t } = useTranslation('live');
  const linkTo = useLinkTo();
  const latestQuake = useLatestQuake();

  return (
    <View className="flex-1">
      <QueryState
        resource={latestQuake}
        variant="block"
        skeleton={<TileSkeleton />}
        errorTitle={t('quakes.loadFailed')}
        empty={{ icon: 'pulse-outline', title: t('quakes.noneRecent') }}
      >
        {(quake) => (
          <View className="grow flex-row">
            <PressableCard
              fillsRow
              className="justify-between gap-2 py-[15px] pl-4 pr-2"
              onPress={() => linkTo('/live/earthquakes')}
            >
              <TileLabel icon="pulse-outline" color="secondary">
                {t('quakes.latest')}
              </TileLabel>
              <QuakeSummary quake={quake} />
              <StaleBadge resource={latestQuake} className="self-start" />
            </PressableCard>
          </View>
        )}
      </QueryState>
      {latestQuake.data === null && (
        <StaleBadge resource={latestQuake} className="mt-2 self-center" />
      )}
    </View>
  );
}
