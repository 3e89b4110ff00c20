import { useState } from 'react';

import { useContentClient } from '../services/content/ContentClient';
import { useServices } from '../services/Services';
import { eraseStorage } from '../services/storage/persistedStore';

interface DeviceData {
  /** Bytes of cached responses. Cached images are not counted. */
  cacheSize: number;
  /** Deletes cached responses and images. Saved articles, reminders and preferences stay. */
  clearCache: () => Promise<void>;
  /** Deletes everything that the app has stored. */
  eraseAll: () => Promise<void>;
}

export function useDeviceData(): DeviceData {
  const { cache, queryClient } = useContentClient();
  const { imageStore } = useServices();
  const [cacheSize, setCacheSize] = useState(() => cache.countBytes());

  async function clearCache(): Promise<void> {
    await cache.clear();
    queryClient.removeQueries({ type: 'inactive' });
    setCacheSize(cache.countBytes());
    await imageStore.clearCache();
  }

  async function eraseAll(): Promise<void> {
    await Promise.all([clearCache(), eraseStorage(), imageStore.removeAllExcept([])]);
  }

  return { cacheSize, clearCache, eraseAll };
}
