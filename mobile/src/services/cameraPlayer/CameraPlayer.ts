export type CameraPlayerStatus = 'loading' | 'playing' | 'failed';

/** An HLS player that fills its parent, starts when mounted and stops when unmounted. */
export interface CameraPlayerProps {
  streamUrl: string;
  isMuted: boolean;
  accessibilityLabel: string;
  /** A live stream that reaches its end is reported as `failed`. */
  onStatusChange: (status: CameraPlayerStatus) => void;
}
