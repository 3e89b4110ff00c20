export interface ChangeFeedListener {
  /** `contentType` is a record type of the server, such as `quakes`. */
  onChange: (contentType: string) => void;
  /** The connection is open after a failure, so changes may have been missed. */
  onReconnect: () => void;
}

/** Announces which content changed on the server. */
export interface ChangeFeed {
  /** Stays connected until the returned function is called. */
  subscribe(listener: ChangeFeedListener): () => void;
}
