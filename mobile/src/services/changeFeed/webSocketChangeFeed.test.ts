import { createWebSocketChangeFeed } from './webSocketChangeFeed';

let sockets: FakeSocket[];

class FakeSocket {
  onopen?: () => void;
  onmessage?: (event: { data: unknown }) => void;
  onclose?: () => void;
  readonly createdAt = Date.now();

  constructor(readonly url: string) {
    sockets.push(this);
  }

  close() {
    this.onclose?.();
  }
}

function subscribeToFeed() {
  const listener = { onChange: jest.fn(), onConnect: jest.fn() };
  const unsubscribe = createWebSocketChangeFeed('https://example.com/api/').subscribe(listener);
  return { ...listener, unsubscribe };
}

function getSocket() {
  return sockets.at(-1)!;
}

/** Drops the connection and returns the delay until the next attempt. */
function dropConnection() {
  const droppedAt = Date.now();
  getSocket().close();
  jest.runOnlyPendingTimers();
  return getSocket().createdAt - droppedAt;
}

beforeEach(() => {
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

test('connects to /live under the API address', () => {
  subscribeToFeed();

  expect(getSocket().url).toBe('wss://example.com/api/live');
});

test('reports the content type of a message', () => {
  const { onChange } = subscribeToFeed();

  getSocket().onmessage?.({ data: '{"type":"quakes"}' });

  expect(onChange).toHaveBeenCalledWith('quakes');
});

test.each(['<html>', 'null', '{"type":4}'])('ignores the malformed message %s', (data) => {
  const { onChange } = subscribeToFeed();

  getSocket().onmessage?.({ data });

  expect(onChange).not.toHaveBeenCalled();
});

test('the reconnect delay doubles up to one minute', () => {
  subscribeToFeed();

  const delays = Array.from({ length: 7 }, dropConnection);

  expect(delays).toEqual([2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

test('jitter shortens the reconnect delay by at most half', () => {
  jest.mocked(Math.random).mockReturnValue(0);
  subscribeToFeed();

  expect(dropConnection()).toBe(1000);
});

test('an open connection resets the reconnect delay', () => {
  subscribeToFeed();
  dropConnection();

  getSocket().onopen?.();

  expect(dropConnection()).toBe(2000);
});

test('reports the first connection and each reconnection', () => {
  const { onConnect } = subscribeToFeed();
  getSocket().onopen?.();
  dropConnection();

  getSocket().onopen?.();

  expect(onConnect).toHaveBeenCalledTimes(2);
});

test('does not reconnect after unsubscribe', () => {
  const { unsubscribe } = subscribeToFeed();

  unsubscribe();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});
