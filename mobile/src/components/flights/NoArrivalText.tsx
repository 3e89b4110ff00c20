import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getIslandDate } from '../../domain/islandTime';
import { useIslandDate } from '../../hooks/useClock';
import type { TextVariant } from '../../theme/typography';
import { AppText } from '../ui/AppText';

interface NoArrivalTextProps {
  fetchedAt: number | undefined;
  variant: TextVariant;
}

/** A list cached on an earlier day says nothing about today's arrivals. */
export function NoArrivalText({ fetchedAt, variant }: NoArrivalTextProps): ReactElement {
  const { t } = useTranslation('live');
  const today = useIslandDate();
  const isTodaysList = getIslandDate(fetchedAt ?? today) >= today;

  return (
    <AppText variant={variant} color="white">
      {t(isTodaysList ? 'flights.noMoreArrivals' : 'flights.todayNotLoaded')}
    </AppText>
  );
}
