import articlePage from '@fanari/mobile/article-page/dist/article.html';
import mapPage from '@fanari/mobile/map-page/dist/map.html';
import { loadPageHtml, type AssetReader } from '@fanari/mobile/src/services/webView/pageHtml';
import { Asset } from 'expo-asset';

const blobsByAsset = new Map<number, Promise<Blob>>();

function loadAsset(asset: number): Promise<Blob> {
  const blob =
    blobsByAsset.get(asset) ??
    fetch(Asset.fromModule(asset).uri).then((response) => response.blob());
  blobsByAsset.set(asset, blob);
  return blob;
}

export const browserAssetReader: AssetReader = {
  readText: async (asset) => (await loadAsset(asset)).text(),
  // A data URL, as on a phone, so that a page's Content-Security-Policy has the same effect.
  async getFontUrl(asset) {
    const fileReader = new FileReader();
    fileReader.readAsDataURL(await loadAsset(asset));
    await new Promise((resolve) => fileReader.addEventListener('load', resolve));
    return fileReader.result as string;
  },
};

/** A phone has the pages and fonts in its bundle, so they must open offline in the browser too. */
export function preloadPages(): void {
  for (const asset of [articlePage, mapPage]) {
    void loadPageHtml({ asset }, browserAssetReader);
  }
}
