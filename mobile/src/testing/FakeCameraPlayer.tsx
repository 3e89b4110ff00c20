import { View } from 'react-native';

import type { CameraPlayerProps } from '../services/cameraPlayer/CameraPlayer';

/** A test reports a status with `fireEvent(player, 'statusChange', status)`. */
export function FakeCameraPlayer(props: CameraPlayerProps) {
  return <View testID="camera-player" {...props} />;
}
