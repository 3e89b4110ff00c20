import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Quake } from '../../api/generated/models';
import { ISLAND } from '../../config/island';
import { getQuakeSeverity } from '../../domain/quakes';
import { useFormatter } from '../../hooks/useFormatter';
import { IslandMap } from '../map/IslandMap';
import { Card } from '../ui/Card';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { QuakeAlertSwitch } from './QuakeAlertSwitch';
import { QuakeFacts } from './QuakeFacts';
import { buildQuakePins } from './quakePins';
import { SafetyLink } from './SafetyLink';
import { TellFamilyButton } from './TellFamilyButton';

const ISLAND_ZOOM = 9;

export function QuakeDetail({ quake }: { quake: Quake }): ReactElement {
  const { t } = useTranslation('live');
  const formatter = useFormatter();
  const [isMapTouched, setIsMapTouched] = useState(false);
  const line = [ISLAND.mainTown, quake];
  const isStrong = getQuakeSeverity(quake.magnitude) === 'strong';

  return (
    <ScreenScrollView scrollEnabled={!isMapTouched}>
      <Card>
        <IslandMap
          aria-label={t('quakes.epicenterMapLabel')}
          className="h-72"
          pins={buildQuakePins([quake], formatter)}
          line={line}
          focus={line}
          maxFocusZoom={ISLAND_ZOOM}
          onTouchChange={setIsMapTouched}
        />
      </Card>
      <QuakeFacts quake={quake} />
      <SafetyLink />
      <TellFamilyButton tone={isStrong ? 'primarySolid' : 'primary'} />
      <QuakeAlertSwitch />
    </ScreenScrollView>
  );
}
