import type { ImageStore } from '@fanari/mobile/src/services/imageStore/ImageStore';

const KEY_PREFIX = 'dev-image:';

function convertToDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps images in localStorage, since a browser has no document directory. */
export const browserImageStore: ImageStore = {
  async save(id, url) {
    const response = await fetch(url, { cache: 'force-cache' });
    if (!response.ok) {
      throw new Error(`image request failed (id=${id}, status=${response.status})`);
    }
    localStorage.setItem(KEY_PREFIX + id, await convertToDataUri(await response.blob()));
  },
  findUri: (id) => localStorage.getItem(KEY_PREFIX + id) ?? undefined,
  readDataUri: async (id) => localStorage.getItem(KEY_PREFIX + id) ?? '',
  async removeAllExcept(retainedIds) {
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .filter((key) => !retainedIds.includes(key.slice(KEY_PREFIX.length)))
      .forEach((key) => localStorage.removeItem(key));
  },
  // A page cannot clear the browser's HTTP cache.
  clearCache: () => Promise.resolve(),
};
