import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPlayerProps } from './CameraPlayer';

const REPORTED_STATUSES = { loading: 'loading', readyToPlay: 'playing', error: 'failed' } as const;

export function NativeCameraPlayer({
  streamUrl,
  isMuted,
  accessibilityLabel,
  onStatusChange,
}: CameraPlayerProps): ReactElement {
  const player = useVideoPlayer({ uri: streamUrl, contentType: 'hls' }, (newPlayer) => {
    newPlayer.muted = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
    newPlayer.play();
  });

  useEffect(() => {
    // eslint-disable-next-line react-hooks/immutability -- expo-video's player is controlled by assignment.
    player.muted = isMuted;
  }, [player, isMuted]);

  useEventListener(player, 'statusChange', ({ status }) => {
    // Android reports `idle` right after `playToEnd`, and it must not replace that failure.
    if (status !== 'idle') {
      onStatusChange(REPORTED_STATUSES[status]);
    }
  });
  useEventListener(player, 'playToEnd', () => onStatusChange('failed'));

  return (
    <VideoView
      accessible
      accessibilityLabel={accessibilityLabel}
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
