import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Flight } from '../../api/generated/models';
import { isEarlierFlight } from '../../domain/flights';
import { getIslandDate } from '../../domain/islandTime';
import { useNow } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { IslandTimeNote } from '../ui/IslandTimeNote';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { FlightRow } from './FlightRow';

interface ArrivalListProps {
  flights: Flight[];
  fetchedAt: number | undefined;
}

export function ArrivalList({ flights, fetchedAt }: ArrivalListProps): ReactElement {
  const { t } = useTranslation('live');
  const { formatDate } = useFormatter();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);

  const listDate = getIslandDate(fetchedAt ?? now);
  const title =
    listDate === getIslandDate(now)
      ? t('flights.todaysArrivals')
      : t('flights.arrivalsOnDate', { date: formatDate(listDate, 'dayMonth') });

  const currentFlights = flights.filter((flight) => !isEarlierFlight(flight, now));
  const earlierCount = flights.length - currentFlights.length;
  const isCollapsible = earlierCount > 0 && currentFlights.length > 0;
  const visibleFlights = isCollapsible && !isExpanded ? currentFlights : flights;
  const toggleAction = {
    label: isExpanded
      ? t('flights.hideEarlier')
      : t('flights.showEarlier', { count: earlierCount }),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      <SectionHeader title={title} action={isCollapsible ? toggleAction : undefined} />
      <IslandTimeNote className="-mt-2" />
      <RowGroup>
        {visibleFlights.map((flight) => (
          <FlightRow key={flight.id} flight={flight} listDate={listDate} />
        ))}
      </RowGroup>
    </>
  );
}
