import { FONT_ASSETS, FONT_FAMILIES } from '../../theme/fonts';
import type { WebViewSource } from './WebView';

const PAGE_FONTS = [
  { weight: 400, asset: FONT_ASSETS[FONT_FAMILIES.regular] },
  { weight: 700, asset: FONT_ASSETS[FONT_FAMILIES.bold] },
];

export interface AssetReader {
  readText: (asset: number) => Promise<string>;
  /** Returns a URL from which the page can load the font. */
  getFontUrl: (asset: number) => Promise<string>;
}

/** Returns the document of `source` with the app's font declared in its `<head>`. */
export async function loadPageHtml(source: WebViewSource, reader: AssetReader): Promise<string> {
  const html = 'html' in source ? source.html : await reader.readText(source.asset);
  const fontFaces = await Promise.all(
    PAGE_FONTS.map(async ({ weight, asset }) => {
      const url = await reader.getFontUrl(asset);
      return `@font-face{font-family:Geologica;font-weight:${weight};src:url("${url}")}`;
    }),
  );
  return html.replace('</head>', () => `<style>${fontFaces.join('')}</style></head>`);
}
