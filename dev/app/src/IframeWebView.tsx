import { usePageHtml } from '@fanari/mobile/src/services/webView/usePageHtml';
import type { WebViewProps } from '@fanari/mobile/src/services/webView/WebView';
import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';

import { browserAssetReader } from './browserAssetReader';

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage({ message }, '*') };
  addEventListener('click', (event) => {
    const link = event.target.closest('a[href]');
    if (!link || event.defaultPrevented) return;
    event.preventDefault();
    const url = link.getAttribute('href');
    if (url.startsWith('#')) document.getElementById(url.slice(1))?.scrollIntoView();
    else parent.postMessage({ url }, '*');
  });
</script>`;

type BridgeEvent = MessageEvent<{ message: string } | { url: string }>;

export function IframeWebView({
  source,
  accessibilityLabel,
  ref,
  onLoad,
  onMessage,
  onLinkPress,
}: WebViewProps): ReactElement | null {
  const html = usePageHtml(source, browserAssetReader);
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  useEffect(() => {
    function handleBridgeEvent({ source: sender, data }: BridgeEvent): void {
      if (sender !== iframeRef.current?.contentWindow) {
        return;
      }
      if ('url' in data) {
        onLinkPress?.(data.url);
      } else {
        onMessage?.(data.message);
      }
    }
    window.addEventListener('message', handleBridgeEvent);
    return () => window.removeEventListener('message', handleBridgeEvent);
  }, [onMessage, onLinkPress]);

  if (html === undefined) {
    return null;
  }

  return (
    <iframe
      // A changed srcDoc would add an entry to the browser's history.
      key={html}
      ref={iframeRef}
      title={accessibilityLabel}
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
      onLoad={() => onLoad?.()}
    />
  );
}
