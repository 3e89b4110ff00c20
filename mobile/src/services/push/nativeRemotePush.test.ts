import { addPushTokenListener, getDevicePushTokenAsync } from 'expo-notifications';

import { createNativeRemotePush } from './nativeRemotePush';

jest.mock('expo-notifications', () => ({
  addPushTokenListener: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
}));

function emitToken(token: string) {
  jest
    .mocked(addPushTokenListener)
    .mock.calls.forEach(([listener]) => listener({ type: 'ios', data: token }));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(addPushTokenListener).mockReset();
  jest.mocked(getDevicePushTokenAsync).mockResolvedValue({ type: 'ios', data: 'a1' });
});

afterEach(() => jest.useRealTimers());

test('register resolves with the device token', async () => {
  await expect(createNativeRemotePush().register()).resolves.toBe('a1');
});

test('register times out when the operating system never answers', async () => {
  jest.mocked(getDevicePushTokenAsync).mockReturnValue(new Promise(() => {}));

  const registration = createNativeRemotePush().register();
  jest.advanceTimersByTime(10_000);

  await expect(registration).rejects.toThrow('timeout=10000 ms');
});

test('without remote push only register fails', async () => {
  jest.mocked(addPushTokenListener).mockImplementation(() => {
    throw new Error('removed from Expo Go');
  });
  const remotePush = createNativeRemotePush();

  remotePush.onTokenChange(jest.fn());

  await expect(remotePush.register()).rejects.toThrow('removed from Expo Go');
});

test.each([
  ['a1', 0],
  ['b2', 1],
])('after the token a1, emitting %s reports %i changes', async (token, expectedCount) => {
  const remotePush = createNativeRemotePush();
  const handleTokenChange = jest.fn();
  await remotePush.register();
  emitToken('a1');
  remotePush.onTokenChange(handleTokenChange);

  emitToken(token);

  expect(handleTokenChange).toHaveBeenCalledTimes(expectedCount);
});
