export const TICK_INTERVAL_MS = 500;

export interface AudioSource {
  url: string;
  /** Shown on the lock screen. */
  metadata: { title: string; artist: string; artwork?: string };
  startSeconds: number;
  rate: number;
}

export type AudioEvent =
  | { type: 'buffering' | 'playing' | 'ended' | 'failed' }
  /** Caused outside the app: by the lock screen, a headset, a call or another app's audio. */
  | { type: 'playRequested' | 'pauseRequested' }
  | { type: 'progress'; positionSeconds: number; durationSeconds: number | null }
  /** Sent from `load` or `play` until `pause` or `stop`, also while the phone is locked. */
  | { type: 'tick' };

/** Plays one source at a time. */
export interface AudioPlayer {
  /** Opens a new connection to `source` and plays it. */
  load(source: AudioSource): void;
  play(): void;
  pause(): void;
  seekTo(positionSeconds: number): void;
  setRate(rate: number): void;
  /** Closes the connection until the next `load`. Ticks and lock-screen controls are unaffected. */
  disconnect(): void;
  /** Closes the connection and removes the lock-screen controls. */
  stop(): void;
  subscribe(listener: (event: AudioEvent) => void): () => void;
}
