import type { Camera } from '../api/generated/models';

export type CameraStatus = 'live' | 'offline' | 'needsConnection';

/** Without a connection the cached `online` flag may be outdated, so it is not reported. */
export function getCameraStatus(camera: Camera, isDeviceOnline: boolean): CameraStatus {
  if (!isDeviceOnline) {
    return 'needsConnection';
  }
  return camera.online ? 'live' : 'offline';
}
