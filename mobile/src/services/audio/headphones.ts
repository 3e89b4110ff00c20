import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

/** Implemented in mobile/modules/audio-output. */
interface AudioOutputModule {
  addListener(eventName: 'becomingNoisy', listener: () => void): unknown;
}

/** Android only: on iOS, AVPlayer pauses by itself when headphones disconnect. */
export function addHeadphoneDisconnectListener(listener: () => void): void {
  if (Platform.OS === 'android') {
    requireNativeModule<AudioOutputModule>('AudioOutput').addListener('becomingNoisy', listener);
  }
}
