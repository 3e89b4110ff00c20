import { getPermissionsAsync, PermissionStatus, requestPermissionsAsync } from 'expo-notifications';
import * as v from 'valibot';

import { createPersistedStore } from '../storage/persistedStore';
import type { NotificationPermission } from './PushGateway';

const promptStore = createPersistedStore({
  key: 'notification-prompt',
  version: 1,
  schema: v.object({ hasPrompted: v.boolean() }),
  initialState: { hasPrompted: false },
});

export async function getPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await getPermissionsAsync();
  // Android 13 and later give this answer both before the first prompt and after one refusal.
  if (status === PermissionStatus.DENIED && canAskAgain) {
    return promptStore.getState().hasPrompted ? 'denied' : 'undetermined';
  }
  return status;
}

export async function requestPermission(): Promise<void> {
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  promptStore.setState({ hasPrompted: true });
}
