import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { WebViewProps } from '../services/webView/WebView';

/**
 * A test reads the element's `source` and `postMessage` (a mock) props, and acts as the page with
 * `fireEvent(webView, 'load' | 'message' | 'linkPress', value)`.
 */
export function FakeWebView({ ref, ...props }: WebViewProps) {
  const [handle] = useState(() => ({ postMessage: jest.fn() }));
  useImperativeHandle(ref, () => handle);

  return <View testID="web-view" {...props} {...handle} />;
}
