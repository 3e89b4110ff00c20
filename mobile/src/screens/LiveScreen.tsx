import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildCruiseCallsEndpoint,
  flightsEndpoint,
  quakesEndpoint,
  yachtsEndpoint,
} from '../api/endpoints';
import { FlightsPanel } from '../components/flights/FlightsPanel';
import { LiveHeader } from '../components/live/LiveHeader';
import { QuakesPanel } from '../components/quakes/QuakesPanel';
import { ChipRow } from '../components/ui/ChipRow';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { CruisePanel } from '../components/vessels/CruisePanel';
import { YachtsPanel } from '../components/vessels/YachtsPanel';
import type { IslandDate } from '../domain/islandTime';
import { DEFAULT_QUAKE_FILTER } from '../domain/quakes';
import { useIslandDate } from '../hooks/useClock';
import { LIVE_SEGMENTS, VESSEL_TABS, type TabScreenProps } from '../navigation/routes';

export function LiveScreen({ route, navigation }: TabScreenProps<'Live'>): ReactElement {
  const { t } = useTranslation('live');
  const { params } = route;
  const { segment = 'flights', vesselTab = 'yachts' } = params ?? {};
  const today = useIslandDate();
  const [quakeFilter, setQuakeFilter] = useState(DEFAULT_QUAKE_FILTER);

  // A chosen date lasts only until the next navigation, so that a cruise alert opens on today.
  const [cruiseSelection, setCruiseSelection] = useState<{ date: IslandDate; params: unknown }>();
  const cruiseDate =
    cruiseSelection && cruiseSelection.params === params ? cruiseSelection.date : today;

  const panel = segment === 'vessels' ? vesselTab : segment;
  const endpoints = {
    flights: flightsEndpoint,
    earthquakes: quakesEndpoint,
    yachts: yachtsEndpoint,
    cruise: buildCruiseCallsEndpoint(cruiseDate),
  };

  return (
    <Screen>
      <LiveHeader endpoint={endpoints[panel]} />
      <SegmentedControl
        aria-label={t('segmentsLabel')}
        className="mx-5 mb-3"
        options={LIVE_SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
      />
      {segment === 'vessels' && (
        <ChipRow
          aria-label={t('vessels.tabsLabel')}
          className="-mt-[3px] mb-[9px]"
          options={VESSEL_TABS.map((value) => ({ value, label: t(`vessels.tabs.${value}`) }))}
          value={vesselTab}
          onChange={(value) => navigation.setParams({ vesselTab: value })}
        />
      )}
      {panel === 'flights' && <FlightsPanel />}
      {panel === 'earthquakes' && (
        <QuakesPanel filter={quakeFilter} onFilterChange={setQuakeFilter} />
      )}
      {panel === 'yachts' && <YachtsPanel />}
      {panel === 'cruise' && (
        <CruisePanel
          selectedDate={cruiseDate}
          onDateChange={(date) => setCruiseSelection({ date, params })}
        />
      )}
    </Screen>
  );
}
