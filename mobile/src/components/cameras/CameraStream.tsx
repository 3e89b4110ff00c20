import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Camera } from '../../api/generated/models';
import { useStreamStatus } from '../../hooks/useStreamStatus';
import { useServices } from '../../services/Services';
import { RemoteImage } from '../ui/RemoteImage';
import { CameraControls } from './CameraControls';
import { CameraOfflineState } from './CameraOfflineState';
import { ConnectingIndicator } from './ConnectingIndicator';

interface CameraStreamProps {
  camera: Camera;
  isLandscape: boolean;
}

export function CameraStream({ camera, isLandscape }: CameraStreamProps): ReactElement {
  const { t } = useTranslation('cameras');
  const { CameraPlayer } = useServices();
  const [status, setStatus] = useStreamStatus();
  const [isMuted, setIsMuted] = useState(true);

  if (status === 'failed') {
    return <CameraOfflineState onRetry={() => setStatus('loading')} />;
  }
  return (
    <View className={isLandscape ? 'flex-1 justify-end' : 'flex-1 justify-center'}>
      <View
        className={
          isLandscape ? 'absolute inset-0 bg-black' : 'aspect-video w-full shrink bg-black'
        }
      >
        <CameraPlayer
          streamUrl={camera.streamUrl}
          isMuted={isMuted}
          accessibilityLabel={t('streamLabel', { name: camera.name })}
          onStatusChange={setStatus}
        />
        {status === 'loading' && (
          <>
            <RemoteImage url={camera.thumbUrl} className="absolute inset-0 opacity-40" />
            <ConnectingIndicator />
          </>
        )}
      </View>
      <CameraControls
        isPlaying={status === 'playing'}
        isLandscape={isLandscape}
        isMuted={isMuted}
        onMutedChange={setIsMuted}
      />
    </View>
  );
}
