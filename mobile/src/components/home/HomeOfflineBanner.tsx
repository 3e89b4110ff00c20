import type { ReactElement } from 'react';

import { useTopArticles } from '../../hooks/useArticles';
import { useTopBeaches } from '../../hooks/useBeaches';
import { useDailyInfo } from '../../hooks/useDailyInfo';
import { useFlights } from '../../hooks/useFlights';
import { useLatestQuake } from '../../hooks/useQuakes';
import { useWeather } from '../../hooks/useWeather';
import { OfflineBanner } from '../query/OfflineBanner';

/** Subscribes to every block's resource here, so that one response does not re-render all of Home. */
export function HomeOfflineBanner(): ReactElement {
  const resources = [
    useWeather(),
    useDailyInfo(),
    useFlights(),
    useLatestQuake(),
    useTopArticles(),
    useTopBeaches(),
  ];
  return <OfflineBanner resources={resources} className="" />;
}
