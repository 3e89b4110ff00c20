import { AxiosError, HttpStatusCode } from 'axios';

import { createApiClient } from '../api/apiClient';
import type { PushSubscription } from '../api/generated/models';
import { createPushGateway } from '../services/push/createPushGateway';
import type { PushGateway } from '../services/push/PushGateway';
import {
  createFakeNotificationCenter,
  type FakeNotificationCenter,
  type FakeNotificationState,
} from './fakeNotificationCenter';

interface FakeSubscriptionServer {
  /** Sorted topics of each stored token. */
  topicsByToken: Record<string, string[]>;
  requestCount: number;
  /** `lost-response` applies a request and then fails it. */
  fault: 'none' | 'unreachable' | 'lost-response';
  /** Awaited before a request is applied. */
  delayRequest: () => Promise<void>;
}

export interface FakePush {
  pushGateway: PushGateway;
  notificationCenter: FakeNotificationCenter;
  server: FakeSubscriptionServer;
  rotateToken: (token: string) => void;
}

async function applySubscription(
  server: FakeSubscriptionServer,
  { token, topics }: PushSubscription,
): Promise<void> {
  server.requestCount += 1;
  await server.delayRequest();
  if (server.fault !== 'unreachable') {
    const entries = Object.entries({ ...server.topicsByToken, [token]: [...topics].sort() });
    server.topicsByToken = Object.fromEntries(entries.filter(([, stored]) => stored.length > 0));
  }
  if (server.fault !== 'none') {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }
}

/** The real gateway between an in-memory device, whose token is `token-1`, and server. */
export function createFakePush(initialState: Partial<FakeNotificationState> = {}): FakePush {
  const server: FakeSubscriptionServer = {
    topicsByToken: {},
    requestCount: 0,
    fault: 'none',
    delayRequest: () => Promise.resolve(),
  };
  const apiClient = createApiClient('https://api.example.com');
  apiClient.defaults.adapter = async (config) => {
    await applySubscription(server, JSON.parse(config.data as string) as PushSubscription);
    return { status: HttpStatusCode.NoContent, statusText: '', data: '', headers: {}, config };
  };

  let currentToken = 'token-1';
  const tokenChangeHandlers = new Set<() => void>();
  const notificationCenter = createFakeNotificationCenter(initialState);
  const pushGateway = createPushGateway(
    apiClient,
    {
      platform: 'ios',
      register: () => Promise.resolve(currentToken),
      onTokenChange(handler) {
        tokenChangeHandlers.add(handler);
        return () => tokenChangeHandlers.delete(handler);
      },
    },
    notificationCenter,
  );

  return {
    pushGateway,
    notificationCenter,
    server,
    rotateToken(token) {
      currentToken = token;
      tokenChangeHandlers.forEach((handler) => handler());
    },
  };
}
