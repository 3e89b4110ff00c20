import { addPushTokenListener, getDevicePushTokenAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { SECOND_MS } from '../../domain/duration';
import type { RemotePush } from './PushGateway';

const TOKEN_TIMEOUT_MS = 10 * SECOND_MS;

/** While iOS cannot reach APNs it neither grants nor refuses a token, hence the timeout. */
function requestToken(): Promise<string> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`push token request exceeded timeout=${TOKEN_TIMEOUT_MS} ms`)),
      TOKEN_TIMEOUT_MS,
    );
    void getDevicePushTokenAsync()
      .then(({ data }) => resolve(String(data)), reject)
      .finally(() => clearTimeout(timeout));
  });
}

export function createNativeRemotePush(): RemotePush {
  const tokenChangeHandlers = new Set<() => void>();
  let isListening = false;
  let lastEmittedToken: unknown;

  // The library also emits after every request for a token, whether or not it has changed.
  function handleEmittedToken({ data: token }: { data: unknown }): void {
    if (token !== lastEmittedToken) {
      lastEmittedToken = token;
      tokenChangeHandlers.forEach((handler) => handler());
    }
  }

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    async register() {
      // Adding the listener throws where remote push is unavailable, as in Expo Go on Android.
      // Here that is one more failed registration; at startup it would crash the app.
      if (!isListening) {
        addPushTokenListener(handleEmittedToken);
        isListening = true;
      }
      return requestToken();
    },
    onTokenChange(handler) {
      tokenChangeHandlers.add(handler);
      return () => tokenChangeHandlers.delete(handler);
    },
  };
}
