import { requireOptionalNativeModule } from 'expo';

/** Implemented in mobile/modules/audio-output. */
interface AudioOutputModule {
  addListener(eventName: 'becomingNoisy', listener: () => void): unknown;
}

/** The module is absent in Expo Go, and on iOS, where AVPlayer pauses by itself. */
export function addHeadphoneDisconnectListener(listener: () => void): void {
  const audioOutput = requireOptionalNativeModule<AudioOutputModule>('AudioOutput');
  audioOutput?.addListener('becomingNoisy', listener);
}
