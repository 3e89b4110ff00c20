import type { Topic } from '../api/generated/models';
import { isConfirmationCurrent, resolveTopics, TOPICS } from '../domain/topics';
import type { PushGateway } from '../services/push/PushGateway';
import { createTaskQueue } from '../services/taskQueue';
import { useAlertPreferencesStore } from './alertPreferencesStore';
import { usePushRegistrationStore } from './pushRegistrationStore';

async function deleteStoredToken(pushGateway: PushGateway): Promise<void> {
  const { pushToken } = usePushRegistrationStore.getState();
  if (pushToken !== null) {
    usePushRegistrationStore.setState({ confirmation: null });
    await pushGateway.deleteSubscriptions(pushToken);
    usePushRegistrationStore.setState({ pushToken: null });
  }
}

async function saveTopics(
  pushGateway: PushGateway,
  pushToken: string,
  topics: Topic[],
): Promise<void> {
  for (const topic of TOPICS) {
    if (topics.includes(topic)) {
      pushGateway.subscribe(topic);
    } else {
      pushGateway.unsubscribe(topic);
    }
  }

  // The server may apply a request whose response is lost, so its state is unknown from here on.
  usePushRegistrationStore.setState({ pushToken, confirmation: null });
  await pushGateway.saveSubscriptions(pushToken);
  usePushRegistrationStore.setState({
    confirmation: { topics, confirmedAt: new Date().toISOString() },
  });
}

async function syncTopics(pushGateway: PushGateway): Promise<void> {
  const topics = resolveTopics(useAlertPreferencesStore.getState());
  if (topics.length === 0) {
    await deleteStoredToken(pushGateway);
    return;
  }

  // A token that is already registered stays in sync without the permission, so that alerts
  // resume as soon as the user allows them in the system settings, without opening the app.
  const { pushToken: storedToken } = usePushRegistrationStore.getState();
  if (storedToken === null && (await pushGateway.getPermission()) !== 'granted') {
    return;
  }

  const pushToken = await pushGateway.register();
  if (pushToken !== storedToken) {
    await deleteStoredToken(pushGateway);
  }

  const { confirmation } = usePushRegistrationStore.getState();
  if (!confirmation || !isConfirmationCurrent(confirmation, topics, Date.now())) {
    await saveTopics(pushGateway, pushToken, topics);
  }
}

/**
 * Returns a function that makes the server match the stored preferences. Its calls run one at a
 * time and each reads the latest preferences, so the last change wins. It never rejects.
 */
export function createTopicSync(pushGateway: PushGateway): () => Promise<void> {
  const queue = createTaskQueue();
  let latestCallId = 0;

  return () => {
    const callId = ++latestCallId;
    return queue.enqueue(async () => {
      // On a stalled network each superseded call would cost another timeout.
      if (callId !== latestCallId) {
        return;
      }
      try {
        await syncTopics(pushGateway);
        usePushRegistrationStore.setState({ hasSyncFailed: false });
      } catch {
        usePushRegistrationStore.setState({ hasSyncFailed: true });
      }
    });
  };
}
