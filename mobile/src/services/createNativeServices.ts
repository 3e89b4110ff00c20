import { createApiClient } from '../api/apiClient';
import { createNativeAudioPlayer } from './audio/nativeAudioPlayer';
import { NativeCameraPlayer } from './cameraPlayer/NativeCameraPlayer';
import { createWebSocketChangeFeed } from './changeFeed/webSocketChangeFeed';
import { nativeImageStore } from './imageStore/nativeImageStore';
import { nativeLinkOpener } from './links/nativeLinkOpener';
import { createPushGateway } from './push/createPushGateway';
import { createNativeNotificationCenter } from './push/nativeNotificationCenter';
import { createNativeRemotePush } from './push/nativeRemotePush';
import type { Services } from './Services';
import { nativeShareSheet } from './sharing/nativeShareSheet';
import { NativeWebView } from './webView/NativeWebView';

export function createNativeServices(apiUrl: string): Services {
  const apiClient = createApiClient(apiUrl);

  return {
    apiClient,
    changeFeed: createWebSocketChangeFeed(apiUrl),
    imageStore: nativeImageStore,
    WebView: NativeWebView,
    CameraPlayer: NativeCameraPlayer,
    audioPlayer: createNativeAudioPlayer(),
    shareSheet: nativeShareSheet,
    linkOpener: nativeLinkOpener,
    pushGateway: createPushGateway(
      apiClient,
      createNativeRemotePush(),
      createNativeNotificationCenter(),
    ),
  };
}
