export interface ChangeFeedListener {
  /** `contentType` is a record type of the server, such as `quakes`. */
  onChange: (contentType: string) => void;
  /** Called each time the connection opens. Earlier changes are not replayed. */
  onConnect: () => void;
}

/** Announces which content changed on the server. */
export interface ChangeFeed {
  /** Stays connected until the returned function is called. */
  subscribe(listener: ChangeFeedListener): () => void;
}
