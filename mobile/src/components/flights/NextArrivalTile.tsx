import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFlights } from '../../hooks/useFlights';
import { useIsStale } from '../../hooks/useIsStale';
import { useNextArrival } from '../../hooks/useNextArrival';
import { TileLabel } from '../live/TileLabel';
import { TileSkeleton } from '../live/TileSkeleton';
import { QueryState } from '../query/QueryState';
import { StaleBadge } from '../query/StaleBadge';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { PressableScale } from '../ui/PressableScale';
import { useIsNarrow } from '../ui/useIsNarrow';
import { Countdown } from './Countdown';
import { NoArrivalText } from './NoArrivalText';

export function NextArrivalTile(): ReactElement {
  const { t } = useTranslation('live');
  const linkTo = useLinkTo();
  const flights = useFlights();
  const flight = useNextArrival(flights);
  const isStale = useIsStale(flights);
  const isNarrow = useIsNarrow();

  return (
    <View className="flex-1">
      <QueryState
        resource={flights}
        variant="block"
        skeleton={<TileSkeleton />}
        errorTitle={t('flights.loadFailed')}
      >
        {() => (
          <View className="grow flex-row">
            <PressableScale fillsRow onPress={() => linkTo('/live/flights')}>
              <HeroCard isStale={isStale} className="grow justify-between gap-2 py-4 pl-4 pr-2">
                <TileLabel icon="airplane" color="white">
                  {t(flight ? 'flights.nextArrivalIn' : 'flights.arrivals')}
                </TileLabel>
                {flight ? (
                  <View>
                    <Countdown
                      flight={flight}
                      variant={isNarrow ? 'headline' : 'title'}
                      unitVariant="caption"
                    />
                    <AppText variant="caption" color="white" numberOfLines={2}>
                      {t('flights.flightFrom', {
                        flightNo: flight.flightNo,
                        origin: flight.origin,
                      })}
                    </AppText>
                  </View>
                ) : (
                  <NoArrivalText fetchedAt={flights.fetchedAt} variant="cardTitle" />
                )}
                <StaleBadge resource={flights} className="self-start" />
              </HeroCard>
            </PressableScale>
          </View>
        )}
      </QueryState>
    </View>
  );
}
