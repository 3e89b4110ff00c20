import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RadioShow } from '../../api/generated/models';
import type { IslandDate } from '../../domain/islandTime';
import { findCurrentBroadcast, listBroadcasts } from '../../domain/radioSchedule';
import { useNow } from '../../hooks/useClock';
import { BlockState } from '../query/BlockState';
import { RowGroup } from '../ui/RowGroup';
import { EarlierShowsButton } from './EarlierShowsButton';
import { ShowRow } from './ShowRow';

interface DayScheduleProps {
  shows: RadioShow[];
  date: IslandDate;
  /** Starts the list at the show that ended last, so that the one on air needs no scrolling. */
  startsCollapsed?: boolean;
}

export function DaySchedule({
  shows,
  date,
  startsCollapsed = false,
}: DayScheduleProps): ReactElement {
  const { t } = useTranslation('radio');
  const now = useNow();
  const [isCollapsed, setIsCollapsed] = useState(startsCollapsed);
  const broadcasts = listBroadcasts(shows, date, now);
  const currentBroadcast = findCurrentBroadcast(shows, now);
  const firstUnfinishedIndex = broadcasts.findIndex(({ endsAtMs }) => endsAtMs > now.getTime());
  const hiddenCount = isCollapsed ? Math.max(0, firstUnfinishedIndex - 1) : 0;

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
      {hiddenCount > 0 && <EarlierShowsButton onPress={() => setIsCollapsed(false)} />}
      {broadcasts.slice(hiddenCount).map(({ show, startsAtMs }) => (
        <ShowRow
          key={show.id}
          show={show}
          isOnAir={show === currentBroadcast?.show && startsAtMs === currentBroadcast.startsAtMs}
        />
      ))}
    </RowGroup>
  );
}
