import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Flight } from '../../api/generated/models';
import type { Resource } from '../../api/resource';
import { calculateDelayMinutes, getArrivalMs } from '../../domain/flights';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsStale } from '../../hooks/useIsStale';
import { useNextArrival } from '../../hooks/useNextArrival';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { Label } from '../ui/Label';
import { Countdown } from './Countdown';
import { FlightOperator } from './FlightOperator';
import { NoArrivalText } from './NoArrivalText';

function ArrivalSummary({ flight }: { flight: Flight }): ReactElement {
  const { t } = useTranslation('live');
  const { formatDuration, formatTime } = useFormatter();

  function formatPunctuality(): string {
    const delayMinutes = calculateDelayMinutes(flight);
    if (delayMinutes !== 0) {
      const duration = formatDuration(Math.abs(delayMinutes) * 60);
      return t(delayMinutes > 0 ? 'flights.late' : 'flights.early', { duration });
    }
    const isConfirmed = flight.status === 'scheduled' && flight.estimatedAt;
    return t(isConfirmed ? 'flights.onTime' : `flights.status.${flight.status}`);
  }

  return (
    <View>
      <View className="flex-row items-end gap-3">
        <AppText variant="heading" weight="semibold" color="white" className="flex-1">
          {flight.origin}
        </AppText>
        <AppText variant="heading" weight="semibold" color="white" isTabular>
          {formatTime(getArrivalMs(flight))}
        </AppText>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <FlightOperator flight={flight} color="white" />
        <AppText variant="caption" color="white">
          {formatPunctuality()}
        </AppText>
      </View>
    </View>
  );
}

export function NextArrivalCard({ resource }: { resource: Resource<Flight[]> }): ReactElement {
  const { t } = useTranslation('live');
  const flight = useNextArrival(resource);
  const isStale = useIsStale(resource);

  return (
    <HeroCard icon="airplane" isStale={isStale} className="gap-6 p-5">
      <View className="gap-1">
        <Label color="white">{t(flight ? 'flights.nextArrivalIn' : 'flights.arrivals')}</Label>
        {flight && <Countdown flight={flight} variant="hero" unitVariant="cardTitle" />}
      </View>
      {flight ? (
        <ArrivalSummary flight={flight} />
      ) : (
        <NoArrivalText fetchedAt={resource.fetchedAt} variant="headline" />
      )}
    </HeroCard>
  );
}
