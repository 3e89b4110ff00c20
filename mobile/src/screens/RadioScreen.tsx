import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PodcastsPanel } from '../components/podcasts/PodcastsPanel';
import { LiveRadioPanel } from '../components/radio/LiveRadioPanel';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { TabHeader } from '../components/ui/TabHeader';

const SEGMENTS = ['live', 'podcasts'] as const;

export function RadioScreen(): ReactElement {
  const { t } = useTranslation(['radio', 'common']);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('live');

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Radio')} />
      <SegmentedControl
        aria-label={t('segmentsLabel')}
        className="mx-5 mb-3"
        options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'live' ? <LiveRadioPanel /> : <PodcastsPanel />}
    </Screen>
  );
}
