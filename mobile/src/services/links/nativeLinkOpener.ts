import { openSettings, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import type { LinkOpener } from './LinkOpener';

export const nativeLinkOpener: LinkOpener = {
  async openUrl(url) {
    if (/^https?:/i.test(url)) {
      await openBrowserAsync(url);
    } else if (/^(tel|sms|mailto):/i.test(url)) {
      await openURL(url);
    } else {
      throw new Error(`unsupported URL scheme (url=${url})`);
    }
  },
  openSystemSettings: openSettings,
};
