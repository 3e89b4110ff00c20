import { useEffect, useEffectEvent, useState } from 'react';

import { loadPageHtml, type AssetReader } from './pageHtml';
import type { WebViewSource } from './WebView';

/** Returns `undefined` until the first document is ready. An equal `source` does not reload it. */
export function usePageHtml(source: WebViewSource, reader: AssetReader): string | undefined {
  const [pageHtml, setPageHtml] = useState<string>();
  const [loadError, setLoadError] = useState<Error>();
  const content = 'html' in source ? source.html : source.asset;
  const loadHtml = useEffectEvent(() => loadPageHtml(source, reader));

  useEffect(() => {
    let isCurrent = true;
    loadHtml().then((html) => isCurrent && setPageHtml(html), setLoadError);
    return () => {
      isCurrent = false;
    };
  }, [content]);

  if (loadError) {
    // The screen's error boundary offers Retry, which a blank page would not.
    throw loadError;
  }
  return pageHtml;
}
