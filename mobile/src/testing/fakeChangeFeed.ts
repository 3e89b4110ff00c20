import type { ChangeFeed, ChangeFeedListener } from '../services/changeFeed/ChangeFeed';

export interface FakeChangeFeed extends ChangeFeed {
  /** Defined while the app is subscribed. */
  listener?: ChangeFeedListener;
}

export function createFakeChangeFeed(): FakeChangeFeed {
  const changeFeed: FakeChangeFeed = {
    subscribe(listener) {
      changeFeed.listener = listener;
      return () => delete changeFeed.listener;
    },
  };
  return changeFeed;
}
