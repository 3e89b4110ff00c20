import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../components/query/QueryState';
import { DaySchedule } from '../components/radio/DaySchedule';
import { ScheduleSkeleton } from '../components/radio/ScheduleSkeleton';
import { ChipRow } from '../components/ui/ChipRow';
import { IslandTimeNote } from '../components/ui/IslandTimeNote';
import { Screen } from '../components/ui/Screen';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { SectionLabel } from '../components/ui/SectionLabel';
import { StackHeader } from '../components/ui/StackHeader';
import { addDays, getIslandDate } from '../domain/islandTime';
import { useNow } from '../hooks/useClock';
import { useFormatter } from '../hooks/useFormatter';
import { useRadioSchedule } from '../hooks/useRadio';

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

export function RadioScheduleScreen(): ReactElement {
  const { t } = useTranslation('radio');
  const { formatDate, formatRelativeDay } = useFormatter();
  const schedule = useRadioSchedule();
  const now = useNow();
  const today = getIslandDate(now);
  const [dayOffset, setDayOffset] = useState(0);
  const date = addDays(today, dayOffset);

  return (
    <Screen>
      <StackHeader title={t('schedule.title')} />
      <QueryState
        resource={schedule}
        skeleton={<ScheduleSkeleton className="px-5" />}
        errorTitle={t('schedule.loadFailed')}
        empty={{
          icon: 'calendar-outline',
          title: t('schedule.empty.title'),
          message: t('schedule.empty.message'),
        }}
      >
        {(shows) => (
          <>
            <ChipRow
              aria-label={t('schedule.dayLabel')}
              className="mb-2"
              options={DAY_OFFSETS.map((value) => ({
                value,
                label: formatRelativeDay(addDays(today, value), now, 'weekday'),
              }))}
              value={dayOffset}
              onChange={setDayOffset}
            />
            <ScreenScrollView key={date} onRefresh={schedule.refresh}>
              <SectionLabel>{formatDate(date, 'full')}</SectionLabel>
              <IslandTimeNote className="-mt-1" />
              <DaySchedule shows={shows} date={date} />
            </ScreenScrollView>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
