import { TICK_INTERVAL_MS, type AudioEvent, type AudioPlayer } from './AudioPlayer';

interface AudioEmitter extends Pick<AudioPlayer, 'subscribe'> {
  emitEvent(event: AudioEvent): void;
}

export function createAudioEmitter(): AudioEmitter {
  const listeners = new Set<(event: AudioEvent) => void>();

  return {
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createTickTimer(onTick: () => void): { start(): void; stop(): void } {
  let timer: ReturnType<typeof setInterval> | undefined;

  return {
    start() {
      timer ??= setInterval(onTick, TICK_INTERVAL_MS);
    },
    stop() {
      clearInterval(timer);
      timer = undefined;
    },
  };
}

/** Players give an unknown duration as 0, NaN, Infinity or a negative number. */
export function buildProgressEvent(positionSeconds: number, duration: number): AudioEvent {
  const durationSeconds = Number.isFinite(duration) && duration > 0 ? duration : null;
  return { type: 'progress', positionSeconds, durationSeconds };
}
