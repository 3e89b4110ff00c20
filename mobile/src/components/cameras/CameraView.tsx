import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Camera } from '../../api/generated/models';
import { getCameraStatus } from '../../domain/cameras';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState } from '../ui/EmptyState';
import { CameraOfflineState } from './CameraOfflineState';
import { CameraStream } from './CameraStream';

interface CameraViewProps {
  camera: Camera;
  isLandscape: boolean;
  /** Reloads the camera's `online` flag. */
  onRefresh: () => void;
}

/** The stream, or the reason why there is none. It plays only while it can be seen. */
export function CameraView({
  camera,
  isLandscape,
  onRefresh,
}: CameraViewProps): ReactElement | null {
  const { t } = useTranslation('cameras');
  const status = getCameraStatus(camera, useIsOnline());
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  if (status === 'needsConnection') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('status.needsConnection')}
        message={t('needsConnectionMessage')}
      />
    );
  }
  if (status === 'offline') {
    return <CameraOfflineState onRetry={onRefresh} />;
  }
  if (!isFocused || !isForeground) {
    return null;
  }
  return (
    <CameraStream key={camera.id + camera.streamUrl} camera={camera} isLandscape={isLandscape} />
  );
}
