import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useImperativeHandle, useReducer, useRef, type ReactElement } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import type { AssetReader } from './pageHtml';
import { usePageHtml } from './usePageHtml';
import type { WebViewProps } from './WebView';

async function getAssetFile(asset: number): Promise<File> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return new File(localUri ?? uri);
}

const assetReader: AssetReader = {
  readText: async (asset) => (await getAssetFile(asset)).text(),
  getFontUrl: async (asset) => `data:font/ttf;base64,${await (await getAssetFile(asset)).base64()}`,
};

export function NativeWebView({
  source,
  accessibilityLabel,
  ref,
  isScrollEnabled = true,
  onLoad,
  onMessage,
  onLinkPress,
}: WebViewProps): ReactElement | null {
  const html = usePageHtml(source, assetReader);
  const webViewRef = useRef<WebView>(null);
  // The system may end the page's process to free memory, which leaves the view blank.
  const [instanceKey, recreateView] = useReducer((key: number) => key + 1, 0);

  useImperativeHandle(ref, () => ({
    // The library's own postMessage dispatches on `document` on Android and on `window` on iOS.
    postMessage: (data) =>
      webViewRef.current?.injectJavaScript(
        `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })})); true;`,
      ),
  }));

  function shouldStartLoad({ url }: WebViewNavigation): boolean {
    const isPageItself = url.startsWith('about:blank');
    if (!isPageItself) {
      onLinkPress?.(url);
    }
    return isPageItself;
  }

  if (html === undefined) {
    return null;
  }

  return (
    <WebView
      key={instanceKey}
      ref={webViewRef}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      style={{ backgroundColor: 'transparent' }}
      // The library opens a URL outside this list by itself, without calling shouldStartLoad.
      originWhitelist={['*']}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      // Pages apply the system text scale themselves; Android would apply it a second time.
      textZoom={100}
      scrollEnabled={isScrollEnabled}
      nestedScrollEnabled
      decelerationRate={0.998}
      onShouldStartLoadWithRequest={shouldStartLoad}
      // Android follows a link by itself if JavaScript takes over 250 ms to refuse it.
      onLoadStart={({ nativeEvent }) => /^https?:/.test(nativeEvent.url) && recreateView()}
      onLoad={() => onLoad?.()}
      onMessage={(event) => onMessage?.(event.nativeEvent.data)}
      onContentProcessDidTerminate={() => recreateView()}
      onRenderProcessGone={() => recreateView()}
    />
  );
}
