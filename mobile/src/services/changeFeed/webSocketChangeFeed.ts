import * as v from 'valibot';

import { MINUTE_MS, SECOND_MS } from '../../domain/duration';
import type { ChangeFeed, ChangeFeedListener } from './ChangeFeed';

const INITIAL_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = MINUTE_MS;

const messageSchema = v.pipe(v.string(), v.parseJson(), v.object({ type: v.string() }));

/** The jitter keeps every phone from reconnecting at once after a server restart. */
function calculateReconnectDelayMs(failureCount: number): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return (backoffMs / 2) * (1 + Math.random());
}

function subscribeToSocket(url: string, listener: ChangeFeedListener): () => void {
  let socket: WebSocket;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    socket = new WebSocket(url);
    socket.onopen = () => {
      failureCount = 0;
      listener.onConnect();
    };
    socket.onmessage = ({ data }) => {
      const message = v.safeParse(messageSchema, data);
      if (message.success) {
        listener.onChange(message.output.type);
      }
    };
    socket.onclose = () => {
      reconnectTimeout = setTimeout(openSocket, calculateReconnectDelayMs(failureCount));
      failureCount += 1;
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimeout);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}

export function createWebSocketChangeFeed(apiUrl: string): ChangeFeed {
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  return { subscribe: (listener) => subscribeToSocket(url, listener) };
}
