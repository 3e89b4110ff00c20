import { useEffect, useEffectEvent, useState } from 'react';

import { loadPageHtml, type AssetReader } from './pageHtml';
import type { WebViewSource } from './WebView';

/** Returns `undefined` until the first document is ready. An equal `source` does not reload it. */
export function usePageHtml(source: WebViewSource, reader: AssetReader): string | undefined {
  const [pageHtml, setPageHtml] = useState<string>();
  const content = 'html' in source ? source.html : source.asset;
  const loadHtml = useEffectEvent(() => loadPageHtml(source, reader));

  useEffect(() => {
    let isCurrent = true;
    void loadHtml().then((html) => isCurrent && setPageHtml(html));
    return () => {
      isCurrent = false;
    };
  }, [content]);

  return pageHtml;
}
