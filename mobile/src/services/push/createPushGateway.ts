import { HttpStatusCode, type AxiosInstance } from 'axios';

import { replacePushSubscription } from '../../api/generated/client';
import type { Topic } from '../../api/generated/models';
import type { NotificationCenter, PushGateway, RemotePush } from './PushGateway';

export function createPushGateway(
  apiClient: AxiosInstance,
  remotePush: RemotePush,
  notificationCenter: NotificationCenter,
): PushGateway {
  const subscribedTopics = new Set<Topic>();

  async function replaceTopics(token: string, topics: Topic[]): Promise<void> {
    await replacePushSubscription(
      { token, platform: remotePush.platform, topics },
      // A Wi-Fi login page can answer any request with status 200.
      { apiClient, validateStatus: (status) => status === HttpStatusCode.NoContent },
    );
  }

  return {
    ...remotePush,
    ...notificationCenter,
    subscribe: (topic) => subscribedTopics.add(topic),
    unsubscribe: (topic) => subscribedTopics.delete(topic),
    saveSubscriptions: (token) => replaceTopics(token, [...subscribedTopics]),
    deleteSubscriptions: (token) => replaceTopics(token, []),
  };
}
