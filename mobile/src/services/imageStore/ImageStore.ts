/** Keeps images for offline reading, where the system cannot evict them. */
export interface ImageStore {
  /** Rejects if the image is neither cached nor reachable, or if the storage is full. */
  save(id: string, url: string): Promise<void>;
  /** Returns a URI for a native image view, if the image is stored. */
  findUri(id: string): string | undefined;
  /** Returns a stored image as a `data:` URI, for a WebView without file access. */
  readDataUri(id: string): Promise<string>;
  removeAllExcept(retainedIds: string[]): Promise<void>;
  /** Empties the evictable cache of every displayed image. Stored images stay. */
  clearCache(): Promise<void>;
}
