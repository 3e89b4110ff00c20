import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIslandDate } from '../../hooks/useClock';
import { useRadioSchedule, useRadioStation } from '../../hooks/useRadio';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefreshScreen } from '../../hooks/useRefreshScreen';
import { OfflineBanner } from '../query/OfflineBanner';
import { QueryState } from '../query/QueryState';
import { IslandTimeNote } from '../ui/IslandTimeNote';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { DaySchedule } from './DaySchedule';
import { ScheduleSkeleton } from './ScheduleSkeleton';
import { StationCard } from './StationCard';

export function LiveRadioPanel(): ReactElement {
  const { t } = useTranslation('radio');
  const navigation = useNavigation();
  const station = useRadioStation();
  const schedule = useRadioSchedule();
  const today = useIslandDate();
  const isOnline = useIsOnline();
  const refreshScreen = useRefreshScreen();

  return (
    <>
      <OfflineBanner resources={[station, schedule]} />
      <ScreenScrollView onRefresh={refreshScreen}>
        <QueryState
          variant="block"
          resource={station}
          skeleton={
            <SkeletonGroup>
              <Skeleton className="h-[268px] rounded-3xl" />
            </SkeletonGroup>
          }
          errorTitle={t(isOnline ? 'station.loadFailed' : 'status.offline')}
          empty={{
            icon: 'radio-outline',
            title: t('station.empty.title'),
            message: t('station.empty.message'),
          }}
        >
          {(data) => <StationCard station={data} />}
        </QueryState>
        <SectionHeader
          title={t('schedule.today')}
          action={{
            label: t('schedule.wholeWeek'),
            onPress: () => navigation.navigate('RadioSchedule'),
          }}
        />
        <QueryState
          variant="block"
          resource={schedule}
          skeleton={<ScheduleSkeleton />}
          errorTitle={t('schedule.loadFailed')}
          empty={{
            icon: 'calendar-outline',
            title: t('schedule.empty.title'),
            message: t('schedule.empty.message'),
          }}
        >
          {(shows) => (
            <>
              <IslandTimeNote className="-mt-2" />
              <DaySchedule startsCollapsed shows={shows} date={today} />
            </>
          )}
        </QueryState>
      </ScreenScrollView>
    </>
  );
}
