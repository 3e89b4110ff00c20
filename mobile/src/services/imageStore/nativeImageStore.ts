import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { ImageStore } from './ImageStore';

// iOS moves the document directory when the app is updated, so no absolute path is stored.
function getImageDirectory(): Directory {
  return new Directory(Paths.document, 'saved-images');
}

function getImageFile(id: string): File {
  return new File(getImageDirectory(), id);
}

export const nativeImageStore: ImageStore = {
  async save(id, url) {
    // Copying from the image cache also works offline, for an image that the user has seen.
    const isCached = await Image.prefetch(url, 'disk');
    const cachePath = isCached ? await Image.getCachePathAsync(url) : null;
    if (cachePath === null) {
      throw new Error(`image could not be loaded (id=${id})`);
    }
    getImageDirectory().create({ idempotent: true });
    // A copy that runs out of space must not leave a truncated file under the final name.
    const partialFile = getImageFile(`.${id}.partial`);
    await new File(`file://${cachePath}`).copy(partialFile, { overwrite: true });
    await partialFile.move(getImageFile(id), { overwrite: true });
  },

  findUri(id) {
    const file = getImageFile(id);
    return file.exists ? file.uri : undefined;
  },

  async readDataUri(id) {
    // A browser engine detects a raster image's format from its bytes, whatever the subtype says.
    return `data:image/jpeg;base64,${await getImageFile(id).base64()}`;
  },

  async removeAllExcept(retainedIds) {
    const directory = getImageDirectory();
    const files = directory.exists ? directory.list() : [];
    files.filter((file) => !retainedIds.includes(file.name)).forEach((file) => file.delete());
  },

  async clearCache() {
    await Image.clearDiskCache();
  },
};
