import Constants from 'expo-constants';
import { Platform } from 'react-native';

const FIXTURE_SERVER_PORT = 8090;

declare global {
  /** Set by the end-to-end tests, which run their own fixture server. */
  var FANARI_FIXTURE_SERVER_URL: string | undefined;
}

/** The fixture server runs on the machine that serves the bundle. */
export function getFixtureServerUrl(): string {
  const bundlerHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const hostname = bundlerHost?.replace(/:\d+$/, '') ?? 'localhost';

  return globalThis.FANARI_FIXTURE_SERVER_URL ?? `http://${hostname}:${FIXTURE_SERVER_PORT}`;
}
