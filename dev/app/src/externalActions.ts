import type { LinkOpener } from '@fanari/mobile/src/services/links/LinkOpener';
import type { ShareContent, ShareSheet } from '@fanari/mobile/src/services/sharing/ShareSheet';
import { showToast } from '@fanari/mobile/src/store/toastStore';

export type ExternalAction =
  | ({ type: 'share' } & ShareContent)
  | { type: 'openUrl'; url: string }
  | { type: 'openSystemSettings' };

declare global {
  /** What a phone would have handed to another app, for the end-to-end tests to read. */
  var FANARI_EXTERNAL_ACTIONS: ExternalAction[];
}

globalThis.FANARI_EXTERNAL_ACTIONS = [];

function recordAction(action: ExternalAction, description: string): Promise<void> {
  globalThis.FANARI_EXTERNAL_ACTIONS.push(action);
  showToast({ message: `A phone would ${description}` });
  return Promise.resolve();
}

export const browserShareSheet: ShareSheet = {
  share: (content) => recordAction({ type: 'share', ...content }, `share “${content.message}”`),
};

export const browserLinkOpener: LinkOpener = {
  openUrl: (url) => recordAction({ type: 'openUrl', url }, `open ${url}`),
  openSystemSettings: () => recordAction({ type: 'openSystemSettings' }, 'open its settings'),
};
