import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { setAlertEnabled } from '../store/alertPreferencesStore';
import { createFakePush } from '../testing/fakePushGateway';
import { flushEffects, renderWithPush } from '../testing/renderWithPush';

const path = '/settings';

function renderWithUnreachableServer() {
  const push = createFakePush({ permission: 'granted' });
  push.server.fault = 'unreachable';
  return renderWithPush({ path, push });
}

beforeEach(() => setAlertEnabled('quakes', true));

test('a prompt left unanswered is shown again at the next start', async () => {
  const { server } = await renderWithPush({
    path,
    push: createFakePush({ permission: 'undetermined' }),
  });

  expect(server.topicsByToken).toEqual({ 'token-1': ['quakes'] });
});

test('a failed sync is retried after 30 s', async () => {
  const { server } = await renderWithUnreachableServer();
  server.fault = 'none';

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(server.topicsByToken).toEqual({ 'token-1': ['quakes'] });
});

test('a failed sync is retried on reconnect', async () => {
  const { server } = await renderWithUnreachableServer();
  act(() => onlineManager.setOnline(false));
  await flushEffects();
  server.fault = 'none';

  act(() => onlineManager.setOnline(true));
  await flushEffects();

  expect(server.topicsByToken).toEqual({ 'token-1': ['quakes'] });
});

test('a permission granted in the system settings subscribes on return', async () => {
  const push = createFakePush({ permission: 'denied' });
  const { server, notificationCenter, leaveAndReturn } = await renderWithPush({ path, push });

  await leaveAndReturn(() => notificationCenter.setPermission('granted'));

  expect(server.topicsByToken).toEqual({ 'token-1': ['quakes'] });
});

test('a rotated token replaces the previous one on the server', async () => {
  const { server, rotateToken } = await renderWithPush({ path });

  rotateToken('token-2');
  await flushEffects();

  expect(server.topicsByToken).toEqual({ 'token-2': ['quakes'] });
});
