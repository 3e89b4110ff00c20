import * as v from 'valibot';

import type { TopicConfirmation } from '../domain/topics';
import { createPersistedStore } from '../services/storage/persistedStore';

interface PushRegistration {
  /** The token that the server may hold. It is set before the request that sends it. */
  pushToken: string | null;
  /** `null` while the server's topics for `pushToken` are unknown. */
  confirmation: TopicConfirmation | null;
  hasSyncFailed: boolean;
}

export const usePushRegistrationStore = createPersistedStore<PushRegistration>({
  key: 'push-registration',
  version: 1,
  schema: v.object({
    pushToken: v.nullable(v.string()),
    confirmation: v.nullable(v.object({ topics: v.array(v.string()), confirmedAt: v.string() })),
    hasSyncFailed: v.boolean(),
  }),
  initialState: { pushToken: null, confirmation: null, hasSyncFailed: false },
  // Deleting the token from the server needs the token. The topic sync clears it afterwards.
  isKeptOnErase: true,
});
