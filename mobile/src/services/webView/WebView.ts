import type { Ref } from 'react';

/** A complete HTML document with a `<head>`: as text, or as an imported `.html` asset. */
export type WebViewSource = { html: string } | { asset: number };

export interface WebViewHandle {
  /** Dispatches a `message` event on the page's `window`. Call it after `onLoad`. */
  postMessage: (message: string) => void;
}

/**
 * A page that fills its parent and never navigates. It can use `font-family: Geologica` at weights
 * 400 and 700, and has no file access, so a local image must be a `data:` URI.
 */
export interface WebViewProps {
  source: WebViewSource;
  accessibilityLabel: string;
  ref?: Ref<WebViewHandle>;
  isScrollEnabled?: boolean;
  /** Called after every load, including a reload after the system ends the page's process. */
  onLoad?: () => void;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage?: (message: string) => void;
  onLinkPress?: (url: string) => void;
}
