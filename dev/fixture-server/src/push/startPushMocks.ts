import { Router } from 'express';

import { createApnsProvider } from './apnsProvider';
import { generateCredentials, writeCredentialFiles } from './credentials';
import { createFcmProvider } from './fcmProvider';
import { startMockServer } from './mockServer';
import { PushInbox } from './pushInbox';

interface PushMockOptions {
  /** Receives the generated credential files. */
  stateDirectory: string;
  latencyMs?: number;
  /** False keeps only a count, for millions of pushes. */
  shouldStorePushes?: boolean;
}

interface PushMocks {
  router: Router;
  /** The variables that make the server send to these mocks. */
  serverEnvironment: Record<string, string>;
  close: () => void;
}

/** Starts the APNs and FCM mocks on free loopback ports, with newly generated credentials. */
export async function startPushMocks({
  stateDirectory,
  latencyMs = 0,
  shouldStorePushes = true,
}: PushMockOptions): Promise<PushMocks> {
  const credentials = await generateCredentials();
  const { tls, apnsKeys, fcmKeys } = credentials;
  const inbox = new PushInbox(shouldStorePushes);
  const [apns, fcm] = await Promise.all([
    startMockServer(createApnsProvider(apnsKeys.publicKey, inbox), { tls, latencyMs }),
    startMockServer(createFcmProvider(fcmKeys.publicKey, inbox), { tls, latencyMs }),
  ]);

  const router = Router();
  router.get('/control/pushes', (_request, response) => {
    response.json(inbox.pushes);
  });
  router.get('/control/pushes/summary', (_request, response) => {
    response.json({ acceptedCount: inbox.acceptedCount, firstPushAtMs: inbox.firstPushAtMs });
  });
  router.delete('/control/pushes', (_request, response) => {
    inbox.clearPushes();
    response.sendStatus(204);
  });

  return {
    router,
    serverEnvironment: writeCredentialFiles(credentials, {
      directory: stateDirectory,
      apnsUrl: apns.url,
      fcmUrl: fcm.url,
    }),
    close() {
      apns.close();
      fcm.close();
    },
  };
}
