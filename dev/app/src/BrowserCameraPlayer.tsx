import type { CameraPlayerProps } from '@fanari/mobile/src/services/cameraPlayer/CameraPlayer';
import type Hls from 'hls.js';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

export function BrowserCameraPlayer({
  streamUrl,
  isMuted,
  accessibilityLabel,
  onStatusChange,
}: CameraPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportFailure = useEffectEvent(() => onStatusChange('failed'));

  useEffect(() => {
    async function startStream(): Promise<Hls> {
      // Imported on demand: hls.js reads browser globals, and phones load this module too.
      const { default: HlsPlayer } = await import('hls.js');
      const hls = new HlsPlayer();
      hls.on(HlsPlayer.Events.ERROR, (_event, error) => error.fatal && reportFailure());
      if (videoRef.current) {
        hls.attachMedia(videoRef.current);
        hls.loadSource(streamUrl);
      }
      return hls;
    }
    const stream = startStream();
    return () => void stream.then((hls) => hls.destroy());
  }, [streamUrl]);

  return (
    <video
      ref={videoRef}
      aria-label={accessibilityLabel}
      autoPlay
      playsInline
      muted={isMuted}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
      onWaiting={() => onStatusChange('loading')}
      onPlaying={() => onStatusChange('playing')}
      onEnded={() => onStatusChange('failed')}
    />
  );
}
