import { createContext, use, type ComponentType } from 'react';

import type { CameraPlayerProps } from './cameraPlayer/CameraPlayer';
import type { LinkOpener } from './links/LinkOpener';
import type { ShareSheet } from './sharing/ShareSheet';
import type { WebViewProps } from './webView/WebView';

/** Everything that depends on the device or the deployment. The entry point supplies it to App. */
export interface Services {
  apiUrl: string;
  WebView: ComponentType<WebViewProps>;
  CameraPlayer: ComponentType<CameraPlayerProps>;
  shareSheet: ShareSheet;
  linkOpener: LinkOpener;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
