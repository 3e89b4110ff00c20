// Taken from the phone app, so that adapting the app to another island adapts this one too.
export { default as ICON_URL } from '../../mobile/assets/icon.svg';
export { ISLAND } from '../../mobile/src/config/island';

export const PAGE_SIZE = 25;
export const STATUS_REFETCH_INTERVAL_MS = 10_000;
