import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CruiseCall } from '../../api/generated/models';
import { groupCruiseWeek, hasDeparted, type CruiseDay } from '../../domain/cruiseCalls';
import type { IslandDate } from '../../domain/islandTime';
import { useNow } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { BlockState } from '../query/BlockState';
import { IslandTimeNote } from '../ui/IslandTimeNote';
import { SectionHeader } from '../ui/SectionHeader';
import { SectionLabel } from '../ui/SectionLabel';
import { CruiseCallCard } from './CruiseCallCard';

function CruiseDaySection({ day, now }: { day: CruiseDay; now: Date }): ReactElement {
  const { t } = useTranslation('live');
  const { formatRelativeDay } = useFormatter();
  const currentCalls = day.calls.filter((call) => !hasDeparted(call, now));
  const departedCalls = day.calls.filter((call) => hasDeparted(call, now));

  return (
    <>
      <SectionLabel>{formatRelativeDay(day.date, now, 'full')}</SectionLabel>
      {[...currentCalls, ...departedCalls].map((call) => (
        <CruiseCallCard key={call.id} call={call} now={now} />
      ))}
      {day.calls.length === 0 && (
        <BlockState icon="boat-outline" title={t('cruise.noCallsOnDay')} />
      )}
    </>
  );
}

interface CruiseScheduleProps {
  calls: CruiseCall[];
  selectedDate: IslandDate;
}

/** The whole week, starting from `selectedDate`. */
export function CruiseSchedule({ calls, selectedDate }: CruiseScheduleProps): ReactElement {
  const { t } = useTranslation('live');
  const now = useNow();
  const { earlierDays, selectedDay, laterDays } = groupCruiseWeek(calls, selectedDate);

  function renderDay(day: CruiseDay): ReactElement {
    return <CruiseDaySection key={day.date} day={day} now={now} />;
  }

  return (
    <>
      <IslandTimeNote className="-mb-1" />
      {[selectedDay, ...laterDays].map(renderDay)}
      {earlierDays.length > 0 && <SectionHeader title={t('cruise.earlierDays')} />}
      {earlierDays.map(renderDay)}
    </>
  );
}
