import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isInPort } from '../../domain/cruiseCalls';
import { getIslandDate } from '../../domain/islandTime';
import { useCameras } from '../../hooks/useCameras';
import { useNow } from '../../hooks/useClock';
import { useCruiseCalls } from '../../hooks/useVessels';
import { SectionHeader } from '../ui/SectionHeader';
import { TileRow } from '../ui/TileRow';
import { ExploreTile } from './ExploreTile';

function CamerasTile(): ReactElement {
  const { t } = useTranslation('home');
  const { data: cameras = [], isOffline } = useCameras();
  const count = isOffline ? 0 : cameras.filter((camera) => camera.online).length;

  return (
    <ExploreTile
      icon="videocam"
      tone="danger"
      title={t('explore.cameras')}
      summary={count > 0 ? t('explore.liveCameras', { count }) : t('explore.camerasSummary')}
      path="/cameras"
    />
  );
}

function VesselsTile(): ReactElement {
  const { t } = useTranslation('home');
  const now = useNow();
  const { data: cruiseCalls = [] } = useCruiseCalls(getIslandDate(now));
  const count = cruiseCalls.filter((call) => isInPort(call, now)).length;

  return (
    <ExploreTile
      icon="boat"
      tone="primary"
      title={t('explore.vessels')}
      summary={count > 0 ? t('explore.shipsInPort', { count }) : t('explore.vesselsSummary')}
      path={count > 0 ? '/cruise' : '/live/vessels'}
    />
  );
}

export function Explore(): ReactElement {
  const { t } = useTranslation('home');

  return (
    <>
      <SectionHeader title={t('explore.title')} />
      <TileRow>
        <ExploreTile
          icon="umbrella"
          tone="warning"
          title={t('explore.beaches')}
          summary={t('explore.beachesSummary')}
          path="/beaches"
        />
        <CamerasTile />
      </TileRow>
      <TileRow>
        <VesselsTile />
        <ExploreTile
          icon="today"
          tone="success"
          title={t('explore.today')}
          summary={t('explore.todaySummary')}
          path="/today"
        />
      </TileRow>
    </>
  );
}
