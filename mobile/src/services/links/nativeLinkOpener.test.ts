import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import { nativeLinkOpener } from './nativeLinkOpener';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test('a web link opens in the in-app browser', async () => {
  await nativeLinkOpener.openUrl('https://example.com/story');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/story');
});

test('a telephone link opens in the system dialler', async () => {
  await nativeLinkOpener.openUrl('tel:112');

  expect(openURL).toHaveBeenCalledWith('tel:112');
});

test('any other scheme is rejected', async () => {
  await expect(nativeLinkOpener.openUrl('intent://scan')).rejects.toThrow('unsupported URL scheme');
});
