import type { ImageStore } from '../services/imageStore/ImageStore';

export function createFakeImageStore(): ImageStore {
  let storedIds: string[] = [];

  return {
    async save(id) {
      storedIds.push(id);
    },
    findUri: (id) => (storedIds.includes(id) ? `file:///saved-images/${id}` : undefined),
    readDataUri: async (id) => `data:image/jpeg;base64,${id}`,
    async removeAllExcept(retainedIds) {
      storedIds = storedIds.filter((id) => retainedIds.includes(id));
    },
    async clearCache() {},
  };
}
