import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RadioShow } from '../../api/generated/models';
import type { IslandDate } from '../../domain/islandTime';
import { findCurrentBroadcast, listBroadcasts } from '../../domain/radioSchedule';
import { useNow } from '../../hooks/useClock';
import { BlockState } from '../query/BlockState';
import { RowGroup } from '../ui/RowGroup';
import { ShowRow } from './ShowRow';

export function DaySchedule({
  shows,
  date,
}: {
  shows: RadioShow[];
  date: IslandDate;
}): ReactElement {
  const { t } = useTranslation('radio');
  const now = useNow();
  const broadcasts = listBroadcasts(shows, date, now);
  const currentBroadcast = findCurrentBroadcast(shows, now);

  if (broadcasts.length === 0) {
    return (
      <BlockState
        icon="calendar-outline"
        title={t('schedule.emptyDay.title')}
        message={t('schedule.emptyDay.message')}
      />
    );
  }

  return (
    <RowGroup>
      {broadcasts.map(({ show, startsAtMs }) => (
        <ShowRow
          key={show.id}
          show={show}
          isOnAir={show === currentBroadcast?.show && startsAtMs === currentBroadcast.startsAtMs}
        />
      ))}
    </RowGroup>
  );
}
