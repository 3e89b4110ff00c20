import type { AxiosInstance } from 'axios';
import { createContext, use, type ComponentType } from 'react';

import type { AudioPlayer } from './audio/AudioPlayer';
import type { CameraPlayerProps } from './cameraPlayer/CameraPlayer';
import type { ChangeFeed } from './changeFeed/ChangeFeed';
import type { ImageStore } from './imageStore/ImageStore';
import type { LinkOpener } from './links/LinkOpener';
import type { PushGateway } from './push/PushGateway';
import type { ShareSheet } from './sharing/ShareSheet';
import type { WebViewProps } from './webView/WebView';

/** Everything that depends on the device or the deployment. The entry point supplies it to App. */
export interface Services {
  apiClient: AxiosInstance;
  changeFeed: ChangeFeed;
  imageStore: ImageStore;
  WebView: ComponentType<WebViewProps>;
  CameraPlayer: ComponentType<CameraPlayerProps>;
  shareSheet: ShareSheet;
  linkOpener: LinkOpener;
  pushGateway: PushGateway;
  audioPlayer: AudioPlayer;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
