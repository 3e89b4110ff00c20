import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { CameraLayout } from '../components/cameras/CameraLayout';
import { CameraView } from '../components/cameras/CameraView';
import { ConnectingIndicator } from '../components/cameras/ConnectingIndicator';
import { MoreCameras } from '../components/cameras/MoreCameras';
import { QueryState } from '../components/query/QueryState';
import { getCameraStatus } from '../domain/cameras';
import { useCameras } from '../hooks/useCameras';
import { useIsOnline } from '../hooks/useIsOnline';
import type { StackScreenProps } from '../navigation/routes';

const MIN_HEIGHT_FOR_MORE_CAMERAS = 720;

export function CameraScreen({ navigation, route }: StackScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation('cameras');
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  const isOnline = useIsOnline();
  const resource = useCameras();

  const cameras = resource.data ?? [];
  const selectedCamera = cameras.find((camera) => camera.id === route.params.id);
  const otherLiveCameras = cameras.filter(
    (camera) => camera !== selectedCamera && getCameraStatus(camera, isOnline) === 'live',
  );

  return (
    <CameraLayout title={selectedCamera?.name} isLandscape={isLandscape}>
      <QueryState
        resource={{ ...resource, data: selectedCamera }}
        // The stream does not come from the API, so it is live even when the list is cached.
        showsOfflineBanner={false}
        skeleton={<ConnectingIndicator />}
        errorTitle={isOnline ? t('loadFailed') : t('status.needsConnection')}
        empty={{
          icon: 'videocam-off-outline',
          title: t('unlisted.title'),
          action: { label: t('unlisted.action'), onPress: () => navigation.popTo('Cameras') },
        }}
      >
        {(camera) => (
          <CameraView
            camera={camera}
            isLandscape={isLandscape}
            onRefresh={() => void resource.refresh()}
          />
        )}
      </QueryState>
      {height / fontScale >= MIN_HEIGHT_FOR_MORE_CAMERAS && (
        <MoreCameras cameras={otherLiveCameras} />
      )}
    </CameraLayout>
  );
}
