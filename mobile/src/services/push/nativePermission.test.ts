import { getPermission, requestPermission } from './nativePermission';

const mockGetPermissions = jest.fn();

jest.mock('expo-notifications', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getPermissionsAsync: () => mockGetPermissions(),
  requestPermissionsAsync: jest.fn(),
}));

test.each([
  ['iOS before the prompt', { status: 'undetermined', canAskAgain: true }, 'undetermined'],
  ['Android 13 before the prompt', { status: 'denied', canAskAgain: true }, 'undetermined'],
  ['a final refusal', { status: 'denied', canAskAgain: false }, 'denied'],
  ['a grant', { status: 'granted', canAskAgain: true }, 'granted'],
])('getPermission interprets %s', async (_name, response, expectedPermission) => {
  mockGetPermissions.mockResolvedValue(response);

  await expect(getPermission()).resolves.toBe(expectedPermission);
});

test('one refusal on Android 13 counts as denied', async () => {
  mockGetPermissions.mockResolvedValue({ status: 'denied', canAskAgain: true });

  await requestPermission();

  await expect(getPermission()).resolves.toBe('denied');
});
