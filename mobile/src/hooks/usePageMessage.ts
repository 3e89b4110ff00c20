import { useEffect, useReducer, useRef, type RefObject } from 'react';

import type { WebViewHandle } from '../services/webView/WebView';

interface PageConnection {
  webViewRef: RefObject<WebViewHandle | null>;
  onLoad: () => void;
}

/** Posts `message` to a WebView's page after each of its loads, and whenever `message` changes. */
export function usePageMessage(message: string): PageConnection {
  const webViewRef = useRef<WebViewHandle>(null);
  const [loadCount, onLoad] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (loadCount > 0) {
      webViewRef.current?.postMessage(message);
    }
  }, [loadCount, message]);

  return { webViewRef, onLoad };
}
