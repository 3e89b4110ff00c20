// Taken from the phone app, so that adapting the app to another island adapts this one too.
export { ISLAND } from '../../mobile/src/config/island';

export const ICON_URL = `${import.meta.env.BASE_URL}icon.svg`;
export const PAGE_SIZE = 25;
export const STATUS_REFETCH_INTERVAL_MS = 10_000;
