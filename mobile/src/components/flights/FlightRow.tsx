import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Flight, FlightStatus } from '../../api/generated/models';
import { calculateDelayMinutes, getArrivalMs } from '../../domain/flights';
import { getIslandDate, type IslandDate } from '../../domain/islandTime';
import { useFormatter } from '../../hooks/useFormatter';
import type { Tone } from '../../theme/tones';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { IconCircle } from '../ui/IconCircle';
import { useIsNarrow } from '../ui/useIsNarrow';
import { FlightOperator } from './FlightOperator';

const STATUS_TONES: Record<FlightStatus, Tone> = {
  scheduled: 'neutral',
  delayed: 'warning',
  landed: 'success',
  cancelled: 'danger',
  diverted: 'accent',
  unknown: 'neutral',
};

interface FlightRowProps {
  flight: Flight;
  /** A flight that arrives on another day also shows that day. */
  listDate: IslandDate;
}

export function FlightRow({ flight, listDate }: FlightRowProps): ReactElement {
  const { t } = useTranslation('live');
  const { formatDate, formatTime } = useFormatter();
  const isNarrow = useIsNarrow();
  const arrivalMs = getArrivalMs(flight);
  const scheduledTime = formatTime(flight.scheduledAt);

  return (
    <View accessible className="min-h-16 flex-row items-center gap-3 px-4 py-3">
      <View className="min-w-[52px]">
        {getIslandDate(arrivalMs) !== listDate && (
          <AppText variant="small" color="warningText">
            {formatDate(arrivalMs, 'dayMonth')}
          </AppText>
        )}
        <AppText variant="cardTitle" isTabular>
          {formatTime(arrivalMs)}
        </AppText>
        {calculateDelayMinutes(flight) !== 0 && (
          <AppText
            aria-label={t('flights.scheduledFor', { time: scheduledTime })}
            variant="caption"
            color="secondary"
            isTabular
            className="line-through"
          >
            {scheduledTime}
          </AppText>
        )}
      </View>
      <View
        className={clsx(
          'flex-1 gap-1.5',
          isNarrow ? 'items-start' : 'flex-row items-center justify-between',
        )}
      >
        <View className="max-w-full shrink">
          <View className="flex-row items-center gap-1.5">
            <AppText variant="cardTitle" className="shrink">
              {flight.origin}
            </AppText>
            {flight.isPrivateJet && <IconCircle icon="airplane" tone="accent" size={22} />}
          </View>
          <FlightOperator flight={flight} color="secondary" />
        </View>
        <Badge label={t(`flights.status.${flight.status}`)} tone={STATUS_TONES[flight.status]} />
      </View>
    </View>
  );
}
