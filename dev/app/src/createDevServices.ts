import { createApiClient } from '@fanari/mobile/src/api/apiClient';
import { createWebSocketChangeFeed } from '@fanari/mobile/src/services/changeFeed/webSocketChangeFeed';
import { createNativeServices } from '@fanari/mobile/src/services/createNativeServices';
import type { Services } from '@fanari/mobile/src/services/Services';
import { Platform } from 'react-native';

import { createBrowserAudioPlayer } from './browserAudioPlayer';
import { BrowserCameraPlayer } from './BrowserCameraPlayer';
import { browserImageStore } from './browserImageStore';
import { browserLinkOpener, browserShareSheet } from './externalActions';
import { getFixtureServerUrl } from './fixtureServerUrl';
import { IframeWebView } from './IframeWebView';
import { createBrowserPushGateway } from './push/browserPushGateway';
import { createPhonePushGateway } from './push/phonePushGateway';

export function createDevServices(): Services {
  const fixtureServerUrl = getFixtureServerUrl();
  const apiUrl = `${fixtureServerUrl}/api`;
  const apiClient = createApiClient(apiUrl);

  if (Platform.OS !== 'web') {
    return { ...createNativeServices(apiUrl), pushGateway: createPhonePushGateway(apiClient) };
  }

  return {
    apiClient,
    changeFeed: createWebSocketChangeFeed(apiUrl),
    imageStore: browserImageStore,
    WebView: IframeWebView,
    CameraPlayer: BrowserCameraPlayer,
    audioPlayer: createBrowserAudioPlayer(),
    shareSheet: browserShareSheet,
    linkOpener: browserLinkOpener,
    pushGateway: createBrowserPushGateway(apiClient),
  };
}
