import { createApiClient } from '@fanari/mobile/src/api/apiClient';
import { createWebSocketChangeFeed } from '@fanari/mobile/src/services/changeFeed/webSocketChangeFeed';
import { createNativeServices } from '@fanari/mobile/src/services/createNativeServices';
import type { Services } from '@fanari/mobile/src/services/Services';
import { Platform } from 'react-native';

import { BrowserCameraPlayer } from './BrowserCameraPlayer';
import { browserImageStore } from './browserImageStore';
import { browserLinkOpener, browserShareSheet } from './externalActions';
import { getFixtureServerUrl } from './fixtureServerUrl';
import { IframeWebView } from './IframeWebView';

export function createDevServices(): Services {
  const fixtureServerUrl = getFixtureServerUrl();
  const apiUrl = `${fixtureServerUrl}/api`;

  if (Platform.OS !== 'web') {
    return createNativeServices(apiUrl);
  }

  return {
    apiClient: createApiClient(apiUrl),
    changeFeed: createWebSocketChangeFeed(apiUrl),
    imageStore: browserImageStore,
    WebView: IframeWebView,
    CameraPlayer: BrowserCameraPlayer,
    shareSheet: browserShareSheet,
    linkOpener: browserLinkOpener,
  };
}
