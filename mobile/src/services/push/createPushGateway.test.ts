import { createFakeApi } from '../../testing/fakeApi';
import { createFakeNotificationCenter } from '../../testing/fakeNotificationCenter';
import { createPushGateway } from './createPushGateway';
import type { RemotePush } from './PushGateway';

test('a Wi-Fi login page does not count as the server confirming the topics', async () => {
  const { apiClient } = createFakeApi({ '/push/subscriptions': '<h1>Sign in</h1>' });
  const remotePush: RemotePush = { platform: 'ios', register: jest.fn(), onTokenChange: jest.fn() };
  const pushGateway = createPushGateway(apiClient, remotePush, createFakeNotificationCenter());

  await expect(pushGateway.saveSubscriptions('token-1')).rejects.toMatchObject({
    response: { status: 200 },
  });
});
