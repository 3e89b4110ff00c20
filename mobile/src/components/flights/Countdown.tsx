import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Flight } from '../../api/generated/models';
import { formatTimer, HOUR_MS, SECOND_MS } from '../../domain/duration';
import { countSecondsToArrival } from '../../domain/flights';
import { useClockSelector } from '../../hooks/useClockSelector';
import type { TextVariant } from '../../theme/typography';
import { AppText } from '../ui/AppText';

interface CountdownProps {
  flight: Flight;
  variant: TextVariant;
  unitVariant: TextVariant;
}

/** The only component that re-renders every second. */
export function Countdown({ flight, variant, unitVariant }: CountdownProps): ReactElement {
  const { t } = useTranslation('live');
  const seconds = useClockSelector((now) => countSecondsToArrival(flight, now));

  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1.5">
      <AppText role="timer" variant={variant} color="white" isTabular>
        {formatTimer(seconds)}
      </AppText>
      {/* Without a unit, mm:ss would read as a time of day. */}
      {seconds * SECOND_MS < HOUR_MS && (
        <AppText variant={unitVariant} weight="semibold" color="white">
          {t('flights.minutesUnit')}
        </AppText>
      )}
    </View>
  );
}
