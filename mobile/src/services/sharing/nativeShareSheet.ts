import { Share } from 'react-native';

import type { ShareSheet } from './ShareSheet';

export const nativeShareSheet: ShareSheet = {
  async share({ message, url }) {
    // Android ignores the `url` option, so the link is part of the message.
    await Share.share({ message: url ? `${message}\n${url}` : message });
  },
};
