import type {
  MessageHandler,
  NotificationMessage,
  RemotePush,
} from '@fanari/mobile/src/services/push/PushGateway';
import { Platform } from 'react-native';

import { getFixtureServerUrl } from '../fixtureServerUrl';

const POLL_INTERVAL_MS = 1000;

type ReceivedPush = NotificationMessage & { token: string };

/**
 * Stands in for APNs and FCM: it delivers what the fixture server's push mocks received for its
 * token. The token is new at each launch, so an earlier push is never delivered again.
 */
export function createFakeRemotePush(deliverMessage: MessageHandler): RemotePush {
  const token = `dev-${Math.random().toString(36).slice(2)}`;
  let deliveredCount = 0;
  let isPolling = false;

  async function deliverNewPushes(): Promise<void> {
    const response = await fetch(`${getFixtureServerUrl()}/control/pushes`);
    const allPushes = (await response.json()) as ReceivedPush[];
    const pushes = allPushes.filter((push) => push.token === token);
    pushes
      .slice(deliveredCount)
      .forEach(({ title, body, path }) => deliverMessage({ title, body, path }));
    deliveredCount = pushes.length;
  }

  function pollPushes(): void {
    // A failed poll is an offline phone: its pushes arrive with the next successful one.
    void Promise.allSettled([deliverNewPushes()]).then(() =>
      setTimeout(pollPushes, POLL_INTERVAL_MS),
    );
  }

  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    register() {
      if (!isPolling) {
        isPolling = true;
        pollPushes();
      }
      return Promise.resolve(token);
    },
    onTokenChange: () => () => {},
  };
}
