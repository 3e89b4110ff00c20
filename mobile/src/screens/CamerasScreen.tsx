import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraGrid } from '../components/cameras/CameraGrid';
import { CamerasSkeleton } from '../components/cameras/CamerasSkeleton';
import { CameraTile } from '../components/cameras/CameraTile';
import { QueryState } from '../components/query/QueryState';
import { Screen } from '../components/ui/Screen';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { StackHeader } from '../components/ui/StackHeader';
import { useCameras } from '../hooks/useCameras';
import { useIsOnline } from '../hooks/useIsOnline';

export function CamerasScreen(): ReactElement {
  const { t } = useTranslation('cameras');
  const isOnline = useIsOnline();
  const resource = useCameras();

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <QueryState
        resource={resource}
        skeleton={<CamerasSkeleton />}
        errorTitle={isOnline ? t('loadFailed') : t('status.needsConnection')}
        empty={{ icon: 'videocam-outline', title: t('empty.title'), message: t('empty.message') }}
      >
        {(cameras) => (
          <ScreenScrollView onRefresh={resource.refresh}>
            <CameraGrid>
              {cameras.map((camera) => (
                <CameraTile key={camera.id} camera={camera} />
              ))}
            </CameraGrid>
          </ScreenScrollView>
        )}
      </QueryState>
    </Screen>
  );
}
